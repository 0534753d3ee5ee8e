import memoize from 'lodash/memoize';
import pLimit from 'p-limit';

import { limitRequestTime } from './limitRequestTime';

const STREAM_START_TIMEOUT_MS = 20_000;

/** The camera methods of HomeSystem. */
export function createHomeCameras(native) {
    // HomeKit fails a start that is issued before the previous stop has completed.
    const getStreamQueue = memoize(() => pLimit(1));

    async function startStream(cameraId) {
        try {
            await limitRequestTime(native.startStream(cameraId), STREAM_START_TIMEOUT_MS);
        } catch (error) {
            // A start that timed out leaves the camera busy until it is stopped.
            await stopStream(cameraId);
            throw error;
        }
    }

    function stopStream(cameraId) {
        return limitRequestTime(native.stopStream(cameraId));
    }

    return {
        CameraView: native.CameraView,
        takeSnapshot: (cameraId) => limitRequestTime(native.takeSnapshot(cameraId)),
        startStream: (cameraId) => getStreamQueue(cameraId)(startStream, cameraId),
        stopStream: (cameraId) => getStreamQueue(cameraId)(stopStream, cameraId),
        setStreamAudio: (cameraId, mode) => limitRequestTime(native.setStreamAudio(cameraId, mode)),
        requestMicrophoneAccess: () => native.requestMicrophoneAccess(),

        /** Calls `listener({cameraId})` when a stream ends without a call of stopStream. */
        onStreamStopped(listener) {
            const subscription = native.addListener('onStreamStop', listener);
            return () => subscription.remove();
        },
    };
}
