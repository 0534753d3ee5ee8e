import path from 'node:path';
import { DEMO_CAMERA_HOST, DEMO_STREAMS, getDemoCameraPort, listDemoCameras } from '../demo/demoCameras';
import { TcpSocket, UdpSocket } from '../node/nodeSockets';
import { startPageServer } from '../relay/startPageServer';
import { startRtspCamera } from '../rtspCamera/startRtspCamera';
import { CLOUD_PATH } from '../standIns/cloud/cloudProtocol';
import { createCloudHandler } from './createCloudHandler';
import { CLIPS_DIRECTORY } from './paths';

const DEFAULT_PORT = 8081;

function readPagePort() {
    const port = Number(process.env.PORT || DEFAULT_PORT);
    if (Number.isInteger(port) && port >= 1 && port <= 65535) {
        return port;
    }
    throw new Error(`PORT must be an integer from 1 to 65535, got "${process.env.PORT}"`);
}

/**
 * Starts the page server with its relay and cloud on `PORT`, and the stand-in cameras. `handlers` is the `onRequest`
 * and `onUpgrade` of `startPageServer`. Resolves to the page's URL.
 */
export async function startServers(handlers) {
    const port = readPagePort();
    await startRtspCamera({
        host: DEMO_CAMERA_HOST,
        port: getDemoCameraPort(port),
        streams: DEMO_STREAMS.map((stream) => ({ ...stream, clipPath: path.join(CLIPS_DIRECTORY, stream.clipName) })),
    });
    const isLoopbackOnly = process.env.RELAY_LOOPBACK_ONLY === '1';
    const handleCloudRequest = createCloudHandler();
    const onRequest = (request, response) =>
        request.url.startsWith(`${CLOUD_PATH}/`)
            ? handleCloudRequest(request, response)
            : handlers.onRequest(request, response);
    await startPageServer({ port, sockets: { TcpSocket, UdpSocket }, isLoopbackOnly, ...handlers, onRequest });

    const pageUrl = `http://localhost:${port}`;
    console.log(`Sconce: ${pageUrl}`);
    for (const { name, url, username, password } of listDemoCameras(port)) {
        console.log(`${name} camera: ${url}${username && ` (user name ${username}, password ${password})`}`);
    }
    return pageUrl;
}
