import fc from 'fast-check';

import { describeAir } from '../../../features/air/utils/airReadings';
import { readSensor } from '../../../features/sensors/utils/sensorReading';
import { formatScale, parseScale } from '../../../features/solar/utils/solarScale';
import { describeSolar } from '../../../features/solar/utils/solarValue';
import { readThermometer } from '../../../features/thermometers/utils/thermometerReading';
import { setRegion } from '../../../utils/format';
import { buildSnapshot } from '../../support/homeFixtures';

afterEach(() => setRegion({ languageTag: 'en-US' }));

test.each([
    ['humiditySensor', { humidity: 47.6 }, '48%'],
    ['lightSensor', { lightLevel: 2.46 }, '2.5 lx'],
    ['leakSensor', { leakDetected: false }, 'No leak'],
    ['carbonMonoxideSensor', { carbonMonoxideDetected: true }, 'CO detected'],
    ['smokeSensor', { smokeDetected: false, statusFault: true }, 'Sensor fault'],
    ['smokeSensor', { smokeDetected: true, statusFault: true }, 'Smoke detected'],
    ['motionSensor', { motionDetected: false, statusActive: false }, 'Not active'],
])('a %s with %j reads "%s"', (type, values, expected) => {
    expect(readSensor(buildSnapshot(type, values)).text).toBe(expected);
});

test.each([
    [22.77, 'C', '22.8 °C'],
    [21.5, 'F', '70.7 °F'],
    [0, 'C', '0.0 °C'],
    [-0.04, 'C', '0.0 °C'],
    [-40, 'F', '-40.0 °F'],
])('a thermometer at %d °C reads in %s "%s"', (currentTemperature, unit, expected) => {
    expect(readThermometer(buildSnapshot('temperatureSensor', { currentTemperature }), unit).text).toBe(expected);
});

test.each([
    [{ airQuality: 0 }, 'Unknown'],
    [{ airQuality: 5, vocDensity: 0 }, 'Poor, VOC 0 µg/m³'],
    [{ airQuality: 1, carbonDioxideDetected: true }, 'High CO₂'],
])('air with %j reads "%s"', (values, expected) => {
    expect(describeAir(values)).toBe(expected);
});

test.each([
    [2500, 'kW', 1, '2.5 kW'],
    [860, 'kW', 1, '0.86 kW'],
    [3.2, 'W', 1000, '3,200 W'],
    [Math.fround(0.0001), 'W', 100_000, '0 W'],
    [130, '%', 1, '100%'],
])('solar at %d lux in %s with the scale %d reads "%s"', (lightLevel, unit, scale, expected) => {
    expect(describeSolar({ lightLevel }, { unit, scale })).toBe(expected);
});

describe('parseScale', () => {
    test.each([
        ['en-US', ' 0,5 ', 0.5],
        ['en-US', '.25', 0.25],
        ['en-US', '1 000', 1000],
        ['en-US', '1,000', 1000],
        ['en-US', '0,001', 0.001],
        ['en-US', '１０', 10],
        ['de-DE', '1.000', 1000],
        ['de-DE', '1,250', 1.25],
    ])('in %s "%s" is %d', (languageTag, text, expected) => {
        setRegion({ languageTag });
        expect(parseScale(text)).toBe(expected);
    });

    test.each(['', '.', '0', '-2', 'ten', '1e3', '0x10', '1,2,3', '1000001'])('"%s" is refused', (text) => {
        expect(parseScale(text)).toBeNull();
    });

    test('a formatted scale parses to itself', () => {
        fc.assert(
            fc.property(
                fc.constantFrom('en-US', 'de-DE'),
                fc.integer({ min: 1, max: 10_000_000 }),
                (languageTag, thousandths) => {
                    setRegion({ languageTag });
                    expect(parseScale(formatScale(thousandths / 1000))).toBe(thousandths / 1000);
                },
            ),
        );
    });
});
