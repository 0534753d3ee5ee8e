import { hexToBytes } from '@noble/hashes/utils.js';
import clamp from 'lodash/clamp';

import { createBitReader } from './bitReader';

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const EXPLICIT_RATE_INDEX = 15;
const LOW_COMPLEXITY_OBJECT_TYPE = 2;
// AAC-LC, and the two HE-AAC types, whose core is AAC-LC.
const LOW_COMPLEXITY_CORE_TYPES = [LOW_COMPLEXITY_OBJECT_TYPE, 5, 29];
// AAC-LD, and the escape value that AAC-ELD and xHE-AAC use. The player decodes only AAC-LC.
const UNSUPPORTED_OBJECT_TYPES = [23, 31];
// The fields of a StreamMuxConfig that precede its AudioSpecificConfig.
const STREAM_MUX_PREFIX_BITS = 15;
const MAX_FIELD_BITS = 16;

const decodeConfig = (text = '') => (/^([\da-f]{2}){2,64}$/i.test(text) ? hexToBytes(text) : null);
const parseFieldLength = (text, defaultLength) =>
    clamp(Number.parseInt(text ?? defaultLength, 10) || 0, 0, MAX_FIELD_BITS);

/** Reads the start of an AudioSpecificConfig (ISO/IEC 14496-3, section 1.6.2.1). */
function parseAudioSpecificConfig(bytes, bitOffset) {
    const { readBits } = createBitReader(bytes, bitOffset);
    const objectType = readBits(5);
    const rateIndex = readBits(4);
    const sampleRate = rateIndex === EXPLICIT_RATE_INDEX ? readBits(24) : SAMPLE_RATES[rateIndex];
    return { objectType, sampleRate, channelCount: readBits(4) };
}

export function buildLowComplexityConfig(sampleRate, channelCount) {
    const rateIndex = SAMPLE_RATES.indexOf(sampleRate);
    if (rateIndex === -1) {
        return null;
    }
    const bits = (LOW_COMPLEXITY_OBJECT_TYPE << 11) | (rateIndex << 7) | ((channelCount & 0x0f) << 3);
    return Uint8Array.of(bits >> 8, bits & 0xff);
}

/** Reads an MPEG4-GENERIC format (RFC 3640), or returns null. Its config outranks the rtpmap, which is often wrong. */
export function readAacFormat({ parameters, clockRate, channelCount }) {
    if (parameters.mode && !/^aac/i.test(parameters.mode)) {
        return null;
    }
    const audioSpecificConfig = decodeConfig(parameters.config) ?? buildLowComplexityConfig(clockRate, channelCount);
    const config = audioSpecificConfig && parseAudioSpecificConfig(audioSpecificConfig, 0);
    if (!config?.sampleRate || UNSUPPORTED_OBJECT_TYPES.includes(config.objectType)) {
        return null;
    }
    const sizeBits = parseFieldLength(parameters.sizelength, 0);
    return {
        codec: 'aac',
        sampleRate: config.sampleRate,
        channelCount: config.channelCount || channelCount,
        audioSpecificConfig,
        // Without a sizelength, the layout is that of mode AAC-hbr.
        headerLayout: {
            sizeBits: sizeBits || 13,
            indexBits: parseFieldLength(parameters.indexlength, sizeBits ? 0 : 3),
            indexDeltaBits: parseFieldLength(parameters.indexdeltalength, sizeBits ? 0 : 3),
        },
    };
}

/** Reads an MP4A-LATM format (RFC 6416) whose StreamMuxConfig is in the SDP, or returns null. */
export function readLatmFormat({ parameters }) {
    const streamMuxConfig = decodeConfig(parameters.config);
    if (!streamMuxConfig || parameters.cpresent === '1') {
        return null;
    }
    const { objectType, sampleRate, channelCount } = parseAudioSpecificConfig(streamMuxConfig, STREAM_MUX_PREFIX_BITS);
    const audioSpecificConfig = buildLowComplexityConfig(sampleRate, channelCount);
    if (!LOW_COMPLEXITY_CORE_TYPES.includes(objectType) || !audioSpecificConfig || channelCount === 0) {
        return null;
    }
    return { codec: 'aac', sampleRate, channelCount, audioSpecificConfig, isLatm: true };
}
