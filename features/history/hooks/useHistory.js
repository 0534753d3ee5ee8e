import { useClockStore } from '../../../stores/clockStore';
import { useHistoryStore } from '../historyStore';
import { getIntervalIndex, getSeriesKey, readDay, readSample } from '../utils/series';

/** Returns the series of the last 24 hours of one characteristic, with the live value as its current interval. */
export default function useHistory(snapshot, characteristicName) {
    const lastIndex = useClockStore((clock) => getIntervalIndex(clock.now));
    const series = useHistoryStore((history) => history.series[getSeriesKey(snapshot.id, characteristicName)]);
    return { lastIndex, values: [...readDay(series, lastIndex - 1), readSample(snapshot, characteristicName)] };
}
