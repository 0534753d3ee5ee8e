import { createPage, setPages } from '../layout/layoutEdits';
import { convertToPhoneLayout } from '../layout/separateLayouts';
import { arrangeTiles } from './arrangeTiles';
import { selectTileGroups } from './selectTiles';

/** The three tiles that need no device cannot fill two bands, so they have an arrangement of their own. */
const DEVICELESS_CELLS = {
    clock: { x: 0, y: 0, w: 3, h: 2 },
    weather: { x: 0, y: 2, w: 3, h: 2 },
    calendar: { x: 3, y: 0, w: 5, h: 4 },
};

/** Returns `layout` with its pages replaced by a dashboard of `devices`, within what the gate allows for `usage`. */
export function buildLayout(layout, devices, usage) {
    const tileGroups = selectTileGroups(devices, usage);
    const tiles = tileGroups.flat();
    const tilesByPage = tiles.every(({ kind }) => kind in DEVICELESS_CELLS)
        ? [tiles.map((tile) => ({ ...tile, ...DEVICELESS_CELLS[tile.kind] }))]
        : arrangeTiles(tileGroups);
    const builtLayout = setPages(layout, tilesByPage.map(createPage));
    return layout.formFactor === 'phone' ? convertToPhoneLayout(builtLayout) : builtLayout;
}
