import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import AppText from '../../../components/AppText';
import ChartArea from '../../../components/ChartArea';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';
import { formatDegrees } from '../../../utils/temperature';
import { estimateTextWidth } from '../../../utils/textFit';
import { getHourlyChartGeometry } from '../utils/hourlyChartGeometry';
import { formatHour, formatPrecipitation, getConditionText } from '../utils/weatherText';
import WeatherSymbol from './WeatherSymbol';

const AMOUNTS_MIN_HEIGHT = 160;
const AMOUNT_WIDTH = 50;
/** The smallest amount that does not round to zero in inches. */
const MIN_LABELLED_PRECIPITATION_MM = 0.15;

/**
 * A temperature curve above precipitation bars, with as many labelled hours as fit `width`. Labels are at most
 * `maxHoursPerColumn` apart, and the hours that then do not fit are left out.
 */
export default function HourlyChart({ hours, unit, maxHoursPerColumn, width, height }) {
    const theme = useTheme();
    const labelSize = Math.round(clamp(height * 0.07, 11, 15));
    const degreesSize = Math.round(clamp(height * 0.1, 14, 22));
    const symbolSize = Math.round(clamp(height * 0.18, 22, 40));
    const labelWidth = Math.max(...hours.map((hour) => estimateTextWidth(formatHour(hour.time), labelSize)));
    const hasAmounts = height >= AMOUNTS_MIN_HEIGHT;
    const maxColumnCount = Math.floor(width / Math.max(labelWidth + 6, hasAmounts ? AMOUNT_WIDTH : 0));
    const hoursPerColumn = Math.min(Math.ceil(hours.length / maxColumnCount), maxHoursPerColumn);
    const visibleHours = hours.slice(0, maxColumnCount * hoursPerColumn);

    const baseline = height - (hasAmounts ? getLineHeight(labelSize) : 0);
    const curveTop = getLineHeight(labelSize) + symbolSize + getLineHeight(degreesSize) + 6;
    const curveBottom = curveTop + (baseline - curveTop) * 0.55;
    const { curvePath, areaPath, bars, columns } = getHourlyChartGeometry(visibleHours, {
        hoursPerColumn,
        width,
        curveTop,
        curveBottom,
        baseline,
    });
    const curveColor = theme.isDark ? theme.tones.amber : theme.tones.orange;

    return (
        <View style={[styles.chart, { width, height }]}>
            <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
                <ChartArea path={areaPath} color={curveColor} topOpacity={0.26} bottomOpacity={0} />
                <Path d={curvePath} fill="none" stroke={curveColor} strokeWidth={degreesSize / 7} />
                {bars.map((bar) => (
                    <Rect key={bar.x} {...bar} rx={2} fill={theme.tones.blue} />
                ))}
            </Svg>
            {columns.map(({ hour, y, precipitation }) => {
                const time = formatHour(hour.time);
                const degrees = formatDegrees(hour.temperature, unit);
                const amount =
                    precipitation >= MIN_LABELLED_PRECIPITATION_MM ? formatPrecipitation(precipitation) : null;
                const label = [time, getConditionText(hour.condition), degrees, amount].filter(Boolean).join(', ');
                return (
                    <View key={hour.time} accessible role="img" aria-label={label} style={styles.column}>
                        <AppText size={labelSize} isSecondary allowFontScaling={false} numberOfLines={1}>
                            {time}
                        </AppText>
                        <WeatherSymbol condition={hour.condition} isNight={hour.isNight} size={symbolSize} />
                        <AppText
                            size={degreesSize}
                            weight="bold"
                            isNumeric
                            allowFontScaling={false}
                            style={[styles.degrees, { top: y - getLineHeight(degreesSize) - 3 }]}
                        >
                            {degrees}
                        </AppText>
                        {hasAmounts && amount && (
                            <AppText
                                size={11}
                                color={theme.getReadableColor(theme.tones.blue)}
                                allowFontScaling={false}
                                numberOfLines={1}
                                style={styles.amount}
                            >
                                {amount}
                            </AppText>
                        )}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', gap: 2 },
    degrees: { position: 'absolute' },
    amount: { position: 'absolute', bottom: 0 },
});
