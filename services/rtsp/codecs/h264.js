import { createBitReader } from './bitReader';

const NON_IDR_SLICE = 1;
const IDR_SLICE = 5;
const SEI = 6;
const SPS = 7;
const PPS = 8;
const RECOVERY_POINT_PAYLOAD_TYPE = 6;
const I_SLICE_TYPES = [2, 7];

const getType = (firstByte) => firstByte & 0x1f;

function isIntraSlice(nalUnit) {
    const { readExpGolomb } = createBitReader(nalUnit, 8);
    const [firstMacroblock, sliceType] = [readExpGolomb(), readExpGolomb()];
    return getType(nalUnit[0]) === NON_IDR_SLICE && firstMacroblock === 0 && I_SLICE_TYPES.includes(sliceType);
}

/** Cameras that never send an IDR frame mark an entry point with an SEI message, or with an SPS before an I-frame. */
function isRecoveryPoint(nalUnits) {
    return (
        nalUnits.some((nalUnit) => getType(nalUnit[0]) === SEI && nalUnit[1] === RECOVERY_POINT_PAYLOAD_TYPE) ||
        (nalUnits.some((nalUnit) => getType(nalUnit[0]) === SPS) && nalUnits.some(isIntraSlice))
    );
}

/** The NAL unit syntax of H.264 and of its RTP payload format (RFC 6184). */
export const h264 = {
    headerLength: 1,
    aggregationType: 24,
    fragmentType: 28,
    parameterSetTypes: [SPS, PPS],
    ppsType: PPS,
    seiType: SEI,
    getType,
    /** Rebuilds the first header byte of a fragmented NAL unit. */
    restoreFirstByte: (firstByte, fragmentHeader) => (firstByte & 0xe0) | (fragmentHeader & 0x1f),
    isSlice: (type) => type >= NON_IDR_SLICE && type <= IDR_SLICE,
    isKeyframeSlice: (type) => type === IDR_SLICE,
    isLeadingSlice: () => false,
    isRecoveryPoint,
    // In an SPS, the id follows the header, profile, constraint and level bytes.
    getParameterSetId: (nalUnit, type) => createBitReader(nalUnit, type === SPS ? 32 : 8).readExpGolomb(),
};
