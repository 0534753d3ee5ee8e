import { advanceTime } from '../../support/advanceTime';
import { CAMERA_URL } from './support/inMemoryCamera';
import { buildFragments, buildRtpPacket, H264_UNITS } from './support/rtpPackets';
import { CAMERA, createTestCameraStream, getStatus } from './support/testCameraStream';

const interceptMethod = (method, getReply) => (request, socket) =>
    request.method === method ? getReply(request, socket) : undefined;

describe('negotiation', () => {
    test('video plays when the audio track is refused', async () => {
        const interceptRequest = ({ url }) => (url.endsWith('audio') ? { statusCode: 500 } : undefined);
        expect(getStatus(await createTestCameraStream({ interceptRequest }).openStream())).toBe('live');
    });

    test('the camera may choose other interleaved channels', async () => {
        const interceptRequest = interceptMethod('SETUP', ({ url, headers }) => {
            if (url.endsWith('video')) {
                headers.transport = 'RTP/AVP/TCP;unicast;interleaved=6-7';
            }
        });
        expect(getStatus(await createTestCameraStream({ interceptRequest }).openStream())).toBe('live');
    });

    test('a request from the camera is answered', async () => {
        const interceptRequest = interceptMethod('PLAY', (_request, socket) => {
            socket.write('OPTIONS * RTSP/1.0\r\nCSeq: 41\r\n\r\n');
        });
        const { openStream, network } = createTestCameraStream({ interceptRequest });
        await openStream();
        expect(Buffer.concat(network.writes).toString()).toContain('RTSP/1.0 200 OK\r\nCSeq: 41\r\n');
    });
});

describe('a camera that refuses TCP', () => {
    const UDP_ANSWER = { headers: { Session: 'udp', Transport: 'RTP/AVP;unicast;server_port=6970-6971' } };

    async function openUdpStream({ refuseTcp = () => ({ statusCode: 461 }), url = CAMERA_URL } = {}) {
        function interceptRequest({ method, headers }, socket) {
            if (method === 'DESCRIBE') {
                return undefined;
            }
            return headers.transport?.includes('TCP') ? refuseTcp(socket) : UDP_ANSWER;
        }
        const context = createTestCameraStream({ interceptRequest });
        const stream = await context.openStream({ ...CAMERA, url });

        function sendReorderedKeyframe(host) {
            const [first, second, third] = buildFragments('h264', H264_UNITS.keyframe, 1200).map(
                (payload, sequenceNumber) => ({
                    host,
                    data: buildRtpPacket({ payload, sequenceNumber }),
                }),
            );
            context.network.udpSockets.find(({ port }) => port === 50_000).queue.putItem([first, third, second]);
            return advanceTime(1);
        }
        return { ...context, stream, sendReorderedKeyframe };
    }

    test.each([
        ['status code 461', () => ({ statusCode: 461 })],
        ['a UDP answer', () => UDP_ANSWER],
        ['a disconnection', (socket) => socket.destroy()],
    ])('with %s plays over UDP', async (_name, refuseTcp) => {
        const { stream, sendReorderedKeyframe } = await openUdpStream({ refuseTcp });
        await sendReorderedKeyframe('127.0.0.1');
        expect(getStatus(stream)).toBe('live');
    });

    test('is offered an even port and its successor', async () => {
        const { listRequests } = await openUdpStream();
        expect(listRequests('SETUP')[1].headers.transport).toBe('RTP/AVP;unicast;client_port=50000-50001');
    });

    test('is the only accepted sender', async () => {
        const { stream, sendReorderedKeyframe } = await openUdpStream();
        await sendReorderedKeyframe('127.0.0.2');
        expect(getStatus(stream)).toBe('connecting');
    });

    test('leaves no UDP socket open after close', async () => {
        const { stream, network } = await openUdpStream();
        stream.close();
        await advanceTime(1);
        expect(network.udpSockets.map(({ isOpen }) => isOpen)).toEqual([false, false, false, false]);
    });

    test('is not offered UDP for an rtsps URL', async () => {
        const { stream, network } = await openUdpStream({ url: 'rtsps://127.0.0.1/live' });
        expect([getStatus(stream), network.udpSockets]).toEqual(['unreachable', []]);
    });
});

describe('keep-alive', () => {
    async function listKeepAlives(options, durationMs) {
        const { openStream, camera } = createTestCameraStream(options);
        await openStream();
        const handshakeLength = camera.listRequests().length;
        await advanceTime(durationMs);
        return camera
            .listRequests()
            .slice(handshakeLength)
            .map(({ method }) => method);
    }

    /** Holds each keep-alive response for `delayMs`, as a queue of video ahead of it would. */
    function delayKeepAlives(delayMs) {
        return interceptMethod('OPTIONS', ({ headers }, socket) => {
            setTimeout(() => socket.write(`RTSP/1.0 200 OK\r\nCSeq: ${headers.cseq}\r\n\r\n`), delayMs);
            return null;
        });
    }

    test('uses GET_PARAMETER within the session timeout once the camera lists it', async () => {
        expect(await listKeepAlives({ sessionTimeoutSec: 6 }, 5000)).toEqual(['OPTIONS', 'GET_PARAMETER']);
    });

    test('returns to OPTIONS when GET_PARAMETER is rejected', async () => {
        const interceptRequest = interceptMethod('GET_PARAMETER', () => ({ statusCode: 451 }));
        expect(await listKeepAlives({ interceptRequest }, 40_000)).toEqual([
            'OPTIONS',
            'GET_PARAMETER',
            'OPTIONS',
            'OPTIONS',
        ]);
    });

    test('sends an RTCP receiver report on the odd channel of each track', async () => {
        const { openStream, network } = createTestCameraStream();
        await openStream();
        await advanceTime(10_000);
        const packets = network.writes.filter((bytes) => bytes[0] === 0x24);
        expect(packets.map((bytes) => ({ channel: bytes[1], type: bytes[5] }))).toEqual([
            { channel: 1, type: 201 },
            { channel: 3, type: 201 },
        ]);
    });

    test('may go unanswered while video arrives', async () => {
        const { openStream, network } = createTestCameraStream({
            interceptRequest: interceptMethod('OPTIONS', () => null),
        });
        const stream = await openStream();
        await advanceTime(200_000);
        expect([getStatus(stream), network.connections.length]).toEqual(['live', 1]);
    });

    test.each([
        [1000, 1],
        [3000, 2],
    ])('with a backlog of %i ms leads to %i connection(s)', async (delayMs, connectionCount) => {
        const { openStream, network } = createTestCameraStream({ interceptRequest: delayKeepAlives(delayMs) });
        await openStream();
        await advanceTime(25_000);
        expect(network.connections).toHaveLength(connectionCount);
    });
});
