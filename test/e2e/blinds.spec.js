import { callStandIn, expect, openApp, test } from '../support/app';
import { listWrittenValues } from '../support/homeControls';
import { getCenter, startTouch } from '../support/touch';

const BLIND_ID = 'living-blind';

async function openBlind(page, config) {
    await openApp(page, { tiles: [{ kind: 'blind', accessoryIds: [BLIND_ID], y: 2, config }] });
    const blind = page.getByRole('button', { name: /^Venetian Blind/ });
    await expect(blind).toHaveAccessibleName(/% open/);
    return blind;
}

test('the blind follows the finger, and is sent one position on release', async ({ page }) => {
    const blind = await openBlind(page);
    const center = await getCenter(blind);
    const touch = await startTouch(page, center);
    await touch.moveTo({ x: center.x, y: center.y - 150 });
    await expect(blind).toHaveAccessibleName('Venetian Blind, Open, Tilt 50%');
    expect(await listWrittenValues(page, 'targetPosition')).toEqual([]);
    await touch.release();
    await expect.poll(() => listWrittenValues(page, 'targetPosition')).toEqual([100]);
});

test('the panel sets position and tilt to the percent', async ({ page }) => {
    await (await openBlind(page)).tap();
    await page.getByRole('button', { name: 'Open a little more' }).tap();
    await page.getByRole('button', { name: 'Tilt a little less' }).tap();
    await expect(page.getByRole('slider', { name: 'Slat tilt' })).toHaveAttribute('aria-valuenow', '49');
    await expect
        .poll(() => callStandIn(page, 'home', 'getValues', BLIND_ID))
        .toMatchObject({ targetPosition: 41, targetTilt: -2 });
});

test('a moving blind is stopped from its tile', async ({ page }) => {
    await openBlind(page);
    await callStandIn(page, 'home', 'setValues', BLIND_ID, { targetPosition: 0, positionState: 0 });
    await page.getByRole('button', { name: 'Stop' }).tap();
    await expect(page.getByRole('button', { name: 'Close fully' })).toBeVisible();
    expect(await listWrittenValues(page, 'holdPosition')).toEqual([true]);
});

test('a refused position reverts', async ({ page }) => {
    const blind = await openBlind(page);
    await callStandIn(page, 'home', 'setRefusing', BLIND_ID);
    await page.getByRole('button', { name: 'Close fully' }).tap();
    await expect(page.getByRole('alert')).toHaveText('The device refused that');
    await expect(blind).toHaveAccessibleName('Venetian Blind, 40% open, Tilt 50%');
});

test('an inverted blind opens to position 0', async ({ page }) => {
    await openBlind(page, { isPositionInverted: true });
    await page.getByRole('button', { name: 'Open fully' }).tap();
    await expect.poll(() => listWrittenValues(page, 'targetPosition')).toEqual([0]);
});

test('the tile of a group moves each of its blinds', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'blind', accessoryIds: ['upstairs-blinds'] }] });
    await expect(page.getByRole('button', { name: 'Upstairs Blinds, 70%–100% open' })).toBeVisible();
    await page.getByRole('button', { name: 'Close fully' }).tap();
    await expect.poll(() => listWrittenValues(page, 'targetPosition')).toEqual([0, 0]);
});
