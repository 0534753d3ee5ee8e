import { colord } from 'colord';
import Svg, { Path } from 'react-native-svg';

import useTheme from '../../../hooks/useTheme';

/** Paths in a box of 32 by 32. A shape with `strokeWidth` is a line drawing, and any other is filled. */
const SHAPES = {
    sun: { color: 'sun', path: 'M9.2 16a6.8 6.8 0 1 0 13.6 0a6.8 6.8 0 1 0-13.6 0z' },
    rays: {
        color: 'sun',
        strokeWidth: 2.2,
        path: 'M16 3v2.6M16 26.4V29M3 16h2.6M26.4 16H29M6.8 6.8l1.8 1.8M23.4 23.4l1.8 1.8M6.8 25.2l1.8-1.8M23.4 8.6l1.8-1.8',
    },
    moon: { color: 'moon', path: 'M14.2 4.8A11.3 11.3 0 1 0 27.2 17.8A9.4 9.4 0 0 1 14.2 4.8z' },
    cloud: { color: 'cloud', path: 'M7.5 25a5.5 5.5 0 0 1-.7-10.95a8 8 0 0 1 15.4-2A6.55 6.55 0 1 1 23.5 25z' },
    drizzle: { color: 'water', strokeWidth: 2, path: 'M13 24.5l-1 2.5M20 24.5l-1 2.5' },
    rain: { color: 'water', strokeWidth: 2, path: 'M11 24l-2 5M17 24l-2 5M23 24l-2 5' },
    downpour: {
        color: 'water',
        strokeWidth: 2,
        path: 'M9.5 23.5l-2.7 7M14.5 23.5l-2.7 7M19.5 23.5l-2.7 7M24.5 23.5l-2.7 7',
    },
    snow: { color: 'cloud', strokeWidth: 3, path: 'M9.5 24.5h.01M16 24.5h.01M22.5 24.5h.01M12.7 29h.01M19.3 29h.01' },
    pellets: { color: 'cloud', strokeWidth: 3, path: 'M8 25.5h.01M15 29.5h.01M24 25.5h.01' },
    fog: { color: 'cloud', strokeWidth: 2, path: 'M6 24.5h20M9 28.5h14' },
    lightning: { color: 'sun', path: 'M17.5 15.5l-6 9h4l-1.5 7l7-10h-4.2l2.2-6z' },
    dash: { color: 'cloud', strokeWidth: 2.4, path: 'M11 16h10' },
};

const RAISED_CLOUD = ['cloud', 'translate(0 -4.5)'];

/** Each condition's layers from back to front, as `[shape, transform]`. 'sky' is the sun or the moon. */
const LAYERS = {
    clear: [['sky']],
    fair: [
        ['sky', 'translate(-0.5 -0.5) scale(0.92)'],
        ['cloud', 'translate(12 13) scale(0.62)'],
    ],
    partlyCloudy: [
        ['sky', 'translate(10 0) scale(0.72)'],
        ['cloud', 'translate(-0.5 5) scale(0.88)'],
    ],
    cloudy: [['cloud']],
    fog: [RAISED_CLOUD, ['fog']],
    lightRain: [RAISED_CLOUD, ['drizzle']],
    rain: [RAISED_CLOUD, ['rain']],
    heavyRain: [RAISED_CLOUD, ['downpour']],
    showers: [['sky', 'translate(13 -1) scale(0.62)'], ['cloud', 'translate(1 0) scale(0.84)'], ['rain']],
    sleet: [RAISED_CLOUD, ['drizzle'], ['pellets']],
    snow: [RAISED_CLOUD, ['snow']],
    thunder: [RAISED_CLOUD, ['lightning']],
    unknown: [['dash']],
};

export default function WeatherSymbol({ condition, isNight = false, size }) {
    const theme = useTheme();
    const colors = {
        sun: theme.tones.amber,
        moon: colord(theme.tones.indigo)
            .lighten(theme.isDark ? 0.16 : 0)
            .toHex(),
        cloud: colord(theme.textSecondary)
            .lighten(theme.isDark ? 0.18 : 0.33)
            .toHex(),
        water: theme.tones.blue,
    };
    const skyShapeNames = isNight ? ['moon'] : ['sun', 'rays'];
    const layers = LAYERS[condition].flatMap(([name, transform]) =>
        (name === 'sky' ? skyShapeNames : [name]).map((shapeName) => ({ shapeName, transform })),
    );

    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
            {layers.map(({ shapeName, transform }) => {
                const { path, color, strokeWidth } = SHAPES[shapeName];
                const paint = strokeWidth
                    ? { fill: 'none', stroke: colors[color], strokeWidth, strokeLinecap: 'round' }
                    : { fill: colors[color] };
                return <Path key={shapeName} d={path} transform={transform} {...paint} />;
            })}
        </Svg>
    );
}
