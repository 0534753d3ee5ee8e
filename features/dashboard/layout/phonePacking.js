import { PHONE_COLUMN_COUNT } from '../../../constants/grid';
import { getGridSize } from '../../../stores/layoutValidation';
import { countRows, hasOverlap, listFreePositions, sortInReadingOrder } from './gridPlacement';

/** Whether `layout` is stored in tablet cells but shown in the phone's columns. */
export function isPackedLayout(layout, formFactor) {
    return formFactor === 'phone' && layout.formFactor !== 'phone';
}

/**
 * Returns a `{ tile, x, y, w, h }` in phone cells for each of a page's `tiles`, packed in reading order with widths
 * clamped. A narrow tile moves up into an earlier gap that it fits.
 */
export function packForPhone(tiles) {
    const cells = [];
    for (const tile of sortInReadingOrder(tiles)) {
        const cell = { tile, x: 0, y: 0, w: Math.min(tile.w, PHONE_COLUMN_COUNT), h: tile.h };
        cells.push(listFreePositions(cell, cells, getGridSize('phone'))[0]);
    }
    return cells;
}

/**
 * Stretches the narrow `cells` of packForPhone over the gaps that no tile could fill.
 * With `isLastPage`, a gap with nothing below it stays.
 */
export function stretchOverGaps(cells, isLastPage) {
    const rowCount = countRows(isLastPage ? cells.filter(({ w }) => w === PHONE_COLUMN_COUNT) : cells);
    const stretchedCells = cells.map((cell) => ({ ...cell }));
    const isGap = (area) => area.y + area.h <= rowCount && !stretchedCells.some((cell) => hasOverlap(cell, area));

    for (const cell of stretchedCells.filter(({ w }) => w === 1)) {
        if (cell.x === 0 && isGap({ ...cell, x: 1 })) {
            cell.w = PHONE_COLUMN_COUNT;
        }
        while (isGap({ ...cell, y: cell.y + cell.h, h: 1 })) {
            cell.h += 1;
        }
    }
    return stretchedCells;
}
