import { callStandIn, expect, openApp, test } from '../support/app';
import { getButton, setDeviceValue } from '../support/panel';

async function openTile(page, kind, accessoryIds, fields) {
    await openApp(page, { tiles: [{ id: 'subject', kind, accessoryIds, ...fields }] });
    return page.getByTestId('tile-subject');
}

test('acceptance check 7: a security tile reads "Open" until its open window is closed', async ({ page }) => {
    const tile = await openTile(page, 'security', ['front-door-contact', 'kitchen-window', 'garage-door']);
    await setDeviceValue(page, 'kitchen-window', 'contactState', 1);
    await expect(tile.getByText('Open', { exact: true })).toBeVisible();
    await setDeviceValue(page, 'kitchen-window', 'contactState', 0);
    await expect(tile.getByText('All closed')).toBeVisible();
});

test('a security tile whose only member is unreachable reads "?"', async ({ page }) => {
    const tile = await openTile(page, 'security', ['kitchen-window']);
    await callStandIn(page, 'home', 'setUnreachable', 'kitchen-window');
    await expect(tile.getByText('?', { exact: true })).toBeVisible();
});

test('a tap on a security tile lists the open members first', async ({ page }) => {
    const tile = await openTile(page, 'security', ['garage-door', 'kitchen-window']);
    await setDeviceValue(page, 'kitchen-window', 'contactState', 1);
    await tile.tap();
    await expect(page.getByRole('dialog')).toHaveText(/Kitchen Window.*Open.*Garage Door.*Closed/);
});

test('a security member that is not found can be replaced', async ({ page }) => {
    const tile = await openTile(page, 'security', ['kitchen-window', 'removed-sensor']);
    await getButton(page, 'Edit').tap();
    await getButton(page, 'Edit Security').press('Enter');
    await getButton(page, 'Relink').tap();
    await getButton(page, 'Skylight').tap();
    await getButton(page, 'Close').tap();
    await getButton(page, 'Done').tap();
    await expect(getButton(tile, 'Security, All closed, 2 sensors')).toBeVisible();
});

test('the alarm is armed from its panel', async ({ page }) => {
    const tile = await openTile(page, 'alarm', ['house-alarm']);
    await tile.tap();
    await page.getByRole('radio', { name: 'Night' }).tap();
    await expect(page.getByRole('dialog').getByRole('status')).toHaveText('Night');
});

test('a mode that the alarm refuses is not shown as selected', async ({ page }) => {
    const tile = await openTile(page, 'alarm', ['house-alarm'], { w: 2, h: 2 });
    await callStandIn(page, 'home', 'setRefusing', 'house-alarm');
    await tile.getByRole('radio', { name: 'Away' }).tap();
    await expect(tile.getByRole('alert')).toHaveText('The device refused that');
    await expect(tile.getByRole('radio', { checked: true })).toHaveAccessibleName('Off');
});

test('one tap runs a scene, which then shows as active', async ({ page }) => {
    const tile = await openTile(page, 'scene', ['scene-night']);
    await getButton(tile, 'Good Night, 5 devices').tap();
    await expect(tile.getByText('Active')).toBeVisible();
});

test('a scene stops being active when one of its devices changes', async ({ page }) => {
    const tile = await openTile(page, 'scene', ['scene-evening']);
    await expect(tile.getByText('Active')).toBeVisible();
    await setDeviceValue(page, 'porch-light', 'on', false);
    await expect(tile.getByText('Active')).toBeHidden();
});
