import { findFreePort } from '../../dev/server/findFreePort';
import { createTemporaryPath, decodeSamples, inspectCamera, listFrameChecksums, serveSource } from './support';

const SECONDS = ['--seconds', '2'];
const MIN_FRAME_COUNT = 5;
const LOGIN = { username: 'viewer', password: 'p@ss^w0rd!' };

function expectConsecutiveFrames(savedChecksums, sourceChecksums) {
    const startIndex = sourceChecksums.indexOf(savedChecksums[0]);
    expect(savedChecksums.length).toBeGreaterThan(MIN_FRAME_COUNT);
    expect(savedChecksums).toEqual(sourceChecksums.slice(startIndex, startIndex + savedChecksums.length));
}

async function expectExactVideo({ url, sourcePath }, codec, args = []) {
    const videoPath = createTemporaryPath(codec);
    const output = await inspectCamera(url, '--save', videoPath, ...SECONDS, ...args);
    expect(output).toEqual({ status: 'ok', video: codec, audio: 'none', firstFrameMs: expect.any(Number) });
    expectConsecutiveFrames(await listFrameChecksums(videoPath, 'v'), await listFrameChecksums(sourcePath, 'v'));
}

describe('saved video decodes to the checksums of the source', () => {
    test.each([
        ['h264', 'h264'],
        ['h264Sliced', 'h264'],
        ['h265', 'h265'],
    ])('for source %s', async (sourceName, codec) => {
        await expectExactVideo(await serveSource(sourceName), codec);
    });

    test.each(['basic', 'digest'])('behind a %s login', async (method) => {
        const server = await serveSource('h264', { login: { ...LOGIN, method } });
        await expectExactVideo(server, 'h264', ['--user', LOGIN.username, '--password', LOGIN.password]);
    });

    test.each(['h264', 'h265'])('for %s from a server that refuses TCP', async (codec) => {
        await expectExactVideo(await serveSource(codec, { transports: ['udp'] }), codec);
    });

    test('over TLS with a self-signed certificate', async () => {
        await expectExactVideo(await serveSource('h264', { tlsPort: await findFreePort() }), 'h264');
    });
});

describe('saved audio decodes to the samples of the source', () => {
    test.each([
        ['pcmu', 'tcp', 'mulaw'],
        ['pcma', 'udp', 'alaw'],
    ])('for %s over %s', async (sourceName, transport, rawFormat) => {
        const { url, sourcePath } = await serveSource(sourceName, { transports: [transport] });
        const audioPath = createTemporaryPath('raw');

        const output = await inspectCamera(url, '--save-audio', audioPath, ...SECONDS);

        const savedSamples = await decodeSamples(audioPath, ['-f', rawFormat, '-ar', '8000']);
        expect(output).toMatchObject({ status: 'ok', audio: 'g711' });
        expect(savedSamples.length).toBeGreaterThan(8000);
        expect((await decodeSamples(sourcePath)).includes(savedSamples)).toBe(true);
    });

    test.each([
        ['aacStereo', 'tcp'],
        ['aacMono', 'udp'],
    ])('for %s over %s', async (sourceName, transport) => {
        const { url, sourcePath } = await serveSource(sourceName, { transports: [transport] });
        const audioPath = createTemporaryPath('aac');

        const output = await inspectCamera(url, '--save-audio', audioPath, ...SECONDS);

        // An AAC frame overlaps its predecessor, which the first saved frame lacks.
        const savedChecksums = (await listFrameChecksums(audioPath, 'a')).slice(1);
        expect(output).toMatchObject({ status: 'ok', audio: 'aac' });
        expectConsecutiveFrames(savedChecksums, await listFrameChecksums(sourcePath, 'a'));
    });
});

describe('without --save', () => {
    test('names the codecs', async () => {
        const { url } = await serveSource('pcma');
        expect(await inspectCamera(url)).toEqual({ status: 'ok', video: 'h264', audio: 'g711' });
    });

    test('reports a wrong password', async () => {
        const { url } = await serveSource('h264', { login: { ...LOGIN, method: 'digest' } });
        const output = await inspectCamera(url, '--user', LOGIN.username, '--password', 'wrong');
        expect(output).toEqual({ status: 'login-refused', video: null, audio: null });
    });

    test('reports an unknown path', async () => {
        const { url } = await serveSource('h264');
        expect(await inspectCamera(`${url}2`)).toMatchObject({ status: 'not-found' });
    });

    test('names an unsupported codec', async () => {
        const { url } = await serveSource('mpeg4');
        expect(await inspectCamera(url)).toMatchObject({ status: 'unsupported', unsupportedCodec: 'MPEG-4' });
    });

    test('reports a closed port', async () => {
        const output = await inspectCamera(`rtsp://127.0.0.1:${await findFreePort()}/live`);
        expect(output).toMatchObject({ status: 'unreachable' });
    });

    test('exits with an error for an address of another scheme', async () => {
        await expect(inspectCamera('http://127.0.0.1/live')).rejects.toThrow('must start with rtsp://');
    });
});
