import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import { createAudioPlayback } from './audioPlayback';
import { playCamera } from './playCamera';
import { createRetryPolicy, RECONNECT_DELAY_MS } from './retryPolicy';
import { createVideoPlayback } from './videoPlayback';

/** An idle stream stays connected for this long, so that swiping back to its page shows a picture at once. */
export const IDLE_DISCONNECT_MS = 30_000;

const INITIAL_STATE = {
    status: 'connecting',
    pictureSize: null,
    videoCodec: null,
    audioCodec: null,
    unsupportedCodec: null,
    unsupportedAudioCodec: null,
    certificateFingerprint: null,
};

/**
 * The connection, decoder and state that all handles of one camera share.
 * @param {{native: object, secrets: object, getRandomBytes: Function}} dependencies
 * @param {object} camera
 * @param {number} [loginRetryTime] The `getLoginRetryTime()` of an earlier connection with the same login.
 */
export function createCameraConnection(dependencies, camera, loginRetryTime) {
    const decoder = new dependencies.native.VideoDecoder();
    const store = createStore(() => ({ ...INITIAL_STATE, decoder }));
    const getRetryDelay = createRetryPolicy();
    const audio = createAudioPlayback(dependencies.native, (name) => publishState({ unsupportedAudioCodec: name }));
    const video = createVideoPlayback(decoder, {
        onPicture: (pictureSize) => setPictureStatus('live', { pictureSize }),
        onStall: () => setPictureStatus('stalled'),
        onError: handleFailure,
    });
    let demand = 'idle';
    let pictureStatus = 'connecting';
    let failure = null;
    let certificateFingerprint = camera.certificateFingerprint ?? null;
    let stopStream = null;
    let firstFrameTime = null;
    let pendingRetry = null;
    let idleTimer = null;

    function publishState(patch) {
        const status = failure?.status ?? (demand === 'play' ? pictureStatus : 'paused');
        const details = { unsupportedCodec: null, certificateFingerprint, ...failure?.details };
        const state = { ...store.getState(), ...details, ...patch, status };
        if (!isEqual(state, store.getState())) {
            store.setState(state);
        }
    }

    function setPictureStatus(status, patch) {
        pictureStatus = status;
        publishState(patch);
    }

    function handleDescription(description) {
        certificateFingerprint = description.certificateFingerprint;
        const { videoCodec, audioCodec, unsupportedAudioCodec } = description.codecs;
        publishState({ videoCodec, audioCodec, unsupportedAudioCodec });
    }

    function handleVideoFrame(frame) {
        if (firstFrameTime === null) {
            firstFrameTime = performance.now();
            failure = null;
            publishState();
        }
        video.pushFrame(frame);
    }

    function connectIfNeeded() {
        if (demand === 'idle' || stopStream || pendingRetry) {
            return;
        }
        const pinnedCamera = { ...camera, certificateFingerprint };
        stopStream = playCamera(dependencies, pinnedCamera, {
            onDescription: handleDescription,
            onVideoFrame: handleVideoFrame,
            onAudioFrame: audio.pushFrame,
            onError: handleFailure,
        });
    }

    function disconnect() {
        stopStream?.();
        stopStream = null;
        firstFrameTime = null;
        video.reset();
        audio.reset();
    }

    function cancelRetry() {
        clearTimeout(pendingRetry?.timer);
        pendingRetry = null;
    }

    function scheduleRetry(delayMs) {
        const handleTimer = () => {
            cancelRetry();
            connectIfNeeded();
        };
        const timer = Number.isFinite(delayMs) ? setTimeout(handleTimer, delayMs) : null;
        pendingRetry = { time: performance.now() + delayMs, timer };
    }

    function handleFailure(error, wasLoginAccepted) {
        const playedMs = firstFrameTime === null ? null : performance.now() - firstFrameTime;
        const delayMs = getRetryDelay({ status: error.status, playedMs, wasLoginAccepted });
        const isReconnecting = delayMs === RECONNECT_DELAY_MS;
        disconnect();
        scheduleRetry(delayMs);
        failure = isReconnecting ? null : error;
        setPictureStatus(isReconnecting ? 'stalled' : 'connecting');
    }

    function setDemand(nextDemand) {
        if (nextDemand !== demand) {
            demand = nextDemand;
            clearTimeout(idleTimer);
            if (demand === 'idle') {
                idleTimer = setTimeout(disconnect, IDLE_DISCONNECT_MS);
            }
            pictureStatus = 'connecting';
            video.setDecoding(demand === 'play');
            connectIfNeeded();
        }
        publishState();
    }

    /** Connects now, unless video is arriving. An automatic retry, by contrast, keeps the failure status until then. */
    function retry() {
        if (firstFrameTime !== null) {
            return;
        }
        disconnect();
        cancelRetry();
        failure = null;
        connectIfNeeded();
        setPictureStatus('connecting');
    }

    function release() {
        disconnect();
        cancelRetry();
        clearTimeout(idleTimer);
        publishState({ decoder: null });
        video.release();
    }

    if (loginRetryTime > performance.now()) {
        failure = { status: 'loginRefused' };
        scheduleRetry(loginRetryTime - performance.now());
    }

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        setDemand,
        setAudible: audio.setAudible,
        retry,
        /** Resolves to false unless the stream is live, so that a stopped picture is never saved as a new one. */
        saveFrame: async (path, maxDimension) =>
            store.getState().status === 'live' && decoder.saveFrame(path, maxDimension),
        /** Returns the `performance.now()` time before which a refused login must not be sent again, if there is one. */
        getLoginRetryTime: () => (failure?.status === 'loginRefused' ? pendingRetry?.time : undefined),
        release,
    };
}
