import { createFrameAssembler, createFrameSizeError, MAX_FRAME_BYTES } from './frameAssembler';
import { h264 } from './h264';
import { h265 } from './h265';

const SYNTAXES = { h264, h265 };
const INITIAL_FRAGMENT_BUFFER_BYTES = 64 * 1024;
const FRAGMENT_START_FLAG = 0x80;
const FRAGMENT_END_FLAG = 0x40;

/** Turns the single, aggregated and fragmented NAL units of RTP payloads into frames. See `createFrameAssembler`. */
export function createVideoDepacketizer(track, onFrame) {
    const syntax = SYNTAXES[track.codec];
    const { getType, headerLength, fragmentType, aggregationType } = syntax;
    const assembler = createFrameAssembler(syntax, track, onFrame);
    let fragmentBuffer = new Uint8Array(INITIAL_FRAGMENT_BUFFER_BYTES);
    let fragmentByteCount = 0;
    let lastTimestamp = null;

    function handleLoss() {
        fragmentByteCount = 0;
        assembler.handleLoss();
    }

    function growFragmentBuffer(byteCount) {
        if (byteCount > MAX_FRAME_BYTES) {
            throw createFrameSizeError();
        }
        const largerBuffer = new Uint8Array(Math.min(2 * byteCount, MAX_FRAME_BYTES));
        largerBuffer.set(fragmentBuffer);
        fragmentBuffer = largerBuffer;
    }

    function readFragment(bytes, start, end, hasMarker) {
        const dataStart = start + headerLength + 1;
        const fragmentHeader = bytes[dataStart - 1];
        if (fragmentHeader & FRAGMENT_START_FLAG) {
            if (fragmentByteCount > 0) {
                handleLoss();
            }
            fragmentBuffer.set(bytes.subarray(start, start + headerLength));
            fragmentBuffer[0] = syntax.restoreFirstByte(bytes[start], fragmentHeader);
            fragmentByteCount = headerLength;
        }
        if (fragmentByteCount === 0 || dataStart > end) {
            handleLoss();
            return;
        }

        const byteCount = fragmentByteCount + end - dataStart;
        if (byteCount > fragmentBuffer.length) {
            growFragmentBuffer(byteCount);
        }
        fragmentBuffer.set(bytes.subarray(dataStart, end), fragmentByteCount);
        fragmentByteCount = byteCount;
        if (fragmentHeader & FRAGMENT_END_FLAG) {
            fragmentByteCount = 0;
            assembler.addNalUnit(fragmentBuffer.slice(0, byteCount));
            if (hasMarker) {
                assembler.handleMarker();
            }
        }
    }

    function readAggregation(bytes, start, end) {
        let offset = start + headerLength;
        while (offset + 2 < end) {
            const nalUnitEnd = offset + 2 + ((bytes[offset] << 8) | bytes[offset + 1]);
            if (nalUnitEnd > end) {
                handleLoss();
            } else {
                assembler.addNalUnit(bytes.slice(offset + 2, nalUnitEnd));
            }
            offset = nalUnitEnd;
        }
    }

    function readPayload(bytes, start, end, timestamp, hasMarker) {
        // A new timestamp ends the frame of a camera that sets no marker.
        if (timestamp !== lastTimestamp && fragmentByteCount === 0) {
            assembler.endFrame();
        }
        lastTimestamp = timestamp;

        const type = getType(bytes[start]);
        if (type === fragmentType) {
            readFragment(bytes, start, end, hasMarker);
            return;
        }
        if (fragmentByteCount > 0) {
            handleLoss();
        }
        if (type === aggregationType) {
            readAggregation(bytes, start, end);
        } else {
            assembler.addNalUnit(bytes.slice(start, end));
        }
        if (hasMarker) {
            assembler.handleMarker();
        }
    }

    return { readPayload, handleLoss };
}
