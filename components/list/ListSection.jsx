import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import AppText from '../AppText';

/** A titled card of ListRows. With `isPadded` it holds any other content. */
export default function ListSection({ title, footer, isPadded, children }) {
    const theme = useTheme();

    return (
        <View style={styles.section}>
            {title ? (
                <AppText role="heading" variant="label" weight="bold" isSecondary style={styles.caption}>
                    {title}
                </AppText>
            ) : null}
            <View style={[styles.card, { backgroundColor: theme.card, borderColor: theme.border }]}>
                <View style={isPadded ? styles.padded : styles.rows}>{children}</View>
            </View>
            {footer ? (
                <AppText variant="caption" isSecondary style={styles.caption}>
                    {footer}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 8 },
    caption: { paddingHorizontal: 16 },
    card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
    // Each row draws a separator on its top edge; the margin clips that of the first row.
    rows: { marginTop: -1 },
    padded: { padding: 16, gap: 14 },
});
