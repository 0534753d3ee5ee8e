import { useWindowDimensions } from 'react-native';

import { SHEET_PADDING } from '../constants/metrics';

/** Returns the width in points inside the padding of a Sheet that has this `maxWidth`. */
export default function useSheetContentWidth(maxWidth) {
    return Math.min(useWindowDimensions().width, maxWidth) - 2 * SHEET_PADDING;
}
