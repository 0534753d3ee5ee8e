import { expect, openApp, test } from '../support/app';
import { getButton, setDeviceValue } from '../support/panel';

const SOLAR_TILE = { kind: 'solar', accessoryIds: ['solar-production'] };

// Playwright taps only an element that is still, and tiles jiggle in Edit mode.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Opens the settings sheet of the app's only tile. */
async function openTileSettings(page, tile) {
    await openApp(page, { tiles: [tile] });
    await getButton(page, 'Edit').tap();
    await page.getByRole('button', { name: /^Edit ./ }).tap();
    return page.getByRole('dialog', { name: 'Tile settings' });
}

async function saveTileSettings(page) {
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().tap();
    await page.getByRole('button', { name: 'Done' }).tap();
}

test('acceptance check 12: a solar tile in kW shows a reading of 2500 as "2.5 kW"', async ({ page }) => {
    const sheet = await openTileSettings(page, SOLAR_TILE);
    await sheet.getByRole('radio', { name: 'kW' }).tap();
    await saveTileSettings(page);
    await expect(page.getByText('2.5 kW', { exact: true })).toBeVisible();
});

test('a solar scale is typed with a decimal comma', async ({ page }) => {
    const sheet = await openTileSettings(page, SOLAR_TILE);
    await sheet.getByRole('textbox', { name: 'Scale' }).fill('0,5');
    await saveTileSettings(page);
    await expect(page.getByText('1,250 W', { exact: true })).toBeVisible();
});

test('a solar scale that is not a number says what to enter', async ({ page }) => {
    const sheet = await openTileSettings(page, SOLAR_TILE);
    await sheet.getByRole('textbox', { name: 'Scale' }).fill('half');
    await expect(sheet.getByRole('alert')).toHaveText('Enter a number from 0.0001 to 100000.');
});

test("a thermometer's own unit overrides Settings", async ({ page }) => {
    const sheet = await openTileSettings(page, {
        kind: 'thermometer',
        accessoryIds: ['garden-thermometer'],
    });
    await sheet.getByRole('radio', { name: '°F' }).tap();
    await saveTileSettings(page);
    await expect(page.getByText('54.1 °F')).toBeVisible();
});

test('a sensor follows its device', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'sensor', accessoryIds: ['hall-motion'] }] });
    await expect(page.getByRole('group', { name: 'Hall Motion, No motion' })).toBeVisible();
    await setDeviceValue(page, 'hall-motion', 'motionDetected', true);
    await expect(page.getByRole('group', { name: 'Hall Motion, Motion' })).toBeVisible();
});

test('the air chart keeps its readings over a relaunch', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-01-08T12:01:00Z') });
    await openApp(page, { tiles: [{ kind: 'air', accessoryIds: ['living-air'] }], settings: { dimAfterSec: 0 } });
    await setDeviceValue(page, 'living-air', 'carbonDioxideLevel', 900);
    await expect(page.getByText('900', { exact: true })).toBeVisible();
    await expect(async () => {
        await page.clock.fastForward('15:00');
        expect(await page.evaluate(() => localStorage.getItem('sconce.history'))).toContain('900');
    }).toPass();
    await page.reload();
    await expect(page.getByLabel('Last 24 hours: 640 ppm to 900 ppm')).toBeVisible();
});
