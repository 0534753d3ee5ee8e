import dgram from 'node:dgram';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { text } from 'node:stream/consumers';

import { WebSocket } from 'ws';

import { TcpSocket, UdpSocket } from '../../../dev/node/nodeSockets';
import { decodeMessage, encodeMessage, SOCKET_PATHS, TOKEN_PATH } from '../../../dev/relay/relayProtocol';
import { startPageServer } from '../../../dev/relay/startPageServer';

const LOOPBACK = '127.0.0.1';
const BYTES = Uint8Array.of(0, 255, 7);

const closeables = [];

afterEach(() => Promise.all(closeables.splice(0).map((closeable) => closeable.close())));

async function startRelay({ sockets = { TcpSocket, UdpSocket }, isLoopbackOnly = true } = {}) {
    const server = await startPageServer({
        port: 0,
        sockets,
        isLoopbackOnly,
        onRequest: (_, response) => response.end(),
    });
    closeables.push(server);
    const { port } = server;
    const origin = `http://${LOOPBACK}:${port}`;

    async function requestToken(headers = { origin }) {
        const [response] = await once(http.request(origin + TOKEN_PATH, { method: 'POST', headers }).end(), 'response');
        return { statusCode: response.statusCode, body: await text(response) };
    }
    const validToken = (await requestToken()).body;

    async function openSocket({ protocol = 'tcp', token = validToken, headers = { origin } } = {}) {
        const webSocket = new WebSocket(`ws://${LOOPBACK}:${port}${SOCKET_PATHS[protocol]}?token=${token}`, {
            headers,
        });
        await once(webSocket, 'open');
        return webSocket;
    }

    return { port, token: validToken, requestToken, openSocket };
}

async function callMethod(webSocket, method, ...args) {
    webSocket.send(encodeMessage({ id: 1, method, args }));
    const [data] = await once(webSocket, 'message');
    return decodeMessage(data);
}

async function connectToEchoServer() {
    const server = net.createServer((socket) => socket.pipe(socket)).listen(0, LOOPBACK);
    closeables.push(server);
    await once(server, 'listening');
    const webSocket = await (await startRelay()).openSocket();
    const options = { host: LOOPBACK, port: server.address().port, timeoutMs: 10_000 };
    const [[serverSocket]] = await Promise.all([once(server, 'connection'), callMethod(webSocket, 'connect', options)]);
    return { webSocket, serverSocket };
}

test('relays TCP in both directions', async () => {
    const { webSocket } = await connectToEchoServer();

    await callMethod(webSocket, 'write', BYTES);

    expect((await callMethod(webSocket, 'read')).result).toEqual(BYTES);
});

test('closes the TCP connection with the WebSocket', async () => {
    const { webSocket, serverSocket } = await connectToEchoServer();

    webSocket.close();

    expect(await once(serverSocket, 'close')).toEqual([false]);
});

test('relays UDP in both directions', async () => {
    const server = dgram.createSocket('udp4', (data, sender) => server.send(data, sender.port, LOOPBACK));
    closeables.push(server);
    await once(server.bind(0, LOOPBACK), 'listening');
    const { port } = server.address();
    const webSocket = await (await startRelay()).openSocket({ protocol: 'udp' });
    await callMethod(webSocket, 'bind', 0);

    await callMethod(webSocket, 'send', BYTES, LOOPBACK, port);

    expect((await callMethod(webSocket, 'receive')).result).toEqual([{ data: BYTES, host: LOOPBACK, port }]);
});

test('closes a WebSocket that sends a malformed message', async () => {
    const webSocket = await (await startRelay()).openSocket();

    webSocket.send('?');

    expect((await once(webSocket, 'close'))[0]).toBe(1007);
});

describe.each([
    ['another Origin', () => ({ origin: 'http://site.example' })],
    ['the Origin of another local port', (port) => ({ origin: `http://${LOOPBACK}:${port + 1}` })],
    ['no Origin', () => ({})],
    ['a rebound Host', (port) => ({ host: `site.example:${port}`, origin: `http://site.example:${port}` })],
])('with %s', (_description, buildHeaders) => {
    test('refuses the token', async () => {
        const { port, requestToken } = await startRelay();

        expect((await requestToken(buildHeaders(port))).statusCode).toBe(403);
    });

    test('refuses a socket', async () => {
        const { port, openSocket } = await startRelay();

        await expect(openSocket({ headers: buildHeaders(port) })).rejects.toThrow('403');
    });
});

test('refuses a socket without a token', async () => {
    await expect((await startRelay()).openSocket({ token: '' })).rejects.toThrow('403');
});

test('refuses the token of another run', async () => {
    const { token } = await startRelay();

    await expect((await startRelay()).openSocket({ token })).rejects.toThrow('403');
});

describe('destinations', () => {
    // These sockets only record the call, so a broken guard still sends nothing.
    async function isDialed(protocol, host, isLoopbackOnly) {
        const dial = jest.fn();
        const RecordingSocket = jest.fn(() => ({ connect: dial, send: dial, close() {} }));
        const sockets = { TcpSocket: RecordingSocket, UdpSocket: RecordingSocket };
        const webSocket = await (await startRelay({ sockets, isLoopbackOnly })).openSocket({ protocol });
        if (protocol === 'tcp') {
            await callMethod(webSocket, 'connect', { host, port: 554 });
        } else {
            await callMethod(webSocket, 'send', BYTES, host, 554);
        }
        return dial.mock.calls.length > 0;
    }

    test.each([
        ['tcp', '192.0.2.10', false],
        ['tcp', '127.0.0.1.site.example', false],
        ['tcp', '::ffff:192.0.2.10', false],
        ['udp', '192.0.2.10', false],
        ['tcp', 'localhost', true],
        ['tcp', '::1', true],
    ])('when loopback-only, %s to %s is dialed: %s', async (protocol, host, expected) => {
        expect(await isDialed(protocol, host, true)).toBe(expected);
    });

    test('otherwise any host is dialed', async () => {
        expect(await isDialed('tcp', '192.0.2.10', false)).toBe(true);
    });
});
