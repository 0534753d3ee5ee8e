import { decodeMessage, encodeMessage } from './relayProtocol';
import { isLoopbackHost } from './requestGuards';

const INVALID_MESSAGE_CLOSE_CODE = 1007;

function assertHostAllowed(host, isLoopbackOnly) {
    if (!isLoopbackOnly || isLoopbackHost(host)) {
        return;
    }
    const error = new Error(`host ${host} is not a loopback address, and RELAY_LOOPBACK_ONLY is set`);
    throw Object.assign(error, { code: 'ERR_CONNECTION_FAILED' });
}

async function callMethod(methods, { id, method, args }) {
    try {
        if (!Object.hasOwn(methods, method)) {
            throw new Error(`Unknown socket method: ${method}`);
        }
        return { id, result: await methods[method](...args) };
    } catch ({ code, message }) {
        return { id, error: { code, message } };
    }
}

function serveMethods(webSocket, socket, methods) {
    webSocket.on('message', async (data) => {
        try {
            webSocket.send(encodeMessage(await callMethod(methods, decodeMessage(data))));
        } catch {
            webSocket.close(INVALID_MESSAGE_CLOSE_CODE, 'Invalid relay message');
        }
    });
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', () => socket.close());
}

export function serveTcpSocket(webSocket, { sockets, isLoopbackOnly }) {
    const socket = new sockets.TcpSocket();
    serveMethods(webSocket, socket, {
        connect(options) {
            assertHostAllowed(options.host, isLoopbackOnly);
            return socket.connect(options);
        },
        read: () => socket.read(),
        write: (bytes) => socket.write(bytes),
    });
}

export function serveUdpSocket(webSocket, { sockets, isLoopbackOnly }) {
    const socket = new sockets.UdpSocket();
    serveMethods(webSocket, socket, {
        bind: (port) => socket.bind(port, isLoopbackOnly ? '127.0.0.1' : '0.0.0.0'),
        send(bytes, host, port) {
            assertHostAllowed(host, isLoopbackOnly);
            return socket.send(bytes, host, port);
        },
        receive: () => socket.receive(),
    });
}
