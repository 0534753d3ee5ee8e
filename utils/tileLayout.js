import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

const SPLIT_GAP = 12;
const STRIP_MAX_HEIGHT = 150;
const CELL_ASPECT_RATIO = 3.6;

/**
 * Divides a tile's content box between its summary and a second area.
 * Returns `{isRow, gap, summary, aside}`, the last two as `{width, height}`, or null if only the summary fits.
 */
export function splitTileContent(width, height) {
    const isStrip = height < STRIP_MAX_HEIGHT;
    if (width >= (isStrip ? 480 : 360) && width > 1.5 * height) {
        const summaryWidth = isStrip ? 236 : Math.round(width * 0.42);
        const aside = { width: width - summaryWidth - SPLIT_GAP, height };
        return { isRow: true, gap: SPLIT_GAP, summary: { width: summaryWidth, height }, aside };
    }
    if (width >= 200 && !isStrip) {
        const summaryHeight = Math.min(Math.round(44 + height * 0.17), STRIP_MAX_HEIGHT - 1);
        const aside = { width, height: height - summaryHeight - SPLIT_GAP };
        return { isRow: false, gap: SPLIT_GAP, summary: { width, height: summaryHeight }, aside };
    }
    return null;
}

/**
 * Arranges up to `itemCount` equal cells so that they fill `box` and none is smaller than `minCell`.
 * Returns `{cellCount, columnCount, cellWidth, cellHeight}` of the grid that shows the most, then the largest, cells.
 */
export function planCellGrid({ itemCount, box, minCell, gap, aspectRatio = CELL_ASPECT_RATIO }) {
    const countFittingCells = (side) => Math.max(1, Math.floor((box[side] + gap) / (minCell[side] + gap)));
    const grids = range(1, Math.min(itemCount, countFittingCells('width')) + 1).map((columnCount) => {
        const cellCount = Math.min(itemCount, columnCount * countFittingCells('height'));
        const cellWidth = (box.width + gap) / columnCount - gap;
        const cellHeight = (box.height + gap) / Math.ceil(cellCount / columnCount) - gap;
        return { cellCount, columnCount, cellWidth, cellHeight };
    });
    const fullestGrids = grids.filter(({ cellCount }) => cellCount === grids.at(-1).cellCount);
    return maxBy(fullestGrids, ({ cellWidth, cellHeight }) => Math.min(cellWidth / aspectRatio, cellHeight));
}
