/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import range from 'lodash/range';

import { generateForecast } from '../../../dev/standIns/weather/generateForecast';
import { getCondition } from '../../../features/weather/utils/conditions';
import { createOutlook } from '../../../features/weather/utils/outlook';
import { parseForecast } from '../../../services/weather/parseForecast';
import { createForecastBody, createHourlyBody, createPeriod } from '../../fixtures/weather/forecastBody';

const { setTimeZone } = globalThis;
const START = '2027-06-01T00:00:00Z';

const getOutlook = (body, time = START) =>
    createOutlook({ steps: parseForecast(body), fetchedAt: 0 }, Date.parse(time));
const listRanges = ({ days }) => days.map(({ low, high }) => [low, high]);

beforeEach(() => setTimeZone('UTC'));

test.each([
    [
        'America/Denver',
        [
            [0, 5],
            [6, 29],
            [30, 47],
        ],
    ],
    [
        'Europe/Berlin',
        [
            [0, 21],
            [22, 45],
            [46, 47],
        ],
    ],
    [
        'Pacific/Auckland',
        [
            [0, 11],
            [12, 35],
            [36, 47],
        ],
    ],
    [
        'Asia/Kolkata',
        [
            [0, 18],
            [19, 42],
            [43, 47],
        ],
    ],
])('days end at midnight in %s', (timeZone, expectedRanges) => {
    setTimeZone(timeZone);
    expect(listRanges(getOutlook(createHourlyBody(START, range(48))))).toEqual(expectedRanges);
});

test.each([
    ['2027-03-27T12:00:00Z', 23],
    ['2027-10-30T12:00:00Z', 25],
])('the day after %s has %d hours in Berlin', (time, hourCount) => {
    setTimeZone('Europe/Berlin');
    expect(getOutlook(createHourlyBody(time, range(60)), time).days[1].hours).toHaveLength(hourCount);
});

test('overlapping periods count their precipitation once', () => {
    const entry = { temperature: 10, next_1_hours: createPeriod('rain', 1), next_6_hours: createPeriod('rain', 6) };
    expect(getOutlook(createForecastBody(START, Array(6).fill(entry))).days[0].precipitation).toBe(6);
});

test('the high includes a peak between two six-hourly entries', () => {
    const entries = [{ temperature: 20, next_6_hours: createPeriod('fair_day', 0, [19, 25]) }, { temperature: 21 }];
    expect(listRanges(getOutlook(createForecastBody(START, entries, 6)))).toEqual([[19, 25]]);
});

test('a warm evening is not the high of the next day', () => {
    setTimeZone('America/New_York');
    const entries = [{ temperature: 28, next_6_hours: createPeriod('cloudy', 0, [14, 27]) }, { temperature: 15 }];
    expect(listRanges(getOutlook(createForecastBody(START, entries, 6)))[1]).toEqual([14, 15]);
});

test('the current temperature is interpolated within a six-hour step', () => {
    const body = createForecastBody(START, [{ temperature: 10 }, { temperature: 22 }], 6);
    expect(getOutlook(body, '2027-06-01T03:10:00Z').current.temperature).toBe(16);
});

test('a missing one-hour block falls back to its share of the six-hour block', () => {
    const body = createForecastBody(START, [{ temperature: 10, next_6_hours: createPeriod('rain', 3, [0, 30]) }]);
    expect(getOutlook(body)).toMatchObject({
        current: { condition: 'rain', precipitation: 0.5 },
        days: [{ high: 10 }],
    });
});

test('an entry without blocks is unknown, not dry and clear', () => {
    const { current } = getOutlook(createForecastBody(START, [{ temperature: 10 }]));
    expect(current).toMatchObject({ condition: 'unknown', precipitation: null, windSpeed: null });
});

test('an entry without a temperature is skipped', () => {
    expect(listRanges(getOutlook(createHourlyBody(START, [5, undefined, 7])))).toEqual([[5, 7]]);
});

test('a mostly clear day with a thunderstorm is a thunderstorm day', () => {
    const entries = range(24).map((hour) => ({
        temperature: 20,
        next_1_hours: hour === 16 ? createPeriod('heavyrainandthunder', 8) : createPeriod('clearsky_day'),
    }));
    expect(getOutlook(createForecastBody(START, entries)).days[0].condition).toBe('thunder');
});

test('a forecast that has run out has no outlook', () => {
    expect(getOutlook(createHourlyBody(START, [1, 2]), '2027-06-01T02:00:00Z')).toBeNull();
});

test.each([
    ['clearsky_polartwilight', 'clear'],
    ['partlycloudy_night', 'partlyCloudy'],
    ['lightrainshowers_day', 'showers'],
    ['heavysleetshowers_day', 'sleet'],
    ['lightssnowshowersandthunder_day', 'thunder'],
    ['sandstorm', 'unknown'],
])('the symbol %s is %s', (symbolCode, condition) => {
    expect(getCondition(symbolCode)).toBe(condition);
});

test('at any time and in any zone there are six days, and the current temperature is in the range of today', () => {
    const timeArbitrary = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
    const timeZoneArbitrary = fc.constantFrom(
        'America/Denver',
        'Pacific/Auckland',
        'Asia/Kathmandu',
        'America/Santiago',
    );
    fc.assert(
        fc.property(timeArbitrary, timeZoneArbitrary, (time, timeZone) => {
            setTimeZone(timeZone);
            const body = generateForecast({ latitude: 40, longitude: 10 }, time);
            const { current, days } = getOutlook(body, new Date(time).toISOString());
            expect(new Set(days.map((day) => new Date(day.startTime).getDay())).size).toBe(6);
            expect(current.temperature).toBeGreaterThanOrEqual(days[0].low);
            expect(current.temperature).toBeLessThanOrEqual(days[0].high);
        }),
    );
});
