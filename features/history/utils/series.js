import times from 'lodash/times';

import { MINUTE_MS } from '../../../constants/time';
import { hasConfirmedValues } from '../../../utils/deviceStatus';

export const INTERVAL_MS = 15 * MINUTE_MS;
export const INTERVALS_PER_DAY = 96;
export const HISTORY_STORAGE_KEY = 'sconce.history';

// A series is `{lastIndex, values}`: the means of consecutive intervals, the last of which has the index `lastIndex`.
// A null value is an interval without a reading.

export function getSeriesKey(id, characteristicName) {
    return `${id}/${characteristicName}`;
}

/** Returns the number of whole intervals between the epoch and `timeMs`. */
export function getIntervalIndex(timeMs) {
    return Math.floor(timeMs / INTERVAL_MS);
}

/** Returns the values of the 24 hours that end with the interval `lastIndex`. `series` may be undefined. */
export function readDay(series, lastIndex) {
    return times(INTERVALS_PER_DAY, (offset) => {
        const intervalIndex = lastIndex - INTERVALS_PER_DAY + 1 + offset;
        return series?.values[series.values.length - 1 - (series.lastIndex - intervalIndex)] ?? null;
    });
}

/** Returns `series` with `value` as its last interval, and without what is older than 24 hours or newer. */
export function appendValue(series, intervalIndex, value) {
    return { lastIndex: intervalIndex, values: [...readDay(series, intervalIndex).slice(0, -1), value] };
}

/** Returns the value of a characteristic, or null while it is unknown or the device has not confirmed it. */
export function readSample(snapshot, characteristicName) {
    const value = snapshot.values[characteristicName];
    const isUnknown = value === undefined || (characteristicName === 'airQuality' && value === 0);
    return isUnknown || !hasConfirmedValues(snapshot) ? null : value;
}
