import { randomBytes } from 'node:crypto';

import { findHeadEnd, formatMessageHead, parseMessageHead } from '../../services/rtsp/messageHead';
import { isAuthorized, listChallenges } from './login';
import { sendMedia, VIDEO_PAYLOAD_TYPE } from './sendMedia';

const MAX_REQUEST_BYTES = 16 * 1024;
const PUBLIC_METHODS = 'OPTIONS, DESCRIBE, SETUP, PLAY, GET_PARAMETER, TEARDOWN';
const URL_PATTERN = /^rtsps?:\/\/[^/]*(.*?)(?:\/track=(video|audio)|\/)?$/;

function parseRequest(text) {
    const { startLine, headers } = parseMessageHead(text);
    const [method, url = ''] = startLine.split(' ');
    return { method, url, headers: Object.fromEntries(headers.map(({ name, value }) => [name, value])) };
}

function formatResponse(request, { statusCode = 200, headers, body = '' }) {
    const startLine = `RTSP/1.0 ${statusCode} ${statusCode === 200 ? 'OK' : 'Error'}`;
    const contentLength = Buffer.byteLength(body) || undefined;
    return (
        formatMessageHead(startLine, { CSeq: request.headers.cseq, ...headers, 'Content-Length': contentLength }) + body
    );
}

function formatSdp({ clip }, { parameterSetLocation }) {
    const encodedSets = clip.parameterSets.map((nalUnit) => Buffer.from(nalUnit).toString('base64'));
    const sprop = parameterSetLocation === 'stream' ? '' : `;sprop-parameter-sets=${encodedSets.join(',')}`;
    const lines = [
        'v=0',
        'o=- 0 0 IN IP4 127.0.0.1',
        's=Sconce camera',
        'c=IN IP4 0.0.0.0',
        't=0 0',
        `m=video 0 RTP/AVP ${VIDEO_PAYLOAD_TYPE}`,
        `a=rtpmap:${VIDEO_PAYLOAD_TYPE} H264/90000`,
        `a=fmtp:${VIDEO_PAYLOAD_TYPE} packetization-mode=1${sprop}`,
        'a=control:track=video',
        'm=audio 0 RTP/AVP 0',
        'a=control:track=audio',
    ];
    return `${lines.join('\r\n')}\r\n`;
}

/** Answers the RTSP requests of one client of `camera`, the state that `createRtspCamera` holds. */
export function serveConnection(camera, socket) {
    const { settings } = camera;
    const nonce = randomBytes(12).toString('hex');
    const sessionId = randomBytes(6).toString('hex');
    const channels = {};
    let pendingBytes = Buffer.alloc(0);
    let stopMedia = null;

    function setUpTrack(trackName, transport = '') {
        const channel = /^RTP\/AVP\/TCP;.*interleaved=(\d+)/.exec(transport)?.[1];
        if (!trackName) {
            return { statusCode: 404 };
        }
        if (!channel) {
            return { statusCode: 461 };
        }
        channels[trackName] = Number(channel);
        return { headers: { Transport: transport, Session: `${sessionId};timeout=${settings.sessionTimeoutSec}` } };
    }

    function createResponse(request) {
        const { method, url, headers } = request;
        if (method === 'OPTIONS') {
            return { headers: { Public: PUBLIC_METHODS } };
        }
        const [, path, trackName] = URL_PATTERN.exec(url) ?? [];
        const stream = camera.streams.find((candidate) => candidate.path === (path || '/'));
        if (!stream) {
            return { statusCode: 404 };
        }
        if (stream.username && !isAuthorized(request, stream, settings, nonce)) {
            return { statusCode: 401, headers: { 'WWW-Authenticate': listChallenges(settings, nonce) } };
        }
        if (method === 'DESCRIBE') {
            if (camera.sockets.size > settings.maxConnections) {
                return { statusCode: 453 };
            }
            const sdpHeaders = { 'Content-Type': 'application/sdp', 'Content-Base': `${url}/` };
            return { headers: sdpHeaders, body: formatSdp(stream, settings) };
        }
        if (method === 'SETUP') {
            return setUpTrack(trackName, headers.transport);
        }
        if (headers.session !== sessionId) {
            return { statusCode: 454 };
        }
        if (method === 'PLAY') {
            stopMedia ??= sendMedia({ socket, stream, channels, settings });
        } else if (method === 'TEARDOWN') {
            stopMedia?.();
        } else if (method !== 'GET_PARAMETER') {
            return { statusCode: 501 };
        }
        return { headers: { Session: sessionId } };
    }

    function handleRequest(request) {
        camera.logRequest(request);
        const interceptedReply = settings.interceptRequest(request, socket);
        if (interceptedReply === null) {
            return;
        }
        const reply = interceptedReply ?? createResponse(request);
        const isVerbatim = typeof reply === 'string' || reply instanceof Uint8Array;
        socket.write(isVerbatim ? reply : formatResponse(request, reply));
    }

    function handleData(chunk) {
        pendingBytes = Buffer.concat([pendingBytes, chunk]);
        while (pendingBytes.length >= 4) {
            const isInterleavedPacket = pendingBytes[0] === 0x24;
            const length = isInterleavedPacket ? 4 + pendingBytes.readUInt16BE(2) : findHeadEnd(pendingBytes);
            if (length === -1 || length > pendingBytes.length) {
                break;
            }
            if (!isInterleavedPacket) {
                handleRequest(parseRequest(pendingBytes.toString('utf8', 0, length)));
            }
            pendingBytes = pendingBytes.subarray(length);
        }
        if (pendingBytes.length > MAX_REQUEST_BYTES) {
            socket.destroy();
        }
    }

    camera.sockets.add(socket);
    socket.on('data', handleData);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
        stopMedia?.();
        camera.sockets.delete(socket);
    });
}
