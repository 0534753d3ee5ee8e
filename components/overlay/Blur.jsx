import { BlurView } from 'expo-blur';

import useTheme from '../../hooks/useTheme';

/** Blurs what is behind it. */
export default function Blur({ style }) {
    return <BlurView intensity={20} tint={useTheme().scheme} style={style} />;
}
