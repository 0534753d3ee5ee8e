import fc from 'fast-check';

import { createAudioDepacketizer } from '../../../services/rtsp/codecs/audioDepacketizer';

const AAC_TRACK = { codec: 'aac', headerLayout: { sizeBits: 13, indexBits: 3, indexDeltaBits: 3 } };
const LATM_TRACK = { codec: 'aac', isLatm: true };

const buildAacPayload = (sizes, data) => [
    0,
    16 * sizes.length,
    ...sizes.flatMap((size) => [size >> 5, size << 3]),
    ...data,
];

/** Sends each array of payloads with a marker on the last. */
function depacketizeAudio(track, ...payloadGroups) {
    const frames = [];
    const { readPayload } = createAudioDepacketizer(track, (frame) => frames.push([...frame]));
    for (const payloads of payloadGroups) {
        payloads.forEach((payload, index) =>
            readPayload(Uint8Array.from(payload), 0, payload.length, 0, index === payloads.length - 1),
        );
    }
    return frames;
}

test('G.711 samples pass unchanged', () => {
    expect(depacketizeAudio({ codec: 'pcma' }, [[1, 2, 3]])).toEqual([[1, 2, 3]]);
});

test('an AAC packet is split into its frames', () => {
    expect(depacketizeAudio(AAC_TRACK, [buildAacPayload([2, 1], [1, 2, 3])])).toEqual([[1, 2], [3]]);
});

test('a fragmented AAC frame is joined', () => {
    expect(depacketizeAudio(AAC_TRACK, [buildAacPayload([3], [1, 2]), buildAacPayload([3], [3])])).toEqual([[1, 2, 3]]);
});

test('an ADTS header is removed', () => {
    expect(depacketizeAudio(AAC_TRACK, [buildAacPayload([9], [0xff, 0xf1, 0, 0, 0, 0, 0, 1, 2])])).toEqual([[1, 2]]);
});

test('a fragmented LATM frame with a two-byte length is joined', () => {
    const frame = Array(300).fill(7);
    expect(depacketizeAudio(LATM_TRACK, [[255, 45, ...frame.slice(0, 100)], frame.slice(100)])).toEqual([frame]);
});

test.each([
    ['AAC', AAC_TRACK, buildAacPayload([2], [1, 2])],
    ['LATM', LATM_TRACK, [2, 1, 2]],
])('%s recovers from random payloads', (_name, track, validPayload) => {
    fc.assert(
        fc.property(fc.array(fc.uint8Array({ minLength: 1 })), (payloads) => {
            expect(depacketizeAudio(track, payloads, [validPayload], [validPayload]).at(-1)).toEqual([1, 2]);
        }),
    );
});
