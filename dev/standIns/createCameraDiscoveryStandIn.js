import { DEMO_CAMERA_HOST, listDemoCameras } from '../demo/demoCameras';
import { createNativeError } from './networkCamera/nativeErrors';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 150;
const STEPS_PER_CAMERA = 3;

const waitForStep = () => new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));

/**
 * A CameraDiscovery that lists the stand-in cameras one by one and scans nothing. It shares the local network
 * permission of the `networkCamera` stand-in.
 */
export function createCameraDiscoveryStandIn({ networkCamera, pagePort = window.location.port }) {
    const demoCameras = listDemoCameras(pagePort);

    async function discoverCameras({ onCamera, onProgress, signal }) {
        if ((await networkCamera.checkLocalNetworkAccess()) === 'denied') {
            throw createNativeError('ERR_LOCAL_NETWORK_DENIED', 'Local network access is denied');
        }
        const pendingCameras = demoCameras.map(({ name, username }, index) => ({
            id: name,
            name,
            host: DEMO_CAMERA_HOST,
            source: index % 2 === 0 ? 'onvif' : 'probe',
            needsLogin: username !== '',
        }));
        for (let step = 1; step <= STEP_COUNT; step += 1) {
            await waitForStep();
            if (signal?.aborted) {
                return;
            }
            if (step % STEPS_PER_CAMERA === 0 && pendingCameras.length > 0) {
                onCamera(pendingCameras.shift());
            }
            onProgress?.(step / STEP_COUNT);
        }
    }

    async function resolveStream({ id }, { username = '', password = '' } = {}, { signal } = {}) {
        await waitForStep();
        const camera = demoCameras.find(({ name }) => name === id);
        if (!camera || signal?.aborted) {
            return { status: 'unreachable' };
        }
        const isAuthorized = camera.username === '' || (username === camera.username && password === camera.password);
        return isAuthorized ? { status: 'ok', url: camera.url } : { status: 'loginRefused' };
    }

    return { requestLocalNetworkAccess: networkCamera.checkLocalNetworkAccess, discoverCameras, resolveStream };
}
