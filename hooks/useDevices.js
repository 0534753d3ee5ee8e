import { useMemo, useSyncExternalStore } from 'react';

import { getSnapshot, watchDevice } from '../stores/deviceStore';
import { combineStopFunctions } from '../utils/combineStopFunctions';

function createSnapshotListStore(ids) {
    let snapshots = [];
    return {
        subscribe(onChange) {
            return combineStopFunctions(ids.map((id) => watchDevice(id, onChange, { batchesReports: true })));
        },
        getSnapshots() {
            const nextSnapshots = ids.map((id) => getSnapshot(id));
            if (nextSnapshots.some((snapshot, index) => snapshot !== snapshots[index])) {
                snapshots = nextSnapshots;
            }
            return snapshots;
        },
    };
}

/** Returns the live snapshots of the stored `ids`, in order. `ids` is compared by value. */
export default function useDevices(ids) {
    const serializedIds = JSON.stringify(ids);
    const store = useMemo(() => createSnapshotListStore(JSON.parse(serializedIds)), [serializedIds]);
    return useSyncExternalStore(store.subscribe, store.getSnapshots);
}
