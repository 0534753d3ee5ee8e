import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { listTiles } from '../../../stores/configQueries';
import { getGridSize } from '../../../stores/layoutValidation';
import { compareReadingOrder, getArea, listFreePositions, placeWithDisplacement } from './gridPlacement';
import { findTile, removeTile, setPageTiles } from './layoutEdits';

// A phone shows a shared layout by reading order alone, so these edits change the order and move few stored tiles.

function compareTileOrder(layout, firstId, secondId) {
    const first = findTile(layout, firstId);
    const second = findTile(layout, secondId);
    return Math.sign(first.pageIndex - second.pageIndex || compareReadingOrder(first.tile, second.tile));
}

/** Returns `tile` at each position where one of its corners meets the same corner of `anchor`. */
function listCornerAlignments(tile, anchor) {
    const rows = uniq([anchor.y, anchor.y + anchor.h - tile.h]);
    const columns = uniq([anchor.x, anchor.x + anchor.w - tile.w]);
    return rows.flatMap((y) => columns.map((x) => ({ ...tile, x, y })));
}

/** Exchanges two tiles in the reading order, displacing as few others as possible. Returns null if there is no room. */
export function swapTiles(layout, firstId, secondId) {
    const grid = getGridSize(layout.formFactor);
    const [small, large] = sortBy([findTile(layout, firstId), findTile(layout, secondId)], ({ tile }) => getArea(tile));
    const remainder = removeTile(removeTile(layout, firstId), secondId);
    const movedSmallTile = { ...small.tile, x: large.tile.x, y: large.tile.y };

    function placeOnPage(baseLayout, pageIndex, tile, unplacedTiles) {
        const pageTiles = placeWithDisplacement(tile, remainder.pages[pageIndex].tiles, grid, unplacedTiles);
        return setPageTiles(baseLayout, pageIndex, pageTiles);
    }

    const candidates = listCornerAlignments(large.tile, small.tile).map((movedLargeTile) =>
        small.pageIndex === large.pageIndex
            ? placeOnPage(remainder, small.pageIndex, movedLargeTile, [movedSmallTile])
            : placeOnPage(placeOnPage(remainder, small.pageIndex, movedLargeTile), large.pageIndex, movedSmallTile),
    );
    const order = compareTileOrder(layout, firstId, secondId);
    const swappedLayouts = candidates.filter((next) => next && compareTileOrder(next, firstId, secondId) !== order);
    const originalTiles = new Set(listTiles({ layouts: [layout] }));
    const countMovedTiles = (next) => listTiles({ layouts: [next] }).filter((tile) => !originalTiles.has(tile)).length;
    return sortBy(swappedLayouts, countMovedTiles)[0] ?? null;
}

/** Moves a tile to the first free position of a page that follows `anchorTile`, if given, in reading order. */
export function moveTileAfter(layout, tileId, pageIndex, anchorTile) {
    const remainder = removeTile(layout, tileId);
    const { tiles } = remainder.pages[pageIndex];
    const movedTile = listFreePositions(findTile(layout, tileId).tile, tiles, getGridSize(layout.formFactor)).find(
        (position) => !anchorTile || compareReadingOrder(position, anchorTile) > 0,
    );
    return movedTile ? setPageTiles(remainder, pageIndex, [...tiles, movedTile]) : null;
}
