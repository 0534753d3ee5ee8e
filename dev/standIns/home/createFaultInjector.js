import { createHomeError, HOME_ERROR_CODES } from '../../../services/home/homeErrors';

const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Applies latency, stalls, refusals and unreachability to the requests of the in-memory home. */
export function createFaultInjector({ initialLatencyMs, isReachable }) {
    const stalls = new Map();
    const refusingIds = new Set();
    let latencyMs = initialLatencyMs;

    async function awaitResponse(deviceId) {
        if (latencyMs > 0) {
            await delay(latencyMs);
        }
        await stalls.get(deviceId)?.promise;
        if (!isReachable(deviceId)) {
            throw createHomeError(HOME_ERROR_CODES.unreachable, `"${deviceId}" is unreachable`);
        }
    }

    return {
        awaitResponse,

        async awaitAcceptance(deviceId) {
            await awaitResponse(deviceId);
            if (refusingIds.has(deviceId)) {
                throw createHomeError(HOME_ERROR_CODES.refused, `"${deviceId}" refused the request`);
            }
        },

        controls: {
            setLatency(durationMs) {
                latencyMs = durationMs;
            },

            /** Holds every request to the device until it is called again with `isStalled` false. */
            setStalled(deviceId, isStalled = true) {
                if (!isStalled) {
                    stalls.get(deviceId)?.resolve();
                    stalls.delete(deviceId);
                } else if (!stalls.has(deviceId)) {
                    const stall = {};
                    stall.promise = new Promise((resolve) => {
                        stall.resolve = resolve;
                    });
                    stalls.set(deviceId, stall);
                }
            },

            setRefusing(deviceId, isRefusing = true) {
                if (isRefusing) {
                    refusingIds.add(deviceId);
                } else {
                    refusingIds.delete(deviceId);
                }
            },

            getFaults: (deviceId) => ({
                isStalled: stalls.has(deviceId),
                isRefusing: refusingIds.has(deviceId),
                isUnreachable: !isReachable(deviceId),
            }),
        },
    };
}
