import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatDate } from '../../../utils/format';
import { formatDegrees } from '../../../utils/temperature';
import { estimateTextWidth } from '../../../utils/textFit';
import { formatDayName } from '../utils/weatherText';
import TemperatureRangeBar from './TemperatureRangeBar';
import WeatherSymbol from './WeatherSymbol';

const BAR_MIN_WIDTH = 185;

/** One day's name, symbol, low and high. Its range bar is scaled to the range of all `days`. */
export default function DayRow({ day, days, unit, maxFontSize = 26, width, height }) {
    const hasBar = width >= BAR_MIN_WIDTH;
    const fontSize = Math.floor(clamp(Math.min(height * 0.54, width * (hasBar ? 0.068 : 0.11)), 11, maxFontSize));
    const measureDegrees = (celsius) => estimateTextWidth(formatDegrees(celsius, unit), fontSize);
    const degreeWidths = days.flatMap(({ low, high }) => [measureDegrees(low), measureDegrees(high)]);
    const degreesStyle = [styles.degrees, { minWidth: Math.max(...degreeWidths) }];
    const nameWidth = fontSize * 3.3;
    const name = formatDayName(day, 'short');
    const fitsName = hasBar && estimateTextWidth(name, fontSize) <= nameWidth;

    return (
        <View style={[styles.row, { height, gap: fontSize * (hasBar ? 0.42 : 0.25) }]}>
            <AppText
                allowFontScaling={false}
                size={fontSize}
                weight={day.isToday ? 'bold' : 'medium'}
                numberOfLines={1}
                style={hasBar ? { width: nameWidth } : styles.name}
            >
                {fitsName ? name : formatDate(day.startTime, { weekday: 'short' })}
            </AppText>
            <WeatherSymbol condition={day.condition} size={Math.min(height * 0.82, fontSize * (hasBar ? 1.8 : 1.6))} />
            <AppText allowFontScaling={false} size={fontSize} isSecondary isNumeric style={degreesStyle}>
                {formatDegrees(day.low, unit)}
            </AppText>
            {hasBar && <TemperatureRangeBar day={day} days={days} height={Math.round(fontSize / 3)} />}
            <AppText allowFontScaling={false} size={fontSize} weight="bold" isNumeric style={degreesStyle}>
                {formatDegrees(day.high, unit)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    degrees: { textAlign: 'right' },
});
