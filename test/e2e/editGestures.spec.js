import { expect, openApp, test } from '../support/app';
import { TABLET } from '../support/browser';
import {
    createClock,
    createLight,
    enterEditMode,
    getCurrentPageDot,
    getTile,
    offsetByCells,
    saveAndExpect,
} from '../support/dashboard';
import { getButton } from '../support/panel';
import { dragTouch, getCenter, startTouch } from '../support/touch';

async function dragByCells(page, locator, columnCount, rowCount) {
    const start = await getCenter(locator);
    await dragTouch(page, start, offsetByCells(start, columnCount, rowCount));
}

function readLargestFontSize(locator) {
    return locator.evaluate((root) =>
        Math.max(...[...root.querySelectorAll('*')].map((node) => parseFloat(getComputedStyle(node).fontSize))),
    );
}

const countAnimations = (locator) => locator.evaluate((root) => root.getAnimations({ subtree: true }).length);

test('acceptance check 4: a tile dragged to an empty cell is there after a relaunch', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    const start = await getCenter(getTile(page, 'clock'));
    await enterEditMode(page);

    await dragByCells(page, getTile(page, 'clock'), 4, 3);
    await saveAndExpect(page, { clock: { x: 4, y: 3 } });
    await page.reload();

    expect(await getCenter(getTile(page, 'clock'))).toEqual(offsetByCells(start, 4, 3));
});

test('acceptance check 5: resizing a clock from 1×1 to 2×2 enlarges its text', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    const initialFontSize = await readLargestFontSize(getTile(page, 'clock'));
    await enterEditMode(page);

    await dragByCells(page, page.getByTestId('resize-clock'), 1, 1);
    await saveAndExpect(page, { clock: { w: 2, h: 2 } });

    expect(await readLargestFontSize(getTile(page, 'clock'))).toBeGreaterThan(initialFontSize * 1.3);
});

test('a resize stops at 6×4', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    await enterEditMode(page);

    await dragByCells(page, page.getByTestId('resize-clock'), 7, 5);

    await saveAndExpect(page, { clock: { w: 6, h: 4 } });
});

test('a long press enters Edit mode and the same touch drags the tile', async ({ page }) => {
    await openApp(page, { tiles: [createLight('kitchen-pendant')] });
    await expect(getTile(page, 'kitchen-pendant')).toContainText('80%');
    const start = await getCenter(getTile(page, 'kitchen-pendant'));

    const touch = await startTouch(page, start);
    await expect(page.getByTestId('drop-preview')).toBeVisible();
    await touch.moveTo(offsetByCells(start, 0, 2));
    await touch.release();

    await saveAndExpect(page, { 'kitchen-pendant': { x: 0, y: 2 } });
    await expect(getTile(page, 'kitchen-pendant')).toContainText('80%');
});

test('a long press does not operate the tile', async ({ page }) => {
    await openApp(page, { tiles: [createLight('hall-light')] });
    await expect(getTile(page, 'hall-light')).toContainText('Off');

    const touch = await startTouch(page, await getCenter(getTile(page, 'hall-light')));
    await page.getByTestId('drop-preview').waitFor();
    await touch.release();
    await getButton(page, 'Done').tap();

    await expect(getTile(page, 'hall-light')).toContainText('Off');
});

test('the preview snaps to the nearest cell during a drag', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    await enterEditMode(page);
    const start = await getCenter(getTile(page, 'clock'));

    const touch = await startTouch(page, start);
    await touch.moveTo(offsetByCells(start, 2.7, 1.2));

    await expect.poll(() => getCenter(page.getByTestId('drop-preview'))).toEqual(offsetByCells(start, 3, 1));
});

test('a drop on another tile moves that tile to the nearest free cell', async ({ page }) => {
    await openApp(page, { tiles: [createClock('dragged'), createClock('covered', { x: 3 })] });
    await enterEditMode(page);

    await dragByCells(page, getTile(page, 'dragged'), 3, 0);

    await saveAndExpect(page, { dragged: { x: 3, y: 0 }, covered: { x: 2, y: 0 } });
});

test('a tile springs back when the covered tile has no room', async ({ page }) => {
    await openApp(page, { tiles: [createClock('dragged'), createClock('large', { x: 1, y: 1, w: 6, h: 4 })] });
    await enterEditMode(page);
    const start = await getCenter(getTile(page, 'dragged'));

    await dragByCells(page, getTile(page, 'dragged'), 4, 3);

    await expect(page.getByRole('status')).toHaveText('There is no room for that on the page.');
    await expect(page.getByTestId('drop-preview')).toBeHidden();
    await expect.poll(() => getCenter(getTile(page, 'dragged'))).toEqual(start);
});

test('holding a tile at the edge carries it over several pages', async ({ page }) => {
    await openApp(page, { pages: [[createClock('clock')], [], []] });
    await enterEditMode(page);
    const start = await getCenter(getTile(page, 'clock'));

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: TABLET.width - 10, y: start.y });
    await expect(getCurrentPageDot(page)).toHaveAccessibleName('Page 3 of 3');
    await touch.moveTo(offsetByCells(start, 2, 1));
    await touch.release();

    await saveAndExpect(page, { clock: { pageIndex: 2, x: 2, y: 1 } });
});

test('Reduce Motion stops the jiggle', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    await enterEditMode(page);
    await expect.poll(() => countAnimations(getTile(page, 'clock'))).toBe(1);

    await page.emulateMedia({ reducedMotion: 'reduce' });

    await expect.poll(() => countAnimations(getTile(page, 'clock'))).toBe(0);
});

test('the delete and resize targets of a 1×1 tile are 44 points', async ({ page }) => {
    await openApp(page, { tiles: [createClock('clock')] });
    await enterEditMode(page);

    expect(await getButton(page, 'Delete clock').boundingBox()).toMatchObject({ width: 44, height: 44 });
    expect(await page.getByTestId('resize-clock').boundingBox()).toMatchObject({ width: 44, height: 44 });
});
