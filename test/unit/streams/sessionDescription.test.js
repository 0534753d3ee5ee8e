import fc from 'fast-check';
import attempt from 'lodash/attempt';

import { resolveControlUrl, resolveHeaderUrl } from '../../../services/rtsp/rtspUrl';
import {
    MAX_SDP_LINE_COUNT,
    MAX_SDP_LINE_LENGTH,
    parseSessionDescription,
} from '../../../services/rtsp/sessionDescription';

const BASE_URL = 'rtsp://cam/live/';
const VIDEO = 'm=video 0 RTP/AVP 96\na=rtpmap:96 H264/90000\na=control:video';
const AAC = 'm=audio 0 RTP/AVP 97\na=rtpmap:97 mpeg4-generic/16000';

const parseLines = (...lines) => parseSessionDescription(['v=0', ...lines].join('\r\n'), BASE_URL);

describe('video', () => {
    test.each([
        ['unusual case and spacing', ' m=Video  0/2 RTP/AVP  96 \na=RTPMAP: 96\th264/90000 \0', 'h264'],
        ['the name HEVC', 'm=video 0 RTP/AVP 98\na=rtpmap:98 HEVC/90000', 'h265'],
        ['no clock rate', 'm=video 0 RTP/AVP 98\na=rtpmap:98 H265', 'h265'],
        ['an rtpmap for an unlisted payload type', 'm=video 0 RTP/AVP 96\na=rtpmap:99 H264/90000', 'h264'],
        ['an unsupported first format', 'm=video 0 RTP/AVP 26 96\na=rtpmap:96 H264/90000', 'h264'],
        ['an unsupported first track', `m=video 0 RTP/AVP 26\n${VIDEO}`, 'h264'],
    ])('is found despite %s', (_name, lines, codec) => {
        expect(parseLines(lines).video.codec).toBe(codec);
    });

    test('keeps its own control URL among other tracks', () => {
        const { video } = parseLines(
            AAC,
            'a=control:audio',
            VIDEO,
            'm=application/vendor 0 RTP/AVP x/1',
            'a=control:data',
        );
        expect(video.controlUrl).toBe('rtsp://cam/live/video');
    });

    test.each([
        ['trailing start codes', 'Z0LAHgAAAAE=,aM48AAAAAQ=='],
        ['leading start codes', 'AAAAAWdCwB4=,AAAAAWjOPA=='],
        ['no padding', 'Z0LAHg, aM48,'],
    ])('has clean parameter sets from a value with %s', (_name, value) => {
        const { video } = parseLines(VIDEO, `a=fmtp:96 packetization-mode=1;  Sprop-Parameter-Sets=${value};`);
        expect(video.parameterSets).toEqual([Uint8Array.of(0x67, 0x42, 0xc0, 0x1e), Uint8Array.of(0x68, 0xce, 0x3c)]);
    });

    test('is playable with invalid parameter sets', () => {
        expect(parseLines(VIDEO, 'a=fmtp:96 sprop-parameter-sets=(null)').video.parameterSets).toEqual([]);
    });

    test.each([
        ['m=video 0 RTP/AVP 26', 'MJPEG'],
        ['m=video 0 RTP/AVP 96\na=rtpmap:96 AV1/90000', 'AV1'],
        [AAC, null],
    ])('is unsupported in %j', (lines, unsupportedCodec) => {
        expect(attempt(parseLines, lines)).toMatchObject({ status: 'unsupported', details: { unsupportedCodec } });
    });
});

describe('audio', () => {
    test.each([
        ['static PCMU', 'm=audio 0 RTP/AVP 0', { codec: 'pcmu', sampleRate: 8000, channelCount: 1 }],
        ['static PCMA', 'm=audio 0 RTP/AVP 8', { codec: 'pcma' }],
        ['an rtpmap that overrides a static type', 'm=audio 0 RTP/AVP 0\na=rtpmap:0 PCMA/8000', { codec: 'pcma' }],
        ['wideband G.711', 'm=audio 0 RTP/AVP 99\na=rtpmap:99 pcma/16000/2', { sampleRate: 16000, channelCount: 2 }],
        [
            'a config that contradicts the rtpmap',
            `${AAC}\na=fmtp:97 config=1190`,
            { sampleRate: 48000, channelCount: 2 },
        ],
        ['AAC without a config', AAC, { audioSpecificConfig: Uint8Array.of(0x14, 0x08) }],
        ['AAC after Opus', `m=audio 0 RTP/AVP 97\na=rtpmap:97 opus/48000/2\na=fmtp:97\n${AAC}`, { codec: 'aac' }],
        [
            'LATM',
            'm=audio 0 RTP/AVP 97\na=rtpmap:97 MP4A-LATM/48000/2\na=fmtp:97 cpresent=0;config=400023203fc0',
            { codec: 'aac', isLatm: true, audioSpecificConfig: Uint8Array.of(0x11, 0x90) },
        ],
    ])('is read for %s', (_name, lines, expectedTrack) => {
        expect(parseLines(VIDEO, lines).audio).toMatchObject(expectedTrack);
    });

    test('in an unsupported codec is named and leaves the video playable', () => {
        const { codecs } = parseLines(VIDEO, 'm=audio 0 RTP/AVP 97', 'a=rtpmap:97 G726-16/8000');
        expect(codecs).toMatchObject({ videoCodec: 'h264', audioCodec: 'none', unsupportedAudioCodec: 'G726-16' });
    });

    test('in AAC-ELD is not offered to the player', () => {
        expect(parseLines(VIDEO, AAC, 'a=fmtp:97 config=F8F0212C00BC00').audio).toBeNull();
    });

    test('excludes a talk-back track', () => {
        expect(parseLines(VIDEO, 'm=audio 0 RTP/AVP 0', 'a=sendonly').audio).toBeNull();
    });

    test('includes a sendonly track when the video is marked so too', () => {
        expect(parseLines(VIDEO, 'a=sendonly', 'm=audio 0 RTP/AVP 0', 'a=sendonly').audio.codec).toBe('pcmu');
    });
});

test('an oversized SDP is refused', () => {
    expect(() => parseLines(...Array(MAX_SDP_LINE_COUNT).fill(VIDEO))).toThrow('The SDP exceeds');
});

test('an oversized line is refused', () => {
    expect(() => parseLines(VIDEO, `a=fmtp:96 ${'a'.repeat(MAX_SDP_LINE_LENGTH)}`)).toThrow('The SDP exceeds');
});

test('a media line of one huge word is skipped', () => {
    expect(parseLines(`m=${'a'.repeat(250_000)}`, VIDEO).video.codec).toBe('h264');
});

test('cut and corrupted SDP throws nothing but an RtspError', () => {
    const text = `${VIDEO}\na=fmtp:96 sprop-parameter-sets=Z0LAHg==,aM48\n${AAC}\na=fmtp:97 config=1190;sizelength=13`;
    const offset = fc.nat(text.length);
    fc.assert(
        fc.property(offset, fc.string({ unit: 'binary-ascii' }), offset, (end, insertion, start) => {
            const result = attempt(parseLines, text.slice(0, end) + insertion + text.slice(start));
            expect([undefined, 'RtspError']).toContain(result.name);
        }),
        { numRuns: 1000 },
    );
});

test.each([
    ['rtsp://cam/live', 'track1', 'rtsp://cam/live/track1'],
    ['rtsp://cam/live/', '*', 'rtsp://cam/live/'],
    ['rtsp://cam/live?channel=1', 'track1', 'rtsp://cam/live?channel=1/track1'],
    ['rtsp://cam/live', '?type=video', 'rtsp://cam/live?type=video'],
    ['rtsp://cam/live/', '/track1', 'rtsp://cam/live/track1'],
    ['rtsp://cam/live/', '/live/track1', 'rtsp://cam/live/track1'],
    ['rtsp://cam/live/', 'rtsp://192.0.2.5/track1', 'rtsp://192.0.2.5/track1'],
])('the base %s with control %s resolves to %s', (baseUrl, control, expectedUrl) => {
    expect(resolveControlUrl(baseUrl, control)).toBe(expectedUrl);
});

test.each([
    [undefined, 'rtsp://cam/live'],
    ['192.0.2.5:554/main/', 'rtsp://192.0.2.5:554/main/'],
    ['/main/', 'rtsp://cam/main/'],
])('the Content-Base %s resolves to %s', (value, expectedUrl) => {
    expect(resolveHeaderUrl('rtsp://cam/live', value)).toBe(expectedUrl);
});
