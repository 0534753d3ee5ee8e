import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import { prepareWriteValue } from './characteristicValues';
import { createDeviceReader } from './createDeviceReader';
import { createEchoFilter } from './createEchoFilter';
import { createWriteQueue } from './createWriteQueue';
import { HOME_ERROR_CODES } from './homeErrors';

const SLOW_AFTER_MS = 3000;
const ERROR_DURATION_MS = 5000;
const READ_BACK_DELAY_MS = 1000;

/**
 * Tracks the live state of the device `id` of the HomeSystem `home`. When the state may have changed it calls
 * `onReport()` if the cause is an event or a read result, and otherwise `onChange()`.
 */
export function createDeviceTracker({ home, id, onChange, onReport }) {
    const echoFilter = createEchoFilter();
    const writeQueue = createWriteQueue({ sendBatch, onSettled: onChange });
    const reader = createDeviceReader({
        getCachedValues: () => home.getCachedValues(id),
        needsPolling: () => home.needsPolling(id),
        readValues: () => monitorRequest('read', home.read(id)),
        onChange: onReport,
    });
    const activeRequests = new Map();
    let error = null;
    let errorTimer = null;
    let unsubscribe = null;
    // A write that timed out can still be applied, and HomeKit sends no event for the app's own write.
    let hasUnconfirmedWrite = false;

    /** Marks the device as slow while `promise` is overdue. A later request with the same `key` supersedes it. */
    async function monitorRequest(key, promise) {
        const request = { isSlow: false };
        activeRequests.set(key, request);
        const slowTimer = setTimeout(() => {
            request.isSlow = true;
            onChange();
        }, SLOW_AFTER_MS);
        try {
            return await promise;
        } finally {
            clearTimeout(slowTimer);
            if (activeRequests.get(key) === request) {
                activeRequests.delete(key);
            }
        }
    }

    function setError(nextError) {
        error = nextError;
        clearTimeout(errorTimer);
        if (error) {
            errorTimer = setTimeout(() => setError(null), ERROR_DURATION_MS);
        }
        onChange();
    }

    function reportFailure({ code }) {
        const failure = code === HOME_ERROR_CODES.refused ? 'refused' : 'failed';
        if (code === HOME_ERROR_CODES.unreachable) {
            reader.markUnreachable();
        }
        hasUnconfirmedWrite ||= failure === 'failed';
        setError(failure);
        return failure;
    }

    async function sendValue([name, value]) {
        echoFilter.recordWrite(name, value);
        await home.write(id, name, value);
        reader.confirmValues({ [name]: value });
    }

    async function sendBatch(values) {
        reader.cancelScheduledRead();
        const results = await monitorRequest('write', Promise.allSettled(Object.entries(values).map(sendValue)));
        const rejection = results.find(({ status }) => status === 'rejected');
        const failure = rejection ? reportFailure(rejection.reason) : null;
        reader.scheduleRead(READ_BACK_DELAY_MS);
        return failure;
    }

    function handleEvent({ values = {}, isReachable = true, isStale = false }) {
        for (const [name, value] of Object.entries(values)) {
            const needsVerification = value !== reader.getValues()[name] && echoFilter.isPossibleEcho(name, value);
            if (needsVerification) {
                reader.scheduleRead(READ_BACK_DELAY_MS);
            } else {
                reader.confirmValues({ [name]: value });
            }
        }
        if (isStale || (hasUnconfirmedWrite && Object.keys(values).length > 0)) {
            hasUnconfirmedWrite = false;
            reader.scheduleRead(READ_BACK_DELAY_MS);
        }
        if (!isReachable) {
            reader.markUnreachable();
        } else if (reader.getStatus() === 'unreachable') {
            reader.readNow();
        }
        onReport();
    }

    function rejectRequest(failure) {
        setError(failure);
        return false;
    }

    return {
        getState() {
            const status = reader.getStatus();
            const isSlow = status !== 'unreachable' && [...activeRequests.values()].some((request) => request.isSlow);
            const values = { ...reader.getValues(), ...writeQueue.getPendingValues() };
            return { status: isSlow ? 'slow' : status, values, error };
        },

        startTracking() {
            if (unsubscribe) {
                return;
            }
            unsubscribe = home.subscribe(id, handleEvent);
            reader.startReading();
        },

        stopTracking() {
            unsubscribe?.();
            unsubscribe = null;
            reader.stopReading();
        },

        refreshValues: reader.readNow,
        discardQueuedValues: writeQueue.discardQueuedValues,

        /** Writes those of `values` that `device` has a characteristic for, and shows them until the write settles. */
        async writeValues(device, values) {
            if (reader.getStatus() === 'unreachable') {
                return rejectRequest('failed');
            }
            const supportedValues = pickBy(values, (_, name) => device.characteristics[name]?.isWritable);
            const preparedValues = mapValues(supportedValues, (value, name) => prepareWriteValue(device, name, value));
            const valueList = Object.values(preparedValues);
            if (valueList.length === 0 || valueList.includes(undefined)) {
                return rejectRequest('refused');
            }
            const result = writeQueue.enqueueValues(preparedValues);
            setError(null);
            return result;
        },

        /** Calls `sendRequest()` once, unless the command with the same `key` is still in flight. */
        async runCommand(key, sendRequest) {
            if (activeRequests.has(key)) {
                return false;
            }
            if (reader.getStatus() === 'unreachable') {
                return rejectRequest('failed');
            }
            setError(null);
            try {
                await monitorRequest(key, sendRequest());
                return true;
            } catch (requestError) {
                reportFailure(requestError);
                return false;
            } finally {
                reader.readNow();
            }
        },
    };
}
