import noop from 'lodash/noop';

import { withSocket } from '../withSocket';
import { createCameraList } from './createCameraList';
import { listSubnetHosts } from './listSubnetHosts';
import { startOnvifListener } from './startOnvifListener';
import { estimateSweepDuration, sweepHosts } from './sweepHosts';

const PROGRESS_INTERVAL_MS = 100;
const MAX_ESTIMATED_PROGRESS = 0.95;

/** Progress follows the clock, because the hosts are probed together and most of them time out at the same moment. */
function startProgressTimer(durationMs, onProgress) {
    const startTime = performance.now();
    const getProgress = () => Math.min(MAX_ESTIMATED_PROGRESS, (performance.now() - startTime) / durationMs);
    return setInterval(() => onProgress(getProgress()), PROGRESS_INTERVAL_MS);
}

function searchNetwork(platform, { hosts, onCamera, signal }) {
    const cameraList = createCameraList((camera) => {
        if (!signal.aborted) {
            onCamera(camera);
        }
    });
    return withSocket(new platform.native.UdpSocket(), signal, async (socket) => {
        const listener = await startOnvifListener(socket, { getRandomBytes: platform.getRandomBytes, signal });
        const sweepOptions = { onHostFound: listener.probeHost, onCameraFound: cameraList.addProbedCamera, signal };
        await Promise.all([
            listener.receiveDevices(cameraList.addOnvifDevice),
            sweepHosts(platform, hosts, sweepOptions).then(listener.closeAfterResponses),
        ]);
    });
}

/** Runs WS-Discovery and the subnet sweep together. See `createCameraDiscovery`. */
export async function discoverCameras(platform, { onCamera, onProgress = noop, signal }) {
    if (signal?.aborted) {
        return;
    }
    const hosts = listSubnetHosts(platform.native.listSubnets());
    const progressTimer = startProgressTimer(estimateSweepDuration(hosts.length), onProgress);
    // Also aborted after a failure, to close the sockets that are still open.
    const controller = new AbortController();
    const abortSearch = () => controller.abort();
    signal?.addEventListener('abort', abortSearch);
    try {
        await searchNetwork(platform, { hosts, onCamera, signal: controller.signal });
        if (!signal?.aborted) {
            onProgress(1);
        }
    } catch (error) {
        if (!signal?.aborted) {
            throw error;
        }
    } finally {
        clearInterval(progressTimer);
        signal?.removeEventListener('abort', abortSearch);
        abortSearch();
    }
}
