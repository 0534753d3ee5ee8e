import { createBitReader } from './bitReader';

const RASL_N = 8;
const RASL_R = 9;
const FIRST_IRAP = 16;
const LAST_IRAP = 21;
const VPS = 32;
const SPS = 33;
const PPS = 34;
const PREFIX_SEI = 39;

/** The NAL unit syntax of H.265 and of its RTP payload format (RFC 7798). The fields are those of `h264`. */
export const h265 = {
    headerLength: 2,
    aggregationType: 48,
    fragmentType: 49,
    parameterSetTypes: [VPS, SPS, PPS],
    ppsType: PPS,
    seiType: PREFIX_SEI,
    getType: (firstByte) => (firstByte >> 1) & 0x3f,
    restoreFirstByte: (firstByte, fragmentHeader) => (firstByte & 0x81) | ((fragmentHeader & 0x3f) << 1),
    isSlice: (type) => type <= LAST_IRAP,
    isKeyframeSlice: (type) => type >= FIRST_IRAP && type <= LAST_IRAP,
    isLeadingSlice: (type) => type === RASL_N || type === RASL_R,
    isRecoveryPoint: () => false,
    // A single-layer stream has one active VPS and SPS, but may have several PPSs.
    getParameterSetId: (nalUnit, type) => (type === PPS ? createBitReader(nalUnit, 16).readExpGolomb() : 0),
};
