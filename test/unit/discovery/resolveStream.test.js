import { createCameraDiscovery } from '../../../services/discovery/createCameraDiscovery';
import { buildFault, buildTimeResponse } from '../../fixtures/onvif/responses';
import { createVirtualNetwork } from '../../support/virtualNetwork';

const HOUR_MS = 3_600_000;
const HOST = '192.0.2.10';
const LOGIN = { username: 'admin', password: 'secret' };
const WRONG_LOGIN = { username: 'admin', password: 'wrong' };
const PROBED_CAMERA = { host: HOST, rtspPort: 554 };
const ONVIF_CAMERA = { host: HOST, deviceEndpoints: [{ host: HOST, port: 80, useTls: false, path: '/device' }] };
const MAIN_PROFILE = { token: 'main', uri: `rtsp://${HOST}/onvif-main` };
const MAIN_RESULT = { status: 'ok', url: MAIN_PROFILE.uri };

let network;

beforeEach(() => {
    network = createVirtualNetwork();
});

afterEach(() => network.close());

const resolveStream = (...args) => createCameraDiscovery(network.platform).resolveStream(...args);
const countRtspLogins = (camera) => camera.listRequests().filter(({ headers }) => headers.authorization).length;
const countOnvifLogins = (camera) => camera.listRequests().filter(({ hasLogin }) => hasLogin).length;

describe('through ONVIF', () => {
    let rtspCamera;

    beforeEach(async () => {
        rtspCamera = await network.addRtspCamera(HOST, { paths: ['/onvif-main', '/onvif-sub', '/stream1'], ...LOGIN });
    });

    test.each([
        ['logs in with WS-Security', {}],
        ['logs in with HTTP Digest', { authentication: 'httpDigest' }],
        ['uses GetCapabilities where GetServices is missing', { hasGetServices: false }],
        ['stamps the login with a camera clock that is months behind', { clockOffsetMs: -3000 * HOUR_MS }],
        [
            'uses its own clock when the time needs a login',
            { buildTimeResponse: () => buildFault('ter:NotAuthorized') },
        ],
        [
            'uses its own clock when the time lacks UTC',
            { buildTimeResponse: (time) => buildTimeResponse(time + HOUR_MS, 'LocalDateTime') },
        ],
        [
            'retries on its own clock when local time is labelled UTC',
            { buildTimeResponse: (time) => buildTimeResponse(time + 8 * HOUR_MS) },
        ],
        [
            'prefers Media2',
            { profilesByVersion: { 1: [{ token: 'sub', uri: `rtsp://${HOST}/onvif-sub` }], 2: [MAIN_PROFILE] } },
        ],
        ['falls back to a Media1 profile that shows no encoder', { profilesByVersion: { 1: [MAIN_PROFILE], 2: null } }],
        [
            'tries a JPEG profile last',
            {
                profilesByVersion: {
                    1: [{ token: 'still', encoding: 'JPEG', uri: `rtsp://${HOST}/onvif-sub` }, MAIN_PROFILE],
                },
            },
        ],
        [
            'skips a profile whose stream does not exist',
            { profilesByVersion: { 1: [{ token: 'off', uri: `rtsp://${HOST}/off` }, MAIN_PROFILE] } },
        ],
        ['escapes a profile token', { profilesByVersion: { 1: [{ ...MAIN_PROFILE, token: '<a> & "b"' }] } }],
        [
            'removes a login from the stream URI',
            { profilesByVersion: { 1: [{ token: 'main', uri: `rtsp://admin:secret@${HOST}/onvif-main` }] } },
        ],
    ])('%s', async (_description, settings) => {
        await network.addOnvifCamera(HOST, settings);

        expect(await resolveStream(ONVIF_CAMERA, LOGIN)).toEqual(MAIN_RESULT);
    });

    test('asks for the time without a login', async () => {
        const camera = await network.addOnvifCamera(HOST);

        await resolveStream(ONVIF_CAMERA, LOGIN);

        expect(camera.listRequests()[0]).toEqual({ operation: 'GetSystemDateAndTime', hasLogin: false });
    });

    test('substitutes the host that was reached, and keeps port, path and query', async () => {
        const profilesByVersion = { 1: [{ token: 'main', uri: 'rtsp://127.0.0.1:7554/live?channel=1&type=0' }] };
        await network.addOnvifCamera(HOST, { serviceOrigin: 'http://203.0.113.5:8899' });
        await network.addOnvifCamera(HOST, { port: 8899, profilesByVersion });
        await network.addRtspCamera(HOST, { port: 7554, paths: ['/live?channel=1&type=0'] });

        const { url } = await resolveStream(ONVIF_CAMERA, LOGIN);

        expect(url).toBe(`rtsp://${HOST}:7554/live?channel=1&type=0`);
        expect([...network.dialedHosts]).toEqual([HOST]);
    });

    test('asks a probed camera on the usual ONVIF ports before guessing a path', async () => {
        await network.addOnvifCamera(HOST, { port: 2020, serviceOrigin: `http://${HOST}:2020` });

        expect(await resolveStream(PROBED_CAMERA, LOGIN)).toEqual(MAIN_RESULT);
    });

    test('tries the usual paths when ONVIF has an account of its own', async () => {
        await network.addOnvifCamera(HOST, { username: 'onvif' });

        expect(await resolveStream(ONVIF_CAMERA, LOGIN)).toEqual({ status: 'ok', url: `rtsp://${HOST}:554/stream1` });
    });

    test.each([
        [1, 'WS-Security', {}],
        [1, 'HTTP Digest', { authentication: 'httpDigest' }],
        [2, 'a skewed clock', { clockOffsetMs: HOUR_MS }],
    ])('sends a wrong password once to RTSP and at most %i time(s) with %s', async (count, _name, settings) => {
        const camera = await network.addOnvifCamera(HOST, settings);

        expect(await resolveStream(ONVIF_CAMERA, WRONG_LOGIN)).toEqual({ status: 'loginRefused' });
        expect([countOnvifLogins(camera), countRtspLogins(rtspCamera)]).toEqual([count, 1]);
    });
});

describe('by probing', () => {
    const challengeEveryPath = ({ headers }) =>
        headers.authorization === `Basic ${btoa('admin:secret')}`
            ? undefined
            : { statusCode: 401, headers: { 'WWW-Authenticate': 'Basic realm="camera"' } };

    test('ends at the first refused login', async () => {
        const camera = await network.addRtspCamera(HOST, { paths: ['/live0'], interceptRequest: challengeEveryPath });

        expect(await resolveStream(PROBED_CAMERA, WRONG_LOGIN)).toEqual({ status: 'loginRefused' });
        expect(countRtspLogins(camera)).toBe(1);
    });

    test('ends when the camera drops the connection after a login', async () => {
        const interceptRequest = (request, socket) => {
            if (!request.headers.authorization) {
                return challengeEveryPath(request);
            }
            socket.destroy();
            return null;
        };
        const camera = await network.addRtspCamera(HOST, { paths: [], interceptRequest });

        await resolveStream(PROBED_CAMERA, WRONG_LOGIN);

        expect(new Set(camera.listRequests().map(({ url }) => url)).size).toBe(1);
    });

    test('settles the path after the login when every path answers 401', async () => {
        await network.addRtspCamera(HOST, { paths: ['/live0'], interceptRequest: challengeEveryPath });

        expect(await resolveStream(PROBED_CAMERA, LOGIN)).toEqual({ status: 'ok', url: `rtsp://${HOST}:554/live0` });
    });

    test('returns a stream in an unsupported codec when there is no other', async () => {
        const interceptRequest = ({ url }) =>
            url.endsWith('/11') ? { body: 'v=0\r\nm=video 0 RTP/AVP 26\r\n' } : undefined;
        await network.addRtspCamera(HOST, { paths: [], interceptRequest });

        expect(await resolveStream(PROBED_CAMERA)).toEqual({ status: 'ok', url: `rtsp://${HOST}:554/11` });
    });

    test('continues after a server error for an unknown path', async () => {
        const interceptRequest = ({ url }) => (url.endsWith('/11') ? undefined : { statusCode: 500 });
        await network.addRtspCamera(HOST, { paths: ['/11'], interceptRequest });

        expect(await resolveStream(PROBED_CAMERA)).toEqual({ status: 'ok', url: `rtsp://${HOST}:554/11` });
    });

    test('reports notFound when no usual path exists', async () => {
        await network.addRtspCamera(HOST, { paths: ['/custom'] });

        expect(await resolveStream(PROBED_CAMERA, LOGIN)).toEqual({ status: 'notFound' });
    });

    test('reports unreachable when the camera is gone', async () => {
        expect(await resolveStream(PROBED_CAMERA, LOGIN)).toEqual({ status: 'unreachable' });
    });

    test('sends no further request after an abort', async () => {
        const controller = new AbortController();
        const camera = await network.addRtspCamera(HOST, {
            paths: ['/11'],
            interceptRequest: () => controller.abort(),
        });

        await resolveStream(PROBED_CAMERA, LOGIN, { signal: controller.signal });

        expect(camera.listRequests()).toHaveLength(1);
    });
});
