import { base64nopad } from '@scure/base';
import { parse, parseParams } from 'sdp-transform';

import { readAacFormat, readLatmFormat } from './codecs/aacFormat';
import { splitAnnexB } from './codecs/annexB';
import { RtspError } from './RtspError';
import { resolveControlUrl } from './rtspUrl';

export const MAX_SDP_LINE_COUNT = 1000;
export const MAX_SDP_LINE_LENGTH = 16 * 1024;

const MAX_FORMATS_PER_TRACK = 32;
const G711_SAMPLE_RATE = 8000;
// RFC 3551, section 6: these payload types need no rtpmap.
const STATIC_ENCODINGS = {
    0: 'PCMU',
    2: 'G726-32',
    3: 'GSM',
    4: 'G723',
    8: 'PCMA',
    9: 'G722',
    10: 'L16',
    11: 'L16',
    14: 'MPA',
    18: 'G729',
    26: 'JPEG',
    31: 'H261',
    32: 'MPV',
    33: 'MP2T',
    34: 'H263',
};
const VIDEO_CODECS = { H264: 'h264', 'H.264': 'h264', H265: 'h265', 'H.265': 'h265', HEVC: 'h265' };
// The names that cameras' own settings pages use.
const DISPLAY_NAMES = { JPEG: 'MJPEG', 'MP4V-ES': 'MPEG-4', MPV: 'MPEG-2', MP2T: 'MPEG-TS', MPA: 'MP2', L16: 'PCM' };
const MAX_DISPLAY_NAME_LENGTH = 32;
const PARAMETER_SET_KEYS = ['sprop-vps', 'sprop-sps', 'sprop-pps', 'sprop-parameter-sets'];
const MAX_SETS_PER_KEY = 16;

/** Rewrites a line that the client uses in the exact spelling that sdp-transform requires. Drops any other line. */
function normalizeLine(rawLine) {
    const line = rawLine.replace(/[\s\0]+/g, ' ').trim();
    const media = /^m ?= ?(\w+)\b\S* \S+ \S+ ?(.*)$/i.exec(line);
    if (media) {
        return [`m=${media[1].toLowerCase()} 0 RTP/AVP ${media[2]}`];
    }
    if (/^m ?=/i.test(line)) {
        return ['m=invalid 0 RTP/AVP'];
    }
    const attribute = /^a ?= ?(rtpmap|fmtp|control) ?: ?(.*)$/i.exec(line);
    if (attribute) {
        return [`a=${attribute[1].toLowerCase()}:${attribute[2]}`];
    }
    return /^(v=0|a=sendonly)$/i.test(line) ? [line.toLowerCase()] : [];
}

function parseFormatParameters(config = '') {
    const entries = Object.entries(parseParams(String(config)));
    return Object.fromEntries(entries.map(([key, value = '']) => [key.trim().toLowerCase(), String(value).trim()]));
}

function listFormats(media, baseUrl) {
    const listedTypes = (String(media.payloads).match(/\d+/g) ?? []).map(Number);
    // Some cameras number the rtpmap differently from the m= line.
    const payloadTypes = new Set([...listedTypes, ...media.rtp.map(({ payload }) => payload)]);
    return [...payloadTypes].slice(0, MAX_FORMATS_PER_TRACK).map((payloadType) => {
        const rtpmap = media.rtp.find(({ payload }) => payload === payloadType);
        const fmtp = media.fmtp.find(({ payload }) => payload === payloadType) ?? media.fmtp[0];
        return {
            payloadType,
            controlUrl: resolveControlUrl(baseUrl, String(media.control ?? '')),
            encoding: String(rtpmap?.codec || STATIC_ENCODINGS[payloadType] || `RTP ${payloadType}`).toUpperCase(),
            clockRate: Number(rtpmap?.rate) || null,
            channelCount: Number(rtpmap?.encoding) || 1,
            parameters: parseFormatParameters(fmtp?.config),
            isSendOnly: media.direction === 'sendonly',
        };
    });
}

/** Invalid base64 gives no NAL units, since cameras repeat their parameter sets in the stream. */
function decodeParameterSets(text) {
    try {
        return splitAnnexB(base64nopad.decode(text.replace(/[=\s"]/g, '')));
    } catch {
        return [];
    }
}

function readVideoFormat({ encoding, parameters }) {
    const codec = VIDEO_CODECS[encoding];
    if (!codec) {
        return null;
    }
    const encodedSets = PARAMETER_SET_KEYS.flatMap((key) => parameters[key]?.split(',', MAX_SETS_PER_KEY) ?? []);
    return { codec, parameterSets: encodedSets.flatMap(decodeParameterSets) };
}

function readAudioFormat(format) {
    const { encoding, clockRate, channelCount } = format;
    if (encoding === 'MPEG4-GENERIC') {
        return readAacFormat(format);
    }
    if (encoding === 'MP4A-LATM') {
        return readLatmFormat(format);
    }
    const law = /^(?:PCM|G\.?711-?)([AU])$/.exec(encoding)?.[1];
    if (!law) {
        return null;
    }
    return { codec: law === 'A' ? 'pcma' : 'pcmu', sampleRate: clockRate ?? G711_SAMPLE_RATE, channelCount };
}

/** Returns the first playable track, or else the display name of the first format. */
function selectTrack(formats, readFormat) {
    for (const format of formats) {
        const fields = readFormat(format);
        const { payloadType, controlUrl } = format;
        if (fields) {
            return { track: { payloadType, controlUrl, ...fields }, unsupportedName: null };
        }
    }
    const encoding = formats[0]?.encoding.slice(0, MAX_DISPLAY_NAME_LENGTH) ?? null;
    return { track: null, unsupportedName: DISPLAY_NAMES[encoding] ?? encoding };
}

function getAudioCodecName(track) {
    if (!track) {
        return 'none';
    }
    return track.codec === 'aac' ? 'aac' : 'g711';
}

/**
 * Selects the video and audio tracks of an SDP. Throws an RtspError with status 'unsupported' and `codecs` as its
 * details when no video track is playable; `unsupportedCodec` is then null if there is no video at all.
 * @returns {{controlUrl: string, video: object, audio: object|null, codecs: {videoCodec: 'h264'|'h265',
 *     audioCodec: 'g711'|'aac'|'none', unsupportedCodec: null, unsupportedAudioCodec: string|null}}}
 */
export function parseSessionDescription(text, baseUrl) {
    const lines = text.split(/[\r\n]+/).flatMap(normalizeLine);
    if (lines.length === 0) {
        throw new RtspError('notFound', 'The DESCRIBE response contains no SDP');
    }
    if (lines.length > MAX_SDP_LINE_COUNT || lines.some((line) => line.length > MAX_SDP_LINE_LENGTH)) {
        const message = `The SDP exceeds ${MAX_SDP_LINE_COUNT} lines or ${MAX_SDP_LINE_LENGTH} characters in a line`;
        throw new RtspError('unreachable', message);
    }
    const session = parse(lines.join('\n'));
    const listFormatsOfType = (type) =>
        session.media.filter((media) => media.type === type).flatMap((media) => listFormats(media, baseUrl));

    const videoFormats = listFormatsOfType('video');
    // "sendonly" marks the ONVIF talk-back track, except on cameras that mark every track so.
    const marksAllSendOnly = videoFormats.some(({ isSendOnly }) => isSendOnly);
    const audioFormats = listFormatsOfType('audio').filter(({ isSendOnly }) => marksAllSendOnly || !isSendOnly);
    const video = selectTrack(videoFormats, readVideoFormat);
    const audio = selectTrack(audioFormats, readAudioFormat);
    const codecs = {
        videoCodec: video.track?.codec ?? null,
        audioCodec: getAudioCodecName(audio.track),
        unsupportedCodec: video.unsupportedName,
        unsupportedAudioCodec: audio.unsupportedName,
    };
    if (!video.track) {
        throw new RtspError('unsupported', 'The SDP has no H.264 or H.265 track', codecs);
    }
    const controlUrl = resolveControlUrl(baseUrl, String(session.control ?? ''));
    return { controlUrl, video: video.track, audio: audio.track, codecs };
}
