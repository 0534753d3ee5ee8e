import { callStandIn, expect, openApp, test } from '../support/app';
import { getButton, listWrites } from '../support/panel';
import { getCenter, startTouch } from '../support/touch';

const LOCK_ID = 'front-door-lock';
const LATCH_CONFIG = { latchAccessoryId: 'front-door-latch' };
const UNLOCK_WRITE = { deviceId: LOCK_ID, characteristic: 'targetLockState', value: 0 };
const UNLATCH_WRITE = { ...UNLOCK_WRITE, deviceId: 'front-door-latch' };

async function openMenu(page, { deviceId = LOCK_ID, config } = {}) {
    await openApp(page, { tiles: [{ id: 'lock', kind: 'lock', accessoryIds: [deviceId], config }] });
    await page.getByTestId('tile-lock').tap();
    const menu = page.getByRole('dialog');
    // A trial tap waits until the sheet is at rest and accepts touches.
    await getButton(menu, 'Close').tap({ trial: true });
    return menu;
}

test('a double tap on Unlock sends one unlock', async ({ page }) => {
    const menu = await openMenu(page);
    const { x, y } = await getCenter(getButton(menu, 'Unlock'));
    await page.touchscreen.tap(x, y);
    await page.touchscreen.tap(x, y);
    await expect(menu.getByRole('status')).toHaveText('Unlocked');
    expect(await listWrites(page)).toEqual([UNLOCK_WRITE]);
});

test('an unlock that times out is not sent again', async ({ page }) => {
    await page.clock.install();
    const menu = await openMenu(page);
    await callStandIn(page, 'home', 'setStalled', LOCK_ID);
    await getButton(menu, 'Unlock').tap();
    await expect.poll(() => listWrites(page)).toHaveLength(1);
    await page.clock.fastForward(10_000);
    await expect(menu.getByRole('alert')).toHaveText("That didn't go through");
    await callStandIn(page, 'home', 'setStalled', LOCK_ID, false);
    await page.clock.fastForward(60_000);
    await expect(menu.getByRole('status')).toHaveText('Unlocked');
    expect(await listWrites(page)).toEqual([UNLOCK_WRITE]);
});

test('an unlock is not replayed when the lock reconnects', async ({ page }) => {
    const menu = await openMenu(page);
    await callStandIn(page, 'home', 'setStalled', LOCK_ID);
    await getButton(menu, 'Unlock').tap();
    await expect.poll(() => listWrites(page)).toHaveLength(1);
    await callStandIn(page, 'home', 'setUnreachable', LOCK_ID);
    await callStandIn(page, 'home', 'setStalled', LOCK_ID, false);
    await expect(menu.getByRole('status')).toHaveText('No response');
    await callStandIn(page, 'home', 'setUnreachable', LOCK_ID, false);
    await expect(menu.getByRole('status')).toHaveText('Locked');
    expect(await listWrites(page)).toEqual([UNLOCK_WRITE]);
});

test('holding "Open door" pulls the latch once', async ({ page }) => {
    const menu = await openMenu(page, { config: LATCH_CONFIG });
    const touch = await startTouch(page, await getCenter(getButton(menu, 'Open door')));
    await expect(page.getByText('Opening the door')).toBeVisible();
    await touch.release();
    await expect(getButton(menu, 'Open door')).toBeEnabled();
    expect(await listWrites(page)).toEqual([UNLATCH_WRITE]);
});

test('a tap on "Open door" pulls the latch only after a confirmation', async ({ page }) => {
    const menu = await openMenu(page, { config: LATCH_CONFIG });
    await getButton(menu, 'Open door').tap();
    const confirmation = page.getByRole('alertdialog');
    await expect(confirmation).toBeVisible();
    expect(await listWrites(page)).toEqual([]);
    await getButton(confirmation, 'Open door').tap();
    await expect.poll(() => listWrites(page)).toEqual([UNLATCH_WRITE]);
});

test('linking a latch in tile settings adds "Open door" to the menu', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'lock', accessoryIds: [LOCK_ID] }] });
    await getButton(page, 'Edit').tap();
    await getButton(page, 'Edit Front Door').press('Enter');
    await getButton(page, 'Latch, None').tap();
    await getButton(page, 'Front Door Latch, Front Door').tap();
    await getButton(page, 'Close').tap();
    await getButton(page, 'Done').tap();
    await getButton(page, 'Front Door, Locked').tap();
    await expect(getButton(page, 'Open door')).toBeVisible();
});

test('a gate opens from its menu', async ({ page }) => {
    const menu = await openMenu(page, { deviceId: 'garage-door' });
    await getButton(menu, 'Open').tap();
    await expect(menu.getByRole('status')).toHaveText('Open');
});

test('a refused unlock is shown on the card beside the doorbell', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'lock', accessoryIds: [LOCK_ID] }] });
    await expect(getButton(page, 'Front Door, Locked')).toBeVisible();
    await callStandIn(page, 'home', 'setRefusing', LOCK_ID);
    await callStandIn(page, 'home', 'ring', 'front-doorbell');
    const card = page.getByRole('dialog', { name: 'Doorbell' }).getByRole('group', { name: 'Front Door', exact: true });
    await getButton(card, 'Unlock').tap();
    await expect(card.getByRole('alert')).toHaveText('The device refused that');
});
