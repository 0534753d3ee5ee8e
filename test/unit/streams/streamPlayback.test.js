import { concatBytes } from '@noble/hashes/utils.js';

import { IDLE_DISCONNECT_MS } from '../../../services/camera/cameraConnection';
import { createVideoPlayback, DECODE_TIMEOUT_MS, MAX_BUFFERED_FRAMES } from '../../../services/camera/videoPlayback';
import { advanceTime } from '../../support/advanceTime';
import { buildClip, FRAME_INTERVAL_MS } from './support/inMemoryCamera';
import { H264_UNITS } from './support/rtpPackets';
import { CAMERA, createTestCameraStream, getStatus, SpiedVideoDecoder } from './support/testCameraStream';

const getDecoder = (stream) => stream.getState().decoder;
const advanceFrames = (frameCount) => advanceTime(frameCount * FRAME_INTERVAL_MS);
const listDecodes = (stream) =>
    getDecoder(stream).decode.mock.calls.map(([, isKeyframe, shouldDisplay]) => ({ isKeyframe, shouldDisplay }));

test('a playing stream reports its picture and codecs', async () => {
    const stream = await createTestCameraStream().openStream();
    expect(stream.getState()).toMatchObject({
        status: 'live',
        pictureSize: { width: 16, height: 9 },
        videoCodec: 'h264',
        audioCodec: 'g711',
    });
});

test('steady playback notifies no listener', async () => {
    const stream = await createTestCameraStream().openStream();
    const listener = jest.fn();
    stream.subscribe(listener);
    await advanceTime(30_000);
    expect(listener).not.toHaveBeenCalled();
});

describe('sharing', () => {
    test('the handles of a camera share one connection', async () => {
        const { openStream, network } = createTestCameraStream({ maxConnections: 1 });
        const streams = [await openStream(), await openStream({ ...CAMERA, name: 'Renamed' }), await openStream()];
        expect(streams.map(getStatus)).toEqual(['live', 'live', 'live']);
        expect(network.connections).toHaveLength(1);
    });

    test('one playing handle keeps a stream live while another is idle', async () => {
        const { openStream } = createTestCameraStream();
        const stream = await openStream();
        await openStream(CAMERA, 'idle');
        await advanceTime(2 * IDLE_DISCONNECT_MS);
        expect(getStatus(stream)).toBe('live');
    });

    test('replacing the only handle at once keeps the connection', async () => {
        const { openStream, network } = createTestCameraStream();
        (await openStream()).close();
        expect([getStatus(await openStream()), network.connections.length]).toEqual(['live', 1]);
    });

    test('closing the last handle releases the session, socket, decoder and timers', async () => {
        const { openStream, camera, listRequests } = createTestCameraStream();
        const stream = await openStream();
        const decoder = getDecoder(stream);

        stream.close();
        await advanceTime(1);

        expect(listRequests('TEARDOWN')).toHaveLength(1);
        expect(camera.getConnectionCount()).toBe(0);
        expect(decoder.close).toHaveBeenCalledTimes(1);
        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('demand', () => {
    test('an idle handle does not connect', async () => {
        const { openStream, network } = createTestCameraStream();
        expect([getStatus(await openStream(CAMERA, 'idle')), network.connections]).toEqual(['paused', []]);
    });

    test('a stream that becomes idle stops decoding at once', async () => {
        const stream = await createTestCameraStream().openStream();
        stream.setDemand('idle');
        await advanceFrames(20);
        expect([getStatus(stream), listDecodes(stream).length]).toEqual(['paused', 1]);
    });

    test.each([
        ['idle', 0],
        ['buffer', 1],
    ])('demand %s leaves %i connection(s) after the idle delay', async (demand, connectionCount) => {
        const { openStream, camera } = createTestCameraStream();
        (await openStream()).setDemand(demand);
        await advanceTime(IDLE_DISCONNECT_MS);
        expect(camera.getConnectionCount()).toBe(connectionCount);
    });

    test('a buffering stream shows its latest frame without waiting for a keyframe', async () => {
        const stream = await createTestCameraStream().openStream(CAMERA, 'buffer');
        await advanceFrames(12);
        stream.setDemand('play');
        expect(listDecodes(stream)).toEqual([
            { isKeyframe: true, shouldDisplay: false },
            { isKeyframe: false, shouldDisplay: false },
            { isKeyframe: false, shouldDisplay: true },
        ]);
    });

    test('frames beyond the buffer limit are discarded', async () => {
        const { openStream } = createTestCameraStream({ stream: { clipBytes: buildClip(2 * MAX_BUFFERED_FRAMES) } });
        const stream = await openStream(CAMERA, 'buffer');
        await advanceFrames(MAX_BUFFERED_FRAMES + 5);
        stream.setDemand('play');
        expect(listDecodes(stream)).toEqual([]);
    });
});

describe('decoding', () => {
    test('a decoder that is behind skips to the next keyframe', async () => {
        const stream = await createTestCameraStream().openStream();
        getDecoder(stream).decode.mockClear().mockReturnValueOnce(false);
        await advanceFrames(11);
        expect(listDecodes(stream).map(({ isKeyframe }) => isKeyframe)).toEqual([false, true, false]);
    });

    test('a failed decoder loses the live status within 5 s, although frames arrive', async () => {
        const stream = await createTestCameraStream().openStream();
        getDecoder(stream).decode.mockReturnValue(false);
        await advanceTime(4900);
        expect(getStatus(stream)).toBe('stalled');
    });

    test('a codec that never gives a picture is named as unsupported', async () => {
        const stream = await createTestCameraStream().openStream(CAMERA, 'buffer');
        getDecoder(stream).decode.mockReturnValue(false);
        stream.setDemand('play');
        await advanceTime(DECODE_TIMEOUT_MS);
        expect(stream.getState()).toMatchObject({ status: 'unsupported', unsupportedCodec: 'H.264' });
    });

    test('the decoder is configured again only when the resolution changes', async () => {
        const resizedSets = [Uint8Array.of(0x67, 0x42, 0xc0, 0x28, 0x9b), H264_UNITS.parameterSets[1]];
        const clipBytes = concatBytes(buildClip(10), buildClip(10), buildClip(10, resizedSets));
        const stream = await createTestCameraStream({ stream: { clipBytes } }).openStream();
        await advanceFrames(25);
        const configuredSets = getDecoder(stream).configure.mock.calls.map(([{ parameterSets }]) => parameterSets);
        expect(configuredSets).toEqual([H264_UNITS.parameterSets, resizedSets]);
    });

    test.each(['sdp', 'stream'])('parameter sets may be in the %s only', async (parameterSetLocation) => {
        const stream = await createTestCameraStream({ parameterSetLocation }).openStream();
        expect(getDecoder(stream).configure).toHaveBeenCalledWith({
            codec: 'h264',
            parameterSets: H264_UNITS.parameterSets,
        });
    });

    test('leading frames are skipped only after the keyframe at which decoding starts', () => {
        jest.useFakeTimers();
        const decoder = new SpiedVideoDecoder();
        const playback = createVideoPlayback(decoder, { onPicture: jest.fn() });
        const frames = [{ isKeyframe: true }, { isLeading: true }, { isKeyframe: true }, { isLeading: true }];

        playback.setDecoding(true);
        frames.forEach((frame, index) =>
            playback.pushFrame({ ...frame, data: index, parameterSets: H264_UNITS.parameterSets }),
        );

        expect(decoder.decode.mock.calls.map(([data]) => data)).toEqual([0, 2, 3]);
    });

    test('saveFrame saves only a live picture', async () => {
        const { openStream, camera } = createTestCameraStream();
        const stream = await openStream();
        expect(await stream.saveFrame('frame.jpg', 100)).toBe(true);
        camera.freeze();
        await advanceTime(5000);
        expect(await stream.saveFrame('frame.jpg', 100)).toBe(false);
    });
});

describe('audio', () => {
    async function openUnmutedStream(context = createTestCameraStream()) {
        const stream = await context.openStream();
        stream.setMuted(false);
        await advanceFrames(3);
        return { ...context, stream };
    }

    test('a stream starts muted', async () => {
        const { openStream, audioPlayer } = createTestCameraStream();
        await openStream();
        expect(audioPlayer.play).not.toHaveBeenCalled();
    });

    test('an unmuted stream plays its track', async () => {
        const { audioPlayer } = await openUnmutedStream();
        expect(audioPlayer.configure.mock.calls).toEqual([[{ codec: 'pcmu', sampleRate: 8000, channelCount: 1 }]]);
        expect(audioPlayer.play).toHaveBeenCalledTimes(3);
    });

    test('closing the unmuted handle silences a shared stream', async () => {
        const { stream, openStream, audioPlayer } = await openUnmutedStream();
        await openStream();
        stream.close();
        expect(audioPlayer.release).toHaveBeenCalledTimes(1);
    });

    test('a failed audio player leaves the video live', async () => {
        const context = createTestCameraStream();
        context.audioPlayer.configure.mockImplementation(() => {
            throw new Error('Unsupported format');
        });
        const { stream } = await openUnmutedStream(context);
        expect(stream.getState()).toMatchObject({ status: 'live', unsupportedAudioCodec: 'G.711' });
    });
});
