import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { formatDate } from '../../../utils/format';
import { formatDegrees } from '../../../utils/temperature';
import WeatherSymbol from './WeatherSymbol';

const MIN_COLUMN_WIDTH = 32;
const INLINE_RANGE_MIN_WIDTH = 76;

/** The days side by side, as many as fit `width`. */
export default function DayColumns({ days, unit, width, height }) {
    const theme = useTheme();
    const visibleDays = days.slice(0, Math.floor(width / MIN_COLUMN_WIDTH));
    const columnWidth = width / visibleDays.length;
    const isRangeInline = columnWidth >= INLINE_RANGE_MIN_WIDTH;
    const highSize = Math.floor(Math.min(height * 0.19, columnWidth * (isRangeInline ? 0.21 : 0.38)));
    const labelSize = Math.max(11, Math.round(highSize * 0.78));
    const symbolSize = Math.min(height * (isRangeInline ? 0.46 : 0.32), columnWidth * 0.7);

    return (
        <View style={[styles.columns, { height }]}>
            {visibleDays.map((day) => (
                <View key={day.startTime} style={styles.column}>
                    <AppText
                        size={labelSize}
                        weight="bold"
                        color={day.isToday ? theme.accentText : theme.textSecondary}
                        numberOfLines={1}
                    >
                        {formatDate(day.startTime, { weekday: 'short' })}
                    </AppText>
                    <WeatherSymbol condition={day.condition} size={symbolSize} />
                    <View style={isRangeInline ? styles.inlineRange : styles.stackedRange}>
                        <AppText size={highSize} weight="bold" isNumeric>
                            {formatDegrees(day.high, unit)}
                        </AppText>
                        <AppText size={isRangeInline ? highSize : labelSize} isSecondary isNumeric>
                            {formatDegrees(day.low, unit)}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
    inlineRange: { flexDirection: 'row', gap: 5 },
    stackedRange: { alignItems: 'center' },
});
