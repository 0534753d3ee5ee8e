import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import usePin from '../hooks/usePin';

const MIN_OPACITY = 0.55;

/** The pool of light around a lamp that is on, in its colour and stronger as it is brighter. */
export default function PinGlow({ accessoryId, center, radius }) {
    const gradientId = useId();
    const { snapshot, glowColor } = usePin(accessoryId);
    if (!glowColor) {
        return null;
    }
    const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * (snapshot.values.brightness ?? 100)) / 100;

    return (
        <Svg
            aria-hidden
            width={2 * radius}
            height={2 * radius}
            style={{ position: 'absolute', left: center.x - radius, top: center.y - radius, opacity }}
        >
            <Defs>
                <RadialGradient id={gradientId}>
                    <Stop offset={0} stopColor={glowColor} stopOpacity={0.95} />
                    <Stop offset={0.35} stopColor={glowColor} stopOpacity={0.6} />
                    <Stop offset={0.7} stopColor={glowColor} stopOpacity={0.16} />
                    <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
        </Svg>
    );
}
