import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

// A rectangle is any record with `x`, `y`, `w` and `h` in cells. A grid is `{ columnCount, rowCount }`.

export function hasOverlap(first, second) {
    return (
        first.x < second.x + second.w &&
        second.x < first.x + first.w &&
        first.y < second.y + second.h &&
        second.y < first.y + first.h
    );
}

export function getArea({ w, h }) {
    return w * h;
}

export function countRows(rectangles) {
    return rectangles.reduce((rowCount, { y, h }) => Math.max(rowCount, y + h), 0);
}

export function compareReadingOrder(first, second) {
    return first.y - second.y || first.x - second.x;
}

export function sortInReadingOrder(rectangles) {
    return [...rectangles].sort(compareReadingOrder);
}

export function clampToGrid(rectangle, { columnCount, rowCount }) {
    const { x, y, w, h } = rectangle;
    return { ...rectangle, x: clamp(x, 0, columnCount - w), y: clamp(y, 0, rowCount - h) };
}

/** Returns `rectangle` at each position where it overlaps none of `obstacles`, in reading order. */
export function listFreePositions(rectangle, obstacles, { columnCount, rowCount }) {
    const { w, h } = rectangle;
    // Rows below both the obstacles and the rectangle are never the first or the nearest free position.
    const lastRow = Math.min(rowCount - h, Math.max(countRows(obstacles), rectangle.y));
    const positions = [];
    for (let y = 0; y <= lastRow; y += 1) {
        for (let x = 0; x <= columnCount - w; x += 1) {
            const candidate = { x, y, w, h };
            if (!obstacles.some((obstacle) => hasOverlap(candidate, obstacle))) {
                positions.push({ ...rectangle, x, y });
            }
        }
    }
    return positions;
}

/** Adds each of `tiles` to `fixedTiles` at the free position nearest its own. Returns null if one does not fit. */
function placeAtNearestFree(tiles, fixedTiles, grid) {
    const placedTiles = [...fixedTiles];
    for (const tile of sortBy(tiles, (candidate) => -getArea(candidate))) {
        const positions = listFreePositions(tile, placedTiles, grid);
        if (positions.length === 0) {
            return null;
        }
        placedTiles.push(minBy(positions, ({ x, y }) => Math.hypot(x - tile.x, y - tile.y)));
    }
    return placedTiles;
}

/**
 * Adds `tile` to `pageTiles` at its own position. The tiles that it covers, and `unplacedTiles`, go to their nearest
 * free position. Returns the page's tiles, or null if one does not fit.
 */
export function placeWithDisplacement(tile, pageTiles, grid, unplacedTiles = []) {
    const placedTile = clampToGrid(tile, grid);
    const [coveredTiles, fixedTiles] = partition(pageTiles, (other) => hasOverlap(other, placedTile));
    return placeAtNearestFree([...unplacedTiles, ...coveredTiles], [...fixedTiles, placedTile], grid);
}
