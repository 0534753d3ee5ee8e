import clamp from 'lodash/clamp';
import round from 'lodash/round';
import times from 'lodash/times';

import { getIntervalIndex, getSeriesKey, INTERVALS_PER_DAY } from '../../features/history/utils/series';

/** The demo home's live values are those of a sunny early afternoon, so its past day always ends at this hour. */
const END_HOUR = 14.5;
const INTERVALS_PER_HOUR = INTERVALS_PER_DAY / 24;

/** Returns a bell curve of height 1 around `peakHour`. */
function getPeak(hour, peakHour, widthHours) {
    const distance = Math.abs(hour - peakHour);
    return Math.exp(-((Math.min(distance, 24 - distance) / widthHours) ** 2));
}

/** Returns a repeatable irregular value from -1 to 1. */
function getNoise(hour) {
    return (Math.sin(hour * 3.1) + Math.sin(hour * 5.3 + 1) + Math.sin(hour * 8.9 + 2)) / 3;
}

function getProduction(hour) {
    const sunHeight = Math.max(0, Math.sin(((hour - 6) / 13.5) * Math.PI));
    return 2950 * sunHeight ** 1.5 * (1 - 0.35 * getPeak(hour, 10.7, 0.5)) * (1 + 0.05 * getNoise(hour));
}

function getConsumption(hour) {
    const meals = 1300 * getPeak(hour, 7.3, 0.7) + 900 * getPeak(hour, 12.5, 0.8) + 1900 * getPeak(hour, 18.8, 1.1);
    return 260 + 600 * getPeak(hour, 15.5, 6) + meals + 70 * getNoise(hour + 3);
}

const MODELS = [
    ['solar-production', 'lightLevel', getProduction],
    ['solar-consumption', 'lightLevel', getConsumption],
    ['solar-grid', 'lightLevel', (hour) => Math.max(0, getConsumption(hour) - getProduction(hour) - 600)],
    ['solar-feed-in', 'lightLevel', (hour) => Math.max(0, getProduction(hour) - getConsumption(hour))],
    ['solar-battery', 'lightLevel', (hour) => clamp(16 + 76 * getPeak(hour, 17, 5.4), 0, 100)],
    [
        'living-air',
        'carbonDioxideLevel',
        (hour) =>
            470 +
            560 * getPeak(hour, 21, 2.6) +
            300 * getPeak(hour, 8, 1.3) +
            170 * getPeak(hour, 14, 2.5) +
            18 * getNoise(hour),
    ],
    [
        'living-air',
        'pm25Density',
        (hour) => 7 + 24 * getPeak(hour, 19, 1) + 8 * getPeak(hour, 12.7, 1) + getNoise(hour),
    ],
    ['living-air', 'pm10Density', (hour) => 13 + 30 * getPeak(hour, 19, 1.2) + 2 * getNoise(hour + 1)],
    [
        'living-air',
        'vocDensity',
        (hour) => 110 + 240 * getPeak(hour, 19.5, 1.8) + 90 * getPeak(hour, 8, 1) + 12 * getNoise(hour),
    ],
    ['living-air', 'airQuality', (hour) => Math.round(2 + getPeak(hour, 20, 2) - getPeak(hour, 4, 3))],
];

/** Returns the state of the history store for the 24 hours of the demo home before `nowMs`. */
export function createDemoHistory(nowMs) {
    const lastIndex = getIntervalIndex(nowMs) - 1;
    const hours = times(INTERVALS_PER_DAY, (offset) => (END_HOUR + offset / INTERVALS_PER_HOUR) % 24);
    const entries = MODELS.map(([id, characteristicName, getValue]) => [
        getSeriesKey(id, characteristicName),
        { lastIndex, values: hours.map((hour) => round(getValue(hour), 1)) },
    ]);
    return { series: Object.fromEntries(entries) };
}
