const BASE_TILE_WIDTH = 132;
const BASE_TILE_HEIGHT = 110;
/** Contents grow more slowly than the tile, which leaves room for more detail at larger sizes. */
const SCALE_EXPONENT = 0.6;

/** The content box of a tile is at least this high when the tile spans two or more rows. */
export const TALL_MIN_HEIGHT = 150;
/** The content box of a tile is narrower than this when the tile spans one column. */
export const ONE_COLUMN_MAX_WIDTH = 185;

/**
 * Returns the measurements of a tile that is `width` by `height` points.
 * `scale` is about 1 at 1×1, 1.55 at 2×2 and 2.4 at 6×4. The content size excludes padding and border.
 */
export function getTileMetrics(width, height) {
    const scale = Math.min(width / BASE_TILE_WIDTH, height / BASE_TILE_HEIGHT) ** SCALE_EXPONENT;
    const padding = Math.round(11 * scale);
    const inset = 2 * (padding + 1);
    return { width, height, scale, padding, contentWidth: width - inset, contentHeight: height - inset };
}
