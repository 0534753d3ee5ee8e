export const TABLET_COLUMN_COUNT = 8;
export const TABLET_ROW_COUNT = 6;
export const PHONE_COLUMN_COUNT = 2;
export const MAX_TILE_WIDTH = 6;
export const MAX_TILE_HEIGHT = 4;
export const MAX_PAGE_COUNT = 100;
/** A phone layout has room for a copy of the largest tablet layout. */
export const PHONE_ROW_COUNT = MAX_PAGE_COUNT * TABLET_COLUMN_COUNT * TABLET_ROW_COUNT;
