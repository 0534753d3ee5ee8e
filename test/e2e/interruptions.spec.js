import { callStandIn, expect, openApp, test } from '../support/app';
import { getStandInCameras, openAppWithCamera, openNewCameraForm, recordShortTimelapse } from '../support/cameras';
import { createClock, openPicker, readStoredTiles } from '../support/dashboard';
import {
    AWAKE_BRIGHTNESS,
    expectBrightness,
    getButton,
    listWrites,
    setDeviceValue,
    waitUntilDim,
} from '../support/panel';
import { enterPin, getPinPrompt, openDashboardWithPin } from '../support/pin';

const getDoorbell = (page) => page.getByRole('dialog', { name: 'Doorbell' });
const tripSmokeSensor = (page) => setDeviceValue(page, 'kitchen-smoke', 'smokeDetected', 1);

function readFrameCount(page) {
    return page.evaluate(() => JSON.parse(localStorage.getItem('sconce.timelapse')).state.jobs[0].frames);
}

async function pauseClock(page) {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

async function openLoadedApp(page) {
    await openApp(page, { tiles: [createClock('clock')] });
    await expect(page.getByText('Maple House')).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install());

test('a tap that lands as the doorbell appears unlocks nothing', async ({ page }) => {
    await openLoadedApp(page);
    // The first ring loads the overlay's code, which needs a running clock.
    await callStandIn(page, 'home', 'ring');
    await getButton(getDoorbell(page), 'Dismiss').tap();
    await pauseClock(page);
    await callStandIn(page, 'home', 'ring');
    await getButton(getDoorbell(page), 'Unlock').first().tap({ force: true });
    await page.clock.runFor(1000);

    expect(await listWrites(page)).toEqual([]);
});

test('a tap that lands as an alert appears does not dismiss it', async ({ page }) => {
    await openLoadedApp(page);
    await pauseClock(page);
    await tripSmokeSensor(page);
    await getButton(page, 'Dismiss').tap({ force: true });
    await page.clock.runFor(1000);

    await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('a draft that an alert interrupted is saved by Done', async ({ page }) => {
    await openLoadedApp(page);
    const picker = await openPicker(page, 'Light');
    await getButton(picker, 'Pendant, Kitchen').tap();
    await getButton(picker, 'Close').tap();
    await tripSmokeSensor(page);
    await getButton(page, 'Dismiss').tap();
    await getButton(page, 'Done').tap();

    await expect
        .poll(async () => Object.values(await readStoredTiles(page)))
        .toMatchObject([{ kind: 'clock' }, { kind: 'light' }]);
});

test('a purchase that ends during a ring continues beneath the doorbell', async ({ page }) => {
    await openAppWithCamera(page, getStandInCameras().drive);
    await expect(page.getByText('Maple House')).toBeVisible();
    await getButton(page, 'Drive, Live').tap();
    await getButton(page, 'Time-lapse').tap();
    const purchaseButton = await getButton(page, 'Start free trial').elementHandle();
    await callStandIn(page, 'home', 'ring');
    await expect(getDoorbell(page)).toBeVisible();
    await purchaseButton.dispatchEvent('click');
    await page.getByRole('dialog', { name: 'Time-lapse', includeHidden: true }).waitFor();
    await getButton(getDoorbell(page), 'Dismiss').tap();

    await expect(page.getByRole('dialog', { name: 'Time-lapse' })).toBeVisible();
});

test('typing restarts the dim timeout', async ({ page }) => {
    const nameField = (await openNewCameraForm(page)).getByLabel('Name', { exact: true });
    await nameField.tap();
    await page.clock.fastForward('01:10');
    await nameField.pressSequentially('Shed');
    await page.clock.fastForward('01:10');

    await expect(nameField).toBeFocused();
    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('a time-lapse goes on while the panel is dim', async ({ page }) => {
    await recordShortTimelapse(page);
    await waitUntilDim(page);
    const frameCount = await readFrameCount(page);

    await expect.poll(() => readFrameCount(page), { timeout: 45_000 }).toBeGreaterThan(frameCount + 2);
});

for (const [kind, tileName] of [
    ['weather', /Set place/],
    ['calendar', /Choose one/],
]) {
    test(`a sheet that was opened from a ${kind} tile locks when it is left unattended`, async ({ page }) => {
        await openDashboardWithPin(page, { tiles: [{ kind }] });
        await page.getByRole('button', { name: tileName }).tap();
        await enterPin(page);
        await expect(getButton(page.getByRole('dialog'), 'Close')).toBeVisible();
        await page.clock.fastForward(61_000);

        await expect(getPinPrompt(page)).toBeVisible();
    });
}
