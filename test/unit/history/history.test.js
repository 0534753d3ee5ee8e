import fc from 'fast-check';

import { useHistoryStore } from '../../../features/history/historyStore';
import { startHistory } from '../../../features/history/startHistory';
import { getAxisMax, plotValues } from '../../../features/history/utils/chartGeometry';
import {
    appendValue,
    getSeriesKey,
    INTERVAL_MS,
    INTERVALS_PER_DAY,
    readDay,
} from '../../../features/history/utils/series';
import { startMinuteClock } from '../../../stores/clockStore';
import { useConfigStore } from '../../../stores/configStore';
import { buildConfig } from '../../support/configFixtures';
import { startTestHome } from '../../support/startTestHome';

describe('series', () => {
    test('stays one day long and ends with the latest value, however the clock jumps', () => {
        fc.assert(
            fc.property(fc.array(fc.tuple(fc.nat(500), fc.nat()), { minLength: 1 }), (entries) => {
                const series = entries.reduce((previous, entry) => appendValue(previous, ...entry), undefined);
                expect(series.values).toHaveLength(INTERVALS_PER_DAY);
                expect([series.lastIndex, series.values.at(-1)]).toEqual(entries.at(-1));
            }),
        );
    });

    test('the time in which the app did not run is a gap', () => {
        const series = appendValue(appendValue(undefined, 100, 7), 103, 9);
        expect(readDay(series, 104).slice(-5)).toEqual([7, null, null, 9, null]);
    });

    test('a value that is 24 hours old is not read', () => {
        expect(readDay(appendValue(undefined, 100, 7), 100 + INTERVALS_PER_DAY)).not.toContain(7);
    });
});

describe('chart', () => {
    test('the line breaks at a gap', () => {
        const { linePath } = plotValues([1, 2, null, 3, 4], 4, { left: 0, right: 40, top: 0, bottom: 40 });
        expect(linePath.match(/M[\d.]+/g)).toEqual(['M0.0', 'M30.0']);
    });

    test('the axis holds the highest value with little room to spare', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 10_000_000 }), (hundredths) => {
                const ratio = getAxisMax(hundredths / 100) / (hundredths / 100);
                expect(ratio).toBeGreaterThanOrEqual(1);
                expect(ratio).toBeLessThan(1.4);
            }),
        );
    });
});

describe('startHistory', () => {
    const SOURCE_ID = 'solar-production';
    const advanceIntervals = (count) => jest.advanceTimersByTimeAsync(count * INTERVAL_MS);
    const getStoredValues = () => useHistoryStore.getState().series[getSeriesKey(SOURCE_ID, 'lightLevel')].values;
    let controls;
    let stopFunctions;

    beforeEach(async () => {
        jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 12) });
        useHistoryStore.setState({ series: {} });
        useConfigStore.setState(buildConfig({ tiles: [{ kind: 'solar', accessoryIds: [SOURCE_ID] }] }));
        const testHome = await startTestHome();
        controls = testHome.controls;
        stopFunctions = [startMinuteClock(), startHistory(), testHome.stop];
    });

    afterEach(() => {
        stopFunctions.forEach((stop) => stop());
        jest.useRealTimers();
    });

    test('stores the mean of an interval', async () => {
        await jest.advanceTimersByTimeAsync(7.5 * 60_000);
        controls.setValue(SOURCE_ID, 'lightLevel', 1500);
        await jest.advanceTimersByTimeAsync(7.5 * 60_000);
        expect(getStoredValues().at(-1)).toBe(2000);
    });

    test('saves four times an hour', async () => {
        const listener = jest.fn();
        stopFunctions.push(useHistoryStore.subscribe(listener));
        await jest.advanceTimersByTimeAsync(60 * 60_000);
        expect(listener).toHaveBeenCalledTimes(4);
    });

    test('leaves a gap while the device does not respond', async () => {
        await advanceIntervals(0.99);
        controls.setUnreachable(SOURCE_ID);
        await advanceIntervals(1);
        controls.setUnreachable(SOURCE_ID, false);
        await advanceIntervals(1.01);
        expect(getStoredValues().slice(-3)).toEqual([2500, null, 2500]);
    });

    test('drops the series of a deleted tile', async () => {
        await advanceIntervals(1);
        useConfigStore.setState(buildConfig());
        await advanceIntervals(1);
        expect(useHistoryStore.getState().series).toEqual({});
    });
});
