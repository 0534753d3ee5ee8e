import { createDemoHome } from '../../../dev/demo/demoHome';
import { createInMemoryHome } from '../../../dev/standIns/home/createInMemoryHome';
import { buildHome, buildScene, buildSimpleAccessory } from '../../../dev/standIns/home/rawHomeBuilders';
import { createHomeSystem } from '../../../services/home/createHomeSystem';

async function loadHome(rawHome = createDemoHome()) {
    const native = createInMemoryHome({ homes: [rawHome] });
    const home = createHomeSystem(native);
    const devices = await home.listAccessories();
    const onRing = jest.fn();
    home.onRing(onRing);
    return { home, native, devices, onRing, controls: native.controls };
}

function failReadsOf(native, failingId) {
    const { readValue } = native;
    native.readValue = (id) => (id === failingId ? Promise.reject(new Error('Read failed')) : readValue(id));
}

beforeEach(() => jest.useFakeTimers());

describe('rings', () => {
    test('two rings in a row both arrive', async () => {
        const { controls, onRing } = await loadHome();
        controls.ring('front-doorbell');
        controls.ring('front-doorbell');
        expect(onRing.mock.calls).toEqual([[{ deviceId: 'front-doorbell' }], [{ deviceId: 'front-doorbell' }]]);
    });

    test('a stored ring value is not a ring when the home is loaded or read', async () => {
        const { home, controls, onRing } = await loadHome();
        controls.setValue('front-doorbell', 'switchEvent', 0, { isSilent: true });
        await home.listAccessories();
        await home.read('front-doorbell');
        expect(onRing).not.toHaveBeenCalled();
    });

    test('a wall button does not ring', async () => {
        const button = buildSimpleAccessory('button', '89', 'Button', 'Hall', { switchEvent: null });
        const { native, controls, onRing } = await loadHome(buildHome({ accessories: [button] }));
        await native.setNotificationEnabled('button.switchEvent', true);
        controls.ring('button');
        expect(onRing).not.toHaveBeenCalled();
    });

    test('a doorbell that was unreachable at load rings after it recovers without an event', async () => {
        const { home, controls, onRing } = await loadHome();
        controls.setUnreachable('gate-doorbell');
        await home.listAccessories();
        controls.setUnreachable('gate-doorbell', false, { isSilent: true });
        await jest.advanceTimersByTimeAsync(30_000);
        controls.ring('gate-doorbell');
        expect(onRing).toHaveBeenCalledWith({ deviceId: 'gate-doorbell' });
    });
});

describe('read', () => {
    test('a value whose read fails is unknown', async () => {
        const { home, native } = await loadHome();
        failReadsOf(native, 'kitchen-counter.brightness');
        expect(await home.read('kitchen-counter')).toStrictEqual({ on: false });
    });

    test('it rejects when only the battery responds', async () => {
        const { home, native } = await loadHome();
        failReadsOf(native, 'kitchen-window.contactState');
        await expect(home.read('kitchen-window')).rejects.toThrow('Read failed');
    });
});

test('a shared battery keeps notifying while one of its devices is subscribed', async () => {
    const { home, controls } = await loadHome();
    const listener = jest.fn();
    home.subscribe('front-door-lock', listener);
    const unsubscribeFromLatch = home.subscribe('front-door-latch', jest.fn());
    unsubscribeFromLatch();
    controls.setValue('front-door-lock', 'lowBattery', 1);
    expect(listener).toHaveBeenCalledWith({ values: { lowBattery: true } });
});

describe('groups and scenes', () => {
    test("a group lists its members' ids and types", async () => {
        const { devices } = await loadHome();
        expect(devices.find(({ type }) => type === 'group')).toMatchObject({
            roomName: 'Living Room',
            memberIds: ['living-floor-lamp', 'living-ceiling'],
            memberTypes: ['lightbulb', 'lightbulb'],
        });
    });

    test("a scene's action on an unsupported service refers to a readable device", async () => {
        const accessories = [buildSimpleAccessory('fan', '40', 'Fan', 'Hall', { on: false })];
        const scenes = [buildScene('breeze', 'Breeze', { fan: { on: 1 } })];
        const { devices } = await loadHome(buildHome({ accessories, scenes }));
        expect(devices).toMatchObject([
            { id: 'fan', type: 'other' },
            { id: 'breeze', actions: [{ deviceId: 'fan', characteristic: 'on', value: true }] },
        ]);
    });

    test('a scene without actions is not listed', async () => {
        const { devices } = await loadHome(buildHome({ scenes: [buildScene('empty', 'Good Night', {})] }));
        expect(devices).toEqual([]);
    });
});

describe('cameras', () => {
    test('a start waits for the preceding stop', async () => {
        const { home, native, controls } = await loadHome();
        native.stopStream = () => new Promise((resolve) => setTimeout(resolve, 500));
        home.stopStream('garden-camera');
        home.startStream('garden-camera');
        await jest.advanceTimersByTimeAsync(499);
        expect(controls.getCameraState('garden-camera').isStreaming).toBe(false);
        await jest.advanceTimersByTimeAsync(1);
        expect(controls.getCameraState('garden-camera').isStreaming).toBe(true);
    });

    test('a start that times out is cancelled', async () => {
        const { home, controls } = await loadHome();
        controls.setStalled('garden-camera');
        const assertion = expect(home.startStream('garden-camera')).rejects.toThrow('timed out');
        await jest.advanceTimersByTimeAsync(20_000);
        await assertion;
        controls.setStalled('garden-camera', false);
        await jest.advanceTimersByTimeAsync(0);
        expect(controls.getCameraState('garden-camera').isStreaming).toBe(false);
    });
});
