import { callStandIn, expect, test } from '../support/app';
import { getButton, listWrites, setDeviceValue } from '../support/panel';
import { enterPin, getPinPrompt, openDashboardWithPin } from '../support/pin';

const LOCK_PIN = { accessoryId: 'front-door-lock', xPct: 50, yPct: 50 };
const PANEL_OPTIONS = {
    isPremium: true,
    floorPlans: [{ id: 'hall', name: 'Hall', imagePath: 'images/hall.png', aspectRatio: 1.5, pins: [LOCK_PIN] }],
    tiles: [
        {
            id: 'lock',
            kind: 'lock',
            accessoryIds: ['front-door-lock'],
            config: { latchAccessoryId: 'front-door-latch' },
        },
        { id: 'gate', kind: 'lock', x: 2, accessoryIds: ['garage-door'] },
        { id: 'scene', kind: 'scene', x: 4, accessoryIds: ['scene-arrive'] },
        { id: 'alarm', kind: 'alarm', y: 2, w: 3, h: 2, accessoryIds: ['house-alarm'] },
        { id: 'plan', kind: 'floorPlan', x: 3, y: 2, w: 5, h: 4, config: { floorPlanId: 'hall' } },
    ],
};

const tapTile = (page, tileId, name) => page.getByTestId(`tile-${tileId}`).getByRole('button', { name }).tap();

async function listCommands(page) {
    return [...(await listWrites(page)), ...(await callStandIn(page, 'home', 'getSceneRuns'))];
}

async function requestUnlockFromTile(page) {
    await tapTile(page, 'lock', 'Front Door, Locked');
    await getButton(page, 'Unlock').tap();
}

const ACCESS_ROUTES = {
    'a lock tile': requestUnlockFromTile,
    async 'Open door'(page) {
        await tapTile(page, 'lock', 'Front Door, Locked');
        await getButton(page, 'Open door').tap();
        await getButton(page.getByRole('alertdialog'), 'Open door').tap();
    },
    async 'a gate tile'(page) {
        await tapTile(page, 'gate', 'Garage Door, Closed');
        await getButton(page, 'Open').tap();
    },
    async 'an alarm tile'(page) {
        await callStandIn(page, 'home', 'setValues', 'house-alarm', { currentAlarmState: 1, targetAlarmState: 1 });
        await page.getByRole('radio', { name: 'Off' }).tap();
    },
    async 'a floor plan pin'(page) {
        await tapTile(page, 'plan', 'Front Door, Locked');
        await getButton(page, 'Unlock').tap();
    },
    async 'the doorbell'(page) {
        await callStandIn(page, 'home', 'ring');
        const doorbell = page.getByRole('dialog', { name: 'Doorbell' });
        await getButton(doorbell.getByRole('group', { name: 'Front Door', exact: true }), 'Unlock').tap();
    },
    async 'an alarm alert'(page) {
        await setDeviceValue(page, 'house-alarm', 'currentAlarmState', 4);
        await getButton(page.getByRole('alertdialog'), 'Disarm').tap();
    },
    async 'a scene that unlocks'(page) {
        await tapTile(page, 'scene', 'Arrive Home');
    },
    async 'a Shortcut'(page) {
        await page.evaluate(() => {
            window.standIns.shortcuts.runIntent('runScene', 'Arrive Home');
        });
    },
    async 'a link to a floor plan'(page) {
        await page.goto('/floor-plan/hall?action=unlock&accessoryId=front-door-lock');
        await page.getByRole('button', { name: 'Front Door, Locked' }).tap();
        await getButton(page, 'Unlock').tap();
    },
};

test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openDashboardWithPin(page, PANEL_OPTIONS);
    await expect(page.getByRole('button', { name: 'Garage Door, Closed' })).toBeVisible();
});

for (const [routeName, requestAccess] of Object.entries(ACCESS_ROUTES)) {
    test(`${routeName} sends its command only after the right PIN`, async ({ page }) => {
        await requestAccess(page);
        await enterPin(page, '1111');
        await expect(getPinPrompt(page)).toContainText('Wrong PIN');
        expect(await listCommands(page)).toEqual([]);

        await enterPin(page);
        await expect.poll(() => listCommands(page)).toHaveLength(1);
    });
}

for (const [firstRouteName, secondRouteName] of [
    ['a lock tile', 'the doorbell'],
    ['an alarm tile', 'an alarm alert'],
]) {
    test(`${secondRouteName} takes over from the open prompt of ${firstRouteName}`, async ({ page }) => {
        await ACCESS_ROUTES[firstRouteName](page);
        await enterPin(page, '2');
        await ACCESS_ROUTES[secondRouteName](page);
        await enterPin(page);

        await expect.poll(() => listCommands(page)).toHaveLength(1);
    });
}

test('a cancelled prompt sends nothing', async ({ page }) => {
    await requestUnlockFromTile(page);
    await getButton(page, 'Cancel').tap();

    await expect(getPinPrompt(page)).toBeHidden();
    expect(await listCommands(page)).toEqual([]);
});

test('an abandoned prompt cancels itself', async ({ page }) => {
    await requestUnlockFromTile(page);
    await enterPin(page, '2');
    await page.clock.fastForward(61_000);

    await expect(getPinPrompt(page)).toBeHidden();
    expect(await listCommands(page)).toEqual([]);
});

test('locking does not ask for the PIN', async ({ page }) => {
    await callStandIn(page, 'home', 'setValues', 'front-door-lock', { currentLockState: 0, targetLockState: 0 });
    await tapTile(page, 'lock', 'Front Door, Unlocked');
    await getButton(page, 'Lock').tap();

    await expect.poll(() => listCommands(page)).toMatchObject([{ characteristic: 'targetLockState', value: 1 }]);
});
