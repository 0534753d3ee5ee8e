import fc from 'fast-check';

import definition from '../../../features/climate/definition';
import { getActivity, getMode, getModeValues, listModes } from '../../../features/climate/utils/climateModes';
import {
    getDisplayedSetpoint,
    listSetpointNames,
    planSetpointStep,
    stepSetpoint,
} from '../../../features/climate/utils/setpoints';
import { snapValue } from '../../../services/home/characteristicValues';
import { convertToCelsius } from '../../../utils/temperature';
import { buildSnapshot } from '../../support/homeFixtures';

const directionArbitrary = fc.constantFrom(1, -1);
const unitArbitrary = fc.constantFrom('C', 'F');
const rangeArbitrary = fc.record({
    min: fc.constantFrom(0, 4.5, 7.2, 10, 15.55556),
    max: fc.constantFrom(25, 26.1, 32, 33.3, 48.88888),
    step: fc.constantFrom(0.1, 0.2, 0.25, 0.5, 1, 2, 5),
});

describe('stepSetpoint', () => {
    test.each([
        { value: 21, step: 0.5, direction: 1, expected: 21.5 },
        { value: 21, step: 0.1, direction: -1, expected: 20.5 },
        { value: 22.2, step: 0.1, direction: 1, expected: 22.5 },
        { value: 22.2, step: 0.1, direction: -1, expected: 22 },
        { value: 21.499998, step: 0.1, direction: 1, expected: 22 },
        { value: 21, step: 1, direction: 1, expected: 21.5 },
        { value: 21.5, step: 1, direction: 1, expected: 22.5 },
        { value: 21, step: 2, direction: 1, expected: 22.5 },
        { value: 21, step: 5, direction: 1, expected: 24.5 },
        { value: 21, step: 5, direction: -1, expected: 19.5 },
        { value: 29.5, step: 5, direction: 1, expected: 32 },
        { value: 32, step: 5, direction: -1, expected: 29.5 },
    ])('$value at step $step from 4.5 moves by $direction to $expected', ({ value, step, direction, expected }) => {
        expect(stepSetpoint(value, direction, { min: 4.5, max: 32, step }, 'C')).toBe(expected);
    });

    test('a tap gives a value that the device can hold, in the direction of the tap', () => {
        fc.assert(
            fc.property(
                rangeArbitrary,
                fc.integer({ min: 160, max: 245 }),
                directionArbitrary,
                unitArbitrary,
                (range, tenths, direction, unit) => {
                    const nextValue = stepSetpoint(tenths / 10, direction, range, unit);
                    expect(snapValue(nextValue, range)).toBe(nextValue);
                    expect(Math.sign(nextValue - tenths / 10)).toBe(direction);
                },
            ),
        );
    });

    test('repeated taps reach each end of the range', () => {
        fc.assert(
            fc.property(rangeArbitrary, directionArbitrary, unitArbitrary, (range, direction, unit) => {
                let value = direction > 0 ? range.min : range.max;
                for (let tapCount = 0; tapCount < 200; tapCount += 1) {
                    value = stepSetpoint(value, direction, range, unit);
                }
                expect(value).toBe(direction > 0 ? range.max : range.min);
            }),
        );
    });

    test('at a fine step a tap moves the shown value by half a degree of the shown unit', () => {
        const range = { min: -30, max: 60, step: 0.1 };
        fc.assert(
            fc.property(
                fc.integer({ min: 20, max: 110 }),
                directionArbitrary,
                unitArbitrary,
                (halves, direction, unit) => {
                    const celsius = snapValue(convertToCelsius(halves / 2, unit), range);
                    const nextValue = stepSetpoint(celsius, direction, range, unit);
                    expect(getDisplayedSetpoint(nextValue, range, unit)).toBe((halves + direction) / 2);
                },
            ),
        );
    });
});

describe('planSetpointStep', () => {
    function buildAutoThermostat(heatingThreshold, coolingThreshold, characteristics) {
        return buildSnapshot(
            'thermostat',
            { targetHeatingCoolingState: 3, heatingThreshold, coolingThreshold },
            { characteristics },
        );
    }

    test.each([
        ['an unknown target', undefined, {}],
        ['a target at its maximum', 30, { max: 30 }],
        ['a target above its maximum', 35, { max: 30 }],
        ['a read-only target', 20, { isWritable: false }],
    ])('%s cannot be raised', (_, targetTemperature, characteristic) => {
        const snapshot = buildSnapshot(
            'thermostat',
            { targetTemperature },
            { characteristics: { targetTemperature: characteristic } },
        );
        expect(planSetpointStep(snapshot, 'targetTemperature', 1, 'C')).toBeNull();
    });

    test('the heating threshold pushes the cooling threshold', () => {
        expect(planSetpointStep(buildAutoThermostat(22, 22), 'heatingThreshold', 1, 'C')).toEqual({
            heatingThreshold: 22.5,
            coolingThreshold: 22.5,
        });
    });

    test('in Cool mode the unused heating threshold stays as it is', () => {
        const snapshot = buildSnapshot('heaterCooler', {
            targetHeaterCoolerState: 2,
            heatingThreshold: 23,
            coolingThreshold: 23,
        });
        expect(planSetpointStep(snapshot, 'coolingThreshold', -1, 'C')).toEqual({ coolingThreshold: 22.5 });
    });

    test('after any taps in Auto, heating is at most cooling and each is in its own range', () => {
        const tapsArbitrary = fc.array(
            fc.tuple(fc.constantFrom('heatingThreshold', 'coolingThreshold'), directionArbitrary),
            { minLength: 40 },
        );
        fc.assert(
            fc.property(
                rangeArbitrary,
                rangeArbitrary,
                tapsArbitrary,
                unitArbitrary,
                (heatingRange, coolingRange, taps, unit) => {
                    const snapshot = buildAutoThermostat(21, 22, {
                        heatingThreshold: heatingRange,
                        coolingThreshold: coolingRange,
                    });
                    const { values } = snapshot;
                    for (const [name, direction] of taps) {
                        Object.assign(values, planSetpointStep(snapshot, name, direction, unit));
                        expect(values.heatingThreshold).toBeLessThanOrEqual(values.coolingThreshold);
                    }
                    expect(values.heatingThreshold).toBeLessThanOrEqual(heatingRange.max);
                    expect(values.coolingThreshold).toBeGreaterThanOrEqual(coolingRange.min);
                },
            ),
        );
    });
});

describe('listSetpointNames', () => {
    const thresholds = { heatingThreshold: 19, coolingThreshold: 24 };

    test.each([
        ['thermostat', { targetHeatingCoolingState: 1, targetTemperature: 20, ...thresholds }, ['targetTemperature']],
        ['thermostat', { targetHeatingCoolingState: 3, targetTemperature: 20 }, ['targetTemperature']],
        ['heaterCooler', { targetHeaterCoolerState: 1, ...thresholds }, ['heatingThreshold']],
        ['heaterCooler', { targetHeaterCoolerState: 2, ...thresholds }, ['coolingThreshold']],
        ['heaterCooler', { targetHeaterCoolerState: 0, targetTemperature: 20 }, ['targetTemperature']],
        ['heaterCooler', { targetHeaterCoolerState: 2, heatingThreshold: 19 }, []],
    ])('a %s with %j edits %j', (type, values, expected) => {
        expect(listSetpointNames(buildSnapshot(type, values))).toEqual(expected);
    });
});

describe('modes', () => {
    const heaterCooler = buildSnapshot('heaterCooler', {
        active: false,
        targetHeaterCoolerState: 1,
        currentHeaterCoolerState: 2,
    });

    test('only the valid modes are offered', () => {
        const characteristics = { targetHeatingCoolingState: { validValues: [0, 1] } };
        expect(listModes(buildSnapshot('thermostat', {}, { characteristics }))).toEqual(['off', 'heat']);
    });

    test('a heater-cooler without Active has no Off', () => {
        expect(listModes(buildSnapshot('heaterCooler', { targetHeaterCoolerState: 0 }))).toEqual([
            'heat',
            'cool',
            'auto',
        ]);
    });

    test('a heater with a read-only mode can be switched on and off', () => {
        const characteristics = { targetHeaterCoolerState: { isWritable: false } };
        expect(listModes(buildSnapshot('heaterCooler', heaterCooler.values, { characteristics }))).toEqual([
            'off',
            'heat',
        ]);
    });

    test('an inactive heater-cooler is off whatever else it reports', () => {
        expect([getMode(heaterCooler), getActivity(heaterCooler)]).toEqual(['off', undefined]);
    });

    test.each([
        ['off', { active: false }],
        ['auto', { active: true, targetHeaterCoolerState: 0 }],
    ])('the mode %s of a heater-cooler writes %j', (mode, expected) => {
        expect(getModeValues(heaterCooler.device, mode)).toEqual(expected);
    });
});

test.each([
    [null, 'Now 68.7 °F'],
    ['C', 'Now 20.4 °C'],
])('with Settings in °F, a tile whose unit is %s reads "%s"', (unit, expected) => {
    const snapshot = buildSnapshot('thermostat', { currentTemperature: 20.4 });
    expect(definition.describeState([snapshot], { config: { unit }, settings: { tempUnit: 'F' } })).toBe(expected);
});
