import fc from 'fast-check';

import { normalizeHapType } from '../../../services/home/hapTypes';
import { defineAccessory, defineReadOnly, defineService, defineWritable, loadDump } from '../../support/hapDumps';

const APPLE_SUFFIX = '-0000-1000-8000-0026BB765291';

const loadServices = (...services) => loadDump([defineAccessory('Accessory', services)]);
const listTypes = (devices) => devices.map((device) => device.type);

describe('type ids', () => {
    test('every spelling of an Apple type has the same short form', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 0xffff }), (number) => {
                const shortType = number.toString(16).toUpperCase();
                const longType = shortType.padStart(8, '0') + APPLE_SUFFIX;
                const spellings = [shortType, longType, longType.replaceAll('-', ''), longType.slice(0, 8)];
                for (const spelling of [...spellings, ...spellings.map((type) => type.toLowerCase())]) {
                    expect(normalizeHapType(spelling)).toBe(shortType);
                }
            }),
        );
    });

    test("a vendor characteristic with Brightness's prefix is not a brightness", async () => {
        const volts = defineReadOnly('00000008-0000-1000-8000-00AA11BB22CC', 231);
        const { devices } = await loadServices(defineService('47', [defineWritable('25', true), volts]));
        expect(Object.keys(devices[0].characteristics)).toEqual(['on']);
    });

    test("a vendor service with Lightbulb's prefix is skipped", async () => {
        const service = defineService('00000043-0000-1000-8000-00AA11BB22CC', [defineWritable('25', true)]);
        expect((await loadServices(service)).devices).toEqual([]);
    });
});

describe('devices', () => {
    test('each service of an accessory is a device', async () => {
        const alarm = defineService('7E', [defineReadOnly('66', 3), defineWritable('67', 3)]);
        const { devices } = await loadServices(defineService('43', [defineWritable('25', false)]), alarm);
        expect(listTypes(devices)).toEqual(['lightbulb', 'securitySystem']);
    });

    test.each([undefined, '', '  '])("a service named %p takes its accessory's name", async (name) => {
        const service = defineService('49', [defineWritable('25', true), defineReadOnly('23', name)]);
        const { devices } = await loadDump([defineAccessory('Boiler  ', [service])]);
        expect(devices[0].name).toBe('Boiler');
    });

    test("shades that share one service name take their accessories' names", async () => {
        const shade = defineService('8C', [defineReadOnly('23', 'Smart Shade')]);
        const { devices } = await loadDump([defineAccessory('East', [shade]), defineAccessory('West', [shade])]);
        expect(devices.map(({ name }) => name)).toEqual(['East', 'West']);
    });

    test('the outlets of two identical power strips keep their service names', async () => {
        const outlets = ['Left', 'Right'].map((name) => defineService('47', [defineReadOnly('23', name)]));
        const { devices } = await loadDump([defineAccessory('Desk', outlets), defineAccessory('TV', outlets)]);
        expect(devices.map(({ name }) => name)).toEqual(['Left', 'Right', 'Left', 'Right']);
    });

    test('devices with equal names have distinct ids', async () => {
        const defineLamp = () => defineAccessory('Lamp', [defineService('43', [defineWritable('25', true)])]);
        const { devices } = await loadDump([defineLamp(), defineLamp()]);
        expect(new Set(devices.map(({ id }) => id)).size).toBe(2);
    });

    test('a contact sensor named "Garage Door" is a contact sensor', async () => {
        const service = defineService('80', [defineReadOnly('6A', 0), defineReadOnly('23', 'Garage Door')]);
        expect(listTypes((await loadServices(service)).devices)).toEqual(['contactSensor']);
    });

    test('a fan with On is not a device', async () => {
        expect((await loadServices(defineService('40', [defineWritable('25', true)]))).devices).toEqual([]);
    });

    test("an accessory's air quality and carbon dioxide services form one device", async () => {
        const { devices, home } = await loadServices(
            defineService('97', [defineReadOnly('93', 910)]),
            defineService('8D', [defineReadOnly('95', 3)]),
        );
        expect(listTypes(devices)).toEqual(['airQuality']);
        expect(await home.read(devices[0].id)).toEqual({ airQuality: 3, carbonDioxideLevel: 910 });
    });

    test('a carbon dioxide service without a rating is an air quality device', async () => {
        const { devices } = await loadServices(defineService('97', [defineReadOnly('93', 910)]));
        expect(listTypes(devices)).toEqual(['airQuality']);
    });

    test.each(['43', 'A1B2C3D4-0000-1000-8000-00AA11BB22CC'])('a light level on service %s is read', async (type) => {
        const { devices, home } = await loadServices(defineService(type, [defineReadOnly('6B', 3100)]));
        expect(await home.read(devices[0].id)).toEqual({ lightLevel: 3100 });
    });

    test("an accessory's battery is part of each of its devices", async () => {
        const { devices, home } = await loadServices(
            defineService('96', [defineReadOnly('68', 4), defineReadOnly('79', 1)]),
            defineService('85', [defineReadOnly('22', false)]),
            defineService('8A', [defineReadOnly('11', 18)]),
        );
        const battery = { batteryLevel: 4, lowBattery: true };
        expect(await Promise.all(devices.map(({ id }) => home.read(id)))).toMatchObject([battery, battery]);
    });

    test('two stream services form one camera, which the doorbell refers to', async () => {
        const doorbell = defineService('121', [defineReadOnly('73', null)]);
        const { devices } = await loadServices(
            doorbell,
            defineService('110'),
            defineService('110'),
            defineService('112'),
        );
        expect(devices).toMatchObject([
            { type: 'doorbell', cameraId: devices[1].id },
            { type: 'camera', hasMicrophone: true, hasSpeaker: false },
        ]);
    });
});

describe('tilt', () => {
    const defineBlind = (characteristics = [], fields = {}) =>
        defineService('8C', [defineReadOnly('6D', 50), defineWritable('7C', 50), ...characteristics], fields);
    const defineSlats = (fields) => defineService('B9', [defineReadOnly('C1', 15), defineWritable('C2', 15)], fields);

    test('a blind without a tilt characteristic has no tilt', async () => {
        const { devices } = await loadServices(defineBlind());
        expect(Object.keys(devices[0].characteristics)).toEqual(['currentPosition', 'targetPosition']);
    });

    test.each(['7B', '7D'])('target tilt %s keeps its declared range', async (type) => {
        const { devices } = await loadServices(
            defineBlind([defineWritable(type, -30, { minValue: -90, maxValue: 0 })]),
        );
        expect(devices[0].characteristics.targetTilt).toMatchObject({ min: -90, max: 0 });
    });

    test.each([
        ['the blind', { linked: [8] }, {}],
        ['the slats', {}, { linked: [7] }],
    ])("slats linked from %s are the blind's tilt", async (_, blindFields, slatsFields) => {
        const services = [defineBlind([], { iid: 7, ...blindFields }), defineSlats({ iid: 8, ...slatsFields })];
        const { devices, home } = await loadServices(...services);
        expect(listTypes(devices)).toEqual(['windowCovering']);
        expect(await home.read(devices[0].id)).toMatchObject({ currentTilt: 15, targetTilt: 15 });
    });

    test('unlinked slats are a device of their own', async () => {
        const { devices } = await loadServices(defineBlind(), defineSlats());
        expect(listTypes(devices)).toEqual(['windowCovering', 'slats']);
    });
});
