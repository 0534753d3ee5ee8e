import clamp from 'lodash/clamp';

import { getGridSize } from '../../../stores/layoutValidation';
import { findPageAt, findPlacement, GRID_MARGINS, TILE_GAP } from './geometry';
import { compareReadingOrder, hasOverlap, sortInReadingOrder } from './gridPlacement';
import { placeTile } from './layoutEdits';
import { moveTileAfter, swapTiles } from './packedEdits';
import { isPackedLayout } from './phonePacking';

function dropOnPackedPage(geometry, tileId, point) {
    const { layout, columnCount, columnPitch, rowPitch } = geometry;
    const page = findPageAt(geometry, point.y);
    const dropCell = {
        x: clamp(Math.floor((point.x - page.left) / columnPitch), 0, columnCount - 1),
        y: Math.max(0, Math.floor((point.y - page.top) / rowPitch)),
        w: 1,
        h: 1,
    };
    const coveredCell = page.cells.find((cell) => hasOverlap(cell, dropCell));
    const precedingCell = sortInReadingOrder(page.cells).findLast((cell) => compareReadingOrder(cell, dropCell) < 0);
    if ((coveredCell ?? precedingCell)?.tile.id === tileId) {
        return layout;
    }
    if (coveredCell) {
        return swapTiles(layout, tileId, coveredCell.tile.id);
    }
    return (
        moveTileAfter(layout, tileId, page.index, precedingCell?.tile) ??
        swapTiles(layout, tileId, precedingCell.tile.id)
    );
}

/**
 * Returns the layout after dropping a tile, as in layoutEdits. `corner` is the tile's top left corner and `point` the
 * finger, in points from the origin of the canvas on a phone, or of the page `pageIndex` on a tablet.
 */
export function dropTile(geometry, tileId, { corner, point, pageIndex }) {
    const { layout, formFactor, columnPitch, rowPitch } = geometry;
    if (isPackedLayout(layout, formFactor)) {
        return dropOnPackedPage(geometry, tileId, point);
    }
    const page = formFactor === 'phone' ? findPageAt(geometry, point.y) : geometry.pages[pageIndex];
    return placeTile(layout, tileId, {
        pageIndex: page.index,
        x: Math.max(0, Math.round((corner.x - GRID_MARGINS[formFactor]) / columnPitch)),
        y: Math.max(0, Math.round((corner.y - page.top) / rowPitch)),
    });
}

/** Returns the layout after dragging a tile's corner to `width` by `height` points, as in layoutEdits. */
export function dropCorner(geometry, tileId, { width, height }) {
    const { layout, formFactor, columnCount, columnPitch, rowPitch } = geometry;
    const placement = findPlacement(geometry, tileId);
    const { rowCount } = getGridSize(formFactor);
    const maxWidth = formFactor === 'phone' ? columnCount : columnCount - placement.x;
    const w = clamp(Math.round((width + TILE_GAP) / columnPitch), 1, maxWidth);
    const h = clamp(Math.round((height + TILE_GAP) / rowPitch), 1, rowCount - placement.y);
    // The width that is shown may be clamped, so the stored width changes only when the shown one does.
    return placeTile(layout, tileId, w === placement.w ? { h } : { w, h });
}
