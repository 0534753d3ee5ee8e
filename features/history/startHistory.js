import mean from 'lodash/mean';
import round from 'lodash/round';
import uniqBy from 'lodash/uniqBy';
import { shallow } from 'zustand/vanilla/shallow';

import { useClockStore } from '../../stores/clockStore';
import { listTiles } from '../../stores/configQueries';
import { useConfigStore } from '../../stores/configStore';
import { getSnapshot, watchDevice } from '../../stores/deviceStore';
import { getTileDefinition } from '../tileDefinitions';
import { useHistoryStore } from './historyStore';
import { appendValue, getIntervalIndex, getSeriesKey, readSample } from './utils/series';

const STORED_DECIMAL_PLACES = 3;

/** Returns `{id, name, key}` for each characteristic that a placed tile charts. */
function listSources(config) {
    const sources = listTiles(config).flatMap(({ kind, accessoryIds: [id] }) => {
        const names = getTileDefinition(kind).historyCharacteristics ?? [];
        return names.map((name) => ({ id, name, key: getSeriesKey(id, name) }));
    });
    return uniqBy(sources, 'key');
}

/** Stores the mean of each source's samples in one write, and drops the series that no tile shows any more. */
function saveInterval({ index, samplesByKey }, sources) {
    const previousSeries = useHistoryStore.getState().series;
    const series = {};
    for (const { key } of sources) {
        if (samplesByKey.has(key)) {
            const value = round(mean(samplesByKey.get(key)), STORED_DECIMAL_PLACES);
            series[key] = appendValue(previousSeries[key], index, value);
        } else if (previousSeries[key]) {
            series[key] = previousSeries[key];
        }
    }
    if (!shallow(series, previousSeries)) {
        useHistoryStore.setState({ series });
    }
}

/** Samples the charted values of placed tiles once a minute and saves them once an interval. Returns a stop function. */
export function startHistory() {
    let sources = [];
    let unwatchFunctions = [];
    let interval = { index: getIntervalIndex(useClockStore.getState().now), samplesByKey: new Map() };

    function watchSources(nextSources) {
        unwatchFunctions.forEach((unwatch) => unwatch());
        sources = nextSources;
        // Watching keeps a device's values current while its tile is on another page.
        unwatchFunctions = uniqBy(sources, 'id').map(({ id }) => watchDevice(id));
    }

    function takeSamples({ now }) {
        if (getIntervalIndex(now) !== interval.index) {
            saveInterval(interval, sources);
            interval = { index: getIntervalIndex(now), samplesByKey: new Map() };
        }
        for (const { id, name, key } of sources) {
            const value = readSample(getSnapshot(id), name);
            if (value !== null) {
                interval.samplesByKey.set(key, [...(interval.samplesByKey.get(key) ?? []), value]);
            }
        }
    }

    watchSources(listSources(useConfigStore.getState()));
    const unsubscribeFromClock = useClockStore.subscribe(takeSamples);
    const unsubscribeFromConfig = useConfigStore.subscribe((config, previousConfig) => {
        if (config.layouts !== previousConfig.layouts) {
            watchSources(listSources(config));
        }
    });
    return () => {
        unsubscribeFromClock();
        unsubscribeFromConfig();
        watchSources([]);
    };
}
