import { StyleSheet, View } from 'react-native';

import { SHEET_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import { getText } from '../../utils/i18n';
import AppText from '../AppText';
import Button from '../controls/Button';
import Backdrop from './Backdrop';

export default function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive, onClose }) {
    const theme = useTheme();
    const cancelDialog = () => onClose(false);

    return (
        <View style={styles.container}>
            <Backdrop onPress={cancelDialog} />
            <View
                role="alertdialog"
                aria-label={title}
                collapsable={false}
                onAccessibilityEscape={cancelDialog}
                style={[styles.dialog, { backgroundColor: theme.sheet, borderColor: theme.border }]}
            >
                <AppText role="heading" variant="title" size={20} style={styles.text}>
                    {title}
                </AppText>
                {message ? (
                    <AppText isSecondary size={15} style={styles.text}>
                        {message}
                    </AppText>
                ) : null}
                <View style={styles.actions}>
                    <Button
                        variant={isDestructive ? 'destructive' : 'primary'}
                        label={confirmLabel}
                        onPress={() => onClose(true)}
                    />
                    <Button label={cancelLabel ?? getText('common.cancel')} onPress={cancelDialog} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
    dialog: { width: '100%', maxWidth: 380, padding: 24, borderRadius: SHEET_RADIUS, borderWidth: 1, gap: 8 },
    text: { textAlign: 'center' },
    actions: { marginTop: 14, gap: 10 },
});
