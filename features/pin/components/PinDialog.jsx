import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import Backdrop from '../../../components/overlay/Backdrop';
import DialogCard from '../../../components/overlay/DialogCard';
import { getText } from '../../../utils/i18n';

/** The card around a PIN entry. `action` is a button beside Cancel. */
export default function PinDialog({ title, action, onCancel, children }) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.container, { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }]}>
            <Backdrop />
            <DialogCard label={title} onDismiss={onCancel} style={styles.dialog}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <AppText role="heading" variant="title" size={20} style={styles.title}>
                        {title}
                    </AppText>
                    {children}
                    <View style={styles.actions}>
                        {action}
                        <Button isCompact variant="plain" label={getText('common.cancel')} onPress={onCancel} />
                    </View>
                </ScrollView>
            </DialogCard>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16 },
    dialog: { maxWidth: 360, flexShrink: 1 },
    content: { paddingHorizontal: 20, paddingTop: 28, paddingBottom: 14, gap: 16 },
    title: { textAlign: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
