import { createNetworkCameraStandIn } from '../../../dev/standIns/networkCamera/createNetworkCameraStandIn';
import networkCameraModule from '../../../modules/network-camera';

// The native module is built from the names that the Swift definition declares.
jest.mock('expo', () => {
    const source = require('node:fs').readFileSync('modules/network-camera/ios/NetworkCameraModule.swift', 'utf8');
    const [moduleSource, ...classSources] = source.split('Class("');
    const createFunctions = (text) =>
        Object.fromEntries(Array.from(text.matchAll(/Function\("(\w+)"/g), (match) => [match[1], jest.fn()]));
    const nativeModule = createFunctions(moduleSource);
    for (const text of classSources) {
        const sharedObject = { addListener: jest.fn(), release: jest.fn(), ...createFunctions(text) };
        nativeModule[text.split('"')[0]] = jest.fn(() => sharedObject);
    }
    return { requireNativeModule: () => nativeModule, requireNativeView: () => () => null };
});

const CLASS_METHODS = {
    TcpSocket: ['connect', 'read', 'write', 'close'],
    UdpSocket: ['bind', 'send', 'receive', 'close'],
    VideoDecoder: ['configure', 'decode', 'saveFrame', 'addListener', 'release'],
    AudioPlayer: ['configure', 'play', 'release'],
};

const createStandIn = (query = '') => createNetworkCameraStandIn({ query: new URLSearchParams(query) });

beforeAll(() => {
    global.AudioContext = jest.fn();
});

describe.each([
    ['the native module', () => networkCameraModule],
    ['the stand-in', createStandIn],
])('%s', (_name, createNative) => {
    test.each(Object.entries(CLASS_METHODS))('has every method of %s', (className, methodNames) => {
        const NativeClass = createNative()[className];
        const instance = new NativeClass();

        expect(methodNames.filter((name) => typeof instance[name] !== 'function')).toEqual([]);
    });
});

describe('the stand-in', () => {
    const buffer = new ArrayBuffer(4);

    test("has exactly the native module's members, besides its controls", () => {
        const { controls, debugActions, ...members } = createStandIn();

        expect(Object.keys(members).sort()).toEqual(Object.keys(networkCameraModule).sort());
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

    test('refuses a decoder that was released', () => {
        const { VideoDecoder } = createStandIn();
        const decoder = new VideoDecoder();

        decoder.release();

        expect(() => decoder.decode(new Uint8Array(4), true, true)).toThrow('after release()');
    });

    test('refuses to connect when local network access is denied', async () => {
        const { TcpSocket } = createStandIn('localNetwork=denied');

        await expect(new TcpSocket().connect({})).rejects.toMatchObject({ code: 'ERR_LOCAL_NETWORK_DENIED' });
    });
});
