import { describeHomeDump } from '../../../dev/commands/describeHomeDump';
import definition from '../../../features/locks/definition';
import {
    canBeLatch,
    canPerformAction,
    getLockState,
    listLockActions,
    UNLOCK_ACTION,
} from '../../../features/locks/utils/lockState';
import { defineAccessory, defineReadOnly, defineService, defineWritable } from '../../support/hapDumps';
import { buildDevice, buildSnapshot } from '../../support/homeFixtures';

const describeDevice = (...args) => definition.describeState([buildSnapshot(...args)]);
const listActionNames = (...args) => listLockActions(buildDevice(...args)).map(({ name }) => name);

test.each([
    [1, 1, 'Locked'],
    [0, 0, 'Unlocked'],
    [1, 0, 'Locked'],
    [0, 1, 'Unlocked'],
    [2, 1, 'Jammed'],
    [3, 1, 'Unknown'],
    [undefined, 1, 'Unknown'],
    [1, undefined, 'Locked'],
])('a lock with current %s and target %s reads %s', (currentLockState, targetLockState, expected) => {
    expect(describeDevice('lock', { currentLockState, targetLockState })).toBe(expected);
});

test.each([
    [0, 'Open'],
    [1, 'Closed'],
    [2, 'Opening'],
    [3, 'Closing'],
    [4, 'Stopped'],
    [undefined, 'Unknown'],
])('a gate with current %s reads %s', (currentDoorState, expected) => {
    expect(describeDevice('garageDoor', { currentDoorState, targetDoorState: 1 })).toBe(expected);
});

test.each([
    [1, 0, 'Unlocking'],
    [0, 1, 'Locking'],
    [2, 1, 'Jammed'],
])('a lock with current %s and the pending command %s reads %s', (currentLockState, pendingValue, expected) => {
    expect(getLockState(buildSnapshot('lock', { currentLockState }), pendingValue).text).toBe(expected);
});

test('an obstruction outranks the position of a gate', () => {
    expect(describeDevice('garageDoor', { currentDoorState: 3, obstructionDetected: true })).toBe('Obstructed');
});

test('an unreachable lock does not show its last state', () => {
    expect(describeDevice('lock', { currentLockState: 1 }, { status: 'unreachable' })).toBe('No response');
});

test.each([
    ['lock', { targetLockState: {} }, ['lock', 'unlock']],
    ['lock', { targetLockState: { validValues: [1] } }, ['lock']],
    ['lock', { targetLockState: { isWritable: false } }, []],
    ['garageDoor', { targetDoorState: {} }, ['close', 'open']],
    ['garageDoor', { targetDoorState: {}, targetLockState: {} }, ['lock', 'unlock', 'close', 'open']],
])('a %s with %j offers %j', (type, characteristics, expected) => {
    expect(listActionNames(type, characteristics)).toEqual(expected);
});

test.each([
    [0, false],
    [1, true],
    [2, true],
    [3, true],
])('with current %d, whether Unlock is available is %s', (currentLockState, expected) => {
    expect(canPerformAction(buildSnapshot('lock', { currentLockState }), UNLOCK_ACTION)).toBe(expected);
});

test('a lock can be the latch of another lock but not its own', () => {
    const device = buildDevice('lock', { targetLockState: {} }, { id: 'latch' });
    expect([canBeLatch(device, 'bolt'), canBeLatch(device, 'latch')]).toEqual([true, false]);
});

test.each([
    [true, 'Locked'],
    [null, 'Unknown'],
    [undefined, 'Unknown'],
    [255, 'Unknown'],
])('a dump of an unnamed lock service with current %s reads %s', async (value, state) => {
    const service = defineService('45', [defineReadOnly('1d', value), defineWritable('1e', 1)]);
    expect(await describeHomeDump([defineAccessory('Shed', [service])])).toEqual([
        { kind: 'lock', accessory: 'Shed', name: 'Shed', state },
    ]);
});
