/** How far the spinner or the battery icon of TileFrame extends into a tile's content box. */
export const TILE_INDICATOR_WIDTH = 22;

export function hasTileIndicator({ status, values }) {
    return status === 'slow' || values.lowBattery === true;
}
