import { useConfigStore } from '../../stores/configStore';
import { subscribeToForeground } from '../../utils/appState';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { updateCamera } from './cameraRecords';

const NETWORK_FAILURES = ['unreachable', 'localNetworkDenied'];

function openBackgroundHandle(cameraStream, camera) {
    const needsPinning = camera.url.startsWith('rtsps:') && !camera.certificateFingerprint;
    const handle = cameraStream.openStream(camera, {
        demand: camera.doorbellAccessoryId || needsPinning ? 'buffer' : 'idle',
    });
    const unsubscribe = handle.subscribe(({ certificateFingerprint }) => {
        if (needsPinning && certificateFingerprint) {
            updateCamera(camera.id, { certificateFingerprint });
        }
    });
    return {
        retryAfterNetworkFailure() {
            if (NETWORK_FAILURES.includes(handle.getState().status)) {
                handle.retry();
            }
        },
        close() {
            unsubscribe();
            handle.close();
        },
    };
}

/**
 * Holds a handle on each saved RTSP camera. It keeps a doorbell's camera buffering, pins the certificate of a camera
 * that was saved without a test, and retries at once when the network returns.
 */
export function startCameraConnections({ cameraStream, network }) {
    let handles = [];

    function replaceHandles(cameras) {
        const previousHandles = handles;
        handles = cameras.map((camera) => openBackgroundHandle(cameraStream, camera));
        previousHandles.forEach((handle) => handle.close());
    }

    const retryCameras = () => handles.forEach((handle) => handle.retryAfterNetworkFailure());

    replaceHandles(useConfigStore.getState().cameras);
    return combineStopFunctions([
        useConfigStore.subscribe(({ cameras }, previous) => {
            if (cameras !== previous.cameras) {
                replaceHandles(cameras);
            }
        }),
        network.onReconnect(retryCameras),
        subscribeToForeground(retryCameras),
        () => replaceHandles([]),
    ]);
}
