import { describeHomeDump } from '../../../dev/commands/describeHomeDump';
import { defineAccessory, defineReadOnly, defineService, defineWritable } from '../../support/hapDumps';

/** Resolves to "kind: state" for each tile that the picker offers for an accessory with `services`. */
async function describeServices(...services) {
    const rows = await describeHomeDump([defineAccessory('Accessory', services)]);
    return rows.map(({ kind, state }) => `${kind}: ${state}`);
}

const defineLamp = (isOn, brightness) =>
    defineService('43', [defineWritable('25', isOn), defineWritable('8', brightness)]);

describe('lights', () => {
    test.each(['43', '00000043-0000-1000-8000-0026bb765291', '000000430000100080000026BB765291'])(
        'a lamp with the service type %s is a light',
        async (type) => {
            expect(await describeServices(defineService(type, [defineWritable('25', true)]))).toEqual(['light: On']);
        },
    );

    test("a vendor's voltage with the prefix of Brightness is not a brightness", async () => {
        const voltage = defineReadOnly('00000008-0000-1000-8000-00AA11223344', 230);
        expect(await describeServices(defineService('47', [defineWritable('25', true), voltage]))).toEqual([
            'light: On',
        ]);
    });

    test('On given as 1 is on', async () => {
        expect(await describeServices(defineLamp(1, 35))).toEqual(['light: On, 35%']);
    });

    test('a lamp that is off at brightness 100 reads Off', async () => {
        expect(await describeServices(defineLamp(false, 100))).toEqual(['light: Off']);
    });

    test('each outlet of a power strip is a tile', async () => {
        const outlets = [true, false, true].map((isOn) => defineService('47', [defineWritable('25', isOn)]));
        expect(await describeServices(...outlets)).toEqual(['light: On', 'light: Off', 'light: On']);
    });

    test("a lamp without a name takes its accessory's name", async () => {
        const [row] = await describeHomeDump([defineAccessory('Landing', [defineLamp(true, 50)])]);
        expect(row.name).toBe('Landing');
    });

    test('a fan with On is not a light', async () => {
        expect(await describeServices(defineService('40', [defineWritable('25', true)]))).toEqual([]);
    });
});

describe.each([null, undefined])('a value of %s', (value) => {
    test.each([
        ['light', '43', '25'],
        ['thermostat', '4A', '35'],
        ['thermometer', '8A', '11'],
        ['blind', '8C', '6D'],
        ['sensor', '82', '10'],
        ['sensor', '83', '70'],
        ['sensor', '85', '22'],
        ['sensor', '87', '76'],
        ['air', '8D', '95'],
        ['air', '97', '93'],
        ['solar', '84', '6B'],
    ])('reads Unknown on the %s tile of service %s', async (kind, serviceType, characteristicType) => {
        const service = defineService(serviceType, [defineReadOnly(characteristicType, value)]);
        expect(await describeServices(service)).toContain(`${kind}: Unknown`);
    });
});

describe('thermostats', () => {
    test('values are Celsius although the display unit is Fahrenheit', async () => {
        const service = defineService('4A', [
            defineReadOnly('11', 19.4),
            defineWritable('35', 20.6),
            defineWritable('36', 1),
        ]);
        expect(await describeServices(service)).toEqual(['thermostat: Now 19.4 °C, Target 20.6 °C']);
    });

    test('Auto with two thresholds shows both', async () => {
        const characteristics = [
            defineWritable('33', 3),
            defineWritable('35', 20),
            defineWritable('12', 18),
            defineWritable('D', 26),
        ];
        expect(await describeServices(defineService('4A', characteristics))).toEqual([
            'thermostat: Auto, Target 18.0 °C to 26.0 °C',
        ]);
    });

    test('mode 0 of a heater-cooler is Auto, and shows its only threshold', async () => {
        const characteristics = [
            defineWritable('B0', 1),
            defineWritable('B2', 0),
            defineWritable('12', 39, { maxValue: 50 }),
        ];
        expect(await describeServices(defineService('BC', characteristics))).toEqual([
            'thermostat: Auto, Target 39.0 °C',
        ]);
    });
});

describe('air', () => {
    const carbonDioxide = defineService('97', [defineReadOnly('92', 0), defineReadOnly('93', 912)]);

    test('a CO₂ service joins the rating of its accessory in one tile', async () => {
        const rating = defineService('8D', [defineReadOnly('95', 3), defineReadOnly('C6', 21.4)]);
        expect(await describeServices(rating, carbonDioxide)).toEqual(['air: Fair, CO₂ 912 ppm, PM2.5 21 µg/m³']);
    });

    test('CO₂ without a rating shows no rating', async () => {
        expect(await describeServices(carbonDioxide)).toEqual(['air: CO₂ 912 ppm']);
    });
});

describe('solar', () => {
    test('the lux floor reads 0 W', async () => {
        const service = defineService('84', [defineReadOnly('6B', 0.0001)]);
        expect(await describeServices(service)).toEqual(['sensor: 0 lx', 'solar: 0 W']);
    });

    test('lux on a bulb is a solar source', async () => {
        const bulb = defineService('43', [defineWritable('25', true), defineReadOnly('6B', 740)]);
        expect(await describeServices(bulb)).toContain('solar: 740 W');
    });
});
