import { PHONE_COLUMN_COUNT, TABLET_COLUMN_COUNT, TABLET_ROW_COUNT } from '../../../constants/grid';
import { countRows, sortInReadingOrder } from './gridPlacement';
import { isPackedLayout, packForPhone, stretchOverGaps } from './phonePacking';

export const TILE_GAP = 12;
export const GRID_MARGINS = { tablet: 20, phone: 16 };
/** The height of the bar above each page on a phone in Edit mode. */
export const PAGE_BAR_HEIGHT = 54;
/** Leaves room for the delete buttons, which overhang the top row. */
const TOP_MARGIN = TILE_GAP / 2;
const PHONE_ROW_PITCH = 124;

function listStoredCells(page) {
    return page.tiles.map((tile) => ({ tile, x: tile.x, y: tile.y, w: tile.w, h: tile.h }));
}

function arrangeTabletPages(layout, viewport) {
    return {
        columnCount: TABLET_COLUMN_COUNT,
        rowPitch: (viewport.height - TOP_MARGIN) / TABLET_ROW_COUNT,
        pages: layout.pages.map((page, index) => ({
            id: page.id,
            index,
            left: index * viewport.width + GRID_MARGINS.tablet,
            top: TOP_MARGIN,
            rowCount: TABLET_ROW_COUNT,
            cells: listStoredCells(page),
        })),
    };
}

function arrangePhonePages(layout, isEditing, minRowCounts) {
    const isPacked = isPackedLayout(layout, 'phone');
    let bottom = isEditing ? 0 : TOP_MARGIN;

    function listCells(page) {
        if (!isPacked) {
            return listStoredCells(page);
        }
        // Edit mode shows the sizes that resizing acts on, so it does not stretch.
        const cells = packForPhone(page.tiles);
        return isEditing ? cells : stretchOverGaps(cells, page === layout.pages.at(-1));
    }

    const pages = layout.pages.map((page, index) => {
        const cells = listCells(page);
        const spareRowCount = isEditing && (!isPacked || cells.length === 0) ? 2 : 0;
        const rowCount = minRowCounts
            ? Math.max(countRows(cells), minRowCounts[index])
            : countRows(cells) + spareRowCount;
        const top = bottom + (isEditing ? PAGE_BAR_HEIGHT : 0);
        bottom = top + rowCount * PHONE_ROW_PITCH;
        return { id: page.id, index, left: GRID_MARGINS.phone, top, bottom, rowCount, cells };
    });
    return { columnCount: PHONE_COLUMN_COUNT, rowPitch: PHONE_ROW_PITCH, pages };
}

/** Returns `{ left, top, width, height }` in points of the rectangle of cells on `page`. */
export function getCellFrame({ columnPitch, rowPitch }, page, { x, y, w, h }) {
    return {
        left: page.left + x * columnPitch,
        top: page.top + y * rowPitch,
        width: w * columnPitch - TILE_GAP,
        height: h * rowPitch - TILE_GAP,
    };
}

/**
 * Lays out every page of `layout` on one canvas: side by side on a tablet, one below the other on a phone.
 * Each of the returned `placements` has a `tile`, its `pageIndex`, the cells that it is shown in and its frame.
 * `minRowCounts` keeps the pages of a phone from shrinking under the finger during a drag.
 */
export function computeGeometry({ layout, formFactor, viewport, isEditing = false, minRowCounts }) {
    const { columnCount, rowPitch, pages } =
        formFactor === 'phone'
            ? arrangePhonePages(layout, isEditing, minRowCounts)
            : arrangeTabletPages(layout, viewport);
    const columnPitch = (viewport.width - 2 * GRID_MARGINS[formFactor] + TILE_GAP) / columnCount;
    const placements = pages.flatMap((page) =>
        sortInReadingOrder(page.cells).map((cell) => ({
            ...cell,
            ...getCellFrame({ columnPitch, rowPitch }, page, cell),
            pageIndex: page.index,
        })),
    );
    return { layout, formFactor, viewport, isEditing, columnCount, columnPitch, rowPitch, pages, placements };
}

export function findPlacement({ placements }, tileId) {
    return placements.find(({ tile }) => tile.id === tileId);
}

/** Returns the placement that contains the canvas point `{ x, y }`, counting half of the gap around it. */
export function findPlacementAt({ placements }, { x, y }) {
    return placements.find(
        ({ left, top, width, height }) =>
            Math.abs(x - left - width / 2) <= (width + TILE_GAP) / 2 &&
            Math.abs(y - top - height / 2) <= (height + TILE_GAP) / 2,
    );
}

/** Returns the page of a phone's geometry at the canvas coordinate `y`. */
export function findPageAt({ pages }, y) {
    return pages.find((page) => y < page.bottom) ?? pages.at(-1);
}
