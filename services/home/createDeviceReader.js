const UNREACHABLE_RETRY_MS = 10_000;
const POLLING_INTERVAL_MS = 30_000;

/**
 * Holds the confirmed values and the status ('loading', 'ready' or 'unreachable') of one device.
 * While started, it repeats a read that failed in whole or in part, and every read while `needsPolling()`.
 */
export function createDeviceReader({ getCachedValues, needsPolling, readValues, onChange }) {
    let values = getCachedValues();
    let status = 'loading';
    let isStarted = false;
    let activeRead = null;
    let readTimer = null;

    function cancelScheduledRead() {
        clearTimeout(readTimer);
    }

    function scheduleRead(delayMs) {
        cancelScheduledRead();
        if (isStarted) {
            readTimer = setTimeout(readNow, delayMs);
        }
    }

    function markUnreachable() {
        activeRead = null;
        status = 'unreachable';
        scheduleRead(UNREACHABLE_RETRY_MS);
    }

    function markReady(nextValues) {
        activeRead = null;
        status = 'ready';
        values = nextValues;
        const isPartial = Object.keys(getCachedValues()).some((name) => !(name in values));
        if (isPartial || needsPolling()) {
            scheduleRead(POLLING_INTERVAL_MS);
        }
    }

    async function readNow() {
        if (!isStarted) {
            return;
        }
        cancelScheduledRead();
        const read = { newerValues: {} };
        activeRead = read;
        const [result] = await Promise.allSettled([readValues()]);
        if (activeRead === read) {
            if (result.status === 'fulfilled') {
                markReady({ ...result.value, ...read.newerValues });
            } else {
                markUnreachable();
            }
        }
        onChange();
    }

    return {
        readNow,
        scheduleRead,
        cancelScheduledRead,
        markUnreachable,
        getValues: () => values,
        getStatus: () => (isStarted ? status : 'loading'),

        /** Sets values that take precedence over the result of a read in flight. */
        confirmValues(confirmedValues) {
            values = { ...values, ...confirmedValues };
            if (activeRead) {
                Object.assign(activeRead.newerValues, confirmedValues);
            }
        },

        startReading() {
            isStarted = true;
            status = 'loading';
            readNow();
        },

        stopReading() {
            isStarted = false;
            activeRead = null;
            cancelScheduledRead();
        },
    };
}
