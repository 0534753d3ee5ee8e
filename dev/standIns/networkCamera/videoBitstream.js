import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

const START_CODE = Uint8Array.of(0, 0, 0, 1);
const H264_SPS_TYPE = 7;
// Main profile, level 5.1. The decoder reads the actual values from the parameter sets.
const H265_CODEC_STRING = 'hev1.1.6.L153.B0';

/** The WebCodecs codec string for `codec` ('h264' or 'h265'). */
export function getCodecString(codec, parameterSets) {
    if (codec === 'h265') {
        return H265_CODEC_STRING;
    }
    const sps = parameterSets.find((unit) => (unit[0] & 0x1f) === H264_SPS_TYPE);
    if (!sps) {
        throw new Error('parameterSets must contain an H.264 SPS');
    }
    return `avc1.${bytesToHex(sps.subarray(1, 4))}`;
}

/** Converts length-prefixed NAL units to Annex B, with `parameterSets` in front. */
export function convertToAnnexB(frame, parameterSets) {
    const converted = concatBytes(...parameterSets.flatMap((unit) => [START_CODE, unit]), frame);
    const view = new DataView(converted.buffer);
    let offset = converted.length - frame.length;
    while (offset + START_CODE.length <= converted.length) {
        const unitLength = view.getUint32(offset);
        converted.set(START_CODE, offset);
        offset += START_CODE.length + unitLength;
    }
    return converted;
}
