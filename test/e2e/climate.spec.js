import { callStandIn, expect, openApp, test } from '../support/app';
import { listWrittenValues } from '../support/homeControls';
import { getCenter } from '../support/touch';

const THERMOSTAT_ID = 'living-thermostat';

async function openThermostat(page) {
    await openApp(page, { tiles: [{ kind: 'thermostat', accessoryIds: [THERMOSTAT_ID] }] });
    await expect(page.getByText('21.0°')).toBeVisible();
}

test('acceptance check 3: + on a target of 21.0 sends and shows 21.5', async ({ page }) => {
    await openThermostat(page);
    await page.getByRole('button', { name: 'Raise target' }).tap();
    await expect(page.getByText('21.5°')).toBeVisible();
    expect(await listWrittenValues(page, 'targetTemperature')).toEqual([21.5]);
});

test('five quick taps end on the right target', async ({ page }) => {
    await openThermostat(page);
    await callStandIn(page, 'home', 'setLatency', 600);
    const { x, y } = await getCenter(page.getByRole('button', { name: 'Raise target' }));
    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
        await page.touchscreen.tap(x, y);
    }
    await expect.poll(() => callStandIn(page, 'home', 'getValue', THERMOSTAT_ID, 'targetTemperature')).toBe(23.5);
    await expect(page.getByText('23.5°')).toBeVisible();
});

test('Auto in the panel edits two thresholds', async ({ page }) => {
    await openThermostat(page);
    await page.getByRole('button', { name: /^Thermostat/ }).tap();
    const panel = page.getByRole('dialog', { name: 'Thermostat' });
    await panel.getByRole('radio', { name: 'Auto' }).tap();
    await panel.getByRole('button', { name: 'Raise heating target' }).tap();
    await panel.getByRole('button', { name: 'Lower cooling target' }).tap();
    await expect
        .poll(() => callStandIn(page, 'home', 'getValues', THERMOSTAT_ID))
        .toMatchObject({ targetHeatingCoolingState: 3, heatingThreshold: 19.5, coolingThreshold: 23.5 });
});

test('a refused mode reverts with a message in the panel', async ({ page }) => {
    await openThermostat(page);
    await callStandIn(page, 'home', 'setRefusing', THERMOSTAT_ID);
    await page.getByRole('button', { name: /^Thermostat/ }).tap();
    const panel = page.getByRole('dialog', { name: 'Thermostat' });
    await panel.getByRole('radio', { name: 'Cool' }).tap();
    await expect(panel.getByRole('alert')).toHaveText('The device refused that');
    await expect(panel.getByRole('radio', { name: 'Heat' })).toBeChecked();
});
