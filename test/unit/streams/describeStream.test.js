import fc from 'fast-check';

import { describeStream } from '../../../services/rtsp/describeStream';
import { CAMERA_URL, createInMemoryCamera } from './support/inMemoryCamera';

const LOGIN = { username: 'admin', password: 'p@ss^wörd!' };
const SDP = 'v=0\r\nm=video 0 RTP/AVP 96\r\na=rtpmap:96 H265/90000\r\n';

const createChallenge = (parameters) => ({ statusCode: 401, headers: { 'WWW-Authenticate': `Digest ${parameters}` } });

async function describeCamera(cameraOptions, target) {
    const { platform, ...controls } = createInMemoryCamera(cameraOptions);
    return { ...controls, result: await describeStream(platform, { url: CAMERA_URL, ...target }) };
}

test('a stream is described by its codecs', async () => {
    expect((await describeCamera()).result).toMatchObject({ status: 'ok', videoCodec: 'h264', audioCodec: 'g711' });
});

test('the connection is closed before the result is returned', async () => {
    expect((await describeCamera()).camera.getConnectionCount()).toBe(0);
});

describe('login', () => {
    test.each([
        { authSchemes: ['Basic'] },
        { authSchemes: ['MD5'] },
        { authSchemes: ['MD5'], offersQop: true },
        { authSchemes: ['SHA-256'] },
        { authSchemes: ['SHA-256'], offersQop: true },
    ])('a password with special characters is accepted by %j', async (settings) => {
        expect((await describeCamera({ stream: LOGIN, ...settings }, LOGIN)).result.status).toBe('ok');
    });

    test('a user name with an empty password is authenticated', async () => {
        const login = { username: 'admin', password: '' };
        expect((await describeCamera({ stream: login }, login)).result.status).toBe('ok');
    });

    test('Digest is preferred to a Basic challenge on an earlier line', async () => {
        const { listRequests } = await describeCamera({ stream: LOGIN, authSchemes: ['Basic', 'MD5'] }, LOGIN);
        expect(listRequests('DESCRIBE').map(({ headers }) => headers.authorization?.split(' ')[0])).toEqual([
            undefined,
            'Digest',
        ]);
    });

    test('nothing is guessed when no login is given', async () => {
        const { result, countLogins } = await describeCamera({ stream: LOGIN });
        expect([result.status, countLogins()]).toEqual(['passwordNeeded', 0]);
    });

    test('a wrong password is sent once, even if each refusal has a new nonce', async () => {
        const interceptRequest = ({ headers }) => createChallenge(`nonce="${headers.cseq}"`);
        const { result, countLogins } = await describeCamera({ interceptRequest }, LOGIN);
        expect([result.status, countLogins()]).toEqual(['loginRefused', 1]);
    });

    test('a stale nonce is answered once more', async () => {
        const interceptRequest = ({ headers }) => createChallenge(`nonce="${headers.cseq}", stale=TRUE`);
        expect((await describeCamera({ interceptRequest }, LOGIN)).countLogins()).toBe(2);
    });

    test('a camera that disconnects after its challenge is answered on a new connection', async () => {
        const interceptRequest = jest.fn().mockImplementationOnce((_request, socket) => {
            socket.write('RTSP/1.0 401 Unauthorized\r\nWWW-Authenticate: Digest nonce="first"\r\n\r\n');
            socket.destroy();
        });
        expect((await describeCamera({ stream: LOGIN, interceptRequest }, LOGIN)).result.status).toBe('ok');
    });

    test('the password replaces the placeholder in the path', async () => {
        const target = { url: `${CAMERA_URL}?pwd={password}`, password: 'secret' };
        expect((await describeCamera({ stream: { path: '/live?pwd=secret' } }, target)).result.status).toBe('ok');
    });

    test('a password that the camera echoes is absent from the result', async () => {
        const target = { url: `${CAMERA_URL}?pwd={password}`, password: 'secret' };
        const { result } = await describeCamera(
            { interceptRequest: ({ url }) => `RTSP/1.0 404 ${url}\r\n\r\n` },
            target,
        );
        expect(JSON.stringify(result)).not.toContain('secret');
    });
});

describe('redirects', () => {
    const redirectOnce = (Location) => jest.fn().mockReturnValueOnce({ statusCode: 302, headers: { Location } });

    test('a redirect within the endpoint keeps the login', async () => {
        const interceptRequest = redirectOnce('/moved');
        const { result } = await describeCamera({ stream: { ...LOGIN, path: '/moved' }, interceptRequest }, LOGIN);
        expect(result.status).toBe('ok');
    });

    test('another endpoint does not receive the login', async () => {
        const interceptRequest = redirectOnce('rtsp://127.0.0.2:8554/live');
        const { result, countLogins } = await describeCamera({ stream: LOGIN, interceptRequest }, LOGIN);
        expect([result.status, countLogins()]).toEqual(['loginRefused', 0]);
    });

    test('a redirect away from TLS is not followed', async () => {
        const { network } = await describeCamera(
            { interceptRequest: redirectOnce(CAMERA_URL) },
            { url: 'rtsps://127.0.0.1/live' },
        );
        expect(network.connections).toMatchObject([{ useTls: true, port: 322 }]);
    });

    test('a redirect loop ends', async () => {
        const { result } = await describeCamera({
            interceptRequest: ({ url }) => ({ statusCode: 301, headers: { Location: url } }),
        });
        expect(result.status).toBe('unreachable');
    });
});

describe('responses', () => {
    test.each([
        [200, 'notFound'],
        [400, 'notFound'],
        [403, 'loginRefused'],
        [404, 'notFound'],
        [453, 'busy'],
        [500, 'unreachable'],
    ])('status code %i without a body gives %s', async (statusCode, status) => {
        expect((await describeCamera({ interceptRequest: () => ({ statusCode }) })).result.status).toBe(status);
    });

    test('a wrong CSeq is accepted', async () => {
        const { result } = await describeCamera({ interceptRequest: () => ({ headers: { CSeq: 77 }, body: SDP }) });
        expect(result.videoCodec).toBe('h265');
    });

    test('an HTTP server is not an RTSP server', async () => {
        const { result } = await describeCamera({ interceptRequest: () => 'HTTP/1.1 400 Bad Request\r\n\r\n' });
        expect(result).toMatchObject({ status: 'unreachable', isRtspServer: false });
    });

    test('a response that is cut anywhere gives an error', async () => {
        const response = `RTSP/1.0 200 OK\r\nContent-Length: ${SDP.length}\r\n\r\n${SDP}`;
        await fc.assert(
            fc.asyncProperty(fc.nat(response.length - 1), async (length) => {
                function interceptRequest(_request, socket) {
                    socket.write(response.slice(0, length));
                    socket.destroy();
                }
                expect((await describeCamera({ interceptRequest })).result.errorMessage).toBe(
                    'The camera closed the connection',
                );
            }),
        );
    });
});

describe('a silent camera', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('is unreachable within 10 s', async () => {
        const pendingResult = describeCamera({ interceptRequest: () => null });
        await jest.advanceTimersByTimeAsync(9500);
        expect((await pendingResult).result.status).toBe('unreachable');
    });

    test('is disconnected by an abort', async () => {
        const controller = new AbortController();
        const pendingResult = describeCamera({ interceptRequest: () => null }, { signal: controller.signal });
        controller.abort();
        expect((await pendingResult).camera.getConnectionCount()).toBe(0);
    });
});
