import isEqual from 'lodash/isEqual';

import { createReference } from '../../services/home/deviceReferences';
import { listAccessoryIds } from '../../stores/configQueries';
import { updateConfig, useConfigStore } from '../../stores/configStore';
import { findDevice, isLooseMatch, useHomeStore } from '../../stores/homeStore';
import { combineStopFunctions } from '../../utils/combineStopFunctions';

/** Keeps `config.references` equal to the names of the devices that the configuration uses. */
export function startReferenceSync() {
    // Current device id by stored id. It follows a device that was matched by name through a rename.
    let matchedIds = new Map();

    function findCertainDevice(storedId) {
        const exactMatch = isLooseMatch(storedId) ? null : findDevice(storedId);
        if (exactMatch) {
            return exactMatch;
        }
        const previousMatch = findDevice(matchedIds.get(storedId));
        return previousMatch?.id === matchedIds.get(storedId) ? previousMatch : null;
    }

    function updateReferences() {
        if (useHomeStore.getState().status !== 'ready') {
            return;
        }
        const config = useConfigStore.getState();
        const references = {};
        const nextMatchedIds = new Map();
        for (const storedId of listAccessoryIds(config)) {
            const device = findCertainDevice(storedId);
            if (device) {
                nextMatchedIds.set(storedId, device.id);
            }
            const reference = device ? createReference(device) : config.references[storedId];
            if (reference) {
                references[storedId] = reference;
            }
        }
        matchedIds = nextMatchedIds;
        if (!isEqual(references, config.references)) {
            updateConfig(() => ({ references }));
        }
    }

    return combineStopFunctions([useHomeStore.subscribe(updateReferences), useConfigStore.subscribe(updateReferences)]);
}
