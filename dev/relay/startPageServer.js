import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { WebSocketServer } from 'ws';
import { SOCKET_PATHS, TOKEN_PATH } from './relayProtocol';
import { hasLoopbackHostHeader, hasSameOrigin } from './requestGuards';
import { serveTcpSocket, serveUdpSocket } from './serveSocket';

const MAX_MESSAGE_BYTES = 1024 * 1024;
const SOCKET_HANDLERS = new Map([
    [SOCKET_PATHS.tcp, serveTcpSocket],
    [SOCKET_PATHS.udp, serveUdpSocket],
]);

function isTokenValid(query, expectedToken) {
    const actual = Buffer.from(new URLSearchParams(query).get('token') ?? '');
    const expected = Buffer.from(expectedToken);
    return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function refuseUpgrade(request, socket) {
    socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
}

/**
 * Serves the page and the socket relay from one loopback origin, so that only the page can read the relay's token.
 * `sockets` is `{TcpSocket, UdpSocket}`. Whatever is not for the relay goes to `onRequest` and `onUpgrade`.
 */
export async function startPageServer({ port, sockets, isLoopbackOnly, onRequest, onUpgrade = refuseUpgrade }) {
    const token = randomBytes(24).toString('hex');
    const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });

    const server = http.createServer((request, response) => {
        if (!hasLoopbackHostHeader(request)) {
            response.writeHead(403).end('The Host header must name loopback.');
        } else if (request.url !== TOKEN_PATH) {
            onRequest(request, response);
        } else if (!hasSameOrigin(request)) {
            response.writeHead(403).end('The Origin header must match Host.');
        } else {
            response.writeHead(200, { 'Content-Type': 'text/plain', 'Cache-Control': 'no-store' }).end(token);
        }
    });

    server.on('upgrade', (request, socket, head) => {
        socket.on('error', () => socket.destroy());
        const [pathname, query] = request.url.split('?');
        const serveSocket = SOCKET_HANDLERS.get(pathname);
        if (!hasLoopbackHostHeader(request)) {
            refuseUpgrade(request, socket);
        } else if (!serveSocket) {
            onUpgrade(request, socket, head);
        } else if (!hasSameOrigin(request) || !isTokenValid(query, token)) {
            refuseUpgrade(request, socket);
        } else {
            webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
                serveSocket(webSocket, { sockets, isLoopbackOnly }),
            );
        }
    });

    await once(server.listen(port, '127.0.0.1'), 'listening');
    return {
        port: server.address().port,
        async close() {
            webSocketServer.clients.forEach((webSocket) => webSocket.terminate());
            server.close();
            server.closeAllConnections();
            await once(server, 'close');
        },
    };
}
