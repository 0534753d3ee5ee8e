import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import useTheme from '../../../hooks/useTheme';
import { fitFontSize } from '../../../utils/textFit';
import { getThresholdColor } from '../utils/climateAppearance';
import { RING_ASPECT_RATIO } from '../utils/climateLayout';
import { describeOperation, formatCurrentDegrees } from '../utils/climateText';
import { listSetpointNames } from '../utils/setpoints';

const SWEEP_RADIANS = (4 * Math.PI) / 3;
/** The part of the arc on each side of a setpoint that its knob covers. */
const KNOB_FRACTION = 0.04;
const DEFAULT_RANGE = { min: 10, max: 35 };

function createRingGeometry(width, min, max) {
    const strokeWidth = Math.max(6, width * 0.06);
    const radius = width / 2 - strokeWidth;

    function getAngle(celsius) {
        return (clamp((celsius - min) / (max - min || 1), 0, 1) - 0.5) * SWEEP_RADIANS;
    }
    function getPoint(celsius) {
        const angle = getAngle(celsius);
        return { cx: width / 2 + radius * Math.sin(angle), cy: width / 2 - radius * Math.cos(angle) };
    }
    function getArc(fromCelsius, toCelsius) {
        const [start, end] = [getPoint(fromCelsius), getPoint(toCelsius)];
        const largeArcFlag = getAngle(toCelsius) - getAngle(fromCelsius) > Math.PI ? 1 : 0;
        const d = `M${start.cx} ${start.cy}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.cx} ${end.cy}`;
        return { d, strokeWidth, strokeLinecap: 'round', fill: 'none' };
    }
    return { strokeWidth, getPoint, getArc };
}

/** The room temperature inside an arc that runs in `color` up to the target, or between two thresholds. */
export default function ThermostatRing({ snapshot, unit, color, width }) {
    const theme = useTheme();
    const { device, values } = snapshot;
    const names = listSetpointNames(snapshot).filter((name) => values[name] !== undefined);
    const ranges = names.length > 0 ? names.map((name) => device.characteristics[name]) : [DEFAULT_RANGE];
    const min = Math.min(...ranges.map((range) => range.min));
    const max = Math.max(...ranges.map((range) => range.max));
    const { strokeWidth, getPoint, getArc } = createRingGeometry(width, min, max);
    const targets = names.map((name) => values[name]);
    const hasThresholds = names.length > 1;
    const isCurrentMarkVisible = targets.every(
        (target) => Math.abs(target - values.currentTemperature) > (max - min) * KNOB_FRACTION,
    );
    const height = width / RING_ASPECT_RATIO;
    const degreesText = formatCurrentDegrees(snapshot, unit);
    const operationText = describeOperation(snapshot);

    return (
        <View style={[styles.ring, { width, height }]}>
            <Svg aria-hidden width={width} height={height}>
                <Path {...getArc(min, max)} stroke={theme.fill} />
                {targets.length > 0 && (
                    <Path
                        {...getArc(hasThresholds ? Math.min(...targets) : min, Math.max(...targets))}
                        stroke={color}
                    />
                )}
                {values.currentTemperature !== undefined && isCurrentMarkVisible && (
                    <Circle {...getPoint(values.currentTemperature)} r={strokeWidth * 0.25} fill={theme.text} />
                )}
                {names.map((name) => (
                    <Circle
                        key={name}
                        {...getPoint(values[name])}
                        r={strokeWidth * 0.72}
                        fill={theme.knob}
                        stroke={hasThresholds ? getThresholdColor(name, theme) : color}
                        strokeWidth={strokeWidth * 0.42}
                    />
                ))}
            </Svg>
            <View style={[styles.readout, { top: width * 0.24 }]}>
                <AppText
                    size={fitFontSize(degreesText, width * 0.66, width * 0.26)}
                    weight="bold"
                    isNumeric
                    allowFontScaling={false}
                >
                    {degreesText}
                </AppText>
                {operationText && (
                    <AppText
                        size={fitFontSize(operationText, width * 0.6, 8 + width * 0.045)}
                        weight="bold"
                        color={theme.getReadableColor(color)}
                        numberOfLines={1}
                        allowFontScaling={false}
                    >
                        {operationText}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center', pointerEvents: 'none' },
    readout: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
});
