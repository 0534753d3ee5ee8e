import { limitRequestTime } from './limitRequestTime';

const RETRY_INTERVAL_MS = 30_000;

/** Keeps HomeKit's notifications enabled for each retained characteristic id, and retries those that fail. */
export function createNotificationRegistry(native) {
    const referenceCounts = new Map();
    const failedIds = new Set();
    let retryTimer = null;

    async function updateNotification(id) {
        failedIds.delete(id);
        try {
            await limitRequestTime(native.setNotificationEnabled(id, referenceCounts.has(id)));
        } catch {
            // A notification that stays enabled is harmless: its events have no listener.
            if (!referenceCounts.has(id)) {
                return;
            }
            failedIds.add(id);
            retryTimer ??= setTimeout(retryAll, RETRY_INTERVAL_MS);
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
