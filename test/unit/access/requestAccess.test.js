import { ALARM_STATES } from '../../../features/access/utils/accessStates';
import { disarmAlarm, setAlarmMode } from '../../../features/alarm/alarmCommands';
import { openDoor, performLockAction } from '../../../features/locks/lockCommands';
import { listLockActions } from '../../../features/locks/utils/lockState';
import { requirePin } from '../../../features/pin/requirePin';
import { activateScene } from '../../../features/scenes/activateScene';
import { getSnapshot, watchDevice } from '../../../stores/deviceStore';
import { startTestHome } from '../../support/startTestHome';

jest.mock('../../../features/pin/requirePin', () => ({ requirePin: jest.fn() }));
jest.mock('../../../utils/haptics', () => ({ playSuccessHaptic: jest.fn() }));

const LOCK_ID = 'front-door-lock';
const UNLOCK_WRITE = { deviceId: LOCK_ID, characteristic: 'targetLockState', value: 0 };

let testHome;
let controls;
let stopWatching;

function performAction(name, deviceId = LOCK_ID) {
    const action = listLockActions(getSnapshot(deviceId).device).find((candidate) => candidate.name === name);
    return performLockAction(deviceId, action);
}

beforeEach(async () => {
    jest.useFakeTimers();
    requirePin.mockReset().mockResolvedValue(true);
    testHome = await startTestHome();
    controls = testHome.controls;
    stopWatching = [LOCK_ID, 'house-alarm'].map((id) => watchDevice(id, () => {}));
    await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    stopWatching.forEach((unsubscribe) => unsubscribe());
    testHome.stop();
    jest.useRealTimers();
});

describe('with the PIN refused', () => {
    beforeEach(() => {
        requirePin.mockResolvedValue(false);
    });

    test.each([
        ['Unlock', 'unlock', () => performAction('unlock')],
        ['Open', 'open', () => performAction('open', 'garage-door')],
        ['Open door', 'unlock', () => openDoor('front-door-latch')],
        ['disarming', 'disarm', () => disarmAlarm('house-alarm')],
        ['a scene that unlocks', 'unlock', () => activateScene('scene-arrive')],
    ])('%s sends nothing', async (_, purpose, sendRequest) => {
        expect(await sendRequest()).toBe(false);
        expect(requirePin).toHaveBeenCalledWith(purpose);
        expect([...controls.getWrites(), ...controls.getSceneRuns()]).toEqual([]);
    });

    test.each([
        ['Lock', () => performAction('lock')],
        ['Close', () => performAction('close', 'garage-door')],
        ['arming', () => setAlarmMode('house-alarm', ALARM_STATES.night)],
        ['a scene that locks', () => activateScene('scene-night')],
    ])('%s is still sent', async (_, sendRequest) => {
        expect(await sendRequest()).toBe(true);
    });

    test('the next attempt asks again', async () => {
        await performAction('unlock');
        await jest.advanceTimersByTimeAsync(0);
        await performAction('unlock');
        expect(requirePin).toHaveBeenCalledTimes(2);
    });
});

describe('exactly one unlock is sent', () => {
    test('for two simultaneous requests', async () => {
        await Promise.all([performAction('unlock'), performAction('unlock')]);
        expect(controls.getWrites()).toEqual([UNLOCK_WRITE]);
    });

    test.each([200, 900, 30_000])('for a second request after %d ms', async (delayMs) => {
        await performAction('unlock');
        await jest.advanceTimersByTimeAsync(delayMs);
        await performAction('unlock');
        expect(controls.getWrites()).toEqual([UNLOCK_WRITE]);
    });

    test('when the request times out', async () => {
        controls.setStalled(LOCK_ID);
        const result = performAction('unlock');
        await jest.advanceTimersByTimeAsync(60_000);
        controls.setStalled(LOCK_ID, false);
        await jest.advanceTimersByTimeAsync(60_000);
        expect(await result).toBe(false);
        expect(controls.getWrites()).toEqual([UNLOCK_WRITE]);
    });

    test('when the network reconnects during the request', async () => {
        controls.setStalled(LOCK_ID);
        performAction('unlock');
        await jest.advanceTimersByTimeAsync(1000);
        testHome.reconnectNetwork();
        controls.setStalled(LOCK_ID, false);
        await jest.advanceTimersByTimeAsync(60_000);
        expect(controls.getWrites()).toEqual([UNLOCK_WRITE]);
    });
});

test('a lock that was unlocked while the PIN was being entered is not sent Unlock', async () => {
    requirePin.mockImplementation(async () => {
        controls.setValues(LOCK_ID, { currentLockState: 0, targetLockState: 0 });
        await jest.advanceTimersByTimeAsync(0);
        return true;
    });
    await performAction('unlock');
    expect(controls.getWrites()).toEqual([]);
});

test('a gate that is still opening is not sent Open again', async () => {
    await performAction('open', 'garage-door');
    await jest.advanceTimersByTimeAsync(1500);
    expect(await performAction('open', 'garage-door')).toBe(false);
});

test('a gate that is still opening can be closed', async () => {
    await performAction('open', 'garage-door');
    expect(await performAction('close', 'garage-door')).toBe(true);
});

test('a refused unlock can be requested again', async () => {
    controls.setRefusing(LOCK_ID);
    await performAction('unlock');
    controls.setRefusing(LOCK_ID, false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await performAction('unlock')).toBe(true);
});

test('a double tap runs a scene once', async () => {
    await activateScene('scene-arrive');
    await jest.advanceTimersByTimeAsync(200);
    await activateScene('scene-arrive');
    expect(controls.getSceneRuns()).toEqual(['scene-arrive']);
});

test('an id that is not a scene runs nothing', async () => {
    expect(await activateScene(LOCK_ID)).toBe(false);
});
