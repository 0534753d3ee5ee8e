import { useWindowDimensions } from 'react-native';

/** Between the widest iPhone (440 points) and the iPad mini (744 points). */
const TABLET_MIN_SHORT_SIDE = 600;

/** Returns 'tablet' or 'phone' for a window of the given size. */
export function getFormFactor({ width, height }) {
    return Math.min(width, height) >= TABLET_MIN_SHORT_SIDE ? 'tablet' : 'phone';
}

export default function useFormFactor() {
    return getFormFactor(useWindowDimensions());
}
