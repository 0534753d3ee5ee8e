import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { PHONE } from '../support/browser';
import { getButton, listWrites } from '../support/panel';
import { dragTouch, getCenter } from '../support/touch';

const PINS = [
    { accessoryId: 'hall-light', xPct: 30, yPct: 40 },
    { accessoryId: 'bedroom-lamp', xPct: 30, yPct: 45 },
    { accessoryId: 'front-door-lock', xPct: 70, yPct: 70 },
];
const FLOOR_PLAN = { id: 'loft', name: 'Loft', imagePath: 'images/loft.png', aspectRatio: 1.5, pins: PINS };
const PLAN_PATH = '/floor-plan/loft';

const getEditorPin = (page, name) => page.getByRole('radio', { name });
const readStoredPlan = async (page) => (await readStoredConfig(page))?.floorPlans[0];

function openPlan(page, { size, ...options } = {}) {
    const tile = { id: 'plan', kind: 'floorPlan', config: { floorPlanId: FLOOR_PLAN.id }, ...size };
    return openApp(page, { isPremium: true, tiles: [tile], floorPlans: [FLOOR_PLAN], ...options });
}

async function openEditor(page) {
    await openPlan(page, { path: PLAN_PATH });
    await getButton(page, 'Edit').tap();
}

async function savePlan(page) {
    // Chromium drops a tap that directly follows a fast drag, taking it as the end of a fling.
    await getButton(page, 'Save').press('Enter');
    await expect.poll(() => readStoredPlan(page)).not.toEqual(FLOOR_PLAN);
    return readStoredPlan(page);
}

async function chooseFile(page, button, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.tap()]);
    await chooser.setFiles({ name: 'render.png', mimeType: 'image/png', buffer });
}

async function createPng(page, size) {
    const dataUrl = await page.evaluate(
        (fields) => Object.assign(document.createElement('canvas'), fields).toDataURL(),
        size,
    );
    return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('acceptance check 9: a pin that is dropped on another shifts to a free spot', async ({ page }) => {
    await openEditor(page);
    await dragTouch(
        page,
        await getCenter(getEditorPin(page, 'Bedside Lamp')),
        await getCenter(getEditorPin(page, 'Front Door')),
    );
    const [, dropped, other] = (await savePlan(page)).pins;
    const distance = Math.hypot(dropped.xPct - other.xPct, dropped.yPct - other.yPct);
    expect(other).toEqual(PINS[2]);
    expect(distance).toBeGreaterThanOrEqual(5);
    expect(distance).toBeLessThan(6);
});

test('a selected pin moves to where the plan is tapped', async ({ page }) => {
    await openEditor(page);
    await getEditorPin(page, 'Front Door').tap();
    const { x, y, width, height } = await page.getByRole('radiogroup').boundingBox();
    await page.touchscreen.tap(x + width * 0.9, y + height * 0.2);
    expect((await savePlan(page)).pins[2]).toMatchObject({ xPct: expect.closeTo(90, 0), yPct: expect.closeTo(20, 0) });
});

test('a relinked pin keeps its position', async ({ page }) => {
    await openEditor(page);
    await getEditorPin(page, 'Front Door').tap();
    await getButton(page, 'Relink').tap();
    await page.getByLabel('Search by name or room').fill(' BACK door');
    await getButton(page, 'Back Door').tap();
    expect((await savePlan(page)).pins[2]).toEqual({ ...PINS[2], accessoryId: 'back-door-lock' });
});

test('leaving the editor with a removed pin asks first, and Discard keeps the pin', async ({ page }) => {
    await openEditor(page);
    await getEditorPin(page, 'Front Door').tap();
    await getButton(page, 'Remove').tap();
    await expect(getEditorPin(page, 'Front Door')).toBeHidden();
    await getButton(page.getByRole('dialog'), 'Back').tap();
    await getButton(page, 'Discard').tap();
    await expect(getButton(page, 'Front Door, Locked')).toBeVisible();
});

test('replacing the picture keeps the pins', async ({ page }) => {
    await openEditor(page);
    await chooseFile(page, getButton(page, 'Replace picture'), await createPng(page, { width: 300, height: 600 }));
    await expect(page.getByRole('dialog').getByText('Picture missing')).toBeHidden();
    expect(await savePlan(page)).toMatchObject({ aspectRatio: 0.5, pins: PINS });
});

test('a file that is not a picture is refused with a message', async ({ page }) => {
    await openEditor(page);
    await chooseFile(page, getButton(page, 'Replace picture'), Buffer.from('not a picture'));
    await expect(page.getByText("That picture couldn't be used.")).toBeVisible();
});

test('a new floor plan tile shows a downscaled copy of the picked image, with its pins', async ({ page }) => {
    await openApp(page, { isPremium: true });
    await getButton(page, 'Add your first tile').tap();
    await page.getByRole('tab', { name: 'Floor plan' }).tap();
    const image = await createPng(page, { width: 4096, height: 2048 });
    await chooseFile(page, page.getByRole('button', { name: 'Choose a picture of a floor' }), image);
    await getButton(page, 'Add device').tap();
    await getButton(page, 'Bedside Lamp').tap();
    await getButton(page, 'Save').tap();
    await getButton(page, 'Close').tap();
    await getButton(page, 'Done').tap();
    await expect(getButton(page, 'Bedside Lamp, Off')).toBeVisible();
    await expect(page.getByTestId(/^tile-/).locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('a tap between two close pins controls the nearer one', async ({ page }) => {
    await openPlan(page);
    const nearer = await getCenter(getButton(page, 'Hall Light, Off'));
    const further = await getCenter(getButton(page, 'Bedside Lamp, Off'));
    await page.touchscreen.tap(nearer.x, nearer.y + (further.y - nearer.y) * 0.35);
    await expect.poll(() => listWrites(page)).toEqual([{ deviceId: 'hall-light', characteristic: 'on', value: true }]);
});

test('the pin of a lock opens its menu and sends nothing', async ({ page }) => {
    await openPlan(page);
    await getButton(page, 'Front Door, Locked').tap();
    await expect(page.getByRole('dialog', { name: 'Front Door' })).toBeVisible();
    expect(await listWrites(page)).toEqual([]);
});

test('a refused tap on a pin names the device', async ({ page }) => {
    await openPlan(page);
    await callStandIn(page, 'home', 'setRefusing', 'bedroom-lamp');
    await getButton(page, 'Bedside Lamp, Off').tap();
    await expect(page.getByRole('alert')).toHaveText('Bedside Lamp: The device refused that');
});

test('a tile that is too small for pins opens the plan full screen', async ({ page }) => {
    await openPlan(page, { size: { w: 1, h: 1 } });
    await page.getByTestId('tile-plan').tap();
    await expect(page.getByRole('heading', { name: 'Loft' })).toBeVisible();
});

test('on a phone, zooming in spreads the pins', async ({ page }) => {
    await page.setViewportSize(PHONE);
    await openPlan(page, { path: PLAN_PATH });
    const getPinX = async (name) => (await getButton(page, name).boundingBox()).x;
    const getSpread = async () => (await getPinX('Front Door, Locked')) - (await getPinX('Hall Light, Off'));
    const fittedSpread = await getSpread();
    await getButton(page, 'Zoom in').tap();
    await expect.poll(getSpread).toBeGreaterThan(2 * fittedSpread);
});

test('a link to a floor plan shows no pins without Premium', async ({ page }) => {
    await openPlan(page, { path: PLAN_PATH, isPremium: false });
    await expect(page.getByRole('heading', { name: 'Premium required' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Hall Light' })).toHaveCount(0);
});
