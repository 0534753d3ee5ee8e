import { callStandIn, expect, readStoredConfig, test } from '../support/app';
import { expectMovingVideo, getStandInCameras, openAppWithCamera, openNewCameraForm } from '../support/cameras';
import { waitForSheet } from '../support/stableLayout';

const CLOSED_PORT_URL = 'rtsp://127.0.0.1:9/stream';
const getPorchUrl = (password) => getStandInCameras().porch.url.replace('//', `//admin:${password}@`);

async function testUrl(form, url) {
    await form.getByLabel('URL').fill(url);
    await form.getByRole('button', { name: 'Test' }).tap();
}

test('acceptance check 6: testing a wrong host shows "Camera unreachable" within 10 s', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await testUrl(form, CLOSED_PORT_URL);
    await expect(form.getByText('Camera unreachable')).toBeVisible({ timeout: 10_000 });
});

test('on a small phone the result of Test scrolls into view', async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    const form = await openNewCameraForm(page);

    await testUrl(form, CLOSED_PORT_URL);

    await expect(form.getByText(/^Check that the camera is on/)).toBeInViewport({ ratio: 0.9 });
});

test('Settings lists a camera with its host', async ({ page }) => {
    await openAppWithCamera(page, getStandInCameras().drive, { path: '/settings/cameras' });

    await expect(page.getByRole('button', { name: 'Drive, 127.0.0.1', exact: true })).toBeVisible();
});

test('Test previews a camera behind a login', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await testUrl(form, getPorchUrl('porch-demo'));
    await expectMovingVideo(form);
});

test('Test names a refused login', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await testUrl(form, getPorchUrl('incorrect'));
    await expect(form.getByText('Wrong user name or password')).toBeVisible();
});

test('a URL with another scheme gets an error beside its field', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await testUrl(form, 'http://127.0.0.1:9/stream');
    await expect(form.getByRole('alert')).toHaveText('The URL must start with rtsp:// or rtsps://.');
});

test('a password pasted in the URL is absent from stored state', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await form.getByLabel('URL').fill(getPorchUrl('porch-demo'));
    await form.getByRole('button', { name: 'Save' }).tap();

    await expect
        .poll(async () => (await readStoredConfig(page))?.cameras)
        .toMatchObject([{ url: getStandInCameras().porch.url, username: 'admin' }]);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('porch-demo');
});

test('closing the form asks before typed text is lost', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await form.getByLabel('Name', { exact: true }).fill('Shed');
    await form.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Keep editing' }).tap();
    await expect(form.getByLabel('Name', { exact: true })).toHaveValue('Shed');
});

test('a discovered camera needs only its login', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await form.getByRole('button', { name: 'Discover' }).tap();
    await page.getByRole('button', { name: /^Porch, 127.0.0.1.*ONVIF/ }).tap();
    const login = page.getByRole('dialog', { name: 'Porch' });
    await login.getByLabel('User name').fill('admin');
    await login.getByLabel('Password').fill('porch-demo');
    await login.getByRole('button', { name: 'Connect' }).tap();

    await expect(form.getByLabel('Name', { exact: true })).toHaveValue('Porch');
    await expectMovingVideo(form);
});

test('closing the login of a discovered camera asks before it discards what was typed', async ({ page }) => {
    const form = await openNewCameraForm(page);
    await form.getByRole('button', { name: 'Discover' }).tap();
    await page.getByRole('button', { name: /^Porch, 127.0.0.1/ }).tap();
    const login = page.getByRole('dialog', { name: 'Porch' });
    await login.getByLabel('Password').fill('porch-demo');
    await login.getByRole('button', { name: 'Close' }).tap();

    await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});

test('discovery without local network access links to Settings', async ({ page }) => {
    const form = await openNewCameraForm(page, { query: { localNetwork: 'denied' } });
    await form.getByRole('button', { name: 'Discover' }).tap();
    const discovery = await waitForSheet(page, 'Discover cameras');
    await discovery.getByRole('button', { name: 'Open Settings' }).tap();
    await expect.poll(() => callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
});
