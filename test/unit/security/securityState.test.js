import fc from 'fast-check';

import { describeHomeDump } from '../../../dev/commands/describeHomeDump';
import { getMemberState, getSecurityState } from '../../../features/security/utils/securityState';
import { defineAccessory, defineReadOnly, defineService } from '../../support/hapDumps';
import { buildSnapshot } from '../../support/homeFixtures';

const MEMBERS = {
    closed: buildSnapshot('contactSensor', { contactState: 0 }),
    open: buildSnapshot('contactSensor', { contactState: 1 }, { name: 'Cellar Hatch' }),
    valueless: buildSnapshot('contactSensor', { contactState: undefined }),
    unreachable: buildSnapshot('contactSensor', { contactState: 0 }, { status: 'unreachable' }),
    notFound: buildSnapshot('contactSensor', {}, { status: 'notFound' }),
};
const getItemState = (names) => getSecurityState(names.map((name) => MEMBERS[name]));

test.each([
    ['window', { currentPosition: 0 }, 'closed'],
    ['window', { currentPosition: 1 }, 'open'],
    ['door', { currentPosition: 100, targetPosition: 0 }, 'open'],
    ['door', { targetPosition: 0 }, 'unknown'],
    ['contactSensor', { contactState: 0, statusFault: true }, 'unknown'],
    ['contactSensor', { contactState: 0, statusActive: false }, 'unknown'],
    ['contactSensor', { contactState: 1, statusFault: true }, 'open'],
    ['garageDoor', { currentDoorState: 1 }, 'closed'],
    ['garageDoor', { currentDoorState: 0 }, 'open'],
    ['garageDoor', { currentDoorState: 3 }, 'open'],
    ['garageDoor', { currentDoorState: 4 }, 'open'],
])('a %s with %j is %s', (type, values, expected) => {
    expect(getMemberState(buildSnapshot(type, values)).name).toBe(expected);
});

test.each([
    [['closed', 'closed'], 'All closed'],
    [['closed', 'unreachable', 'open'], 'Open'],
    [['closed', 'unreachable'], '?'],
    [['closed', 'notFound'], '?'],
    [['closed', 'valueless'], '?'],
    [[], 'No sensors'],
])('members %j read %s', (names, expected) => {
    expect(getItemState(names).text).toBe(expected);
});

test('an item reads "All closed" exactly when it has members and each is closed', () => {
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...Object.keys(MEMBERS)), { maxLength: 4 }), (names) => {
            const isEachClosed = names.length > 0 && names.every((name) => name === 'closed');
            expect(getItemState(names).text === 'All closed').toBe(isEachClosed);
        }),
    );
});

test('the detail names the only open member', () => {
    expect(getItemState(['closed', 'open']).detail).toBe('Cellar Hatch');
});

test.each([
    ['Garage Door', '80', '6A', ['security']],
    ['Window', '8C', '6D', ['blind']],
    ['Barrier', '41', 'E', ['security', 'lock']],
])('"%s" is classified by its service type %s', async (name, serviceType, characteristicType, expected) => {
    const service = defineService(serviceType, [defineReadOnly(characteristicType, 0)]);
    const rows = await describeHomeDump([defineAccessory(name, [service])]);
    expect(rows.map(({ kind }) => kind)).toEqual(expected);
});
