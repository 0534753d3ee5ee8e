import { callStandIn, expect, openApp, test } from '../support/app';
import {
    AWAKE_BRIGHTNESS,
    DIM_BRIGHTNESS,
    expectBrightness,
    getButton,
    listWrites,
    setAppState,
    setDeviceValue,
    waitUntilDim,
} from '../support/panel';
import { getCenter, startTouch } from '../support/touch';

const getLamp = (page) => page.getByLabel(/^Lamp, /);
const getCover = (page) => getButton(page, 'Wake the panel');

async function openPanel(page, { time = '2027-01-08T12:00:00+01:00', ...options } = {}) {
    await page.clock.install({ time });
    await openApp(page, {
        tiles: [{ kind: 'light', title: 'Lamp', h: 2, accessoryIds: ['living-floor-lamp'] }],
        ...options,
    });
    await expect(getLamp(page)).toHaveAccessibleName(/%/);
}

async function openDimmedPanel(page, options) {
    await openPanel(page, options);
    await waitUntilDim(page);
}

test('a tap on a lamp while dim wakes the panel and sends nothing', async ({ page }) => {
    await openDimmedPanel(page);
    const { x, y } = await getCenter(getLamp(page));

    await page.touchscreen.tap(x, y);
    await expectBrightness(page, AWAKE_BRIGHTNESS);
    await expect(getCover(page)).toBeHidden();
    expect(await listWrites(page)).toEqual([]);

    await page.touchscreen.tap(x, y);
    await expect.poll(() => listWrites(page)).toHaveLength(1);
});

test('a waking touch that is held and dragged operates nothing', async ({ page }) => {
    await openDimmedPanel(page);
    const { x, y } = await getCenter(getLamp(page));

    const touch = await startTouch(page, { x, y });
    await expectBrightness(page, AWAKE_BRIGHTNESS);
    await page.clock.runFor(1000);
    await touch.moveTo({ x, y: y + 80 });
    await touch.release();

    await expect(getCover(page)).toBeHidden();
    await expect(getButton(page, 'Done')).toBeHidden();
    expect(await listWrites(page)).toEqual([]);
});

test('a tap on a control postpones dimming', async ({ page }) => {
    await openPanel(page);
    await page.clock.fastForward(65_000);
    await getLamp(page).tap();
    await page.clock.fastForward(65_000);

    expect(await callStandIn(page, 'display', 'getBrightness')).toBe(AWAKE_BRIGHTNESS);
});

test('the chosen motion sensor wakes the panel', async ({ page }) => {
    await openDimmedPanel(page, { settings: { wakeMotionAccessoryId: 'hall-motion' } });
    await setDeviceValue(page, 'hall-motion', 'motionDetected', true);

    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('movement in front of the camera wakes the panel', async ({ page }) => {
    await openDimmedPanel(page, { settings: { wakeCamera: true } });
    await page.clock.runFor(5000);
    await expectBrightness(page, DIM_BRIGHTNESS);

    await callStandIn(page, 'presence', 'movePerson');
    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('with touch turned off a tap does not wake the panel, but a long press does', async ({ page }) => {
    await openDimmedPanel(page, { settings: { wakeTouch: false, wakeMotionAccessoryId: 'hall-motion' } });
    await getCover(page).tap();
    await expect(page.getByText('Touch and hold to wake')).toBeVisible();
    await expectBrightness(page, DIM_BRIGHTNESS);

    await startTouch(page, await getCenter(getCover(page)));
    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('with touch turned off a tap still wakes the panel when no other source works', async ({ page }) => {
    await openDimmedPanel(page, {
        settings: { wakeTouch: false, wakeCamera: true, wakeMotionAccessoryId: 'removed-sensor' },
        query: { camera: 'denied' },
    });
    await getCover(page).tap();

    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('the brightness comes back on leaving the app', async ({ page }) => {
    await openDimmedPanel(page);
    await setAppState(page, 'background');

    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test('the brightness comes back after a crash while dim', async ({ page }) => {
    await openDimmedPanel(page);
    // A crash gives the app no chance to react, so the event that precedes an unload is withheld.
    await page.evaluate(() => addEventListener('visibilitychange', (event) => event.stopPropagation(), true));
    await page.reload();
    await expect(getLamp(page)).toBeVisible();

    await expectBrightness(page, AWAKE_BRIGHTNESS);
});

test.describe('night hours', () => {
    const NIGHT_OPTIONS = {
        time: '2027-01-08T23:10:00+01:00',
        settings: { nightHours: { startMinute: 22 * 60, endMinute: 7 * 60 } },
    };
    const getNightClock = (page) => getCover(page).getByText(/\d:\d\d/);

    test('the dimmed panel shows a clock that moves each minute', async ({ page }) => {
        await openDimmedPanel(page, NIGHT_OPTIONS);
        const firstCenter = await getCenter(getNightClock(page));
        await page.clock.fastForward(60_000);

        await expect.poll(() => getCenter(getNightClock(page))).not.toEqual(firstCenter);
    });

    test('the dimmed dashboard replaces the clock in the morning', async ({ page }) => {
        await openDimmedPanel(page, NIGHT_OPTIONS);
        await expect(getNightClock(page)).toBeVisible();
        await page.clock.fastForward('08:00:00');

        await expect(getNightClock(page)).toBeHidden();
        await expectBrightness(page, DIM_BRIGHTNESS);
    });
});
