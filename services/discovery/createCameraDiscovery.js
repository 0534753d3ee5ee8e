import { discoverCameras } from './discoverCameras';
import { resolveStream } from './resolveStream';

/**
 * The CameraDiscovery service.
 * @param {{native: object, getRandomBytes: Function}} platform `native` is the network camera module.
 */
export function createCameraDiscovery(platform) {
    return {
        /** Raises the system prompt the first time. Resolves to 'granted' or 'denied'. */
        requestLocalNetworkAccess: () => platform.native.checkLocalNetworkAccess(),

        /**
         * Calls `onCamera({id, name, host, source: 'onvif'|'probe', needsLogin})` as cameras answer; a later call with
         * the same `id` replaces the entry. `onProgress` gets 0 to 1. Sends no login. Resolves when done or when
         * `signal` aborts, and rejects with the code ERR_LOCAL_NETWORK_DENIED when access is denied.
         */
        discoverCameras: (options) => discoverCameras(platform, options),

        /**
         * Finds the stream of `camera`, the whole object from `onCamera`, and sends the login to its host only.
         * @returns {Promise<{status: 'ok'|'loginRefused'|'notFound'|'unreachable', url?: string}>}
         */
        resolveStream: (camera, login, options) => resolveStream(platform, camera, login, options),
    };
}
