import { createCameraDiscovery } from '../../../services/discovery/createCameraDiscovery';
import { buildProbeMatch } from '../../fixtures/onvif/responses';
import { createVirtualNetwork } from '../../support/virtualNetwork';

const HOST = '192.0.2.10';
const DEVICE_URL = `http://${HOST}/onvif/device_service`;
const VIDEO_SDP = 'v=0\r\nm=video 0 RTP/AVP 96\r\na=rtpmap:96 H264/90000\r\n';

let network;

beforeEach(() => {
    network = createVirtualNetwork();
});

afterEach(() => network.close());

async function listCameras(options) {
    const camerasById = new Map();
    const onCamera = (camera) => camerasById.set(camera.id, camera);
    await createCameraDiscovery(network.platform).discoverCameras({ onCamera, ...options });
    return [...camerasById.values()];
}

test('lists a camera that answers both ONVIF and RTSP once, under its ONVIF name', async () => {
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [DEVICE_URL] }));
    await network.addRtspCamera(HOST, { paths: ['/stream1'] });

    expect(await listCameras()).toMatchObject([{ name: 'Yard Y-100', host: HOST, source: 'onvif' }]);
});

test.each([554, 8554, 88])('finds a camera without ONVIF on port %i', async (port) => {
    await network.addRtspCamera(HOST, { port, paths: ['/cam/realmonitor?channel=1&subtype=0'] });

    expect(await listCameras()).toMatchObject([{ name: 'Network camera', host: HOST, source: 'probe' }]);
});

test('names a probed camera after the brand in its login realm', async () => {
    const headers = { 'WWW-Authenticate': 'Digest realm="AXIS_0123456789AB", nonce="1"' };
    await network.addRtspCamera(HOST, { paths: [], interceptRequest: () => ({ statusCode: 401, headers }) });

    expect(await listCameras()).toMatchObject([{ name: 'Axis' }]);
});

test('lists a camera once although it also answers from its link-local address', async () => {
    const xml = buildProbeMatch({ urls: ['http://169.254.7.7/onvif/device_service', DEVICE_URL] });
    network.addProbeResponse(HOST, xml);
    network.addProbeResponse('169.254.7.7', xml);

    expect(await listCameras()).toMatchObject([{ host: HOST }]);
});

test('prefers the routable address when the link-local one answers first', async () => {
    const xml = buildProbeMatch({ urls: ['http://169.254.7.7/onvif/device_service', DEVICE_URL] });
    network.addProbeResponse('169.254.7.7', xml);
    network.addProbeResponse(HOST, xml);
    await network.addRtspCamera(HOST, { paths: ['/stream1'] });

    expect(await listCameras()).toMatchObject([{ host: HOST, source: 'onvif' }]);
});

test('lists two cameras whose firmware gives them the same device id', async () => {
    for (const host of [HOST, '192.0.2.11']) {
        network.addProbeResponse(host, buildProbeMatch({ deviceId: 'urn:uuid:0', urls: [`http://${host}/onvif`] }));
    }

    expect(await listCameras()).toHaveLength(2);
});

test('lists each ONVIF device of a bridge', async () => {
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [`http://${HOST}:8001/onvif`] }));
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [`http://${HOST}:8002/onvif`] }));

    expect(await listCameras()).toHaveLength(2);
});

test.each([
    ['answers OPTIONS but knows no path', () => undefined],
    ['answers every request with an empty 200', () => ({})],
    ['describes audio only', () => ({ body: 'v=0\r\nm=audio 0 RTP/AVP 0\r\n' })],
    ['speaks HTTP', () => 'HTTP/1.1 401 Unauthorized\r\nWWW-Authenticate: Basic realm="router"\r\n\r\n'],
])('does not list a server that %s', async (_description, interceptRequest) => {
    await network.addRtspCamera(HOST, { paths: [], interceptRequest });

    expect(await listCameras()).toEqual([]);
});

test('lists one stream for a camera that accepts every path', async () => {
    await network.addRtspCamera(HOST, { paths: [], interceptRequest: () => ({ body: VIDEO_SDP }) });

    expect(await listCameras()).toHaveLength(1);
});

test('marks a camera that answers 401 as needing a login', async () => {
    await network.addRtspCamera(HOST, { paths: ['/stream1'], username: 'admin', password: 'admin' });

    expect(await listCameras()).toMatchObject([{ host: HOST, needsLogin: true }]);
});

test('guesses no password', async () => {
    const camera = await network.addRtspCamera(HOST, { paths: ['/stream1'], username: 'admin', password: 'admin' });

    await listCameras();

    expect(new Set(camera.listRequests().map(({ headers }) => headers.authorization))).toEqual(new Set([undefined]));
});

test('finds an ONVIF camera by unicast when multicast is not permitted', async () => {
    network.allowsMulticast = false;
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [DEVICE_URL] }));

    expect(await listCameras()).toMatchObject([{ host: HOST, source: 'onvif' }]);
});

test('reports a denied permission instead of an empty list', async () => {
    network.isDenied = true;

    await expect(listCameras()).rejects.toMatchObject({ code: 'ERR_LOCAL_NETWORK_DENIED' });
    expect(network.openSockets.size).toBe(0);
});

test('checks the permission again on each request', async () => {
    const { requestLocalNetworkAccess } = createCameraDiscovery(network.platform);
    network.isDenied = true;
    expect(await requestLocalNetworkAccess()).toBe('denied');

    network.isDenied = false;

    expect(await requestLocalNetworkAccess()).toBe('granted');
});

test('keeps listening after a malformed datagram', async () => {
    network.addProbeResponse('192.0.2.9', '<Envelope><Body>');
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [DEVICE_URL] }));

    expect(await listCameras()).toMatchObject([{ host: HOST }]);
});

test('reports progress that rises to 1', async () => {
    const values = [];

    await listCameras({ onProgress: (value) => values.push(value) });

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect([values[0] < 1, values.at(-1)]).toEqual([true, 1]);
});

test('an abort ends the callbacks and closes every socket', async () => {
    network.addProbeResponse(HOST, buildProbeMatch({ urls: [DEVICE_URL] }));
    await network.addRtspCamera('192.0.2.11', { paths: ['/stream1'] });
    const controller = new AbortController();
    const onCamera = jest.fn(() => controller.abort());

    await listCameras({ onCamera, signal: controller.signal });

    expect(onCamera).toHaveBeenCalledTimes(1);
    expect(network.openSockets.size).toBe(0);
});
