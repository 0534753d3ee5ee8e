import { callStandIn, expect, openApp, test } from '../support/app';
import { expectMovingVideo, getStandInCameras, openNewCameraForm } from '../support/cameras';

const getDoorbell = (page) => page.getByRole('dialog', { name: 'Doorbell' });
const ringDoorbell = (page, id = 'front-doorbell') => callStandIn(page, 'home', 'ring', id);

/** Starts the app and waits until the home is loaded, since a ring before that has no subscriber. */
async function openLoadedApp(page, options) {
    await openApp(page, { tiles: [{ kind: 'lock', accessoryIds: ['back-door-lock'] }], ...options });
    await expect(page.getByRole('button', { name: /Back Door, Locked/ })).toBeVisible();
}

test('acceptance check 8: a ring wakes the dimmed panel and shows the doorbell with the locks', async ({ page }) => {
    await page.clock.install();
    await openLoadedApp(page);
    await page.clock.fastForward(121_000);
    await expect.poll(() => callStandIn(page, 'display', 'getBrightness')).toBe(0.1);

    await ringDoorbell(page);

    await expect(getDoorbell(page).getByText('Live')).toBeVisible();
    await expect(getDoorbell(page).getByRole('group', { name: 'Front Door', exact: true })).toBeVisible();
    await expect.poll(() => callStandIn(page, 'display', 'getBrightness')).toBeGreaterThan(0.1);
});

test('two rings in a row both arrive', async ({ page }) => {
    await openLoadedApp(page);
    await ringDoorbell(page);
    await ringDoorbell(page);
    await expect(getDoorbell(page).getByText(/Rang 2 times/)).toBeVisible();
});

test('a ring from Notifier opens the doorbell', async ({ page }) => {
    await openLoadedApp(page);
    await callStandIn(page, 'notifier', 'emitRing');
    await expect(getDoorbell(page)).toBeVisible();
});

test('the doorbell closes after 60 s without a touch', async ({ page }) => {
    await page.clock.install();
    await openLoadedApp(page);
    await ringDoorbell(page);
    await expect(getDoorbell(page).getByText('Live')).toBeVisible();
    await page.clock.fastForward(30_000);
    await expect(getDoorbell(page)).toBeVisible();
    await page.clock.fastForward(31_000);
    await expect(getDoorbell(page)).toBeHidden();
});

test('a ring beneath an alert stays until it has been shown', async ({ page }) => {
    await page.clock.install();
    await openLoadedApp(page);
    await callStandIn(page, 'home', 'setValue', 'utility-leak', 'leakDetected', true);
    await expect(page.getByText(/Washer Leak/)).toBeVisible();
    await ringDoorbell(page);
    await expect(page.getByText(/Rang at/)).toBeAttached();
    await page.clock.fastForward(90_000);
    await callStandIn(page, 'home', 'setValue', 'utility-leak', 'leakDetected', false);
    await expect(getDoorbell(page)).toBeVisible();
});

test('a ring over a form keeps what was typed', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await form.getByLabel('Name', { exact: true }).fill('Shed');
    await ringDoorbell(page);
    await getDoorbell(page).getByRole('button', { name: 'Dismiss' }).tap();
    await expect(form.getByLabel('Name', { exact: true })).toHaveValue('Shed');
});

test('a doorbell without a camera shows its paired RTSP camera', async ({ page }) => {
    await openLoadedApp(page, { cameras: [{ ...getStandInCameras().drive, doorbellAccessoryId: 'gate-doorbell' }] });
    await ringDoorbell(page, 'gate-doorbell');
    await expectMovingVideo(getDoorbell(page));
});
