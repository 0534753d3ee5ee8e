import { splitLayout } from '../../features/dashboard/layout/separateLayouts';
import { expect, openApp, test } from '../support/app';
import { PHONE } from '../support/browser';
import { buildConfig } from '../support/configFixtures';
import {
    createClock,
    enterEditMode,
    getTile,
    offsetByCells,
    PHONE_PITCH,
    readStoredTiles,
    saveAndExpect,
} from '../support/dashboard';
import { getButton } from '../support/panel';
import { dragTouch, getCenter, startTouch } from '../support/touch';

test.use({ viewport: PHONE });

const LONG_LAYOUT = [
    [createClock('top', { w: 2 }), createClock('tall', { x: 2, w: 2, h: 4 })],
    [createClock('middle', { w: 2, h: 4 })],
    [createClock('bottom', { w: 2 })],
];

async function holdTile(page, id) {
    const start = await getCenter(getTile(page, id));
    const touch = await startTouch(page, start);
    await expect(page.getByTestId('drop-preview')).toBeVisible();
    return { start, touch };
}

test('viewing clamps a wide tile without changing what is stored', async ({ page }) => {
    await openApp(page, { tiles: [createClock('wide', { x: 2, y: 3, w: 5 })] });

    expect(await getTile(page, 'wide').boundingBox()).toMatchObject({ x: 16, width: PHONE.width - 32 });
    expect(await readStoredTiles(page)).toMatchObject({ wide: { x: 2, y: 3, w: 5 } });
});

test('a swipe scrolls to the later pages', async ({ page }) => {
    await openApp(page, { pages: LONG_LAYOUT });

    await dragTouch(page, { x: 200, y: 800 }, { x: 200, y: 100 });

    await expect(getTile(page, 'bottom')).toBeInViewport();
});

test('a drag under the shared layout moves only the two tiles involved', async ({ page }) => {
    const tiles = [createClock('first'), createClock('second', { x: 4 }), createClock('third', { x: 2, y: 3 })];
    await openApp(page, { tiles });
    await enterEditMode(page);

    const { start, touch } = await holdTile(page, 'first');
    await touch.moveTo(offsetByCells(start, 0, 1, PHONE_PITCH));
    await touch.release();

    await saveAndExpect(page, { first: { x: 2, y: 3 }, second: { x: 4, y: 0 }, third: { x: 0, y: 0 } });
});

test('changing the height of a clamped tile keeps its stored width', async ({ page }) => {
    await openApp(page, { tiles: [createClock('wide', { w: 5 })] });
    await enterEditMode(page);

    const start = await getCenter(page.getByTestId('resize-wide'));
    await dragTouch(page, start, offsetByCells(start, 0, 1, PHONE_PITCH));

    await saveAndExpect(page, { wide: { w: 5, h: 2 } });
});

test('holding a tile at the bottom edge scrolls to a later page', async ({ page }) => {
    await openApp(page, { pages: LONG_LAYOUT });

    const { start, touch } = await holdTile(page, 'top');
    await touch.moveTo({ x: start.x, y: PHONE.height - 10 });
    await expect(getButton(page, 'Add page')).toBeInViewport({ ratio: 1 });
    await touch.release();

    await saveAndExpect(page, { top: { pageIndex: 2 } });
});

test('a long-pressed tile on a later page stays under the finger', async ({ page }) => {
    await openApp(page, { pages: LONG_LAYOUT });

    const { start } = await holdTile(page, 'bottom');

    await expect.poll(() => getCenter(page.getByTestId('drop-preview'))).toEqual(start);
});

test('a separate phone layout places freely and leaves the tablet layout alone', async ({ page }) => {
    const layouts = splitLayout(buildConfig({ tiles: [createClock('clock')] }).layouts[0]);
    await openApp(page, { layouts, isPremium: true });
    await enterEditMode(page);

    const { start, touch } = await holdTile(page, 'clock');
    await touch.moveTo(offsetByCells(start, 1, 2, PHONE_PITCH));
    await touch.release();

    await saveAndExpect(page, { clock: { x: 1, y: 2 } }, 1);
    expect(await readStoredTiles(page, 0)).toMatchObject({ clock: { x: 0, y: 0 } });
});

test('after a lapse, editing a separate phone layout offers Premium and then the shared layout', async ({ page }) => {
    const layouts = splitLayout(buildConfig({ tiles: [createClock('clock')] }).layouts[0]);
    await openApp(page, { layouts, isPremium: false });

    await getButton(page, 'Edit').tap();
    await getButton(page.getByRole('dialog', { name: 'Sconce Premium' }), 'Close').tap();

    await expect(page.getByRole('alertdialog')).toContainText('Go back to one layout?');
});

test('the screen scrolls to a tile that was moved to a later page', async ({ page }) => {
    await openApp(page, { pages: LONG_LAYOUT });
    await enterEditMode(page);

    await getButton(page, 'Edit top').tap();
    for (const label of ['Move to next page', 'Move to next page', 'Close']) {
        await getButton(page.getByRole('dialog'), label).tap();
    }

    await expect(getTile(page, 'top')).toBeInViewport();
    await expect(getTile(page, 'bottom')).toBeInViewport();
});
