import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** Fills the SVG `path` below a chart's line with `color`, fading from `topOpacity` to `bottomOpacity`. */
export default function ChartArea({ path, color, topOpacity, bottomOpacity }) {
    const gradientId = useId();

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
                    <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
                </LinearGradient>
            </Defs>
            <Path d={path} fill={`url(#${gradientId})`} />
        </>
    );
}
