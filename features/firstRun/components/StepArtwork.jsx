import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import IconChip from '../../../components/IconChip';
import Logo from '../../../components/Logo';
import useTheme from '../../../hooks/useTheme';
import { STEP_ARTWORK } from '../utils/artwork';

// Lengths are fractions of the artwork's size, and angles are in degrees clockwise from the top.
const CENTER_SIZE = 0.3;
const INNER_RADIUS = 0.3;
const OUTER_RADIUS = 0.43;
const SATELLITE_SLOTS = [
    { angle: 318, radius: OUTER_RADIUS, diameter: 0.15 },
    { angle: 38, radius: INNER_RADIUS, diameter: 0.11 },
    { angle: 108, radius: OUTER_RADIUS, diameter: 0.14 },
    { angle: 175, radius: INNER_RADIUS, diameter: 0.11 },
    { angle: 238, radius: OUTER_RADIUS, diameter: 0.12 },
];
const FADE_IN = { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: 400 };

export default function StepArtwork({ step, size }) {
    const theme = useTheme();
    const { icon, toneName, satellites } = STEP_ARTWORK[step];
    const color = theme.tones[toneName];

    function renderSatellite(satellite, index) {
        const { angle, radius, diameter } = SATELLITE_SLOTS[index];
        const radians = (angle * Math.PI) / 180;
        const transform = [
            { translateX: Math.sin(radians) * radius * size },
            { translateY: -Math.cos(radians) * radius * size },
        ];
        return (
            <IconChip
                key={satellite.icon}
                isActive
                icon={satellite.icon}
                size={diameter * size}
                color={theme.tones[satellite.toneName] ?? theme.elevated}
                style={[styles.satellite, { transform }]}
            />
        );
    }

    return (
        <Animated.View aria-hidden style={[styles.artwork, FADE_IN, { width: size, height: size }]}>
            <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id="glow">
                        <Stop offset={0} stopColor={color} stopOpacity={0.55} />
                        <Stop offset={0.5} stopColor={color} stopOpacity={0.16} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle r={50} fill="url(#glow)" />
                {[INNER_RADIUS, OUTER_RADIUS].map((radius) => (
                    <Circle key={radius} r={radius * 100} fill="none" stroke={theme.fillStrong} strokeWidth={0.15} />
                ))}
            </Svg>
            {icon ? (
                <IconChip isActive icon={icon} size={CENTER_SIZE * size} color={color} />
            ) : (
                <Logo size={CENTER_SIZE * size} />
            )}
            {satellites.map(renderSatellite)}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    artwork: { alignItems: 'center', justifyContent: 'center' },
    satellite: { position: 'absolute' },
});
