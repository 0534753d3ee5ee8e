import { Buffer } from 'node:buffer';

import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { defineAccessory, defineService, defineWritable } from '../support/hapDumps';
import { setDeviceValue } from '../support/panel';

const LAMP = 'hall-light';

async function openLampTile(page, query) {
    await openApp(page, { query, tiles: [{ kind: 'light', id: 'lamp', w: 2, h: 2, accessoryIds: [LAMP] }] });
    const tile = page.getByTestId('tile-lamp');
    await expect(tile).toContainText('Off');
    return tile;
}

async function runDebugAction(page, name) {
    await page.getByRole('button', { name: 'Debug drawer' }).tap();
    await page.getByRole('button', { name }).tap();
}

async function loadDumpFile(page, text) {
    const fileChooser = page.waitForEvent('filechooser');
    await runDebugAction(page, 'Load a HAP dump');
    await (await fileChooser).setFiles({ name: 'dump.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('a stalled device shows its last value with a spinner, then "No response", then recovers', async ({ page }) => {
    await page.clock.install();
    const tile = await openLampTile(page);
    await callStandIn(page, 'home', 'setStalled', LAMP, true);
    await callStandIn(page, 'home', 'restartHub');

    await page.clock.fastForward(3000);
    await expect(tile.getByRole('progressbar', { includeHidden: true })).toBeVisible();
    await expect(tile).toContainText('Off');

    await page.clock.fastForward(7000);
    await expect(tile).toContainText('No response');

    await callStandIn(page, 'home', 'setStalled', LAMP, false);
    await page.clock.fastForward(10_000);
    await expect(tile).toContainText('Off');
});

test('a change that was missed while offline is shown after the network returns', async ({ page, context }) => {
    const tile = await openLampTile(page);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await setDeviceValue(page, LAMP, 'on', true, { isSilent: true });
    await context.setOffline(false);
    await expect(tile).toContainText('On');
});

test('a lamp that was switched on is still on after a reload', async ({ page }) => {
    const tile = await openLampTile(page);
    await tile.tap();
    await expect.poll(() => callStandIn(page, 'home', 'getValue', LAMP, 'on')).toBe(true);
    await page.reload();
    await expect(tile).toContainText('On');
});

test('a tile controls the same lamp where the home has other ids', async ({ page }) => {
    const tile = await openLampTile(page);
    await expect.poll(async () => (await readStoredConfig(page)).references).toHaveProperty(LAMP);
    await page.goto('/?idPrefix=other-');
    await expect(tile).toContainText('Off');
    await tile.tap();
    await expect.poll(() => callStandIn(page, 'home', 'getValue', `other-${LAMP}`, 'on')).toBe(true);
});

test.describe('the debug drawer', () => {
    test('changes a value at the device', async ({ page }) => {
        const tile = await openLampTile(page, { drawer: 'on' });
        await runDebugAction(page, 'Values and faults');
        await page.getByRole('dialog').getByRole('button', { name: 'Hall Light' }).tap();
        await page.getByRole('switch', { name: 'on', exact: true }).tap();
        await expect(tile).toContainText('On');
    });

    test('loads a HAP dump', async ({ page }) => {
        await openLampTile(page, { drawer: 'on' });
        const dump = [defineAccessory('Reading Lamp', [defineService('43', [defineWritable('25', true)])])];
        await loadDumpFile(page, JSON.stringify(dump));
        await runDebugAction(page, 'Values and faults');
        await expect(page.getByRole('button', { name: 'Reading Lamp' })).toBeVisible();
    });

    test('reports an invalid dump and keeps the home', async ({ page }) => {
        const tile = await openLampTile(page, { drawer: 'on' });
        await loadDumpFile(page, '{"name": "settings"}');
        await expect(page.getByText('Not a HAP accessory list')).toBeVisible();
        await expect(tile).toContainText('Off');
    });
});
