import { concatBytes } from '@noble/hashes/utils.js';

import { decodeUtf8 } from '../../utils/encoding';
import { findHeadEnd, getHeaderValue, parseMessageHead } from './messageHead';
import { RTP_VERSION } from './rtpReader';
import { RtspError } from './RtspError';

export const MAX_HEAD_BYTES = 32 * 1024;
export const MAX_BODY_BYTES = 256 * 1024;

// A peer that starts with anything else is not an RTSP server. Later, stray bytes come from an understated
// Content-Length or from a packet that the camera truncated when its send buffer was full.
const MAX_LEADING_STRAY_BYTES = 8;
const MAX_STRAY_BYTES = 128 * 1024;

const INTERLEAVED_MARKER = 0x24;
const INTERLEAVED_HEADER_BYTES = 4;
const MESSAGE_PREFIXES = ['RTSP/', 'OPTIONS ', 'GET_PARAMETER ', 'SET_PARAMETER ', 'ANNOUNCE '];
const INCOMPLETE = 0;

const createSyntaxError = (message) => new RtspError('unreachable', message);

/** Tells whether the bytes from `offset` match `prefix`, as far as they have arrived. */
function matchesPrefix(bytes, offset, prefix) {
    const length = Math.min(prefix.length, bytes.length - offset);
    for (let index = 0; index < length; index += 1) {
        if (bytes[offset + index] !== prefix.charCodeAt(index)) {
            return false;
        }
    }
    return true;
}

function getBodyLength(head, followingBytes) {
    const value = getHeaderValue(head, 'content-length');
    // Some cameras send an SDP body without a Content-Length.
    if (!value) {
        return matchesPrefix(followingBytes, 0, 'v=') ? followingBytes.length : 0;
    }
    if (!/^\d+$/.test(value)) {
        throw createSyntaxError('Content-Length is not a non-negative integer');
    }
    return Number(value);
}

export function formatInterleavedPacket(channel, packet) {
    return concatBytes(Uint8Array.of(INTERLEAVED_MARKER, channel, packet.length >> 8, packet.length & 0xff), packet);
}

/**
 * Splits the bytes of an RTSP connection into messages and interleaved packets (RFC 2326, section 10.12).
 * @param {object} callbacks
 * @param {(message: object) => void} callbacks.onMessage Receives a parsed head with a `body` string.
 * @param {(channel: number, bytes: Uint8Array, start: number, end: number) => void} callbacks.onPacket Receives a
 *     range of `bytes`, because a view for each packet would be the largest cost of playback.
 * @returns {(chunk: Uint8Array) => void} Consumes the next bytes. Throws an RtspError for invalid or oversized input.
 */
export function createMessageReader({ onMessage, onPacket }) {
    let pendingBytes = null;
    let strayByteCount = 0;
    let strayByteLimit = MAX_LEADING_STRAY_BYTES;

    // Each of the next three functions returns the number of bytes that it consumed.
    function skipStrayByte() {
        strayByteCount += 1;
        if (strayByteCount > strayByteLimit) {
            throw createSyntaxError('The received data is not RTSP');
        }
        return 1;
    }

    function readPacket(bytes, offset) {
        const start = offset + INTERLEAVED_HEADER_BYTES;
        if (start >= bytes.length) {
            return INCOMPLETE;
        }
        if (strayByteCount > 0 && bytes[start] >> 6 !== RTP_VERSION) {
            return skipStrayByte();
        }
        const end = start + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
        if (end > bytes.length) {
            return INCOMPLETE;
        }
        strayByteCount = 0;
        onPacket(bytes[offset + 1], bytes, start, end);
        return end - offset;
    }

    function readMessage(bytes, offset) {
        if (!MESSAGE_PREFIXES.some((prefix) => matchesPrefix(bytes, offset, prefix))) {
            return skipStrayByte();
        }
        const headLength = findHeadEnd(bytes.subarray(offset, offset + MAX_HEAD_BYTES));
        if (headLength === -1) {
            if (bytes.length - offset < MAX_HEAD_BYTES) {
                return INCOMPLETE;
            }
            throw createSyntaxError(`The message head exceeds ${MAX_HEAD_BYTES} bytes`);
        }
        const head = parseMessageHead(decodeUtf8(bytes.subarray(offset, offset + headLength)));
        const followingBytes = bytes.subarray(offset + headLength);
        const bodyLength = getBodyLength(head, followingBytes);
        if (bodyLength > MAX_BODY_BYTES) {
            throw createSyntaxError(`The message body exceeds ${MAX_BODY_BYTES} bytes`);
        }
        if (bodyLength > followingBytes.length) {
            return INCOMPLETE;
        }
        strayByteCount = 0;
        strayByteLimit = MAX_STRAY_BYTES;
        onMessage({ ...head, body: decodeUtf8(followingBytes.subarray(0, bodyLength)) });
        return headLength + bodyLength;
    }

    return function readChunk(chunk) {
        const bytes = pendingBytes ? concatBytes(pendingBytes, chunk) : chunk;
        const { length } = bytes;
        let offset = 0;
        while (offset < length) {
            const byteCount =
                bytes[offset] === INTERLEAVED_MARKER ? readPacket(bytes, offset) : readMessage(bytes, offset);
            if (byteCount === INCOMPLETE) {
                break;
            }
            offset += byteCount;
        }
        pendingBytes = offset < length ? bytes.subarray(offset) : null;
    };
}
