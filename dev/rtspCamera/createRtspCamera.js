import { readFileSync } from 'node:fs';

import { parseClip } from './clip';
import { serveConnection } from './serveConnection';

const MAX_LOGGED_REQUESTS = 1000;

const DEFAULT_SETTINGS = {
    /** The challenges of a 401 response, in order: 'Basic', 'MD5' or 'SHA-256'. */
    authSchemes: ['MD5'],
    offersQop: false,
    /** DESCRIBE gets 453 while more connections than this are open. */
    maxConnections: Infinity,
    sessionTimeoutSec: 60,
    /** Where the SPS and PPS are sent: 'sdp', 'stream' or 'both'. */
    parameterSetLocation: 'both',
    /** Video stops, while audio and responses continue. */
    isFrozen: false,
    /**
     * `(request, socket) => reply`. undefined keeps the normal reply, null sends none, a string or bytes are sent
     * verbatim, and `{statusCode, headers, body}` is sent as a response.
     */
    interceptRequest: () => undefined,
};

/**
 * An RTSP camera that loops Annex B H.264 clips in real time, with a G.711 track, over interleaved TCP.
 * @param {object} options `streams`, and any key of DEFAULT_SETTINGS.
 * @param {{path: string, clipPath?: string, clipBytes?: Uint8Array, framesPerSecond?: number, username?: string,
 *     password?: string}[]} options.streams `path` includes the query, if there is one.
 */
export function createRtspCamera({ streams, ...initialSettings }) {
    const requests = [];
    const camera = {
        settings: { ...DEFAULT_SETTINGS, ...initialSettings },
        sockets: new Set(),
        streams: streams.map(({ path, clipPath, clipBytes, framesPerSecond = 15, username, password = '' }) => ({
            path: path.replace(/^\/?/, '/'),
            clip: parseClip(clipBytes ?? readFileSync(clipPath)),
            framesPerSecond,
            username,
            password,
        })),
        logRequest(request) {
            if (requests.push(request) > MAX_LOGGED_REQUESTS) {
                requests.shift();
            }
        },
    };
    const updateSettings = (patch) => void Object.assign(camera.settings, patch);

    return {
        acceptConnection: (socket) => serveConnection(camera, socket),
        updateSettings,
        freeze: () => updateSettings({ isFrozen: true }),
        resume: () => updateSettings({ isFrozen: false }),
        dropConnections: () => camera.sockets.forEach((socket) => socket.destroy()),
        getConnectionCount: () => camera.sockets.size,
        /** Returns the latest requests as `{method, url, headers}`, with lower-case header names. */
        listRequests: () => [...requests],
    };
}
