import { createStore } from 'zustand/vanilla';

import { createHomeError, HOME_ERROR_CODES } from '../../../services/home/homeErrors';

export const IDLE_CAMERA_STATE = { isStreaming: false, audioMode: 'muted', snapshotCount: 0 };

/** The camera functions of the in-memory home. `store` holds each camera's state by id. */
export function createInMemoryCameras({ faults, emitEvent }) {
    const store = createStore(() => ({}));
    const startTokens = new Map();
    let isMicrophoneAllowed = true;
    let hasMicrophoneAccess = false;

    const getCameraState = (cameraId) => store.getState()[cameraId] ?? IDLE_CAMERA_STATE;
    const createFailure = (message) => createHomeError(HOME_ERROR_CODES.failed, message);

    function updateCamera(cameraId, patch) {
        store.setState({ [cameraId]: { ...getCameraState(cameraId), ...patch } });
    }

    function endStream(cameraId) {
        startTokens.delete(cameraId);
        updateCamera(cameraId, { isStreaming: false, audioMode: 'muted' });
    }

    const functions = {
        async takeSnapshot(cameraId) {
            await faults.awaitAcceptance(cameraId);
            updateCamera(cameraId, { snapshotCount: getCameraState(cameraId).snapshotCount + 1 });
            return Date.now();
        },

        async startStream(cameraId) {
            const token = {};
            startTokens.set(cameraId, token);
            await faults.awaitAcceptance(cameraId);
            if (startTokens.get(cameraId) !== token) {
                throw createFailure(`The start of "${cameraId}" was cancelled`);
            }
            updateCamera(cameraId, { isStreaming: true, audioMode: 'muted' });
        },

        stopStream: async (cameraId) => endStream(cameraId),

        async setStreamAudio(cameraId, audioMode) {
            if (!getCameraState(cameraId).isStreaming) {
                throw createFailure(`"${cameraId}" is not streaming`);
            }
            if (audioMode === 'talk' && !hasMicrophoneAccess) {
                throw createFailure('Microphone access is not granted');
            }
            updateCamera(cameraId, { audioMode });
        },

        async requestMicrophoneAccess() {
            hasMicrophoneAccess = isMicrophoneAllowed;
            return hasMicrophoneAccess;
        },
    };

    const controls = {
        getCameraState,
        isMicrophoneOpen: () => Object.values(store.getState()).some(({ audioMode }) => audioMode === 'talk'),

        setMicrophoneAllowed(isAllowed) {
            isMicrophoneAllowed = isAllowed;
            hasMicrophoneAccess &&= isAllowed;
        },

        dropStream(cameraId) {
            if (!getCameraState(cameraId).isStreaming) {
                return;
            }
            endStream(cameraId);
            emitEvent('onStreamStop', { cameraId });
        },
    };

    return { functions, controls, store };
}
