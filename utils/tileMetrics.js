const BASE_TILE_WIDTH = 132;
const BASE_TILE_HEIGHT = 110;
/** Contents grow more slowly than the tile, which leaves room for more detail at larger sizes. */
const SCALE_EXPONENT = 0.6;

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
