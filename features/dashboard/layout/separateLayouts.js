import { MAX_TILE_HEIGHT } from '../../../constants/grid';
import { createId } from '../../../utils/createId';
import { packForPhone, stretchOverGaps } from './phonePacking';

/** Returns a phone layout that looks as the tablet-sized `layout` does on a phone. Tiles keep `id` and `createdAt`. */
export function convertToPhoneLayout(layout) {
    const pages = layout.pages.map((page) => {
        const cells = stretchOverGaps(packForPhone(page.tiles), page === layout.pages.at(-1));
        const tiles = cells.map(({ tile, x, y, w, h }) => ({ ...tile, x, y, w, h: Math.min(h, MAX_TILE_HEIGHT) }));
        return { ...page, tiles };
    });
    return { ...layout, formFactor: 'phone', pages };
}

/** Returns the tablet and phone layouts that replace `sharedLayout`. */
export function splitLayout(sharedLayout) {
    const layout = { ...sharedLayout, updatedAt: new Date().toISOString() };
    return [
        { ...layout, id: createId(), formFactor: 'tablet' },
        { ...convertToPhoneLayout(layout), id: createId() },
    ];
}

/** Returns the shared layout that replaces separate `layouts`, which is the tablet's. */
export function joinLayouts(layouts) {
    const tabletLayout = layouts.find(({ formFactor }) => formFactor === 'tablet');
    return { ...tabletLayout, id: createId(), formFactor: 'shared', updatedAt: new Date().toISOString() };
}
