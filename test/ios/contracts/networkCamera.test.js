import { createNetworkCameraStandIn } from '../../../dev/standIns/networkCamera/createNetworkCameraStandIn';
import { loadBinding } from '../../support/swiftBridge';
import { readSwiftDefinition } from '../../support/swiftDefinition';

const { classes } = readSwiftDefinition('network-camera');

const createStandIn = (query = '') => createNetworkCameraStandIn({ query: new URLSearchParams(query) });

beforeAll(() => {
    global.AudioContext = jest.fn();
});

describe('the stand-in', () => {
    const buffer = new ArrayBuffer(4);

    test.each(Object.keys(classes))('has every method that Swift declares for %s', (className) => {
        const StandInClass = createStandIn()[className];
        const instance = new StandInClass();

        expect(Object.keys(classes[className].functions).filter((name) => !instance[name])).toEqual([]);
    });

    test('refuses audio with more than two channels', () => {
        const { AudioPlayer } = createStandIn();
        const format = { codec: 'aac', sampleRate: 48_000, channelCount: 6 };

        expect(() => new AudioPlayer().configure(format)).toThrow('Unsupported audio format');
    });

    test("has exactly the native module's members, besides its controls", () => {
        const { controls, debugActions, ...members } = createStandIn();

        expect(Object.keys(members).sort()).toEqual(Object.keys(loadBinding('network-camera', members)).sort());
    });

    test.each([
        ['write', ({ TcpSocket }) => new TcpSocket().write(buffer)],
        ['send', ({ UdpSocket }) => new UdpSocket().send(buffer, '127.0.0.1', 9)],
        ['configure', ({ VideoDecoder }) => new VideoDecoder().configure({ codec: 'h264', parameterSets: [buffer] })],
        ['decode', ({ VideoDecoder }) => new VideoDecoder().decode(buffer, true, true)],
        ['play', ({ AudioPlayer }) => new AudioPlayer().play(buffer)],
    ])('refuses an ArrayBuffer in %s', async (_methodName, callMethod) => {
        await expect(async () => callMethod(createStandIn())).rejects.toThrow('must be a Uint8Array');
    });

    test('refuses a decoder that was closed', () => {
        const { VideoDecoder } = createStandIn();
        const decoder = new VideoDecoder();

        decoder.close();

        expect(() => decoder.decode(new Uint8Array(4), true, true)).toThrow('after close()');
    });

    test('refuses to connect when local network access is denied', async () => {
        const { TcpSocket } = createStandIn('localNetwork=denied');

        await expect(new TcpSocket().connect({})).rejects.toMatchObject({ code: 'ERR_LOCAL_NETWORK_DENIED' });
    });
});
