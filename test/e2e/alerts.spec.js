import { callStandIn, expect, openApp, test } from '../support/app';
import { AWAKE_BRIGHTNESS, expectBrightness, getButton, setDeviceValue, waitUntilDim } from '../support/panel';

const getSmokeAlert = (page) => page.getByRole('alertdialog', { name: 'Smoke detected' });
const setSmoke = (page, value) => setDeviceValue(page, 'kitchen-smoke', 'smokeDetected', value);

test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openApp(page, { isPremium: false, tiles: [{ kind: 'clock' }] });
    await expect(page.getByText('Maple House')).toBeVisible();
});

test('a sensor without a tile wakes the dimmed panel and says what and where', async ({ page }) => {
    await waitUntilDim(page);
    await setSmoke(page, 1);

    await expect(getSmokeAlert(page)).toContainText('Kitchen');
    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('the panel dims again only after the alert is dismissed', async ({ page }) => {
    await setSmoke(page, 1);
    await expect(getSmokeAlert(page)).toBeVisible();
    await page.clock.fastForward('10:00');
    await expectBrightness(page, AWAKE_BRIGHTNESS);

    await getButton(page, 'Dismiss').tap();
    await waitUntilDim(page);
});

test('an alert covers Edit mode and returns to it', async ({ page }) => {
    await getButton(page, 'Edit').tap();
    await getButton(page, 'Add tile').tap();
    await page.getByLabel('Search by name or room').fill('Porch');
    await setSmoke(page, 1);
    await getButton(getSmokeAlert(page), 'Dismiss').tap();

    await expect(page.getByLabel('Search by name or room')).toHaveValue('Porch');
});

test('an alert stays above a later ring', async ({ page }) => {
    await setSmoke(page, 1);
    await expect(getSmokeAlert(page)).toBeVisible();
    await callStandIn(page, 'home', 'ring');
    await expect(page.getByRole('dialog', { name: 'Doorbell', includeHidden: true })).toBeAttached();

    await getButton(getSmokeAlert(page), 'Dismiss').tap();
    await expect(page.getByRole('dialog', { name: 'Doorbell' })).toBeVisible();
});

test('a dismissed alert returns when the sensor clears and trips again', async ({ page }) => {
    await setSmoke(page, 1);
    await getButton(page, 'Dismiss').tap();
    await expect(getSmokeAlert(page)).toBeHidden();

    await setSmoke(page, 0);
    await setSmoke(page, 1);
    await expect(getSmokeAlert(page)).toBeVisible();
});

test('a second hazard is shown with the first', async ({ page }) => {
    await setDeviceValue(page, 'utility-leak', 'leakDetected', 1);
    await setSmoke(page, 1);

    await expect(getSmokeAlert(page).getByRole('heading')).toHaveText(['Smoke detected', 'Water leak detected']);
});

test('disarming a triggered alarm ends its alert', async ({ page }) => {
    await setDeviceValue(page, 'house-alarm', 'currentAlarmState', 4);
    await getButton(page, 'Disarm').tap();

    await expect(page.getByRole('alertdialog')).toBeHidden();
});
