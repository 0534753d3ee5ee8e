import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { formatMessageHead } from '../../services/rtsp/messageHead';

const HOST = '127.0.0.1';
const CONNECT_RETRY_INTERVAL_MS = 200;

/** Retries until the bundler listens, so that a page opened early waits instead of failing. */
async function connectToBundler(port) {
    const socket = net.connect(port, HOST);
    try {
        await once(socket, 'connect');
        return socket;
    } catch {
        await delay(CONNECT_RETRY_INTERVAL_MS);
        return connectToBundler(port);
    }
}

/** Returns page server handlers that forward requests and WebSockets to Metro on the loopback `port`. */
export function createBundlerProxy(port) {
    return {
        async onRequest(request, response) {
            const socket = await connectToBundler(port);
            const { method, url, headers } = request;
            const proxyRequest = http.request({ method, path: url, headers, createConnection: () => socket });
            proxyRequest.on('response', (proxyResponse) => {
                response.writeHead(proxyResponse.statusCode, proxyResponse.headers);
                pipeline(proxyResponse, response, () => socket.destroy());
            });
            proxyRequest.on('error', (error) => response.destroy(error));
            request.pipe(proxyRequest);
        },

        async onUpgrade({ method, url, headers }, clientSocket, head) {
            const socket = await connectToBundler(port);
            socket.write(formatMessageHead(`${method} ${url} HTTP/1.1`, headers));
            socket.write(head);
            pipeline(clientSocket, socket, clientSocket, () => socket.destroy());
        },
    };
}
