import { callStandIn, expect, openApp, test } from '../support/app';
import { PHONE } from '../support/browser';
import { listWrittenValues } from '../support/homeControls';
import { listWrites } from '../support/panel';
import { dragTouch, getCenter, startTouch } from '../support/touch';

const LAMP_ID = 'living-floor-lamp';
const LAMP_TILE = { kind: 'light', accessoryIds: [LAMP_ID], w: 2, h: 2 };

async function openLamp(page, options = { tiles: [LAMP_TILE] }) {
    await openApp(page, options);
    const lamp = page.getByRole('button', { name: /^Floor Lamp/ });
    await expect(lamp).toHaveAccessibleName('Floor Lamp, On, 60%');
    return lamp;
}

async function openPanel(page, isPremium) {
    await openLamp(page, { tiles: [LAMP_TILE], isPremium });
    await page.getByRole('button', { name: 'Controls for Floor Lamp' }).tap();
    return page.getByRole('dialog', { name: 'Floor Lamp' });
}

test('a tap paints before the device answers', async ({ page }) => {
    const lamp = await openLamp(page);
    await callStandIn(page, 'home', 'setStalled', LAMP_ID);
    await lamp.tap();
    await expect(lamp).toHaveAccessibleName('Floor Lamp, Off');
    expect(await callStandIn(page, 'home', 'getValue', LAMP_ID, 'on')).toBe(true);
    expect(await listWrittenValues(page, 'on')).toEqual([false]);
});

test('a slow lamp shows a spinner until it answers', async ({ page }) => {
    await page.clock.install();
    const lamp = await openLamp(page);
    await callStandIn(page, 'home', 'setStalled', LAMP_ID);
    await lamp.tap();
    await page.clock.fastForward(3000);
    await expect(page.getByLabel('Waiting for the device')).toBeVisible();
    await callStandIn(page, 'home', 'setStalled', LAMP_ID, false);
    await expect(page.getByLabel('Waiting for the device')).toBeHidden();
});

test('an unreachable lamp says "No response" and ignores a tap and a drag', async ({ page }) => {
    const center = await getCenter(await openLamp(page));
    await callStandIn(page, 'home', 'setUnreachable', LAMP_ID);
    await expect(page.getByText('No response')).toBeVisible();
    await page.touchscreen.tap(center.x, center.y);
    await dragTouch(page, center, { x: center.x, y: center.y + 80 });
    expect(await listWrites(page)).toEqual([]);
});

test('an unreachable lamp recovers by itself', async ({ page }) => {
    await page.clock.install();
    const lamp = await openLamp(page);
    await callStandIn(page, 'home', 'setUnreachable', LAMP_ID);
    await expect(page.getByText('No response')).toBeVisible();
    await callStandIn(page, 'home', 'setUnreachable', LAMP_ID, false, { isSilent: true });
    await page.clock.fastForward(30_000);
    await expect(lamp).toHaveAccessibleName('Floor Lamp, On, 60%');
});

test('a refused tap reverts with a message', async ({ page }) => {
    const lamp = await openLamp(page);
    await callStandIn(page, 'home', 'setRefusing', LAMP_ID);
    await lamp.tap();
    await expect(page.getByRole('alert')).toHaveText('The device refused that');
    await expect(lamp).toHaveAccessibleName('Floor Lamp, On, 60%');
});

for (const tile of [LAMP_TILE, { kind: 'blind', accessoryIds: ['bedroom-shade'] }]) {
    test(`a page swipe over a ${tile.kind} tile writes nothing`, async ({ page }) => {
        await openApp(page, { pages: [[{ ...tile, x: 6 }], [{ kind: 'light', accessoryIds: ['hall-light'] }]] });
        const start = await getCenter(page.getByRole('button', { name: /^(Floor Lamp|Roller Shade)/ }));
        await dragTouch(page, start, { x: start.x - 750, y: start.y + 90 });
        await expect(page.getByRole('button', { name: /^Hall Light/ })).toBeInViewport();
        expect(await listWrites(page)).toEqual([]);
    });
}

test('a drag with late echoes never jumps back, and its last write is the last value', async ({ page }) => {
    const lamp = await openLamp(page, { tiles: [LAMP_TILE], query: { latency: 150 } });
    await lamp.evaluate((element) => {
        window.shownLevels = [];
        const recordLevel = () => window.shownLevels.push(Number(/(\d+)%/.exec(element.ariaLabel)[1]));
        new MutationObserver(recordLevel).observe(element, { attributeFilter: ['aria-label'] });
    });
    const { x, y } = await getCenter(lamp);
    const touch = await startTouch(page, { x, y: y + 80 });
    await touch.moveTo({ x, y: y + 20 });
    await expect.poll(() => listWrittenValues(page, 'brightness')).not.toEqual([]);
    const [firstValue] = await listWrittenValues(page, 'brightness');
    await callStandIn(page, 'home', 'emitEcho', LAMP_ID, 'brightness', firstValue);
    await touch.moveTo({ x, y: y - 80 });
    await touch.release();
    await expect.poll(() => callStandIn(page, 'home', 'getValue', LAMP_ID, 'brightness')).toBe(100);
    await callStandIn(page, 'home', 'emitEcho', LAMP_ID, 'brightness', firstValue);

    await expect(lamp).toHaveAccessibleName('Floor Lamp, On, 100%');
    const shownLevels = await page.evaluate(() => window.shownLevels);
    expect(shownLevels).toEqual(shownLevels.toSorted((first, second) => first - second));
    expect((await listWrittenValues(page, 'brightness')).at(-1)).toBe(100);
});

test('a group says that a member does not respond, and switches the others', async ({ page }) => {
    await openApp(page, { tiles: [{ kind: 'light', accessoryIds: ['living-lights'] }] });
    await callStandIn(page, 'home', 'setUnreachable', 'living-ceiling');
    await page.getByRole('button', { name: 'Living Room Lights, On, 60%, 1 not responding' }).tap();
    await expect.poll(() => listWrites(page)).toEqual([{ deviceId: LAMP_ID, characteristic: 'on', value: false }]);
});

test('colour is behind the Paywall, and is there after a purchase', async ({ page }) => {
    const panel = await openPanel(page, false);
    await expect(panel.getByRole('slider')).toHaveAccessibleName('Brightness');
    await panel.getByRole('button', { name: 'Colour, Premium required' }).tap();
    await page.getByRole('button', { name: 'Start free trial' }).tap();
    await panel.getByRole('radio', { name: 'Blue' }).tap();
    await expect.poll(() => listWrittenValues(page, 'hue')).toEqual([215]);
});

test('a drag to the rim of the colour wheel sets a saturated hue', async ({ page }) => {
    const wheel = (await openPanel(page, true)).getByLabel('Colour wheel');
    const center = await getCenter(wheel);
    await dragTouch(page, center, { x: center.x + 130, y: center.y });
    await expect
        .poll(() => callStandIn(page, 'home', 'getValues', LAMP_ID))
        .toMatchObject({ hue: expect.closeTo(180, -1), saturation: 100 });
});

test("white temperature reaches the lamp's warmest value", async ({ page }) => {
    const slider = (await openPanel(page, true)).getByRole('slider', { name: 'White temperature' });
    const center = await getCenter(slider);
    await dragTouch(page, center, { x: center.x + 260, y: center.y });
    await expect.poll(() => callStandIn(page, 'home', 'getValue', LAMP_ID, 'colorTemperature')).toBe(454);
});

test.describe('on a phone', () => {
    test.use({ viewport: PHONE });

    test('a sideways drag dims the lamp', async ({ page }) => {
        const lamp = await openLamp(page);
        const { x, y } = await getCenter(lamp);
        await dragTouch(page, { x: x - 100, y }, { x: x + 150, y });
        await expect(lamp).toHaveAccessibleName('Floor Lamp, On, 100%');
    });

    test('a scroll over the lamp writes nothing', async ({ page }) => {
        const { x, y } = await getCenter(await openLamp(page));
        await dragTouch(page, { x, y: y + 80 }, { x: x + 15, y: y - 80 });
        expect(await listWrites(page)).toEqual([]);
    });
});
