import { RtspError } from '../RtspError';
import { splitAnnexB } from './annexB';
import { createParameterSetStore } from './parameterSetStore';

export const MAX_FRAME_BYTES = 8 * 1024 * 1024;
export const MAX_FRAME_NAL_UNITS = 2048;

const LENGTH_PREFIX_BYTES = 4;

export function createFrameSizeError() {
    const message = `A video frame exceeds ${MAX_FRAME_BYTES} bytes or ${MAX_FRAME_NAL_UNITS} NAL units`;
    return new RtspError('unreachable', message);
}

function joinWithLengthPrefixes(nalUnits) {
    const data = new Uint8Array(nalUnits.reduce((sum, { length }) => sum + LENGTH_PREFIX_BYTES + length, 0));
    const view = new DataView(data.buffer);
    let offset = 0;
    for (const nalUnit of nalUnits) {
        view.setUint32(offset, nalUnit.length);
        data.set(nalUnit, offset + LENGTH_PREFIX_BYTES);
        offset += LENGTH_PREFIX_BYTES + nalUnit.length;
    }
    return data;
}

/**
 * Groups NAL units into frames. Emits only decodable frames: none before a keyframe, at the start or after a loss.
 * @param {object} syntax `h264` or `h265`.
 * @param {{codec: string, parameterSets: Uint8Array[]}} track
 * @param {(frame: {codec: string, data: Uint8Array, isKeyframe: boolean, isLeading: boolean,
 *     parameterSets: Uint8Array[]}) => void} onFrame A leading frame refers to frames before the last keyframe.
 */
export function createFrameAssembler(syntax, track, onFrame) {
    const { getType, isSlice, headerLength } = syntax;
    const store = createParameterSetStore(syntax, track.parameterSets);
    let nalUnits = [];
    let byteCount = 0;
    let firstSliceType = null;
    let needsKeyframe = true;
    let hasSeenKeyframeSlice = false;
    let embedsStartCodes = false;
    let trustsMarker = true;
    let wasEndedByMarker = false;

    function clearFrame() {
        nalUnits = [];
        byteCount = 0;
        firstSliceType = null;
        wasEndedByMarker = false;
    }

    function emitFrame() {
        const hasKeyframeSlice = syntax.isKeyframeSlice(firstSliceType);
        hasSeenKeyframeSlice ||= hasKeyframeSlice;
        const isKeyframe = hasSeenKeyframeSlice ? hasKeyframeSlice : syntax.isRecoveryPoint(nalUnits);
        const parameterSets = store.getParameterSets();
        if (!parameterSets || (needsKeyframe && !isKeyframe)) {
            return;
        }
        needsKeyframe = false;
        // A decoder is configured only at a keyframe, so a PPS between keyframes stays in the frame.
        const decodedNalUnits = nalUnits.filter((nalUnit) => {
            const type = getType(nalUnit[0]);
            return isSlice(type) || type === syntax.seiType || (type === syntax.ppsType && !isKeyframe);
        });
        const data = joinWithLengthPrefixes(decodedNalUnits);
        onFrame({
            codec: track.codec,
            data,
            isKeyframe,
            isLeading: syntax.isLeadingSlice(firstSliceType),
            parameterSets,
        });
    }

    /** NAL units without a slice carry over, since cameras give parameter sets their own marker or timestamp. */
    function endFrame() {
        if (firstSliceType === null) {
            return;
        }
        emitFrame();
        clearFrame();
    }

    function handleMarker() {
        if (!trustsMarker || firstSliceType === null) {
            return;
        }
        endFrame();
        wasEndedByMarker = true;
    }

    function handleLoss() {
        clearFrame();
        needsKeyframe = true;
    }

    function appendNalUnit(nalUnit) {
        if (nalUnit.length <= headerLength) {
            return;
        }
        const type = getType(nalUnit[0]);
        if (!isSlice(type)) {
            if (type === syntax.parameterSetTypes[0]) {
                endFrame();
            }
            store.addNalUnit(nalUnit);
        } else if (nalUnit[headerLength] & 0x80) {
            // In both codecs, the first bit after the header is set in a picture's first slice only.
            endFrame();
            firstSliceType = type;
        } else if (firstSliceType === null) {
            // The picture's first slice is gone: it was lost, or the camera sets the marker on every slice.
            if (wasEndedByMarker) {
                trustsMarker = false;
            }
            handleLoss();
            return;
        }
        byteCount += nalUnit.length;
        if (nalUnits.push(nalUnit) > MAX_FRAME_NAL_UNITS || byteCount > MAX_FRAME_BYTES) {
            throw createFrameSizeError();
        }
    }

    /**
     * Some cameras send "SPS, start code, PPS, start code, slice" as one NAL unit, or keep the leading start code.
     * Slices are large, so they are scanned only once the camera has been seen to do so.
     */
    function addNalUnit(bytes) {
        const hasLeadingZeros = bytes[0] === 0 && bytes[1] === 0;
        if (!embedsStartCodes && !hasLeadingZeros && isSlice(getType(bytes[0]))) {
            appendNalUnit(bytes);
            return;
        }
        const parts = splitAnnexB(bytes);
        embedsStartCodes ||= parts.length > 1;
        parts.forEach(appendNalUnit);
    }

    return { addNalUnit, endFrame, handleMarker, handleLoss };
}
