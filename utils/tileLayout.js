import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { TALL_MIN_HEIGHT } from './tileMetrics';

const SPLIT_GAP = 12;
const CELL_ASPECT_RATIO = 3.6;
const SUMMARY_ROW_MIN_WIDTH = 180;
const SUMMARY_ROW_MIN_ASPECT_RATIO = 1.6;

/**
 * Arranges an icon chip and its text in a box. Returns `{name, chipSize, gap, textWidth}`, where `name` is 'row',
 * 'centered' or 'compact'. A centred chip is at most `centeredChipFraction` of `height`.
 */
export function arrangeSummary({ width, height, centeredChipFraction }) {
    if (width >= SUMMARY_ROW_MIN_WIDTH && width / height >= SUMMARY_ROW_MIN_ASPECT_RATIO) {
        const chipSize = Math.round(Math.min(height * 0.62, width * 0.3));
        const gap = Math.round(chipSize * 0.22);
        return { name: 'row', chipSize, gap, textWidth: width - chipSize - gap };
    }
    if (height >= TALL_MIN_HEIGHT) {
        const chipSize = Math.round(Math.min(height * centeredChipFraction, width * 0.62));
        return { name: 'centered', chipSize, gap: Math.round(chipSize * 0.14), textWidth: width };
    }
    return { name: 'compact', chipSize: Math.round(height * 0.4), gap: 0, textWidth: width };
}

/**
 * Divides a tile's content box between its summary and a second area.
 * Returns `{isRow, gap, summary, aside}`, the last two as `{width, height}`, or null if only the summary fits.
 */
export function splitTileContent(width, height) {
    const isStrip = height < TALL_MIN_HEIGHT;
    if (width >= (isStrip ? 480 : 360) && width > 1.5 * height) {
        const summaryWidth = isStrip ? 236 : Math.round(width * 0.42);
        const aside = { width: width - summaryWidth - SPLIT_GAP, height };
        return { isRow: true, gap: SPLIT_GAP, summary: { width: summaryWidth, height }, aside };
    }
    if (width >= 200 && !isStrip) {
        const summaryHeight = Math.min(Math.round(44 + height * 0.17), TALL_MIN_HEIGHT - 1);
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
