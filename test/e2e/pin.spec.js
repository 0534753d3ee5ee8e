import { expect, openApp, test } from '../support/app';
import { getButton, setAppState } from '../support/panel';
import { chooseNewPin, enterPin, getPinPrompt, openDashboardWithPin, openSettingsWithPin } from '../support/pin';

const getSettings = (page) => page.getByRole('heading', { name: 'Settings', exact: true });

async function openSettingsPrompt(page, options) {
    await openDashboardWithPin(page, options);
    await getButton(page, 'Settings').tap();
}

async function leaveSheetUnattended(page) {
    await page.clock.install();
    await openSettingsWithPin(page);
    await page.getByRole('tab', { name: 'Cameras' }).tap();
    await page.getByRole('button', { name: 'Add RTSP camera' }).tap();
    await page.getByLabel('Name', { exact: true }).fill('Shed');
    await page.clock.fastForward(61_000);
}

test('two different entries set no PIN', async ({ page }) => {
    await openApp(page, { path: '/settings/pin' });
    await page.getByRole('switch').tap();
    await chooseNewPin(page, '1357', '1358');
    await expect(page.getByRole('alert')).toContainText("didn't match");

    await getButton(page, 'Cancel').tap();
    await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a link to a section of Settings shows it only after the PIN', async ({ page }) => {
    await openSettingsWithPin(page);
    await page.goto('/settings/pin');
    await expect(getPinPrompt(page)).toBeVisible();
    await expect(page.getByText('Require a PIN')).not.toBeAttached();

    await enterPin(page);
    await expect(page.getByText('Require a PIN')).toBeVisible();
});

test('cancelling the prompt of a link shows the dashboard', async ({ page }) => {
    await openSettingsWithPin(page);
    await page.goto('/settings/pin');
    await getButton(page, 'Cancel').tap();

    await expect(getButton(page, 'Settings')).toBeVisible();
});

test('Edit mode needs the PIN', async ({ page }) => {
    await openDashboardWithPin(page, { tiles: [{ kind: 'clock' }] });
    await getButton(page, 'Edit').tap();
    await expect(getPinPrompt(page)).toBeVisible();
    await expect(getButton(page, 'Done')).toBeHidden();

    await enterPin(page);
    await expect(getButton(page, 'Done')).toBeVisible();
});

test('Settings closes after a minute without a touch', async ({ page }) => {
    await page.clock.install();
    await openSettingsWithPin(page);
    await page.clock.fastForward(61_000);
    await getButton(page, 'Settings').tap();

    await expect(getPinPrompt(page)).toBeVisible();
});

test('Settings closes on leaving the app', async ({ page }) => {
    await openSettingsWithPin(page);
    await setAppState(page, 'background');

    await expect(getSettings(page)).toBeHidden();
});

test('the PIN returns to a draft that was left open in Settings', async ({ page }) => {
    await leaveSheetUnattended(page);
    await enterPin(page);

    await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Shed');
});

test('without the PIN a sheet that was left open closes with Settings', async ({ page }) => {
    await leaveSheetUnattended(page);
    await getButton(getPinPrompt(page), 'Cancel').tap();

    await expect(getSettings(page)).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('the lockout after five wrong guesses survives a restart', async ({ page }) => {
    await page.clock.setFixedTime('2027-01-08T12:00:00Z');
    await openSettingsPrompt(page);
    await enterPin(page, '1111'.repeat(5));
    await expect(getPinPrompt(page)).toContainText('Wait 30 seconds');
    await page.reload();
    await expect(getButton(page, '1')).toBeDisabled();

    await page.clock.setFixedTime('2027-01-08T12:00:30Z');
    await enterPin(page);
    await expect(getSettings(page)).toBeVisible();
});

test('a keychain error keeps Settings closed', async ({ page }) => {
    await openDashboardWithPin(page);
    await page.evaluate(() => {
        IDBObjectStore.prototype.get = () => {
            throw new Error('Keychain unavailable');
        };
    });
    await getButton(page, 'Settings').tap();

    await expect(getPinPrompt(page)).toContainText("can't be checked");
    await expect(getSettings(page)).toBeHidden();
});

test("the device's owner can replace a forgotten PIN", async ({ page }) => {
    await openSettingsPrompt(page);
    await getButton(page, 'Forgot PIN?').tap();
    await chooseNewPin(page, '097531');
    await getButton(page, 'Back').tap();
    await getButton(page, 'Settings').tap();
    await enterPin(page, '097531');

    await expect(getSettings(page)).toBeVisible();
});

test('nobody else can replace the PIN', async ({ page }) => {
    await openSettingsPrompt(page, { query: { owner: 'rejected' } });
    await getButton(page, 'Forgot PIN?').tap();

    await expect(getPinPrompt(page)).toContainText("wasn't reset");
});

test('nothing asks once the PIN is turned off', async ({ page }) => {
    await openSettingsWithPin(page);
    await page.getByRole('switch').tap();
    await getButton(page, 'Back').tap();
    await getButton(page, 'Settings').tap();

    await expect(getSettings(page)).toBeVisible();
});
