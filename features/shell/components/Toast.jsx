import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { useToastStore } from '../../../stores/toastStore';

export default function Toast() {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const text = useToastStore((state) => state.text);

    if (!text) {
        return null;
    }
    return (
        <View style={[styles.container, { top: insets.top + 10 }]}>
            <View role="status" style={[styles.toast, { backgroundColor: theme.text }]}>
                <AppText size={15} weight="bold" color={theme.sheet} style={styles.text}>
                    {text}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 20, right: 20, alignItems: 'center', pointerEvents: 'none' },
    toast: { maxWidth: '100%', paddingHorizontal: 22, paddingVertical: 14, borderRadius: 24 },
    text: { maxWidth: 520, textAlign: 'center' },
});
