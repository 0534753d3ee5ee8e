import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { fitFontSize } from '../../../utils/textFit';
import { getCountdownCardCount } from '../utils/calendarLayout';
import { formatDayCount } from '../utils/calendarText';

const CARD_PADDING = 10;

/** The nearest countdowns, side by side. */
export default function CountdownCards({ countdowns, width, height }) {
    const theme = useTheme();
    const cardCount = getCountdownCardCount({ width, height });
    const textWidth = width / cardCount - 2 * CARD_PADDING;

    return (
        <View style={styles.cards}>
            {countdowns.slice(0, cardCount).map(({ id, title, dayCount }) => (
                <View key={id} accessible style={[styles.card, { borderLeftColor: theme.fillStrong }]}>
                    <AppText
                        size={fitFontSize(formatDayCount(dayCount), textWidth, height * 0.4)}
                        weight="bold"
                        numberOfLines={1}
                    >
                        {formatDayCount(dayCount)}
                    </AppText>
                    <AppText size={Math.max(12, Math.round(height * 0.21))} isSecondary numberOfLines={1}>
                        {title}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    cards: { flex: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
    card: { flex: 1, paddingLeft: CARD_PADDING, paddingRight: 2, borderLeftWidth: 1 },
});
