import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import ChartArea from '../../../components/ChartArea';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import useHistory from '../hooks/useHistory';
import { getAxisMax, plotValues } from '../utils/chartGeometry';
import TimeAxis from './TimeAxis';

const AXES_MIN_HEIGHT = 110;
const AXES_MIN_WIDTH = 200;

function describeRange(values, formatValue) {
    return values.length > 1
        ? getText('history.range', { low: formatValue(Math.min(...values)), high: formatValue(Math.max(...values)) })
        : getText('history.empty');
}

/**
 * Charts the last 24 hours of a `quantity` of `snapshot`:
 * `{characteristicName, formatValue, convertValue?, label?, axisMax?}`. A small chart has no axes.
 */
export default function HistoryChart({ snapshot, quantity, color, width, height }) {
    const theme = useTheme();
    const { characteristicName, formatValue, convertValue = Number, label } = quantity;
    const series = useHistory(snapshot, characteristicName);
    const values = series.values.map((value) => (value === null ? null : convertValue(value)));
    const knownValues = values.filter((value) => value !== null);
    const isEmpty = knownValues.length <= 1;
    const axisMax = quantity.axisMax ?? getAxisMax(Math.max(0, ...knownValues));
    const hasAxes = height >= AXES_MIN_HEIGHT && width >= AXES_MIN_WIDTH;
    const fontSize = clamp(Math.round(Math.min(height / 14, width / 40)), 11, 15);
    const captionHeight = hasAxes || label ? getLineHeight(fontSize) : 0;
    const axisHeight = hasAxes ? getLineHeight(fontSize) : 0;
    const plotHeight = height - captionHeight - axisHeight;
    const strokeWidth = plotHeight > 150 ? 3 : 2;
    const inset = 2 * strokeWidth;
    const box = { left: strokeWidth, right: width - inset, top: inset, bottom: plotHeight - inset };
    const { linePath, areaPath, lastPoint } = plotValues(isEmpty ? [] : values, axisMax, box);
    const gridLines = hasAxes ? [box.top, box.bottom] : [box.bottom];
    const textProps = { size: fontSize, isSecondary: true, allowFontScaling: false };

    return (
        <View
            accessible
            role="img"
            aria-label={describeRange(knownValues, formatValue)}
            style={[styles.chart, { width, height }]}
        >
            <View style={[styles.captions, { height: captionHeight }]}>
                {hasAxes && !isEmpty && <AppText {...textProps}>{formatValue(axisMax)}</AppText>}
                {label && !isEmpty && (
                    <AppText {...textProps} numberOfLines={1}>
                        {getText('history.caption', { name: label })}
                    </AppText>
                )}
            </View>
            <Svg width={width} height={plotHeight}>
                <Path d={gridLines.map((y) => `M0 ${y}H${width}`).join('')} stroke={theme.fill} />
                <ChartArea path={areaPath} color={color} topOpacity={0.45} bottomOpacity={0.04} />
                <Path
                    d={linePath}
                    fill="none"
                    stroke={color}
                    strokeWidth={strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                {lastPoint && <Circle cx={lastPoint.x} cy={lastPoint.y} r={inset} fill={color} />}
            </Svg>
            {hasAxes && <TimeAxis series={series} width={width} height={axisHeight} fontSize={fontSize} />}
            {isEmpty && (
                <View style={styles.emptyMessage}>
                    <AppText {...textProps} numberOfLines={3} style={styles.centered}>
                        {getText('history.empty')}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { pointerEvents: 'none' },
    captions: { flexDirection: 'row', justifyContent: 'space-between' },
    emptyMessage: { position: 'absolute', inset: 0, paddingHorizontal: 10, justifyContent: 'center' },
    centered: { textAlign: 'center' },
});
