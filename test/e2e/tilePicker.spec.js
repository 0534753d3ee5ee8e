import { expect, openApp, test } from '../support/app';
import { createClock, createLight, getCurrentPageDot, openPicker, readStoredTiles } from '../support/dashboard';
import { getButton } from '../support/panel';

const FOUR_LIGHTS = ['hall-light', 'porch-light', 'coffee-outlet', 'bedroom-lamp'].map((id, x) =>
    createLight(id, { x }),
);

const listStoredTiles = async (page) => Object.values(await readStoredTiles(page));

async function closeAndSave(page) {
    await page.getByRole('button', { name: /^Show \d+ tiles?$/ }).tap();
    await getButton(page, 'Done').tap();
}

test('"Add your first tile" adds several tiles in a row', async ({ page }) => {
    await openApp(page);

    await getButton(page, 'Add your first tile').tap();
    await page.getByRole('tab', { name: 'Light' }).tap();
    await getButton(page, 'Pendant, Kitchen').tap();
    await getButton(page, 'Hall Light, Hall').tap();
    await closeAndSave(page);

    await expect
        .poll(() => listStoredTiles(page))
        .toMatchObject([{ accessoryIds: ['kitchen-pendant'] }, { accessoryIds: ['hall-light'] }]);
});

test('a placed device is hidden even when its stored id is from another device', async ({ page }) => {
    const reference = {
        homeName: 'Maple House',
        roomName: 'Kitchen',
        accessoryName: 'Pendant',
        name: 'Pendant',
        type: 'lightbulb',
    };
    await openApp(page, { tiles: [createLight('foreign-id')], references: { 'foreign-id': reference } });

    const picker = await openPicker(page, 'Light');

    await expect(getButton(picker, 'Counter Lights, Kitchen')).toBeVisible();
    await expect(picker.getByText('Pendant')).toBeHidden();
});

test('an iPad mini shows every category without scrolling', async ({ page }) => {
    await page.setViewportSize({ width: 1133, height: 700 });
    await openApp(page);

    const picker = await openPicker(page, 'Camera');

    await expect(picker.getByLabel('Categories').getByRole('tab').last()).toBeInViewport({ ratio: 0.9 });
});

test('a room tab narrows the list', async ({ page }) => {
    await openApp(page);
    const picker = await openPicker(page, 'Light');

    await picker.getByRole('tab', { name: 'Kitchen' }).tap();

    await expect(picker.getByRole('button', { name: /, / })).toHaveText([/Pendant/, /Counter Lights/, /Coffee Maker/]);
});

test('search finds one device of any category among 5,000 services', async ({ page }) => {
    await openApp(page, { query: { homeSize: 5000 } });
    const picker = await openPicker(page, 'Camera');

    await picker.getByLabel('Search by name or room').fill('  LÄMP 4001');

    await expect(getButton(picker, 'Lamp 4001, Room 201, Light')).toBeVisible();
});

test('a security tile combines the selected devices', async ({ page }) => {
    await openApp(page);
    const picker = await openPicker(page, 'Security');

    await picker.getByRole('checkbox', { name: 'Kitchen Window' }).tap();
    await picker.getByRole('checkbox', { name: 'Garage Door' }).tap();
    await getButton(picker, 'Combine 2 devices').tap();
    await closeAndSave(page);

    await expect.poll(() => listStoredTiles(page)).toMatchObject([{ accessoryIds: ['kitchen-window', 'garage-door'] }]);
});

test('a tile that does not fit goes to a new page', async ({ page }) => {
    await openApp(page, { tiles: [createClock('large', { x: 1, y: 1, w: 6, h: 4 })] });
    const picker = await openPicker(page, 'Weather');

    await getButton(picker, 'Weather').tap();
    await closeAndSave(page);

    await expect(getCurrentPageDot(page)).toHaveAccessibleName('Page 2 of 2');
});

test('a light past the free limit is added after a purchase', async ({ page }) => {
    await openApp(page, { tiles: FOUR_LIGHTS });
    const picker = await openPicker(page, 'Light');
    await expect(getButton(picker, 'Free limit reached – Premium')).toBeVisible();

    await getButton(picker, 'Pendant, Kitchen').tap();
    await getButton(page, 'Start free trial').tap();
    await closeAndSave(page);

    await expect.poll(() => listStoredTiles(page)).toHaveLength(5);
});

test('closing the Paywall adds nothing', async ({ page }) => {
    await openApp(page, { tiles: FOUR_LIGHTS });
    const picker = await openPicker(page, 'Light');

    await getButton(picker, 'Pendant, Kitchen').tap();
    await getButton(page.getByRole('dialog', { name: 'Sconce Premium' }), 'Close').tap();
    await getButton(picker, 'Close').tap();

    await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('without a home only cameras, weather, calendar and clock are offered', async ({ page }) => {
    await openApp(page, { query: { home: 'none' } });

    const picker = await openPicker(page, 'Camera');

    await expect(picker.getByText(/^No home was found/)).toBeVisible();
    await expect(picker.getByRole('tab')).toHaveText([/Camera/, /Weather/, /Calendar/, /Clock/]);
});

test('denied access is explained with a link to Settings', async ({ page }) => {
    await openApp(page, { query: { home: 'denied' } });

    const picker = await openPicker(page, 'Camera');

    await expect(picker.getByText(/^Sconce has no access to Apple Home/)).toBeVisible();
    await expect(getButton(picker, 'Open Settings')).toBeVisible();
});

test('access that was skipped in the first run can be granted from the picker', async ({ page }) => {
    await openApp(page, { scenario: 'fresh' });
    await page.evaluate(() =>
        localStorage.setItem('sconce.install', JSON.stringify({ version: 1, state: { isFirstRunDone: true } })),
    );
    await page.reload();
    const picker = await openPicker(page, 'Camera');

    await getButton(picker, 'Allow access').tap();

    await expect(picker.getByRole('tab', { name: 'Light' })).toBeVisible();
});
