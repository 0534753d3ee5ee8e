import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import { getLineHeight } from '../../../constants/typography';
import { TALL_MIN_HEIGHT } from '../../../utils/tileMetrics';

const WIDE_MIN_WIDTH = 220;

/** Returns the sizes of the parts of a blind tile from the metrics of useTile. */
export function getBlindLayout({ contentWidth, contentHeight, scale }, canMove) {
    const isWide = contentWidth >= WIDE_MIN_WIDTH;
    const isTall = contentHeight >= TALL_MIN_HEIGHT;
    const isRow = isWide && !isTall;
    const gap = Math.round((isRow ? 10 : 5) * scale);
    const valueSize = Math.round((isRow ? 28 : 22) * scale);
    const titleSize = Math.max(12, Math.round(13 * scale ** 0.7));
    const buttonSize = Math.max(MIN_TARGET_SIZE, Math.round(30 * scale));
    const buttonsWidth = canMove && isWide ? 2.15 * buttonSize : 0;
    const buttonsHeight = canMove && isTall && !isWide ? buttonSize + gap : 0;
    const drawingWidth = isRow ? Math.max(52, (contentWidth - buttonsWidth) / 2 - 32) : contentWidth;
    const footerHeight = getLineHeight(valueSize) + getLineHeight(titleSize) + buttonsHeight;
    return {
        isRow,
        isWide,
        hasButtons: canMove && (isWide || isTall),
        gap,
        valueSize,
        titleSize,
        buttonSize,
        drawingWidth,
        drawingHeight: isRow ? contentHeight : contentHeight - footerHeight - gap,
        textWidth: contentWidth - buttonsWidth - (isRow ? drawingWidth + gap : 0),
    };
}
