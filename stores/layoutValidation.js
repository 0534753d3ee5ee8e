import { PHONE_COLUMN_COUNT, PHONE_ROW_COUNT, TABLET_COLUMN_COUNT, TABLET_ROW_COUNT } from '../constants/grid';

/** Returns the size in cells of a stored page. A shared layout is stored in tablet cells. */
export function getGridSize(formFactor) {
    return formFactor === 'phone'
        ? { columnCount: PHONE_COLUMN_COUNT, rowCount: PHONE_ROW_COUNT }
        : { columnCount: TABLET_COLUMN_COUNT, rowCount: TABLET_ROW_COUNT };
}

function findPageViolation(page, { columnCount, rowCount }) {
    const occupiedCells = new Set();
    for (const { x, y, w, h } of page.tiles) {
        if (x < 0 || y < 0 || x + w > columnCount || y + h > rowCount) {
            return 'tileOutOfBounds';
        }
        for (let row = y; row < y + h; row += 1) {
            for (let column = x; column < x + w; column += 1) {
                const cellIndex = row * columnCount + column;
                if (occupiedCells.has(cellIndex)) {
                    return 'tileOverlap';
                }
                occupiedCells.add(cellIndex);
            }
        }
    }
    return null;
}

export function hasDuplicateId(records) {
    return new Set(records.map((record) => record.id)).size < records.length;
}

/** Returns 'duplicateId', 'tileOutOfBounds' or 'tileOverlap' for an invalid `layout`, otherwise null. */
export function findLayoutViolation(layout) {
    if (hasDuplicateId(layout.pages) || hasDuplicateId(layout.pages.flatMap((page) => page.tiles))) {
        return 'duplicateId';
    }
    const gridSize = getGridSize(layout.formFactor);
    return layout.pages.map((page) => findPageViolation(page, gridSize)).find(Boolean) ?? null;
}
