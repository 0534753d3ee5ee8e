import fc from 'fast-check';

import { getSnapshot, runScene, sendCommand, watchDevice, writeValues } from '../../../stores/deviceStore';
import { advanceTime } from '../../support/advanceTime';
import { startTestHome } from '../../support/startTestHome';

const LAMP = 'kitchen-pendant';
const LOCK = 'back-door-lock';

let controls;
let native;
let lampListener;
let lockListener;
let unwatchFunctions;
let stopHome;

const listWrittenValues = () => controls.getWrites().map(({ value }) => value);

beforeEach(async () => {
    jest.useFakeTimers();
    ({ controls, native, stop: stopHome } = await startTestHome());
    lampListener = jest.fn();
    lockListener = jest.fn();
    unwatchFunctions = [watchDevice(LAMP, lampListener), watchDevice(LOCK, lockListener)];
    await advanceTime(0);
    jest.clearAllMocks();
});

afterEach(() => {
    unwatchFunctions.forEach((unwatch) => unwatch());
    stopHome();
    jest.clearAllTimers();
});

describe('watching', () => {
    test("an event notifies only its device's watchers", () => {
        controls.setValue(LAMP, 'brightness', 12);
        expect(lampListener.mock.calls).toMatchObject([[{ status: 'ready', values: { brightness: 12 } }]]);
        expect(lockListener).not.toHaveBeenCalled();
    });

    test('an event with an unchanged value keeps the snapshot object', () => {
        const snapshot = getSnapshot(LAMP);
        controls.setValue(LAMP, 'brightness', snapshot.values.brightness);
        expect(getSnapshot(LAMP)).toBe(snapshot);
    });

    test('no timer runs while every device is ready', () => {
        expect(jest.getTimerCount()).toBe(0);
    });

    test("only the doorbells' notifications remain when nothing is watched", async () => {
        unwatchFunctions.forEach((unwatch) => unwatch());
        await advanceTime(0);
        expect(controls.getListenerCounts().notifications).toBe(2);
    });

    test('an unknown id is not found', () => {
        expect(getSnapshot('absent')).toEqual({
            id: 'absent',
            device: null,
            status: 'notFound',
            values: {},
            error: null,
        });
    });

    test('a stalled device keeps its values, is slow after 3 s and unreachable after 10 s', async () => {
        controls.setStalled(LAMP);
        controls.restartHub();
        await advanceTime(2999);
        expect(getSnapshot(LAMP).status).toBe('ready');
        await advanceTime(1);
        expect(getSnapshot(LAMP)).toMatchObject({ status: 'slow', values: { brightness: 80 } });
        await advanceTime(7000);
        expect(getSnapshot(LAMP).status).toBe('unreachable');
    });

    test('a value whose read failed is unknown until it is read again', async () => {
        jest.spyOn(native, 'readValue').mockRejectedValueOnce(new Error('The accessory is busy'));
        controls.restartHub();
        await advanceTime(0);
        expect(getSnapshot(LAMP).values.on).toBeUndefined();
        await advanceTime(30_000);
        expect(getSnapshot(LAMP).values.on).toBe(true);
    });

    test('an unreachable device recovers without an event', async () => {
        controls.setUnreachable(LAMP);
        await advanceTime(60_000);
        controls.setValue(LAMP, 'brightness', 5);
        controls.setUnreachable(LAMP, false, { isSilent: true });
        await advanceTime(10_000);
        expect(getSnapshot(LAMP)).toMatchObject({ status: 'ready', values: { brightness: 5 } });
    });
});

describe('writeValues', () => {
    test('a value is shown before the device answers', () => {
        controls.setLatency(300);
        writeValues(LAMP, { on: false });
        expect(lampListener.mock.calls).toMatchObject([[{ values: { on: false } }]]);
    });

    test('a refused write reverts, with an error that expires', async () => {
        controls.setRefusing(LAMP);
        expect(await writeValues(LAMP, { brightness: 10 })).toBe(false);
        expect(getSnapshot(LAMP)).toMatchObject({ error: 'refused', values: { brightness: 80 } });
        await advanceTime(5000);
        expect(getSnapshot(LAMP).error).toBeNull();
    });

    test('the value that the device stored is read back', async () => {
        await writeValues(LAMP, { brightness: 33 });
        controls.setValue(LAMP, 'brightness', 35, { isSilent: true });
        await advanceTime(1000);
        expect(getSnapshot(LAMP).values.brightness).toBe(35);
    });

    test('writes made during a request are coalesced', async () => {
        await Promise.all([10, 20, 30, 40].map((brightness) => writeValues(LAMP, { brightness })));
        expect(listWrittenValues()).toEqual([10, 40]);
    });

    test('switching off after a queued brightness is written last', async () => {
        writeValues(LAMP, { brightness: 10 });
        writeValues(LAMP, { on: true, brightness: 20 });
        await writeValues(LAMP, { on: false });
        expect(listWrittenValues()).toEqual([10, 20, false]);
    });

    test('a drag with late echoes never shows an earlier value, and ends on its last value', async () => {
        const moveArbitrary = fc.record({ brightness: fc.nat(100), pauseMs: fc.nat(400), echoIndex: fc.nat() });
        controls.setLatency(300);
        await fc.assert(
            fc.asyncProperty(fc.array(moveArbitrary, { minLength: 1 }), async (moves) => {
                controls.clearWrites();
                for (const { brightness, pauseMs, echoIndex } of moves) {
                    writeValues(LAMP, { brightness });
                    await advanceTime(pauseMs);
                    const writtenValues = listWrittenValues();
                    controls.emitEcho(LAMP, 'brightness', writtenValues[echoIndex % writtenValues.length]);
                    expect(getSnapshot(LAMP).values.brightness).toBe(brightness);
                }
                lampListener.mockClear();
                await advanceTime(5000);
                expect(lampListener).not.toHaveBeenCalled();
                expect(controls.getValue(LAMP, 'brightness')).toBe(moves.at(-1).brightness);
            }),
            { numRuns: 25 },
        );
    });

    test('a real change to a recently written value is shown after a read', async () => {
        await writeValues(LAMP, { on: false });
        await writeValues(LAMP, { on: true });
        await advanceTime(2000);
        controls.setValue(LAMP, 'on', false);
        await advanceTime(1000);
        expect(getSnapshot(LAMP).values.on).toBe(false);
    });

    test('a write queued behind one that times out is never sent', async () => {
        controls.setStalled(LAMP);
        writeValues(LAMP, { brightness: 10 });
        writeValues(LAMP, { brightness: 20 });
        await advanceTime(10_000);
        controls.setStalled(LAMP, false);
        await advanceTime(60_000);
        expect(listWrittenValues()).toEqual([10]);
    });

    test("a group's write reaches its other members when one is unreachable", async () => {
        controls.setUnreachable('living-ceiling');
        expect(await writeValues('living-lights', { on: false })).toBe(false);
        expect(controls.getValue('living-floor-lamp', 'on')).toBe(false);
    });
});

describe('sendCommand', () => {
    const sendUnlock = () => sendCommand(LOCK, 'targetLockState', 0);

    test('nothing is shown until the device confirms', async () => {
        controls.setLatency(300);
        sendUnlock();
        await advanceTime(299);
        expect(lockListener).not.toHaveBeenCalled();
        await advanceTime(1000);
        expect(getSnapshot(LOCK).values).toEqual({ currentLockState: 0, targetLockState: 0 });
    });

    test('a command that is applied after its timeout is read back', async () => {
        const { writeValue } = native;
        native.writeValue = (...args) =>
            new Promise((resolve) => setTimeout(() => resolve(writeValue(...args)), 15_000));
        sendUnlock();
        await advanceTime(19_000);
        expect(getSnapshot(LOCK).values).toEqual({ currentLockState: 0, targetLockState: 0 });
    });

    test('a double tap sends one unlock', async () => {
        expect(await Promise.all([sendUnlock(), sendUnlock()])).toEqual([true, false]);
        expect(listWrittenValues()).toEqual([0]);
    });

    test('an unlock that times out is not sent again after a hub restart', async () => {
        controls.setStalled(LOCK);
        sendUnlock();
        await advanceTime(10_000);
        expect(getSnapshot(LOCK).error).toBe('failed');
        controls.setStalled(LOCK, false);
        controls.restartHub();
        await advanceTime(60_000);
        expect(listWrittenValues()).toEqual([0]);
    });

    test('nothing is sent to an unreachable device', async () => {
        controls.setUnreachable(LOCK);
        expect(await sendUnlock()).toBe(false);
        expect(listWrittenValues()).toEqual([]);
    });
});

test('runScene reads back the devices that the scene sets', async () => {
    expect(await runScene('scene-morning')).toBe(true);
    await advanceTime(0);
    expect(getSnapshot(LAMP).values.brightness).toBe(100);
});
