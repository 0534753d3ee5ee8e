import { MAX_PAGE_COUNT, MAX_TILE_HEIGHT, MAX_TILE_WIDTH } from '../../../constants/grid';
import { getGridSize } from '../../../stores/layoutValidation';
import { sortInReadingOrder } from '../layout/gridPlacement';
import { findTile, placeTile } from '../layout/layoutEdits';
import { isPackedLayout } from '../layout/phonePacking';
import { stepOrder, stepPage, stepPosition } from '../layout/stepEdits';

/**
 * Returns the ways to move and resize a tile by taps, each `{ name, value, max, applyStep }`. `value` counts from 1,
 * and `applyStep(1 or -1)` returns a layout as the functions of layoutEdits do.
 */
export function listPlacementSteppers(layout, tileId, formFactor) {
    const { tile, pageIndex } = findTile(layout, tileId);
    const { columnCount, rowCount } = getGridSize(formFactor);
    const pageTiles = sortInReadingOrder(layout.pages[pageIndex].tiles);
    const maxWidth = Math.min(MAX_TILE_WIDTH, columnCount);
    const width = Math.min(tile.w, maxWidth);
    const omittedNames = isPackedLayout(layout, formFactor) ? ['column', 'row'] : ['order'];

    return [
        {
            name: 'width',
            value: width,
            max: maxWidth,
            applyStep: (step) => placeTile(layout, tileId, { w: width + step }),
        },
        {
            name: 'height',
            value: tile.h,
            max: MAX_TILE_HEIGHT,
            applyStep: (step) => placeTile(layout, tileId, { h: tile.h + step }),
        },
        {
            name: 'column',
            value: tile.x + 1,
            max: columnCount - tile.w + 1,
            applyStep: (step) => stepPosition(layout, tileId, 'x', step),
        },
        {
            name: 'row',
            value: tile.y + 1,
            max: rowCount - tile.h + 1,
            applyStep: (step) => stepPosition(layout, tileId, 'y', step),
        },
        {
            name: 'order',
            value: pageTiles.indexOf(tile) + 1,
            max: pageTiles.length,
            applyStep: (step) => stepOrder(layout, tileId, step),
        },
        {
            name: 'page',
            value: pageIndex + 1,
            // A step past the last page adds one, unless that would only leave an empty page behind.
            max: Math.min(MAX_PAGE_COUNT, layout.pages.length + (pageTiles.length > 1 ? 1 : 0)),
            applyStep: (step) => stepPage(layout, tileId, step),
        },
    ].filter(({ name }) => !omittedNames.includes(name));
}
