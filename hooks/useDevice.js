import { useCallback, useSyncExternalStore } from 'react';

import { getSnapshot, watchDevice } from '../stores/deviceStore';

/** Returns the live snapshot of the device that the stored `id` refers to. */
export default function useDevice(id) {
    const subscribe = useCallback((onChange) => watchDevice(id, onChange, { batchesReports: true }), [id]);
    return useSyncExternalStore(subscribe, () => getSnapshot(id));
}
