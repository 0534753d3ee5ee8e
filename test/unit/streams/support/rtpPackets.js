import { concatBytes } from '@noble/hashes/utils.js';

const buildNalUnit = (header, length, fill) => concatBytes(Uint8Array.from(header), new Uint8Array(length).fill(fill));

/** NAL units with valid headers and filler in place of picture data. */
export const H264_UNITS = {
    parameterSets: [Uint8Array.of(0x67, 0x42, 0xc0, 0x1e, 0x9a), Uint8Array.of(0x68, 0xce, 0x3c)],
    keyframe: buildNalUnit([0x65, 0x88], 3000, 0x11),
    keyframeSecondSlice: buildNalUnit([0x65, 0x22], 50, 0x12),
    delta: buildNalUnit([0x41, 0x9a], 40, 0x22),
};

export const H265_UNITS = {
    parameterSets: [Uint8Array.of(0x40, 1, 0x0c), Uint8Array.of(0x42, 1, 0x01), Uint8Array.of(0x44, 1, 0xc1)],
    keyframe: buildNalUnit([0x2a, 1, 0xaf], 3000, 0x11),
    leading: buildNalUnit([0x10, 1, 0xd0], 40, 0x33),
    delta: buildNalUnit([0x02, 1, 0xd0], 40, 0x22),
};

export const joinAnnexB = (nalUnits) => concatBytes(...nalUnits.flatMap((unit) => [Uint8Array.of(0, 0, 0, 1), unit]));

export const joinLengthPrefixed = (...nalUnits) =>
    concatBytes(...nalUnits.flatMap((unit) => [Uint8Array.of(0, 0, unit.length >> 8, unit.length), unit]));

export function buildRtpPacket({
    payload,
    sequenceNumber = 0,
    timestamp = 0,
    hasMarker = true,
    payloadType = 96,
    flags = 0,
}) {
    const header = new DataView(new ArrayBuffer(12));
    header.setUint8(0, 0x80 | flags);
    header.setUint8(1, payloadType | (hasMarker ? 0x80 : 0));
    header.setUint16(2, sequenceNumber);
    header.setUint32(4, timestamp);
    return concatBytes(new Uint8Array(header.buffer), Uint8Array.from(payload));
}

export function buildFragments(codec, nalUnit, fragmentLength) {
    const [header, type] =
        codec === 'h264' ? [[(nalUnit[0] & 0xe0) | 28], nalUnit[0] & 0x1f] : [[49 << 1, nalUnit[1]], nalUnit[0] >> 1];
    const body = nalUnit.subarray(header.length);
    const count = Math.ceil(body.length / fragmentLength);
    return Array.from({ length: count }, (_value, index) => {
        const flags = (index === 0 ? 0x80 : 0) | (index === count - 1 ? 0x40 : 0);
        const data = body.subarray(index * fragmentLength, (index + 1) * fragmentLength);
        return concatBytes(Uint8Array.of(...header, flags | type), data);
    });
}

export function buildAggregation(codec, nalUnits) {
    const header = codec === 'h264' ? Uint8Array.of(24) : Uint8Array.of(48 << 1, 1);
    return concatBytes(header, ...nalUnits.flatMap((unit) => [Uint8Array.of(unit.length >> 8, unit.length), unit]));
}
