import mapValues from 'lodash/mapValues';

import { describeTarget } from '../../../features/scenes/utils/describeTarget';
import { isSceneActive } from '../../../features/scenes/utils/sceneState';
import { buildDevice, buildSnapshot } from '../../support/homeFixtures';

function checkScene(targetValues, values, { characteristics, status } = {}) {
    const snapshot = buildSnapshot('lightbulb', values, {
        status,
        characteristics: { ...mapValues(targetValues, () => ({})), ...characteristics },
    });
    const actions = Object.entries(targetValues).map(([characteristic, value]) => ({
        deviceId: snapshot.id,
        characteristic,
        value,
    }));
    return isSceneActive({ actions }, [snapshot]);
}

test.each([
    ['a brightness is rounded', { on: true, brightness: 60 }, { on: true, brightness: 59 }],
    ['a hue wraps around', { hue: 360 }, { hue: 1 }],
    ['an off lamp has another brightness', { on: false, brightness: 0 }, { on: false, brightness: 100 }],
    ['a white lamp has another hue', { hue: 30, saturation: 0 }, { hue: 200, saturation: 0 }],
    ['a temperature is rounded to Fahrenheit', { targetTemperature: 22 }, { targetTemperature: 22.2 }],
    ['a lock has confirmed', { targetLockState: 1 }, { currentLockState: 1 }],
    ['one action is write-only', { targetPosition: 0, holdPosition: true }, { currentPosition: 1 }],
])('a scene is active when %s', (_, targetValues, values) => {
    expect(checkScene(targetValues, values)).toBe(true);
});

test.each([
    ['a brightness differs', { on: true, brightness: 60 }, { on: true, brightness: 50 }],
    ['a lamp is off at the right brightness', { on: true, brightness: 60 }, { on: false, brightness: 60 }],
    ['a value is unknown', { brightness: 0 }, { brightness: undefined }],
    ['only the target of a lock matches', { targetLockState: 1 }, { targetLockState: 1, currentLockState: 2 }],
    ['a blind is still moving', { targetPosition: 0 }, { targetPosition: 0, currentPosition: 40 }],
    ['no action can be read back', { holdPosition: true }, {}],
    ['it has no actions', {}, {}],
])('a scene is not active when %s', (_, targetValues, values) => {
    expect(checkScene(targetValues, values)).toBe(false);
});

test('a scene is active when a device is at the nearest value that its step allows', () => {
    expect(checkScene({ brightness: 64 }, { brightness: 60 }, { characteristics: { brightness: { step: 10 } } })).toBe(
        true,
    );
});

test('the last values of an unreachable device do not make a scene active', () => {
    expect(checkScene({ on: true }, { on: true }, { status: 'unreachable' })).toBe(false);
});

test.each([
    ['lightbulb', { on: true, brightness: 15 }, '15%'],
    ['lightbulb', { on: false, brightness: 100 }, 'Off'],
    ['windowCovering', { targetPosition: 0 }, 'Closed'],
    ['thermostat', { targetHeatingCoolingState: 1, targetTemperature: 20 }, '68.0 °F'],
    ['lock', { targetLockState: 0 }, 'Unlocked'],
    ['garageDoor', { targetDoorState: 0 }, 'Open'],
    ['securitySystem', { targetAlarmState: 2 }, 'Night'],
])('a %s that a scene sets to %j is listed as %s', (type, targetValues, expected) => {
    expect(describeTarget(buildDevice(type), targetValues, 'F').text).toBe(expected);
});
