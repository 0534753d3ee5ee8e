import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Touchable from '../../../components/controls/Touchable';
import EmptyState from '../../../components/feedback/EmptyState';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { formatFullDay } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import useSchedule from '../hooks/useSchedule';
import { getCalendarColors } from '../utils/calendarColors';
import { describeDay } from '../utils/calendarText';
import CountdownListRow from './CountdownListRow';
import DayBadge from './DayBadge';
import EventRow from './EventRow';

const DAY_BADGE_HEIGHT = 72;

/** Every event of one day, and every countdown. */
export default function CalendarPanel({ title, color, initialDayTime, onClose }) {
    const insets = useSafeAreaInsets();
    const colors = getCalendarColors(useTheme(), color);
    const { status, days, nextEvent, countdowns } = useSchedule();
    const [selectedTime, setSelectedTime] = useState(initialDayTime);
    const selectedDay = days.find((day) => day.startTime === selectedTime) ?? days.find((day) => day.isToday);
    const emptyText = getText(status === 'ready' ? 'calendar.noEvents' : `calendar.status.${status}`);

    return (
        <Sheet title={title} subtitle={formatFullDay(selectedDay.startTime)} hasOwnList onClose={onClose}>
            <View role="radiogroup" aria-label={getText('calendar.day')} style={styles.days}>
                {days.map((day) => (
                    <Touchable
                        key={day.startTime}
                        role="radio"
                        label={describeDay(day)}
                        aria-checked={day === selectedDay}
                        onPress={() => setSelectedTime(day.startTime)}
                        style={styles.day}
                    >
                        <DayBadge
                            day={day}
                            isFilled={day === selectedDay}
                            colors={colors}
                            width={MIN_TARGET_SIZE}
                            height={DAY_BADGE_HEIGHT}
                        />
                    </Touchable>
                ))}
            </View>
            <BottomSheetFlatList
                key={selectedDay.startTime}
                tabIndex={0}
                data={selectedDay.events}
                keyExtractor={(event) => event.id}
                renderItem={({ item }) => (
                    <EventRow event={item} day={selectedDay} isNext={item === nextEvent} colors={colors} />
                )}
                windowSize={5}
                contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + 24 }]}
                ListEmptyComponent={<EmptyState icon="calendar-blank-outline" title={emptyText} />}
                ListFooterComponentStyle={styles.footer}
                ListFooterComponent={
                    countdowns.length > 0 ? (
                        <ListSection title={getText('calendar.countdowns.title')}>
                            {countdowns.map((countdown) => (
                                <CountdownListRow key={countdown.id} countdown={countdown} />
                            ))}
                        </ListSection>
                    ) : null
                }
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    days: { flexDirection: 'row', paddingHorizontal: 16, paddingBottom: 12 },
    day: { flex: 1, alignItems: 'center' },
    list: { paddingHorizontal: 20, gap: 8 },
    footer: { marginTop: 16 },
});
