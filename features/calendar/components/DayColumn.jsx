import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import { formatDate } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { estimateTextWidth } from '../../../utils/textFit';
import { getTimelineWeights } from '../utils/arrangeEvents';
import { getEventColors } from '../utils/calendarColors';
import { describeDay, formatEventStart, getEventTitle } from '../utils/calendarText';
import DayNumber from './DayNumber';
import EventChip, { getChipHeight } from './EventChip';

/** One day of WeekColumns. `column` is its result from arrangeEvents. Long titles wrap where the day has room. */
export default function DayColumn({ day, column, nextEvent, colors, metrics, onPress }) {
    const { laneCount, chipEvents, hiddenCount } = column;
    const { isTall, fontSize, gap, headerHeight, barHeight } = metrics;
    const isLongTitle = (event) => estimateTextWidth(getEventTitle(event), fontSize) > metrics.width - fontSize / 2;
    const getWrappedHeight = (event) => getChipHeight(fontSize, isLongTitle(event) ? 2 : 1);
    const wrappedHeight = laneCount * barHeight + sumBy(chipEvents, (event) => getWrappedHeight(event) + gap);
    const canWrapTitles = hiddenCount === 0 && wrappedHeight <= metrics.height;
    const weights = getTimelineWeights(chipEvents, day);
    const bodyStyle = {
        paddingTop: laneCount * barHeight,
        borderRadius: fontSize * 0.55,
        backgroundColor: day.isToday ? colors.todayColumn : colors.column,
    };

    return (
        <Touchable label={describeDay(day)} onPress={onPress} style={[styles.fill, { gap, paddingRight: gap }]}>
            <View style={styles.header}>
                <AppText
                    size={fontSize}
                    weight="bold"
                    isSecondary
                    color={day.isToday ? colors.text : undefined}
                    numberOfLines={1}
                >
                    {formatDate(day.startTime, { weekday: 'short' })}
                </AppText>
                <DayNumber day={day} isFilled={day.isToday} colors={colors} diameter={headerHeight - gap} />
            </View>
            <View style={[styles.fill, bodyStyle]}>
                {chipEvents.map((event, index) => (
                    <Fragment key={event.id}>
                        <View style={{ minHeight: index > 0 ? gap : 0, flexGrow: isTall ? weights.gaps[index] : 0 }} />
                        <EventChip
                            title={getEventTitle(event)}
                            detail={formatEventStart(event, day.startTime)}
                            colors={getEventColors(colors, { isNext: event === nextEvent, isPast: day.isPast })}
                            fontSize={fontSize}
                            height={canWrapTitles ? getWrappedHeight(event) : getChipHeight(fontSize, 1)}
                            style={isTall && { flexGrow: weights.durations[index] }}
                        />
                    </Fragment>
                ))}
                {isTall && <View style={{ flexGrow: weights.gaps.at(-1) }} />}
                {hiddenCount > 0 && (
                    <AppText
                        size={Math.max(11, fontSize - 1)}
                        weight="bold"
                        isSecondary
                        numberOfLines={1}
                        style={styles.overflow}
                    >
                        {getText('calendar.more', { count: hiddenCount })}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
    overflow: { textAlign: 'center' },
});
