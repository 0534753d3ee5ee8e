import { createReference, matchReferences } from '../../../services/home/deviceReferences';
import { buildDevice } from '../../support/homeFixtures';

const buildLamp = (id, fields) => buildDevice('lightbulb', {}, { id, ...fields });

/** Returns the id in `devices` that the first of `storedDevices` is matched with. */
function findMatchedId(storedDevices, devices) {
    const references = Object.fromEntries(storedDevices.map((device) => [device.id, createReference(device)]));
    const devicesById = new Map(devices.map((device) => [device.id, device]));
    return matchReferences(references, devicesById).get(storedDevices[0].id)?.deviceId;
}

test('a match by all names takes precedence over a looser one', () => {
    const devices = [buildLamp('moved', { roomName: 'Attic' }), buildLamp('same')];
    expect(findMatchedId([buildLamp('stored')], devices)).toBe('same');
});

test.each(['homeName', 'roomName', 'accessoryName', 'name'])('a lamp with another %s is matched', (key) => {
    expect(findMatchedId([buildLamp('stored')], [buildLamp('changed', { [key]: 'Other' })])).toBe('changed');
});

test.each(['lock', 'garageDoor', 'securitySystem'])('a %s is matched only by all names', (type) => {
    const storedDevices = [buildDevice(type, {}, { id: 'stored' })];
    expect(findMatchedId(storedDevices, [buildDevice(type, {}, { id: 'same' })])).toBe('same');
    expect(findMatchedId(storedDevices, [buildDevice(type, {}, { roomName: 'Other' })])).toBeUndefined();
});

test.each([
    ['all names', {}],
    ['some names', { roomName: 'Attic' }],
])('two devices that match by %s are ambiguous', (_, fields) => {
    expect(findMatchedId([buildLamp('stored')], [buildLamp('a', fields), buildLamp('b', fields)])).toBeUndefined();
});

test('a device of another type is not matched', () => {
    expect(findMatchedId([buildLamp('stored')], [buildDevice('outlet')])).toBeUndefined();
});

test('a device that another reference identifies is not a loose match', () => {
    const atticLamp = buildLamp('attic', { roomName: 'Attic' });
    expect(findMatchedId([buildLamp('removed'), atticLamp], [atticLamp])).toBeUndefined();
});

test("a deleted scene is not matched with the home's only other scene", () => {
    const buildScene = (name) => buildDevice('scene', {}, { id: name, name, roomName: '', accessoryName: '' });
    expect(findMatchedId([buildScene('Dinner')], [buildScene('Party')])).toBeUndefined();
});
