import { concatBytes } from '@noble/hashes/utils.js';

import { decodeUtf8 } from '../../utils/encoding';
import { findHeadEnd, findLineEnd, getHeaderValue, parseMessageHead } from '../rtsp/messageHead';
import { OnvifError } from './OnvifError';

/** The profiles of a 64-channel recorder fit. */
export const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;

const MAX_HEAD_BYTES = 32 * 1024;

function assertWithinLimit(byteCount, limit, partName) {
    if (byteCount > limit) {
        throw new OnvifError('invalidResponse', `The HTTP ${partName} exceeds ${limit} bytes`);
    }
}

function createResponseReader(socket) {
    const bodyDecoder = new TextDecoder();
    let pendingBytes = new Uint8Array(0);
    let totalByteCount = 0;

    async function readMore() {
        const chunk = await socket.read();
        if (!chunk) {
            return false;
        }
        totalByteCount += chunk.length;
        assertWithinLimit(totalByteCount, MAX_RESPONSE_BYTES, 'response');
        pendingBytes = concatBytes(pendingBytes, chunk);
        return true;
    }

    async function requireMore() {
        if (!(await readMore())) {
            throw new OnvifError('invalidResponse', 'The HTTP response is truncated');
        }
    }

    function takeBytes(maxByteCount) {
        const bytes = pendingBytes.subarray(0, maxByteCount);
        pendingBytes = pendingBytes.subarray(bytes.length);
        return bytes;
    }

    /** Reads a head or a line: the text before the offset that `findEnd(bytes)` returns. */
    async function readDelimitedText(findEnd) {
        while (findEnd(pendingBytes) === -1) {
            assertWithinLimit(pendingBytes.length, MAX_HEAD_BYTES, 'head');
            await requireMore();
        }
        return decodeUtf8(takeBytes(findEnd(pendingBytes)));
    }

    /** Reads `byteCount` bytes of the body; Infinity reads until the connection closes. */
    async function readBodyText(byteCount) {
        let text = '';
        let remainingByteCount = byteCount;
        while (true) {
            const bytes = takeBytes(remainingByteCount);
            text += bodyDecoder.decode(bytes, { stream: true });
            remainingByteCount -= bytes.length;
            if (remainingByteCount === 0) {
                return text;
            }
            if (byteCount !== Infinity) {
                await requireMore();
            } else if (!(await readMore())) {
                return text;
            }
        }
    }

    return { readDelimitedText, readBodyText };
}

function parseLength(text, radix) {
    const length = parseInt(text, radix);
    if (!(length >= 0)) {
        throw new OnvifError('invalidResponse', 'The HTTP body length is invalid');
    }
    assertWithinLimit(length, MAX_RESPONSE_BYTES, 'response');
    return length;
}

async function readChunkedBody(reader) {
    let body = '';
    while (true) {
        const chunkLength = parseLength(await reader.readDelimitedText(findLineEnd), 16);
        if (chunkLength === 0) {
            return body;
        }
        body += await reader.readBodyText(chunkLength);
        await reader.readDelimitedText(findLineEnd);
    }
}

function readBody(reader, head) {
    if (/chunked/i.test(getHeaderValue(head, 'transfer-encoding') ?? '')) {
        return readChunkedBody(reader);
    }
    const contentLength = getHeaderValue(head, 'content-length');
    return reader.readBodyText(contentLength === undefined ? Infinity : parseLength(contentLength, 10));
}

/** Reads one HTTP response from a native TcpSocket, as the fields of `parseMessageHead` and the text `body`. */
export async function readHttpResponse(socket) {
    const reader = createResponseReader(socket);
    while (true) {
        const head = parseMessageHead(await reader.readDelimitedText(findHeadEnd));
        if (head.statusCode === null) {
            throw new OnvifError('invalidResponse', 'The HTTP status line is invalid');
        }
        if (head.statusCode >= 200) {
            return { ...head, body: await readBody(reader, head) };
        }
    }
}
