const START_CODE = Buffer.of(0, 0, 0, 1);
const ADTS_HEADER_BYTES = 7;
const MAX_ADTS_OBJECT_TYPE = 4;
const LOW_COMPLEXITY_OBJECT_TYPE = 2;

/** Converts a frame of `createFrameAssembler` to Annex B, with the parameter sets before each keyframe. */
export function formatAnnexBFrame({ data, isKeyframe, parameterSets }) {
    const bytes = Buffer.from(data);
    for (let offset = 0; offset < bytes.length;) {
        const nalUnitLength = bytes.readUInt32BE(offset);
        START_CODE.copy(bytes, offset);
        offset += START_CODE.length + nalUnitLength;
    }
    return isKeyframe ? Buffer.concat([...parameterSets.flatMap((nalUnit) => [START_CODE, nalUnit]), bytes]) : bytes;
}

/** Prefixes a raw AAC frame with an ADTS header. ADTS signals HE-AAC as its AAC-LC core. */
export function formatAdtsFrame(frame, { audioSpecificConfig, channelCount }) {
    const objectType = audioSpecificConfig[0] >> 3;
    const profile = (objectType > MAX_ADTS_OBJECT_TYPE ? LOW_COMPLEXITY_OBJECT_TYPE : objectType) - 1;
    const rateIndex = ((audioSpecificConfig[0] & 0x07) << 1) | (audioSpecificConfig[1] >> 7);
    const length = ADTS_HEADER_BYTES + frame.length;
    const header = Buffer.of(
        0xff,
        0xf1,
        (profile << 6) | (rateIndex << 2) | (channelCount >> 2),
        ((channelCount & 0x03) << 6) | (length >> 11),
        (length >> 3) & 0xff,
        ((length & 0x07) << 5) | 0x1f,
        0xfc,
    );
    return Buffer.concat([header, frame]);
}
