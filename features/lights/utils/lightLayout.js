import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const ROW_MIN_WIDTH = 200;
const LARGE_ROW_MIN_ASPECT_RATIO = 1.6;

/** Returns the sizes of the parts of a light tile from the metrics of useTile. */
export function getLightLayout({ contentWidth, contentHeight, scale }) {
    const isTall = contentHeight >= TALL_MIN_HEIGHT;
    const isRow = contentWidth >= ROW_MIN_WIDTH && contentWidth / contentHeight >= LARGE_ROW_MIN_ASPECT_RATIO;
    const buttonSize = Math.max(MIN_TARGET_SIZE, Math.round(MIN_TARGET_SIZE * Math.sqrt(scale)));
    const chipSize = Math.round(
        isRow
            ? Math.min(contentHeight * 0.62, contentWidth * 0.28)
            : Math.min(contentHeight * (isTall ? 0.3 : 0.4), contentWidth * 0.42),
    );
    const gap = isRow ? Math.round(chipSize * 0.22) : 0;
    return {
        isRow,
        isTall,
        buttonSize,
        chipSize,
        gap,
        textWidth: isRow ? contentWidth - chipSize - gap - buttonSize * 0.7 : contentWidth,
        valueSize: isRow ? contentHeight * 0.34 : Math.min(contentHeight * 0.27, contentWidth / 3),
        titleSize: Math.max(12, Math.round(13.5 * scale) - (isRow ? 0 : 1)),
    };
}
