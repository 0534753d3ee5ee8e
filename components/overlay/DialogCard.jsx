import { StyleSheet, View } from 'react-native';

import { SHEET_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';

/** The card of a centred dialog. `label` is its accessible name, and VoiceOver's escape gesture calls `onDismiss`. */
export default function DialogCard({ role = 'dialog', label, onDismiss, style, children }) {
    const theme = useTheme();
    return (
        <View
            role={role}
            aria-label={label}
            collapsable={false}
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { backgroundColor: theme.sheet, borderColor: theme.border }, style]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', borderRadius: SHEET_RADIUS, borderWidth: 1 },
});
