import { openNodeStream, waitForStatus } from '../../dev/node/nodeStreams';
import { findFreePort } from '../../dev/server/findFreePort';
import { serveSource } from './support';

let stream;

afterEach(() => stream.close());

async function startLiveStream(options) {
    const server = await serveSource('h264', options);
    stream = openNodeStream(server.url);
    await waitForStatus(stream, 'live');
    const statuses = [];
    stream.subscribe(({ status }) => statuses.push(status));
    return { server, statuses };
}

test('a stream recovers by itself after the server is killed and restarted', async () => {
    const { server, statuses } = await startLiveStream();

    await server.kill();
    await waitForStatus(stream, 'unreachable');
    await serveSource('h264', { port: server.port });
    await waitForStatus(stream, 'live');

    expect(statuses).toEqual(['stalled', 'unreachable', 'connecting', 'live']);
});

test.each(['tcp', 'udp'])(
    'a stream over %s stalls while the server is frozen, and then recovers',
    async (transport) => {
        const { server, statuses } = await startLiveStream({ transports: [transport] });

        server.freeze();
        await waitForStatus(stream, 'stalled');
        server.resume();
        await waitForStatus(stream, 'live');

        expect(statuses).toEqual(['stalled', 'live']);
    },
);

test('a server that returns with another certificate is not trusted', async () => {
    const tlsPort = await findFreePort();
    const { server } = await startLiveStream({ tlsPort });
    const firstFingerprint = stream.getState().certificateFingerprint;

    await server.kill();
    await waitForStatus(stream, 'unreachable');
    await serveSource('h264', { tlsPort });
    stream.retry();
    const { certificateFingerprint } = await waitForStatus(stream, 'certificateChanged');

    expect(certificateFingerprint).toMatch(/^[\da-f]{64}$/);
    expect(certificateFingerprint).not.toBe(firstFingerprint);
});
