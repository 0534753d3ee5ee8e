import fc from 'fast-check';

import { MAX_FRAME_BYTES, MAX_FRAME_NAL_UNITS } from '../../../services/rtsp/codecs/frameAssembler';
import { createVideoDepacketizer } from '../../../services/rtsp/codecs/videoDepacketizer';
import { createRtpReader } from '../../../services/rtsp/rtpReader';
import {
    buildAggregation,
    buildFragments,
    buildRtpPacket,
    H264_UNITS,
    H265_UNITS,
    joinAnnexB,
    joinLengthPrefixed,
} from './support/rtpPackets';

const UNITS = { h264: H264_UNITS, h265: H265_UNITS };
const LOST = null;

/** Sends each array of payloads with its own timestamp and, unless `hasMarker` is given, a marker on the last. */
function depacketizeVideo(
    payloadGroups,
    { codec = 'h264', parameterSets = UNITS[codec].parameterSets, hasMarker } = {},
) {
    const frames = [];
    const readPacket = createRtpReader(
        96,
        createVideoDepacketizer({ codec, parameterSets }, (frame) => frames.push(frame)),
    );
    let sequenceNumber = 0xfffd;
    payloadGroups.forEach((payloads, timestamp) =>
        payloads.forEach((payload, index) => {
            sequenceNumber += 1;
            if (payload === LOST) {
                return;
            }
            const isLast = index === payloads.length - 1;
            const packet = buildRtpPacket({ payload, sequenceNumber, timestamp, hasMarker: hasMarker ?? isLast });
            readPacket(packet, 0, packet.length);
        }),
    );
    return frames;
}

const listData = (frames) => frames.map(({ data }) => data);
const listKeyframeFlags = (frames) => frames.map(({ isKeyframe }) => isKeyframe);

describe.each(['h264', 'h265'])('%s', (codec) => {
    const { parameterSets, keyframe, delta } = UNITS[codec];

    test('a NAL unit is restored from fragments of any length', () => {
        fc.assert(
            fc.property(fc.integer({ min: 20, max: 4000 }), (length) => {
                const frames = depacketizeVideo([buildFragments(codec, keyframe, length)], { codec });
                expect(Buffer.compare(frames[0].data, joinLengthPrefixed(keyframe))).toBe(0);
            }),
        );
    });

    test('aggregated parameter sets are separated from the frame', () => {
        const frames = depacketizeVideo([[buildAggregation(codec, parameterSets), keyframe]], {
            codec,
            parameterSets: [],
        });
        expect(frames).toMatchObject([{ parameterSets, data: joinLengthPrefixed(keyframe) }]);
    });

    test('output starts at the first keyframe', () => {
        expect(listKeyframeFlags(depacketizeVideo([[delta], [keyframe], [delta]], { codec }))).toEqual([true, false]);
    });

    test('a keyframe is dropped while a parameter set is missing', () => {
        expect(depacketizeVideo([[keyframe]], { codec, parameterSets: parameterSets.slice(1) })).toEqual([]);
    });

    test.each([0, 1, 2])('losing fragment %i drops frames until the next keyframe', (lostIndex) => {
        const fragments = buildFragments(codec, keyframe, 1200).with(lostIndex, LOST);
        const frames = depacketizeVideo([[keyframe], fragments, [delta], [keyframe], [delta]], { codec });
        expect(listKeyframeFlags(frames)).toEqual([true, true, false]);
    });

    test('a truncated aggregation packet counts as a loss', () => {
        const frames = depacketizeVideo([[keyframe], [buildAggregation(codec, [delta]).slice(0, -1)], [delta]], {
            codec,
        });
        expect(frames).toHaveLength(1);
    });

    test('the stream recovers from random payloads', () => {
        const firstByte = fc.oneof(fc.constantFrom(24, 28, 48 << 1, 49 << 1), fc.nat(255));
        const payload = fc.tuple(firstByte, fc.uint8Array()).map(([first, rest]) => [first, ...rest]);
        fc.assert(
            fc.property(fc.array(payload), (payloads) => {
                const frames = depacketizeVideo([payloads, [keyframe], [delta], [delta]], { codec });
                expect(frames.at(-1).data).toEqual(joinLengthPrefixed(delta));
            }),
        );
    });
});

const { parameterSets, keyframe, keyframeSecondSlice, delta } = H264_UNITS;
const [sps, pps] = parameterSets;
const SECOND_PPS = Uint8Array.of(0x68, 0x53, 0x8f);

describe('parameter sets', () => {
    test('keep their identity when they are repeated', () => {
        const [first, second] = depacketizeVideo([
            [sps, pps, keyframe],
            [sps, pps, keyframe],
        ]);
        expect(second.parameterSets).toBe(first.parameterSets);
    });

    test('from the stream replace those of the SDP', () => {
        expect(depacketizeVideo([[SECOND_PPS, keyframe]])[0].parameterSets).toEqual([sps, SECOND_PPS]);
    });

    test('with different ids are all kept', () => {
        expect(depacketizeVideo([[pps, SECOND_PPS, keyframe]])[0].parameterSets).toEqual([sps, pps, SECOND_PPS]);
    });

    test('may have their own timestamp and marker', () => {
        expect(depacketizeVideo([[sps], [pps], [keyframe]], { parameterSets: [] })).toMatchObject([{ parameterSets }]);
    });

    test('may share one NAL unit with the keyframe, separated by start codes', () => {
        const fragments = buildFragments('h264', joinAnnexB([sps, pps, keyframe]).slice(4), 1200);
        const frames = depacketizeVideo([fragments], { parameterSets: [] });
        expect(frames).toMatchObject([{ parameterSets, data: joinLengthPrefixed(keyframe) }]);
    });
});

describe('frame boundaries', () => {
    const slices = [keyframe, keyframeSecondSlice];

    test('the slices of a picture form one frame', () => {
        expect(listData(depacketizeVideo([slices]))).toEqual([joinLengthPrefixed(...slices)]);
    });

    test('a picture that is joined after its first slice is dropped', () => {
        expect(depacketizeVideo([[keyframeSecondSlice], [delta]])).toEqual([]);
    });

    test('the timestamp ends a frame when no marker is set', () => {
        expect(listKeyframeFlags(depacketizeVideo([[keyframe], [delta], [delta]], { hasMarker: false }))).toEqual([
            true,
            false,
        ]);
    });

    test('markers are ignored once one was set inside a picture', () => {
        const frames = depacketizeVideo([slices, slices, [delta]], { hasMarker: true });
        expect(frames.at(-1).data).toEqual(joinLengthPrefixed(...slices));
    });
});

describe('a stream without IDR frames', () => {
    const intraSlice = Uint8Array.of(0x41, 0x88, 0x80);

    test.each([
        ['a recovery point SEI', [Uint8Array.of(0x06, 0x06, 0x01, 0x80), delta]],
        ['an SPS before an I-frame', [sps, pps, intraSlice]],
    ])('starts at %s', (_name, nalUnits) => {
        expect(listKeyframeFlags(depacketizeVideo([[intraSlice], nalUnits, [delta]]))).toEqual([true, false]);
    });
});

test('an H.265 RASL picture is marked as leading', () => {
    const frames = depacketizeVideo([[H265_UNITS.keyframe], [H265_UNITS.leading], [H265_UNITS.delta]], {
        codec: 'h265',
    });
    expect(frames.map(({ isLeading }) => isLeading)).toEqual([false, true, false]);
});

test('an endless fragmented NAL unit is refused', () => {
    const [first, middle] = buildFragments('h264', keyframe, 1400);
    const fragments = [first, ...Array(Math.ceil(MAX_FRAME_BYTES / 1400)).fill(middle)];
    expect(() => depacketizeVideo([fragments])).toThrow('A video frame exceeds');
});

test('a frame with endless slices is refused', () => {
    const slices = [keyframe, ...Array(MAX_FRAME_NAL_UNITS).fill(keyframeSecondSlice)];
    expect(() => depacketizeVideo([slices])).toThrow('A video frame exceeds');
});
