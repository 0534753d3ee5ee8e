import { getAccessPurpose } from '../../../features/access/utils/accessPurpose';
import { ALARM_STATES } from '../../../features/access/utils/accessStates';
import { buildSnapshot } from '../../support/homeFixtures';

const createAlarmAction = (mode) => ({ characteristic: 'targetAlarmState', value: ALARM_STATES[mode] });

test.each([
    ['lock', 'targetLockState', 0, 'unlock'],
    ['lock', 'targetLockState', 1, null],
    ['lock', 'targetLockState', undefined, 'unlock'],
    ['garageDoor', 'targetLockState', 0, 'unlock'],
    ['garageDoor', 'targetDoorState', 0, 'open'],
    ['garageDoor', 'targetDoorState', 1, null],
    ['door', 'targetPosition', 100, 'open'],
    ['window', 'targetPosition', 10, 'open'],
    ['window', 'targetPosition', 0, null],
    ['windowCovering', 'targetPosition', 100, null],
    ['lightbulb', 'on', true, null],
])('on a %s, setting %s to %s has the purpose %s', (type, characteristic, value, expected) => {
    expect(getAccessPurpose({ characteristic, value }, buildSnapshot(type))).toBe(expected);
});

test.each([
    ['off', 'off', 'home', null],
    ['off', 'off', 'night', null],
    ['home', 'home', 'away', null],
    ['night', 'night', 'night', null],
    ['away', 'away', 'off', 'disarm'],
    ['away', 'away', 'home', 'disarm'],
    ['night', 'night', 'home', 'disarm'],
    ['off', 'away', 'home', 'disarm'],
    ['off', 'away', 'off', 'disarm'],
    ['triggered', 'home', 'away', 'disarm'],
    ['unknown', 'off', 'home', 'disarm'],
])('with an alarm that is %s and targets %s, choosing %s has the purpose %s', (current, target, mode, expected) => {
    const values = { currentAlarmState: ALARM_STATES[current], targetAlarmState: ALARM_STATES[target] };
    expect(getAccessPurpose(createAlarmAction(mode), buildSnapshot('securitySystem', values))).toBe(expected);
});

test('a cached Off is not trusted before the alarm has been read', () => {
    const snapshot = buildSnapshot('securitySystem', { currentAlarmState: ALARM_STATES.off }, { status: 'loading' });
    expect(getAccessPurpose(createAlarmAction('home'), snapshot)).toBe('disarm');
});
