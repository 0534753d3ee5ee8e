import { utf8ToBytes } from '@noble/hashes/utils.js';

import { formatMessageHead, getHeaderValue } from './messageHead';
import { createMessageReader, formatInterleavedPacket } from './messageReader';
import { convertToRtspError, RtspError } from './RtspError';

const USER_AGENT = 'Sconce';
// Some cameras never answer a keep-alive.
const MAX_PENDING_REQUESTS = 16;

/**
 * One TCP or TLS connection that pairs RTSP requests with responses.
 * @param {object} options
 * @param {object} options.socket An unconnected native TcpSocket.
 * @param {Function} options.onPacket See `createMessageReader`.
 * @param {(error: RtspError) => void} options.onClose Called once, also after `close()`.
 */
export function createRtspConnection({ socket, onPacket, onClose }) {
    const pendingRequests = [];
    let lastSequenceNumber = 0;
    let closeError = null;

    function close(cause = new RtspError('unreachable', 'The connection was closed')) {
        if (closeError) {
            return;
        }
        closeError = convertToRtspError(cause);
        socket.close();
        pendingRequests.splice(0).forEach(({ reject }) => reject(closeError));
        onClose(closeError);
    }

    function writeBytes(bytes) {
        if (!closeError) {
            socket.write(bytes).catch(close);
        }
    }

    function handleMessage(message) {
        const sequenceText = getHeaderValue(message, 'cseq');
        if (message.statusCode === null) {
            if (message.startLine.startsWith('RTSP/')) {
                throw new RtspError('unreachable', 'Invalid RTSP status line');
            }
            // Some servers check that the client is alive with a request of their own.
            writeBytes(utf8ToBytes(formatMessageHead('RTSP/1.0 200 OK', { CSeq: sequenceText })));
        } else if (message.statusCode >= 200) {
            // A missing or wrong CSeq gives index -1, which selects the latest request.
            const index = pendingRequests.findIndex(({ sequenceNumber }) => sequenceNumber === Number(sequenceText));
            pendingRequests.splice(index, 1)[0]?.resolve(message);
        }
    }

    async function readUntilClosed() {
        const readChunk = createMessageReader({ onMessage: handleMessage, onPacket });
        while (!closeError) {
            const chunk = await socket.read();
            if (!chunk) {
                throw new RtspError('unreachable', 'The camera closed the connection');
            }
            if (!closeError) {
                readChunk(chunk);
            }
        }
    }

    /** Resolves to the SHA-256 fingerprint of the TLS certificate, or null without TLS. */
    async function connect(options) {
        try {
            const result = await socket.connect(options);
            readUntilClosed().catch(close);
            return result?.certificateFingerprint ?? null;
        } catch (error) {
            close(error);
            throw closeError;
        }
    }

    function sendRequest(method, uri, headers) {
        if (closeError) {
            return Promise.reject(closeError);
        }
        if (pendingRequests.length === MAX_PENDING_REQUESTS) {
            pendingRequests.shift().reject(new RtspError('unreachable', 'The request got no response'));
        }
        lastSequenceNumber += 1;
        const allHeaders = { CSeq: lastSequenceNumber, 'User-Agent': USER_AGENT, ...headers };
        return new Promise((resolve, reject) => {
            pendingRequests.push({ sequenceNumber: lastSequenceNumber, resolve, reject });
            writeBytes(utf8ToBytes(formatMessageHead(`${method} ${uri} RTSP/1.0`, allHeaders)));
        });
    }

    return {
        connect,
        sendRequest,
        sendPacket: (channel, packet) => writeBytes(formatInterleavedPacket(channel, packet)),
        close,
    };
}
