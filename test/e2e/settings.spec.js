import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { PHONE } from '../support/browser';
import { DIM_BRIGHTNESS, expectBrightness, getButton, setAppState } from '../support/panel';

const openSection = (page, sectionId, options) => openApp(page, { path: `/settings/${sectionId}`, ...options });
const expectStoredSettings = (page, settings) => expect.poll(() => readStoredConfig(page)).toMatchObject({ settings });

test('the panel dims after the chosen timeout', async ({ page }) => {
    await page.clock.install();
    await openSection(page, 'display');
    await getButton(page, 'Dim after, 2 minutes').tap();
    await page.getByRole('radio', { name: '30 seconds' }).tap();
    await page.clock.fastForward(31_000);

    await expectBrightness(page, DIM_BRIGHTNESS);
});

test('touch can be turned off only while another wake source is chosen', async ({ page }) => {
    await openSection(page, 'display');
    await page.getByRole('button', { name: 'Motion sensor' }).tap();
    await expect(page.getByRole('switch', { name: 'Touch' })).toBeHidden();

    await page.getByRole('radio', { name: 'Hall Motion' }).tap();
    await page.getByRole('switch', { name: 'Touch' }).tap();
    await expectStoredSettings(page, { wakeTouch: false, wakeMotionAccessoryId: 'hall-motion' });
});

test('the front camera stays off without its permission', async ({ page }) => {
    await openSection(page, 'display', { query: { camera: 'denied' } });
    await page.getByRole('switch', { name: 'Front camera' }).tap();

    await expect(page.getByText('allow Sconce to use the camera')).toBeVisible();
    await expectStoredSettings(page, { wakeCamera: false });
});

test('night hours change in half-hour steps', async ({ page }) => {
    await openSection(page, 'display');
    await page.getByRole('switch', { name: 'Night hours' }).tap();
    await getButton(page, 'Start later').tap();
    await getButton(page, 'End earlier').tap();

    await expectStoredSettings(page, { nightHours: { startMinute: 22.5 * 60, endMinute: 6.5 * 60 } });
});

test('the accent colour applies at once', async ({ page }) => {
    await openSection(page, 'appearance');
    await page.getByRole('radio', { name: 'Teal' }).tap();

    await expect(page.getByRole('tab', { name: 'Appearance' })).toHaveCSS('background-color', 'rgb(60, 207, 192)');
});

test('a photo is the background until a preset is chosen', async ({ page }) => {
    await openSection(page, 'appearance');
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose a photo').tap();
    await (await fileChooser).setFiles('assets/logo.png');
    await expectStoredSettings(page, { backgroundPath: expect.stringMatching(/^images\//) });

    await page.getByRole('radio', { name: 'Forest' }).tap();
    await expectStoredSettings(page, { backgroundPreset: 'forest', backgroundPath: null });
});

test('the temperature unit is stored', async ({ page }) => {
    await openSection(page, 'region');
    await page.getByRole('radio', { name: '°F' }).tap();

    await expectStoredSettings(page, { tempUnit: 'F' });
});

test('the language row names the language and opens the system settings', async ({ page }) => {
    await openSection(page, 'region');
    await getButton(page, 'Language, English').tap();

    await expect.poll(() => callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
});

test('a refused permission that is granted in the system settings shows on return', async ({ page }) => {
    await openSection(page, 'permissions', { query: { camera: 'denied' } });
    await page.getByRole('button', { name: /^Front camera.*Not allowed$/ }).tap();
    await expect.poll(() => callStandIn(page, 'systemSettings', 'getOpenCount')).toBe(1);
    await setAppState(page, 'background');
    await callStandIn(page, 'presence', 'setAllowed', true);
    await setAppState(page, 'active');

    await expect(page.getByText('Not allowed')).toBeHidden();
});

test('the dashboard follows the chosen home', async ({ page }) => {
    await openSection(page, 'home', { query: { home: 'several' } });
    await page.getByRole('radio', { name: 'Lake Cabin' }).tap();
    await getButton(page, 'Back').tap();

    await expect(page.getByRole('heading', { name: 'Lake Cabin' })).toBeVisible();
});

test.describe('on a phone', () => {
    test.use({ viewport: PHONE });

    test('a section is pushed over the list', async ({ page }) => {
        await openApp(page);
        await getButton(page, 'Settings').tap();
        await getButton(page, 'About').tap();
        await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();

        await getButton(page, 'Back').tap();
        await expect(getButton(page, 'Appearance')).toBeVisible();
    });

    test('a link to an unknown section shows the list', async ({ page }) => {
        await openSection(page, 'unknown');

        await expect(getButton(page, 'Appearance')).toBeVisible();
    });
});
