import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatDate } from '../../../utils/format';
import DayNumber from './DayNumber';

const MAX_DOT_COUNT = 3;
const SHORT_WEEKDAY_MIN_WIDTH = 40;

/** A weekday above its day of the month, with a dot for each of its first events. */
export default function DayBadge({ day, isFilled, colors, width, height }) {
    const diameter = Math.floor(Math.min(width * 0.9, height * 0.52));

    return (
        <View style={[styles.badge, { width, height }]}>
            <AppText
                size={Math.max(11, Math.round(diameter * 0.33))}
                weight="bold"
                isSecondary
                color={day.isToday ? colors.text : undefined}
                allowFontScaling={false}
                numberOfLines={1}
            >
                {formatDate(day.startTime, { weekday: width >= SHORT_WEEKDAY_MIN_WIDTH ? 'short' : 'narrow' })}
            </AppText>
            <DayNumber day={day} isFilled={isFilled} colors={colors} diameter={diameter} />
            <View style={styles.dots}>
                {day.events.slice(0, MAX_DOT_COUNT).map((event) => (
                    <View
                        key={event.id}
                        style={[styles.dot, { backgroundColor: day.isPast ? colors.past.detail : colors.text }]}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'space-evenly' },
    dots: { height: 4, marginTop: 1, flexDirection: 'row', gap: 2 },
    dot: { width: 4, borderRadius: 2 },
});
