import { MAX_TILE_WIDTH } from '../../../constants/grid';
import { getGridSize } from '../../../stores/layoutValidation';
import { listFreePositions, sortInReadingOrder } from './gridPlacement';
import { addTile, findTile, placeTile, removeTile } from './layoutEdits';
import { swapTiles } from './packedEdits';

// The edits of the tile settings' buttons. `step` is 1 or -1. Results are as in layoutEdits.

/** Moves a tile along `axis` ('x' or 'y') by the fewest cells that leave room for the tiles in the way. */
export function stepPosition(layout, tileId, axis, step) {
    const { tile } = findTile(layout, tileId);
    for (let distance = 1; distance <= MAX_TILE_WIDTH; distance += 1) {
        const nextLayout = placeTile(layout, tileId, { [axis]: tile[axis] + step * distance });
        if (nextLayout) {
            return nextLayout;
        }
    }
    return null;
}

/** Exchanges a tile with the nearest one before or after it in its page's reading order for which there is room. */
export function stepOrder(layout, tileId, step) {
    const { tile, pageIndex } = findTile(layout, tileId);
    const tiles = sortInReadingOrder(layout.pages[pageIndex].tiles);
    for (let index = tiles.indexOf(tile) + step; index in tiles; index += step) {
        const nextLayout = swapTiles(layout, tileId, tiles[index].id);
        if (nextLayout) {
            return nextLayout;
        }
    }
    return null;
}

/** Moves a tile to the nearest earlier or later page that has room. After the last page it gets a new one. */
export function stepPage(layout, tileId, step) {
    const { tile, pageIndex } = findTile(layout, tileId);
    const remainder = removeTile(layout, tileId);
    if (step > 0) {
        return addTile(remainder, tile, pageIndex + 1);
    }
    const targetIndex = layout.pages
        .slice(0, pageIndex)
        .findLastIndex(({ tiles }) => listFreePositions(tile, tiles, getGridSize(layout.formFactor)).length > 0);
    return targetIndex === -1 ? null : addTile(remainder, tile, targetIndex);
}
