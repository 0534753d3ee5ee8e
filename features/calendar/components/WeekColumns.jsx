import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { getLineHeight } from '../../../constants/typography';
import { arrangeEvents } from '../utils/arrangeEvents';
import { getEventColors } from '../utils/calendarColors';
import { getEventTitle } from '../utils/calendarText';
import DayColumn from './DayColumn';
import EventChip, { getChipHeight } from './EventChip';

const TIMELINE_MIN_HEIGHT = 200;

function getColumnMetrics(columnWidth, height) {
    const fontSize = Math.floor(clamp(Math.min(columnWidth * 0.13, height * 0.085), 11, 18));
    const isTall = height >= TIMELINE_MIN_HEIGHT;
    const gap = isTall ? 4 : 2;
    const headerHeight = Math.round(fontSize * (isTall ? 2.3 : 1.9)) + gap;
    return {
        isTall,
        fontSize,
        gap,
        headerHeight,
        width: columnWidth - gap,
        height: height - headerHeight + gap,
        barHeight: getLineHeight(fontSize) + 2 * gap,
        chipHeight: getChipHeight(fontSize, 1) + gap,
        overflowHeight: getLineHeight(fontSize - 1),
    };
}

/** A column of events for each of `days`, below bars that span the days of all-day and multi-day events. */
export default function WeekColumns({ days, nextEvent, colors, width, height, onOpenDay }) {
    const columnWidth = width / days.length;
    const metrics = getColumnMetrics(columnWidth, height);
    const { bars, columns } = arrangeEvents(days, { nextEvent, ...metrics });

    return (
        <View style={styles.columns}>
            {days.map((day, index) => (
                <DayColumn
                    key={day.startTime}
                    day={day}
                    column={columns[index]}
                    nextEvent={nextEvent}
                    colors={colors}
                    metrics={metrics}
                    onPress={() => onOpenDay(day.startTime)}
                />
            ))}
            {bars.map(({ event, firstIndex, lastIndex, lane }) => (
                <EventChip
                    key={event.id}
                    title={getEventTitle(event)}
                    colors={getEventColors(colors, { isNext: event === nextEvent, isPast: days[lastIndex].isPast })}
                    fontSize={metrics.fontSize}
                    height={metrics.barHeight - metrics.gap}
                    style={[
                        styles.bar,
                        {
                            left: firstIndex * columnWidth,
                            top: metrics.headerHeight + lane * metrics.barHeight,
                            width: (lastIndex - firstIndex + 1) * columnWidth - metrics.gap,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    bar: { position: 'absolute' },
});
