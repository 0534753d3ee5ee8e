import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';

import { ITEMS } from './musicCatalog';

const GRADIENTS = [
    ['#ffb75e', '#ed4264'],
    ['#f953c6', '#5b2ac9'],
    ['#1f4068', '#e0904a'],
    ['#43cea2', '#185a9d'],
    ['#7f9cc9', '#2c3e6b'],
    ['#f7d046', '#2fa37a'],
];

const createCircle = (x, y, radius) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
const createWave = (y) => `M0 ${y}q25 -18 50 0t50 0V100H0z`;

const PATTERNS = [
    [createCircle(64, 40, 17), createCircle(64, 40, 25), createWave(68), createWave(82)],
    [10, 22, 34, 46].map((radius) => createCircle(50, 50, radius)),
    [55, 28, 42, 18, 62].map((top, index) => `M${12 + index * 16} ${top}h12V100h-12z`),
    ['M0 100L38 34L76 100z', 'M34 100L70 50L106 100z', createCircle(76, 24, 9)],
    [34, 50, 66, 82].map(createWave),
];

/** Stands in for the native artwork view with a cover that is drawn from the item's index. */
export default function DrawnArtwork({ artworkId, style }) {
    const index = ITEMS.findIndex((item) => item.artworkId === artworkId);

    return (
        <LinearGradient colors={GRADIENTS[index % GRADIENTS.length]} style={style}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
                {PATTERNS[index % PATTERNS.length].map((path) => (
                    <Path key={path} d={path} fill="white" fillOpacity={0.26} />
                ))}
            </Svg>
        </LinearGradient>
    );
}
