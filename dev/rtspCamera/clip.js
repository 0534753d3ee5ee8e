import { splitAnnexB } from '../../services/rtsp/codecs/annexB';

const NAL_TYPES = { slice: 1, idrSlice: 5, sps: 7, pps: 8 };

const getNalType = (nalUnit) => nalUnit[0] & 0x1f;
const isSlice = (nalUnit) => [NAL_TYPES.slice, NAL_TYPES.idrSlice].includes(getNalType(nalUnit));
const continuesPicture = (nalUnit) => isSlice(nalUnit) && (nalUnit[1] & 0x80) === 0;

export const isParameterSet = (nalUnit) => [NAL_TYPES.sps, NAL_TYPES.pps].includes(getNalType(nalUnit));

/**
 * Splits an Annex B H.264 clip that starts with a keyframe into access units.
 * @returns {{frames: {nalUnits: Uint8Array[], isKeyframe: boolean}[], parameterSets: Uint8Array[]}}
 */
export function parseClip(bytes) {
    const accessUnits = [[]];
    for (const nalUnit of splitAnnexB(bytes)) {
        if (accessUnits.at(-1).some(isSlice) && !continuesPicture(nalUnit)) {
            accessUnits.push([]);
        }
        accessUnits.at(-1).push(nalUnit);
    }
    const frames = accessUnits.map((nalUnits) => ({
        nalUnits,
        isKeyframe: nalUnits.some((nalUnit) => getNalType(nalUnit) === NAL_TYPES.idrSlice),
    }));
    if (!frames[0].isKeyframe) {
        throw new Error('The clip must be Annex B H.264 that starts with an IDR frame');
    }
    return { frames, parameterSets: frames[0].nalUnits.filter(isParameterSet) };
}
