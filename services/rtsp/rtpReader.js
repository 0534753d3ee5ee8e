export const RTP_HEADER_BYTES = 12;
export const RTP_VERSION = 2;

// The RTCP packet types 200 to 207, read as RTP payload types (RFC 5761, section 4).
const isRtcp = (payloadType) => payloadType >= 72 && payloadType <= 79;

/**
 * Unwraps one track's RTP packets (RFC 3550), which must be in order. Ignores malformed packets.
 * @param {number} payloadType The type that the SDP announced.
 * @param {{readPayload: Function, handleLoss: Function}} depacketizer `readPayload` receives
 *     `(bytes, start, end, timestamp, hasMarker)`.
 * @returns {(bytes: Uint8Array, start: number, end: number) => void}
 */
export function createRtpReader(payloadType, { readPayload, handleLoss }) {
    let lastSequenceNumber = null;
    let hasSeenPayloadType = false;

    return function readPacket(bytes, start, end) {
        const flags = bytes[start];
        if (end - start < RTP_HEADER_BYTES || flags >> 6 !== RTP_VERSION) {
            return;
        }
        const markerAndType = bytes[start + 1];
        const sequenceNumber = (bytes[start + 2] << 8) | bytes[start + 3];
        const sequenceStep = lastSequenceNumber === null ? 1 : (sequenceNumber - lastSequenceNumber) & 0xffff;

        // Some cameras use another type than they announced. Others mix private packets into the track.
        if ((markerAndType & 0x7f) === payloadType) {
            hasSeenPayloadType = true;
        } else if (hasSeenPayloadType || isRtcp(markerAndType & 0x7f)) {
            if (hasSeenPayloadType && sequenceStep === 1) {
                lastSequenceNumber = sequenceNumber;
            }
            return;
        }

        let payloadStart = start + RTP_HEADER_BYTES + 4 * (flags & 0x0f);
        if (flags & 0x10) {
            payloadStart += 4 + 4 * ((bytes[payloadStart + 2] << 8) | bytes[payloadStart + 3]);
        }
        const payloadEnd = flags & 0x20 ? end - bytes[end - 1] : end;
        if (payloadStart > payloadEnd) {
            return;
        }

        lastSequenceNumber = sequenceNumber;
        if (sequenceStep > 1) {
            handleLoss();
        }
        if (payloadStart === payloadEnd) {
            return;
        }
        const timestamp =
            (bytes[start + 4] << 24) | (bytes[start + 5] << 16) | (bytes[start + 6] << 8) | bytes[start + 7];
        readPayload(bytes, payloadStart, payloadEnd, timestamp, markerAndType >= 0x80);
    };
}
