import { createStore } from 'zustand/vanilla';

import { RETRY_DELAY_MS } from '../../../services/camera/retryPolicy';
import { reportError } from '../../../utils/errorReporting';

export const SNAPSHOT_INTERVAL_MS = 10_000;
const RESTART_DELAY_MS = 2000;

/**
 * Runs the snapshots or the stream of one home camera. `demand` is 'play', 'snapshot' or 'idle'.
 * The state's `status` is 'connecting', 'live', 'stalled', 'snapshot', 'paused' or 'unreachable'.
 */
export function createHomeCameraSession(home, cameraId) {
    const store = createStore(() => ({ status: 'paused', snapshotTime: null, hasAudioFailed: false }));
    let demand = 'idle';
    let audioMode = 'muted';
    let cancelActivity = () => {};

    /** Cancels the current activity, then starts the one that `demand` calls for. */
    function restartActivity() {
        cancelActivity();
        const activity = { isCancelled: false, timer: null, stopStream: null };
        cancelActivity = () => {
            activity.isCancelled = true;
            clearTimeout(activity.timer);
            activity.stopStream?.();
        };
        if (demand !== 'idle') {
            const runActivity = demand === 'play' ? playStream : refreshSnapshot;
            runActivity(activity).catch(() => finishActivity(activity, { status: 'unreachable' }, RETRY_DELAY_MS));
        }
    }

    function finishActivity(activity, state, restartDelayMs) {
        if (!activity.isCancelled) {
            clearTimeout(activity.timer);
            activity.timer = setTimeout(restartActivity, restartDelayMs);
            store.setState(state);
        }
    }

    async function refreshSnapshot(activity) {
        const snapshotTime = await home.takeSnapshot(cameraId);
        finishActivity(activity, { status: 'snapshot', snapshotTime }, SNAPSHOT_INTERVAL_MS);
    }

    async function playStream(activity) {
        const unsubscribe = home.onStreamStopped((event) => {
            if (event.cameraId === cameraId) {
                finishActivity(activity, { status: 'stalled' }, RESTART_DELAY_MS);
            }
        });
        activity.stopStream = () => {
            unsubscribe();
            home.stopStream(cameraId).catch(reportError);
        };
        await home.startStream(cameraId);
        if (!activity.isCancelled) {
            store.setState({ status: 'live', hasAudioFailed: false });
            if (audioMode !== 'muted') {
                applyAudioMode({ wasTalking: false });
            }
        }
    }

    async function applyAudioMode({ wasTalking }) {
        try {
            await home.setStreamAudio(cameraId, audioMode);
        } catch {
            store.setState({ hasAudioFailed: true });
            if (wasTalking) {
                // Stopping the stream is the one other way to close the microphone.
                reconnect();
            }
        }
    }

    function reconnect() {
        const hasSnapshot = demand === 'snapshot' && store.getState().snapshotTime !== null;
        const activeStatus = hasSnapshot ? 'snapshot' : 'connecting';
        restartActivity();
        store.setState({ status: demand === 'idle' ? 'paused' : activeStatus });
    }

    function applyOptions(options) {
        const previous = { demand, audioMode };
        ({ demand, audioMode } = options);
        if (demand !== previous.demand) {
            reconnect();
        } else if (audioMode !== previous.audioMode && store.getState().status === 'live') {
            store.setState({ hasAudioFailed: false });
            applyAudioMode({ wasTalking: previous.audioMode === 'talk' });
        }
    }

    return { getState: store.getState, subscribe: store.subscribe, applyOptions, retry: reconnect };
}
