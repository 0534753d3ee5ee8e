import { createDemoHome, createSecondDemoHome } from '../../../dev/demo/demoHome';
import { prefixHomeIds } from '../../../dev/standIns/home/rawHomeBuilders';
import { createEmptyConfig } from '../../../stores/configSchema';
import { updateConfig, updateSettings, useConfigStore } from '../../../stores/configStore';
import { getSnapshot, watchDevice } from '../../../stores/deviceStore';
import { requestHomeAccess, resolveDeviceId, useHomeStore } from '../../../stores/homeStore';
import { advanceTime } from '../../support/advanceTime';
import { startTestHome } from '../../support/startTestHome';

const SENSOR = 'hall-motion';

const getReferences = () => useConfigStore.getState().references;

let testHome;
let unwatchSensor;

async function startHome(options) {
    testHome = await startTestHome(options);
    await advanceTime(0);
    return testHome.controls;
}

async function replaceHomes(homes) {
    testHome.controls.setHomes(homes);
    await advanceTime(10_000);
}

beforeEach(() => {
    jest.useFakeTimers();
    updateConfig(createEmptyConfig);
    unwatchSensor = watchDevice(SENSOR, () => {});
});

afterEach(() => {
    unwatchSensor();
    testHome.stop();
    jest.clearAllTimers();
});

describe('access', () => {
    test('the prompt is not raised before requestHomeAccess', async () => {
        const controls = await startHome({ hasRequestedAccess: false });
        testHome.reconnectNetwork();
        testHome.setAppState('active');
        await advanceTime(60_000);
        expect(controls.hasRequestedAccess()).toBe(false);
        expect(useHomeStore.getState().status).toBe('notRequested');
    });

    test.each([
        ['ready', {}],
        ['denied', { isAuthorized: false }],
        ['noHome', { homes: [] }],
    ])('requestHomeAccess resolves to %s', async (expectedStatus, options) => {
        await startHome({ hasRequestedAccess: false, ...options });
        expect(await requestHomeAccess()).toBe(expectedStatus);
    });

    test('access that is granted later loads the home', async () => {
        const controls = await startHome({ isAuthorized: false });
        controls.setAuthorized(true);
        await advanceTime(0);
        expect(getSnapshot(SENSOR).status).toBe('ready');
    });
});

describe.each([
    ['a network reconnect', () => testHome.reconnectNetwork()],
    ['a hub restart', () => testHome.controls.restartHub()],
    ['a return to the foreground', () => testHome.setAppState('active')],
])('after %s', (_, triggerReload) => {
    test('a missed change is read', async () => {
        const controls = await startHome();
        controls.setValue(SENSOR, 'motionDetected', true, { isSilent: true });
        triggerReload();
        await advanceTime(0);
        expect(getSnapshot(SENSOR).values.motionDetected).toBe(true);
    });

    test('events still arrive', async () => {
        const controls = await startHome();
        triggerReload();
        await advanceTime(0);
        controls.setValue(SENSOR, 'motionDetected', true);
        expect(getSnapshot(SENSOR).values.motionDetected).toBe(true);
    });

    test('the home store is unchanged', async () => {
        await startHome();
        const state = useHomeStore.getState();
        triggerReload();
        await advanceTime(0);
        expect(useHomeStore.getState()).toBe(state);
    });
});

describe('the list of homes', () => {
    test('a list that is empty for a moment clears nothing', async () => {
        const controls = await startHome();
        const state = useHomeStore.getState();
        controls.setHomes([]);
        await advanceTime(2000);
        expect(getSnapshot(SENSOR).status).toBe('ready');
        await replaceHomes([createDemoHome()]);
        expect(useHomeStore.getState()).toBe(state);
    });

    test('a list that stays empty means that there is no home', async () => {
        await startHome();
        await replaceHomes([]);
        expect(useHomeStore.getState()).toMatchObject({ status: 'noHome', devices: [] });
    });

    test('settings.homeId chooses the home', async () => {
        await startHome({ homes: [createDemoHome(), createSecondDemoHome()] });
        updateSettings({ homeId: 'lake-cabin' });
        await advanceTime(0);
        expect(useHomeStore.getState().homeName).toBe('Lake Cabin');
    });
});

describe('references', () => {
    beforeEach(async () => {
        await startHome();
        updateSettings({ wakeMotionAccessoryId: SENSOR });
    });

    test('a used id gets a reference', () => {
        const names = { homeName: 'Maple House', roomName: 'Hall', accessoryName: 'Hall Motion', name: 'Hall Motion' };
        expect(getReferences()).toEqual({ [SENSOR]: { ...names, type: 'motionSensor' } });
    });

    test('an unused id loses its reference', () => {
        updateSettings({ wakeMotionAccessoryId: null });
        expect(getReferences()).toEqual({});
    });

    test('events and reloads do not write the configuration', async () => {
        const config = useConfigStore.getState();
        testHome.controls.setValue(SENSOR, 'motionDetected', true);
        await replaceHomes([createDemoHome()]);
        expect(useConfigStore.getState()).toBe(config);
    });

    test('a removed device is not found and keeps its reference', async () => {
        testHome.controls.removeAccessory(SENSOR);
        await advanceTime(0);
        expect(getSnapshot(SENSOR).status).toBe('notFound');
        expect(Object.keys(getReferences())).toEqual([SENSOR]);
    });

    test('a watcher follows its device into a home with other ids', async () => {
        await replaceHomes([createSecondDemoHome(), prefixHomeIds(createDemoHome(), 'x-')]);
        testHome.controls.setValue(`x-${SENSOR}`, 'motionDetected', true);
        expect(getSnapshot(SENSOR)).toMatchObject({ id: SENSOR, values: { motionDetected: true } });
    });

    test('a device that was matched by name stays matched when all its names change', async () => {
        const home = prefixHomeIds(createDemoHome(), 'x-');
        await replaceHomes([home]);
        const accessory = home.accessories.find(({ name }) => name === 'Hall Motion');
        Object.assign(accessory, { name: 'Stair Sensor', roomName: 'Stairs' });
        accessory.services[0].name = 'Stair Sensor';
        await replaceHomes([home]);
        expect(resolveDeviceId(SENSOR)).toBe(`x-${SENSOR}`);
    });
});
