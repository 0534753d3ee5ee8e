import { DEMO_STREAMS } from '../../../dev/demo/demoCameras';
import { createCameraDiscoveryStandIn } from '../../../dev/standIns/createCameraDiscoveryStandIn';
import { createCameraDiscovery } from '../../../services/discovery/createCameraDiscovery';
import { buildProbeMatch } from '../../fixtures/onvif/responses';
import { loadBinding } from '../../support/swiftBridge';
import { createVirtualNetwork } from '../../support/virtualNetwork';

const HOST = '192.0.2.10';
const [{ username, password }] = DEMO_STREAMS;

function createOverBinding(platform) {
    return createCameraDiscovery({ ...platform, native: loadBinding('network-camera', platform.native) });
}

describe.each([
    ['the native binding', createOverBinding],
    ['the stand-in', ({ native }) => createCameraDiscoveryStandIn({ networkCamera: native, pagePort: 8081 })],
])('%s', (_name, createDiscovery) => {
    let network;
    let discovery;

    beforeEach(async () => {
        network = createVirtualNetwork();
        network.addProbeResponse(HOST, buildProbeMatch({ urls: [`http://${HOST}/onvif`], scopes: ['name/Porch'] }));
        await network.addOnvifCamera(HOST, { username, password });
        await network.addRtspCamera(HOST, { paths: ['/onvif-main'], username, password });
        discovery = createDiscovery(network.platform);
    });

    afterEach(() => network.close());

    async function discoverFirstCamera(onProgress) {
        const controller = new AbortController();
        const onCamera = jest.fn(() => controller.abort());
        await discovery.discoverCameras({ onCamera, onProgress, signal: controller.signal });
        return onCamera.mock.lastCall[0];
    }

    test('lists a camera with its id, name, host and source', async () => {
        const expected = { id: expect.any(String), name: 'Porch', host: expect.any(String), source: 'onvif' };

        expect(await discoverFirstCamera()).toMatchObject(expected);
    });

    test('ends with a progress of 1', async () => {
        const onProgress = jest.fn();

        await discovery.discoverCameras({ onCamera: jest.fn(), onProgress });

        expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('resolves without completing when aborted', async () => {
        const onProgress = jest.fn();

        await discoverFirstCamera(onProgress);

        expect(onProgress).not.toHaveBeenCalledWith(1);
    });

    test('resolves the right login to a URL that does not contain it', async () => {
        const result = await discovery.resolveStream(await discoverFirstCamera(), { username, password });

        expect(result).toEqual({ status: 'ok', url: expect.stringMatching(/^rtsp:\/\/[^@]+$/) });
    });

    test.each([
        ['a wrong password', { username, password: 'wrong' }],
        ['an empty login', { username: '', password: '' }],
    ])('refuses %s', async (_description, login) => {
        expect(await discovery.resolveStream(await discoverFirstCamera(), login)).toEqual({ status: 'loginRefused' });
    });

    test('reports denied local network access', async () => {
        network.isDenied = true;

        expect(await discovery.requestLocalNetworkAccess()).toBe('denied');
        await expect(discoverFirstCamera()).rejects.toMatchObject({ code: 'ERR_LOCAL_NETWORK_DENIED' });
    });
});
