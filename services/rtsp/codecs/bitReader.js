const MAX_EXP_GOLOMB_PREFIX_BITS = 24;

/** Reads big-endian bit fields of up to 31 bits. Bits past the end of `bytes` read as 0. */
export function createBitReader(bytes, startBitOffset = 0) {
    let bitOffset = startBitOffset;

    function readBits(bitCount) {
        let value = 0;
        for (const end = bitOffset + bitCount; bitOffset < end; bitOffset += 1) {
            value = (value << 1) | (((bytes[bitOffset >> 3] ?? 0) >> (7 - (bitOffset & 7))) & 1);
        }
        return value;
    }

    function readExpGolomb() {
        let zeroCount = 0;
        while (zeroCount < MAX_EXP_GOLOMB_PREFIX_BITS && readBits(1) === 0) {
            zeroCount += 1;
        }
        return (1 << zeroCount) - 1 + readBits(zeroCount);
    }

    return { readBits, readExpGolomb };
}
