import { concatBytes } from '@noble/hashes/utils.js';
import noop from 'lodash/noop';

import { createBitReader } from './bitReader';

const NO_BYTES = new Uint8Array(0);
const MAX_LATM_ELEMENT_BYTES = 16 * 1024;

/** Some cameras leave the ADTS header (7 bytes, or 9 with a CRC) on each AAC frame. */
function removeAdtsHeader(frame) {
    const hasSyncWord = frame[0] === 0xff && (frame[1] & 0xf6) === 0xf0;
    return hasSyncWord ? frame.slice(frame[1] & 0x01 ? 7 : 9) : frame;
}

function readFrameSizes(headerBytes, headerBitCount, { sizeBits, indexBits, indexDeltaBits }) {
    const { readBits } = createBitReader(headerBytes);
    const frameCount = 1 + Math.floor((headerBitCount - sizeBits - indexBits) / (sizeBits + indexDeltaBits));
    return Array.from({ length: frameCount }, (_value, index) => {
        const size = readBits(sizeBits);
        readBits(index === 0 ? indexBits : indexDeltaBits);
        return size;
    });
}

/** RFC 3640: a packet holds several whole frames, or one fragment whose header gives the whole frame's size. */
function createAacDepacketizer({ headerLayout }, onFrame) {
    let fragment = NO_BYTES;

    function readPayload(bytes, start, end, _timestamp, hasMarker) {
        const headerBitCount = (bytes[start] << 8) | bytes[start + 1];
        const dataStart = start + 2 + Math.ceil(headerBitCount / 8);
        if (dataStart >= end) {
            return;
        }
        const sizes = readFrameSizes(bytes.subarray(start + 2, dataStart), headerBitCount, headerLayout);
        const data = concatBytes(fragment, bytes.subarray(dataStart, end));
        fragment = sizes[0] > data.length && !hasMarker ? data : NO_BYTES;
        let offset = 0;
        for (const size of sizes) {
            if (offset + size > data.length) {
                return;
            }
            const frame = removeAdtsHeader(data.slice(offset, offset + size));
            if (frame.length > 0) {
                onFrame(frame);
            }
            offset += size;
        }
    }

    return { readPayload, handleLoss: () => (fragment = NO_BYTES) };
}

/** RFC 6416: each frame follows its length, which is the sum of bytes up to the first that is below 255. */
function createLatmDepacketizer(onFrame) {
    let fragment = NO_BYTES;

    function readPayload(bytes, start, end, _timestamp, hasMarker) {
        let data = concatBytes(fragment, bytes.subarray(start, end));
        while (data.length > 0) {
            const lastLengthIndex = data.findIndex((byte) => byte !== 255);
            const size = 255 * lastLengthIndex + data[lastLengthIndex];
            const frameEnd = lastLengthIndex + 1 + size;
            if (lastLengthIndex === -1 || frameEnd > data.length) {
                break;
            }
            if (size > 0) {
                onFrame(data.slice(frameEnd - size, frameEnd));
            }
            data = data.subarray(frameEnd);
        }
        fragment = hasMarker || data.length > MAX_LATM_ELEMENT_BYTES ? NO_BYTES : data;
    }

    return { readPayload, handleLoss: () => (fragment = NO_BYTES) };
}

/** Turns RTP payloads into raw AAC frames or runs of G.711 samples. */
export function createAudioDepacketizer(track, onFrame) {
    if (track.isLatm) {
        return createLatmDepacketizer(onFrame);
    }
    if (track.codec === 'aac') {
        return createAacDepacketizer(track, onFrame);
    }
    return { readPayload: (bytes, start, end) => onFrame(bytes.slice(start, end)), handleLoss: noop };
}
