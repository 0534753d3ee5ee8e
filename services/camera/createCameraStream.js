import { createCameraConnection } from './cameraConnection';
import { subscribeToPasswordSaves } from './cameraPasswords';
import { isDraft } from './playCamera';

/** Handles share a connection when all that affects it is equal, so an edit or a draft gets a new one. */
function getConnectionKey({ id, url, username, password, certificateFingerprint }) {
    return JSON.stringify([id, url, username, password, certificateFingerprint]);
}

/**
 * Implements the CameraStream interface on the network camera module.
 * @param {{native: object, secrets: object, getRandomBytes: (byteCount: number) => Uint8Array}} dependencies
 */
export function createCameraStream(dependencies) {
    const entriesByKey = new Map();
    // A refusal outlives its connection, or each remount of a tile would send the wrong password again.
    const refusalsByCameraId = new Map();

    function getOrCreateEntry(camera) {
        const key = getConnectionKey(camera);
        if (!entriesByKey.has(key)) {
            const refusal = refusalsByCameraId.get(camera.id);
            const loginRetryTime = refusal?.key === key ? refusal.loginRetryTime : undefined;
            const connection = createCameraConnection(dependencies, camera, loginRetryTime);
            entriesByKey.set(key, { key, camera, connection, consumers: new Set(), releaseTimer: null });
        }
        return entriesByKey.get(key);
    }

    function releaseEntry({ key, camera, connection }) {
        if (!isDraft(camera)) {
            refusalsByCameraId.set(camera.id, { key, loginRetryTime: connection.getLoginRetryTime() });
        }
        entriesByKey.delete(key);
        connection.release();
    }

    function applyConsumers(entry) {
        const consumers = [...entry.consumers];
        const hasDemand = (demand) => consumers.some((consumer) => consumer.demand === demand);
        clearTimeout(entry.releaseTimer);
        // The delay keeps the connection when a React effect closes its handle and opens another.
        if (consumers.length === 0) {
            entry.releaseTimer = setTimeout(() => releaseEntry(entry), 0);
        }
        entry.connection.setAudible(consumers.some(({ demand, isMuted }) => demand === 'play' && !isMuted));
        entry.connection.setDemand(['play', 'buffer'].find(hasDemand) ?? 'idle');
    }

    /**
     * Opens a muted handle on a camera's stream. The highest demand among a camera's handles applies: 'play' decodes,
     * 'buffer' keeps the frames since the last keyframe without decoding, and 'idle' disconnects after a delay.
     * @param {object} camera An RtspCamera, or a draft with `password` in place of `passwordRef`.
     * @param {{demand?: 'play'|'buffer'|'idle'}} [options]
     */
    function openStream(camera, { demand = 'play' } = {}) {
        const entry = getOrCreateEntry(camera);
        const { connection, consumers } = entry;
        const consumer = { demand, isMuted: true };

        function updateConsumer(patch) {
            Object.assign(consumer, patch);
            if (consumers.has(consumer)) {
                applyConsumers(entry);
            }
        }

        consumers.add(consumer);
        applyConsumers(entry);
        return {
            getState: connection.getState,
            subscribe: connection.subscribe,
            saveFrame: connection.saveFrame,
            setDemand: (nextDemand) => updateConsumer({ demand: nextDemand }),
            setMuted: (isMuted) => updateConsumer({ isMuted }),
            retry() {
                if (consumers.has(consumer)) {
                    connection.retry();
                }
            },
            close() {
                if (consumers.delete(consumer)) {
                    applyConsumers(entry);
                }
            },
        };
    }

    subscribeToPasswordSaves((cameraId) => {
        refusalsByCameraId.delete(cameraId);
        for (const { camera, connection } of entriesByKey.values()) {
            if (camera.id === cameraId && !isDraft(camera)) {
                connection.retry();
            }
        }
    });

    return { openStream, VideoView: dependencies.native.VideoView };
}
