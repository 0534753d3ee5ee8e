import { expect, openApp, test } from '../support/app';
import { waitForSheet, waitForStableLayout } from '../support/stableLayout';
import { dragTouch, getCenter, startTouch } from '../support/touch';

const LAMP_TILE = { kind: 'light', accessoryIds: ['living-floor-lamp'] };
const ABOVE_SHEET_DISTANCE = 60;

async function openLampSheet(page) {
    await openApp(page, { tiles: [LAMP_TILE], isPremium: true });
    await page.getByRole('button', { name: 'Controls for Floor Lamp' }).tap();
    return waitForSheet(page, 'Floor Lamp');
}

const getTitleCenter = (sheet) => getCenter(sheet.getByRole('heading', { name: 'Floor Lamp' }));

function isBlurredAt(page, point) {
    return page.evaluate(
        ({ x, y }) =>
            document.elementsFromPoint(x, y).some((element) => getComputedStyle(element).backdropFilter !== 'none'),
        point,
    );
}

test('dragging its title down closes a sheet', async ({ page }) => {
    const sheet = await openLampSheet(page);
    const title = await getTitleCenter(sheet);
    await dragTouch(page, title, { x: title.x, y: title.y + 420 });
    await expect(sheet).toBeHidden();
});

test('the screen is blurred around a sheet and not beneath it', async ({ page }) => {
    const { x, y } = await getTitleCenter(await openLampSheet(page));
    await expect.poll(() => isBlurredAt(page, { x, y: y - ABOVE_SHEET_DISTANCE })).toBe(true);
    expect(await isBlurredAt(page, { x: 10, y: 700 })).toBe(true);
    expect(await isBlurredAt(page, { x: 1170, y: 700 })).toBe(true);
    expect(await isBlurredAt(page, { x, y: 700 })).toBe(false);
});

test('the blur follows a sheet that is dragged down', async ({ page }) => {
    const title = await getTitleCenter(await openLampSheet(page));
    const touch = await startTouch(page, title);
    await touch.moveTo({ x: title.x, y: title.y + 200 });
    await expect.poll(() => isBlurredAt(page, { x: title.x, y: title.y + 100 })).toBe(true);
});

test('with Reduce Motion a sheet shows the content that waits for its slide', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const sheet = await openLampSheet(page);
    await expect(sheet.getByRole('radio', { name: 'Warm white' })).toBeInViewport();
});

test('an open sheet follows a change of the window height', async ({ page }) => {
    const sheet = await openLampSheet(page);
    await page.setViewportSize({ width: 1180, height: 500 });
    await expect.poll(async () => (await getTitleCenter(sheet)).y).toBeLessThan(100);
});

test('a full-height sheet fills a window that grows', async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 700 });
    await openApp(page);
    await page.getByRole('button', { name: 'Add your first tile' }).tap();
    const title = (await waitForSheet(page, 'Add tile')).getByRole('heading', { name: 'Add tile' });
    const initialCenter = await getCenter(title);
    await page.setViewportSize({ width: 1180, height: 900 });
    await waitForStableLayout(page);
    expect(await getCenter(title)).toEqual(initialCenter);
});
