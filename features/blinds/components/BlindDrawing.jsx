import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import Icon from '../../../components/Icon';
import useTheme from '../../../hooks/useTheme';
import { convertFromPercent } from '../utils/blindState';

const CLOSED_SLAT_DEGREES = 90;
const PANE_ASPECT_RATIO = 0.8;

/** Returns the fraction of its pitch that a slat covers. A slat at 0° is level and covers the least. */
function getSlatCoverage(tilt) {
    const degrees = tilt.percent === undefined ? CLOSED_SLAT_DEGREES / 2 : convertFromPercent(tilt.percent, tilt);
    return 0.32 + 0.6 * Math.min(1, Math.abs(degrees) / CLOSED_SLAT_DEGREES);
}

function getHillPath(width, height, leftFraction, rightFraction) {
    const [left, right] = [height * leftFraction, height * rightFraction];
    const rise = height * 0.14;
    return `M0 ${left}C${width * 0.3} ${left - rise} ${width * 0.6} ${right + rise / 3} ${width} ${right}V${height}H0Z`;
}

/** A window with a view, covered by `blind` (see readBlind). An unknown position draws a question mark. */
export default function BlindDrawing({ blind: { position, tilt }, color, width, height }) {
    const theme = useTheme();
    const id = useId();
    const frame = { x: 1, y: 1, width: width - 2, height: height - 2, rx: clamp(height * 0.08, 8, 14) };
    const railHeight = clamp(height * 0.05, 4, 14);
    const pitch = clamp(height / 11, 6, 26);
    const getRailTop = (percent) => railHeight / 2 + (1 - percent / 100) * (height - 1.5 * railHeight);
    const isKnown = (position ?? tilt)?.percent !== undefined;
    const railTop = getRailTop(position?.percent ?? 0);
    const paneCount = Math.max(1, Math.round(width / Math.max(height, 60) / PANE_ASPECT_RATIO));
    const mullions = range(paneCount).map((index) => `M${(index * width) / paneCount} 0V${height}`);
    const slats = range(railTop - pitch / 2, -pitch, -pitch).map((y) => `M0 ${y}H${width}`);
    const material = color ?? (theme.isDark ? theme.textSecondary : theme.sheet);
    const isAwayFromTarget = position?.currentPercent !== undefined && position.currentPercent !== position.percent;

    if (!isKnown) {
        return (
            <View style={[styles.unknown, { width, height, borderRadius: frame.rx, backgroundColor: theme.fill }]}>
                <Icon name="help" size={Math.min(width, height) / 2} color={theme.textSecondary} />
            </View>
        );
    }
    return (
        <Svg aria-hidden width={width} height={height}>
            <Defs>
                <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={theme.tones.indigo} stopOpacity={theme.isDark ? 0.4 : 0.7} />
                    <Stop offset="1" stopColor={theme.tones.blue} stopOpacity={0.6} />
                </LinearGradient>
                <ClipPath id={`${id}frame`}>
                    <Rect {...frame} />
                </ClipPath>
            </Defs>
            <Rect {...frame} fill={`url(#${id}sky)`} />
            <G clipPath={`url(#${id}frame)`}>
                <Circle
                    cx={width * (1 - 0.4 / paneCount)}
                    cy={height * 0.52}
                    r={Math.min(width, height) * 0.11}
                    fill={theme.tones.amber}
                />
                <Path d={getHillPath(width, height, 0.92, 0.72)} fill={theme.tones.indigo} opacity={0.35} />
                <Path d={getHillPath(width, height, 0.82, 0.94)} fill={theme.tones.indigo} opacity={0.6} />
                <Path d={mullions.join('')} stroke={theme.elevated} strokeWidth={railHeight / 2} />
                {!tilt && <Rect width={width} height={railTop} fill={material} />}
                <Path
                    d={slats.join('')}
                    stroke={tilt ? material : theme.backdrop}
                    strokeOpacity={tilt ? 1 : 0.16}
                    strokeWidth={tilt ? pitch * getSlatCoverage(tilt) : 1}
                />
                <Rect
                    y={railTop}
                    width={width}
                    height={railHeight}
                    fill={theme.isDark ? theme.knob : theme.textSecondary}
                />
                {isAwayFromTarget && (
                    <Rect
                        y={getRailTop(position.currentPercent)}
                        width={width}
                        height={railHeight}
                        fill={theme.backdrop}
                        opacity={0.5}
                    />
                )}
            </G>
            <Rect {...frame} fill="none" stroke={theme.isDark ? theme.elevated : theme.fillStrong} strokeWidth={2} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    unknown: { alignItems: 'center', justifyContent: 'center' },
});
