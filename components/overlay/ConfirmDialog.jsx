import { StyleSheet, View } from 'react-native';

import { getText } from '../../utils/i18n';
import AppText from '../AppText';
import Button from '../controls/Button';
import Backdrop from './Backdrop';
import DialogCard from './DialogCard';

export default function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive, onClose }) {
    const cancelDialog = () => onClose(false);

    return (
        <View style={styles.container}>
            <Backdrop onPress={cancelDialog} />
            <DialogCard role="alertdialog" label={title} onDismiss={cancelDialog} style={styles.dialog}>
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
            </DialogCard>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
    dialog: { maxWidth: 380, padding: 24, gap: 8 },
    text: { textAlign: 'center' },
    actions: { marginTop: 14, gap: 10 },
});
