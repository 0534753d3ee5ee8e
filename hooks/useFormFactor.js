import { useWindowDimensions } from 'react-native';

/** The smallest window that holds a tablet page. Each side exceeds the short side of any iPhone (440 points). */
const TABLET_MIN_SIZE = { width: 740, height: 500 };

/** Returns 'tablet' or 'phone' for a window of the given size. */
export function getFormFactor({ width, height }) {
    return width >= TABLET_MIN_SIZE.width && height >= TABLET_MIN_SIZE.height ? 'tablet' : 'phone';
}

export default function useFormFactor() {
    return getFormFactor(useWindowDimensions());
}
