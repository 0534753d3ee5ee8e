import { expect, readStoredConfig } from './app';
import { getButton } from './panel';

/** Cell pitches in points at the TABLET and PHONE viewports. */
const TABLET_PITCH = { x: 144, y: 121 };
export const PHONE_PITCH = { x: 185, y: 124 };

export const getTile = (page, id) => page.getByTestId(`tile-${id}`);
export const getDayColumns = (page) => page.getByRole('button', { name: /, \d+ events?$/ });
export const getCurrentPageDot = (page) =>
    page.getByRole('tablist', { name: 'Pages' }).getByRole('tab', { selected: true });

export const createClock = (id, fields) => ({ id, kind: 'clock', title: id, w: 1, h: 1, ...fields });
export const createLight = (id, fields) => ({ id, kind: 'light', accessoryIds: [id], ...fields });

export function offsetByCells(point, columnCount, rowCount, pitch = TABLET_PITCH) {
    return { x: point.x + columnCount * pitch.x, y: point.y + rowCount * pitch.y };
}

export async function enterEditMode(page) {
    await getButton(page, 'Edit').tap();
    await expect(getButton(page, 'Done')).toBeVisible();
}

/** Enters Edit mode and opens the picker at `category`. Resolves to the picker's dialog. */
export async function openPicker(page, category) {
    await enterEditMode(page);
    await getButton(page, 'Add tile').tap();
    const picker = page.getByRole('dialog', { name: 'Add Tile' });
    await picker.getByRole('tab', { name: category, exact: true }).tap();
    return picker;
}

/** Resolves to the stored tiles of a layout by id, each with its `pageIndex`. */
export async function readStoredTiles(page, layoutIndex = 0) {
    const pages = (await readStoredConfig(page))?.layouts[layoutIndex]?.pages ?? [];
    return Object.fromEntries(
        pages.flatMap(({ tiles }, pageIndex) => tiles.map((tile) => [tile.id, { ...tile, pageIndex }])),
    );
}

/** Presses Done once the draft has a change, and waits until the stored tiles match `expectedTiles`. */
export async function saveAndExpect(page, expectedTiles, layoutIndex) {
    await expect(getButton(page, 'Undo')).toBeEnabled();
    // Chromium drops a tap that comes within moments of a fast drag, taking it to stop a fling.
    await getButton(page, 'Done').click();
    await expect.poll(() => readStoredTiles(page, layoutIndex)).toMatchObject(expectedTiles);
}
