import { limitRequestTime } from './limitRequestTime';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Keeps HomeKit's notifications enabled for each retained characteristic id, and retries those that fail.
 * `onEventsMissed(id)` is called at each timed retry and when a retry succeeds, as the value may have changed unseen.
 */
export function createNotificationRegistry(native, onEventsMissed) {
    const referenceCounts = new Map();
    const failedIds = new Set();
    let retryTimer = null;

    async function updateNotification(id) {
        const isRetry = failedIds.delete(id);
        try {
            await limitRequestTime(native.setNotificationEnabled(id, referenceCounts.has(id)));
            if (isRetry) {
                onEventsMissed(id);
            }
        } catch {
            // A notification that stays enabled is harmless: its events have no listener.
            if (!referenceCounts.has(id)) {
                return;
            }
            failedIds.add(id);
            retryTimer ??= setTimeout(handleRetryTimer, RETRY_INTERVAL_MS);
        }
    }

    function cancelRetry() {
        clearTimeout(retryTimer);
        retryTimer = null;
    }

    function retryAll() {
        cancelRetry();
        [...failedIds].forEach(updateNotification);
    }

    function handleRetryTimer() {
        failedIds.forEach((id) => onEventsMissed(id));
        retryAll();
    }

    return {
        retryAll,

        retryIds(ids) {
            ids.filter((id) => failedIds.has(id)).forEach(updateNotification);
        },

        retainIds(ids) {
            for (const id of ids) {
                referenceCounts.set(id, (referenceCounts.get(id) ?? 0) + 1);
                if (referenceCounts.get(id) === 1) {
                    updateNotification(id);
                }
            }
        },

        releaseIds(ids) {
            for (const id of ids) {
                referenceCounts.set(id, referenceCounts.get(id) - 1);
                if (referenceCounts.get(id) > 0) {
                    continue;
                }
                referenceCounts.delete(id);
                updateNotification(id);
            }
        },

        /** Retains exactly `ids`, and enables each again: a hub restart drops notifications without an error. */
        replaceIds(ids) {
            const affectedIds = new Set([...referenceCounts.keys(), ...ids]);
            cancelRetry();
            referenceCounts.clear();
            for (const id of ids) {
                referenceCounts.set(id, (referenceCounts.get(id) ?? 0) + 1);
            }
            affectedIds.forEach(updateNotification);
        },
    };
}
