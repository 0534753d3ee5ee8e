import fc from 'fast-check';

import { addTile, placeTile } from '../../features/dashboard/layout/layoutEdits';
import { createTile } from '../../features/tileDefinitions';
import { createEmptyConfig } from '../../stores/configSchema';
import { buildConfig } from './configFixtures';

export const VIEWPORTS = { tablet: { width: 1180, height: 732 }, phone: { width: 390, height: 788 } };

export const rectangleArbitrary = fc.record({
    x: fc.nat(7),
    y: fc.nat(5),
    w: fc.constantFrom(1, 1, 1, 2, 2, 3, 6),
    h: fc.constantFrom(1, 1, 1, 2, 3, 4),
});

/** Valid shared layouts, from nearly empty to several full pages. */
export const layoutArbitrary = fc
    .array(rectangleArbitrary, { minLength: 1, maxLength: 30, size: 'max' })
    .map((rectangles) =>
        rectangles.reduce((layout, { x, y, w, h }, index) => {
            const tile = createTile('clock', { id: `tile-${index}`, w, h });
            const extendedLayout = addTile(layout, tile, 0);
            return placeTile(extendedLayout, tile.id, { x, y }) ?? extendedLayout;
        }, createEmptyConfig().layouts[0]),
    );

/** Builds a shared layout. Each of `pages` maps a tile's id to `[x, y, w, h]`. */
export function buildSharedLayout(...pages) {
    const listPageTiles = (page) =>
        Object.entries(page).map(([id, [x, y, w, h]]) => ({ kind: 'clock', id, x, y, w, h }));
    return buildConfig({ pages: pages.map(listPageTiles) }).layouts[0];
}

/** The inverse of buildSharedLayout. */
export function describePages(layout) {
    return layout.pages.map(({ tiles }) => Object.fromEntries(tiles.map(({ id, x, y, w, h }) => [id, [x, y, w, h]])));
}
