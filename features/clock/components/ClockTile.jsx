import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import TileFrame from '../../../components/tile/TileFrame';
import useMinuteClock from '../../../hooks/useMinuteClock';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import { formatDate, formatFullDay, formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { fitFontSize } from '../../../utils/textFit';
import { getClockLayout, splitTime } from '../utils/clockLayout';
import ClockTime from './ClockTime';

/** The time and the date. The owner's title, where there is one, replaces the weekday. */
export default function ClockTile({ tile }) {
    const now = useMinuteClock();
    const theme = useTheme();
    const { contentWidth, contentHeight } = useTile();
    const timeText = formatTime(now);
    const fullDate = formatFullDay(now);
    const heading = tile.title || formatDate(now, { weekday: 'long' });
    const monthAndDay = formatDate(now, { month: 'long', day: 'numeric' });
    const dateText = tile.title ? `${monthAndDay} · ${tile.title}` : fullDate;
    const time = splitTime(timeText);
    const layout = getClockLayout({ width: contentWidth, height: contentHeight, time, dateText });
    const hasHeading = layout.dateLineCount === 2;
    const dateSize = fitFontSize(monthAndDay, contentWidth, layout.dateSize);
    const isRow = layout.name === 'row';
    const textStyle = isRow ? styles.trailingText : styles.centeredText;

    return (
        <TileFrame
            title={tile.title || getText('kinds.clock')}
            stateText={`${timeText}, ${fullDate}`}
            tint={tile.colour}
        >
            <View style={isRow ? styles.row : styles.stack}>
                <ClockTime time={time} size={layout.timeSize} isColumn={layout.name === 'column'} />
                <View style={styles.date}>
                    {hasHeading && (
                        <AppText
                            size={dateSize}
                            weight="bold"
                            color={tile.colour ? theme.text : theme.accentText}
                            numberOfLines={1}
                            style={textStyle}
                        >
                            {heading}
                        </AppText>
                    )}
                    <AppText size={dateSize} isSecondary numberOfLines={1} style={textStyle}>
                        {hasHeading ? monthAndDay : dateText}
                    </AppText>
                </View>
            </View>
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    stack: { flex: 1, justifyContent: 'center' },
    row: {
        flex: 1,
        paddingHorizontal: 10,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 12,
    },
    date: { flexShrink: 1 },
    centeredText: { textAlign: 'center' },
    trailingText: { textAlign: 'right' },
});
