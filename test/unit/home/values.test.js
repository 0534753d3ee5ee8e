import fc from 'fast-check';

import { coerceValue, describeCharacteristic, snapValue } from '../../../services/home/characteristicValues';
import { defineAccessory, defineReadOnly, defineService, defineWritable, loadDump } from '../../support/hapDumps';

async function loadService(type, characteristics) {
    const { home, controls, devices } = await loadDump([defineAccessory('A', [defineService(type, characteristics)])]);
    return { home, controls, id: devices[0].id };
}

describe('reading', () => {
    test.each([
        ['on', 1, true],
        ['on', 0, false],
        ['on', '0', false],
        ['on', 'true', true],
        ['leakDetected', 1, true],
        ['contactState', true, 1],
        ['currentTemperature', '21.5', 21.5],
    ])('%s of %p is %p', (name, rawValue, expected) => {
        expect(coerceValue(name, rawValue)).toBe(expected);
    });

    test.each([[null], [undefined], [''], ['n/a'], [NaN], [[]]])('%p is unknown in every format', (rawValue) => {
        const values = ['smokeDetected', 'contactState', 'brightness'].map((name) => coerceValue(name, rawValue));
        expect(values).toEqual([undefined, undefined, undefined]);
    });

    test('an enum value that HAP does not define is unknown', () => {
        expect(coerceValue('contactState', 255)).toBeUndefined();
    });

    test('temperatures stay in Celsius when the display unit is Fahrenheit', async () => {
        const { home, id } = await loadService('4A', [defineReadOnly('11', 19.5), defineWritable('36', 1)]);
        expect(await home.read(id)).toEqual({ currentTemperature: 19.5 });
    });

    test("a lock's target does not replace its unknown state", async () => {
        const { home, id } = await loadService('45', [defineReadOnly('1D', 3), defineWritable('1E', 1)]);
        expect(await home.read(id)).toEqual({ currentLockState: 3, targetLockState: 1 });
    });
});

describe('ranges', () => {
    test("an absent range takes HAP's default", () => {
        expect(describeCharacteristic('colorTemperature', {})).toMatchObject({ min: 140, max: 500, step: 1 });
    });

    test('a 32-bit step is rounded', () => {
        expect(describeCharacteristic('targetTemperature', { minStep: Math.fround(0.1) }).step).toBe(0.1);
    });

    test('swapped limits are ordered', () => {
        expect(describeCharacteristic('targetTilt', { minValue: 0, maxValue: -90 })).toMatchObject({
            min: -90,
            max: 0,
        });
    });

    test.each([
        [{ validValues: [3, 1] }, [1, 3]],
        [{ validValues: [], minValue: 0, maxValue: 1 }, [0, 1]],
        [{}, [0, 1, 2, 3]],
    ])('an enum declared as %j has the valid values %j', (fields, expected) => {
        expect(describeCharacteristic('targetAlarmState', fields).validValues).toEqual(expected);
    });
});

describe('snapValue', () => {
    test.each([
        [22.5, { min: 7.2, max: 33.3, step: 0.1 }, 22.5],
        [39, { min: 15.55556, max: 48.9, step: 0.1 }, 39],
        [21.2, { min: 4.5, max: 32, step: 1 }, 21.5],
        [21.2, { min: 4.5, max: 32, step: 2 }, 20.5],
        [21.2, { min: 4.5, max: 32, step: 5 }, 19.5],
        [360, { min: 0, max: 359, step: 1 }, 359],
        [46, { min: 0, max: 100, step: 10 }, 50],
        [90, { min: -90, max: 90, step: 25 }, 90],
    ])('%p in %j is %p', (value, range, expected) => {
        expect(snapValue(value, range)).toBe(expected);
    });

    test('a snapped value is in range and does not change when snapped again', () => {
        const stepArbitrary = fc.constantFrom(0.1, 0.5, 1, 2, 5, 10);
        const valueArbitrary = fc.integer({ min: -30_000, max: 30_000 }).map((number) => number / 100);
        fc.assert(
            fc.property(valueArbitrary, valueArbitrary, fc.nat(200), stepArbitrary, (value, min, span, step) => {
                const range = { min, max: min + span, step };
                const snappedValue = snapValue(value, range);
                expect(snappedValue).toBeGreaterThanOrEqual(range.min);
                expect(snappedValue).toBeLessThanOrEqual(range.max);
                expect(snapValue(snappedValue, range)).toBeCloseTo(snappedValue, 9);
            }),
        );
    });
});

describe('writing', () => {
    test('a write is snapped to the step of the device', async () => {
        const { home, controls, id } = await loadService('43', [defineWritable('8', 20, { minStep: 10 })]);
        await home.write(id, 'brightness', 77);
        expect(controls.getValue(id, 'brightness')).toBe(80);
    });

    test('a write changes only its own outlet of a power strip', async () => {
        const outlets = [1, 2, 3].map(() => defineService('47', [defineWritable('25', false)]));
        const { home, controls, devices } = await loadDump([defineAccessory('Strip', outlets)]);
        await home.write(devices[1].id, 'on', true);
        expect(devices.map(({ id }) => controls.getValue(id, 'on'))).toEqual([false, true, false]);
    });

    test.each([
        ['an unsupported mode', 'targetAlarmState', 2],
        ['NaN', 'targetAlarmState', NaN],
        ['a read-only characteristic', 'currentAlarmState', 3],
        ['an absent characteristic', 'on', true],
    ])('a write of %s is refused without a request', async (_, name, value) => {
        const target = defineWritable('67', 1, { 'valid-values': [1, 3] });
        const { home, controls, id } = await loadService('7E', [defineReadOnly('66', 1), target]);
        await expect(home.write(id, name, value)).rejects.toMatchObject({ code: 'ERR_HOME_REFUSED' });
        expect(controls.getWrites()).toEqual([]);
    });
});
