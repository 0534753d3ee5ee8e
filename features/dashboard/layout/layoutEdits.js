import clamp from 'lodash/clamp';
import isMatch from 'lodash/isMatch';

import { MAX_PAGE_COUNT, MAX_TILE_HEIGHT, MAX_TILE_WIDTH } from '../../../constants/grid';
import { getGridSize } from '../../../stores/layoutValidation';
import { createId } from '../../../utils/createId';
import { clampToGrid, listFreePositions, placeWithDisplacement } from './gridPlacement';

// Each edit returns a new layout, the same layout if nothing changes, or null if there is no room for it.

/** Returns `{ tile, pageIndex }`, or null. */
export function findTile(layout, tileId) {
    for (const [pageIndex, page] of layout.pages.entries()) {
        const tile = page.tiles.find(({ id }) => id === tileId);
        if (tile) {
            return { tile, pageIndex };
        }
    }
    return null;
}

export function setPageTiles(layout, pageIndex, tiles) {
    if (!layout || !tiles) {
        return null;
    }
    return { ...layout, pages: layout.pages.map((page, index) => (index === pageIndex ? { ...page, tiles } : page)) };
}

export function createPage(tiles = []) {
    return { id: createId(), tiles };
}

export function setPages(layout, pages) {
    return { ...layout, pages: pages.map((page, index) => ({ ...page, index })) };
}

export function insertPage(layout, pageIndex) {
    const { pages } = layout;
    return pages.length < MAX_PAGE_COUNT
        ? setPages(layout, [...pages.slice(0, pageIndex), createPage(), ...pages.slice(pageIndex)])
        : null;
}

/** Removes a page and its tiles. Removing the only page leaves an empty one. */
export function removePage(layout, pageIndex) {
    const pages = layout.pages.filter((_, index) => index !== pageIndex);
    return setPages(layout, pages.length > 0 ? pages : [createPage()]);
}

function transformTiles(layout, transform) {
    return { ...layout, pages: layout.pages.map((page) => ({ ...page, tiles: transform(page.tiles) })) };
}

export function removeTile(layout, tileId) {
    return transformTiles(layout, (tiles) => tiles.filter(({ id }) => id !== tileId));
}

/** Merges `patch`, and its `config`, into a tile. Use placeTile for the position and size. */
export function updateTile(layout, tileId, patch) {
    const applyPatch = (tile) => ({ ...tile, ...patch, config: { ...tile.config, ...patch.config } });
    return transformTiles(layout, (tiles) => tiles.map((tile) => (tile.id === tileId ? applyPatch(tile) : tile)));
}

function clampSize(tile, { columnCount }) {
    const w = clamp(tile.w, 1, Math.min(MAX_TILE_WIDTH, columnCount));
    return { ...tile, w, h: clamp(tile.h, 1, MAX_TILE_HEIGHT) };
}

/** Puts `tile` at the first free position on or after page `firstPageIndex`, or else on a new last page. */
export function addTile(layout, tile, firstPageIndex) {
    const grid = getGridSize(layout.formFactor);
    const newTile = clampSize({ ...tile, x: 0, y: 0 }, grid);
    for (let pageIndex = firstPageIndex; pageIndex < layout.pages.length; pageIndex += 1) {
        const { tiles } = layout.pages[pageIndex];
        const [placedTile] = listFreePositions(newTile, tiles, grid);
        if (placedTile) {
            return setPageTiles(layout, pageIndex, [...tiles, placedTile]);
        }
    }
    return setPageTiles(insertPage(layout, layout.pages.length), layout.pages.length, [newTile]);
}

/**
 * Moves or resizes a tile. `target` has any of `pageIndex`, `x`, `y`, `w` and `h`, and is clamped to the page.
 * Tiles in the way go to their nearest free position.
 */
export function placeTile(layout, tileId, target) {
    const grid = getGridSize(layout.formFactor);
    const source = findTile(layout, tileId);
    const { pageIndex = source.pageIndex, ...rectangle } = target;
    const tile = clampToGrid(clampSize({ ...source.tile, ...rectangle }, grid), grid);
    if (pageIndex === source.pageIndex && isMatch(source.tile, tile)) {
        return layout;
    }
    const remainder = removeTile(layout, tileId);
    return setPageTiles(remainder, pageIndex, placeWithDisplacement(tile, remainder.pages[pageIndex].tiles, grid));
}
