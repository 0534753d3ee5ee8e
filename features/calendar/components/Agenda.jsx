import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import AppText from '../../../components/AppText';
import { useClockStore } from '../../../stores/clockStore';
import { getText } from '../../../utils/i18n';
import { formatEventStart, getEventTitle } from '../utils/calendarText';
import { listAgendaEvents } from '../utils/schedule';
import EventChip from './EventChip';

const MIN_ROW_HEIGHT = 46;
const ROW_GAP = 4;
const FULL_DETAIL_EM_WIDTH = 9.5;

/** The current and upcoming events, as many as fit `height`. */
export default function Agenda({ events, nextEvent, todayTime, colors, width, height }) {
    const rowCount = Math.max(1, Math.floor((height + ROW_GAP) / (MIN_ROW_HEIGHT + ROW_GAP)));
    const rowHeight = (height + ROW_GAP) / rowCount - ROW_GAP;
    const fontSize = Math.floor(clamp(Math.min(rowHeight * 0.35, width * 0.125), 12, 22));
    const visibleEvents = useClockStore(useShallow(({ now }) => listAgendaEvents(events, now, rowCount)));

    if (visibleEvents.length === 0) {
        return (
            <View style={[styles.empty, { backgroundColor: colors.past.background }]}>
                <AppText size={Math.min(fontSize, 16)} isSecondary numberOfLines={2} style={styles.emptyText}>
                    {getText('calendar.noUpcoming')}
                </AppText>
            </View>
        );
    }
    return (
        <View style={styles.rows}>
            {visibleEvents.map((event) => (
                <EventChip
                    key={event.id}
                    title={getEventTitle(event)}
                    detail={formatEventStart(event, todayTime, { isShort: width < fontSize * FULL_DETAIL_EM_WIDTH })}
                    colors={event === nextEvent ? colors.next : colors.upcoming}
                    fontSize={fontSize}
                    height={rowHeight}
                    style={{ paddingHorizontal: fontSize * 0.56 }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: ROW_GAP },
    empty: { flex: 1, paddingHorizontal: 6, borderRadius: 10, justifyContent: 'center' },
    emptyText: { textAlign: 'center' },
});
