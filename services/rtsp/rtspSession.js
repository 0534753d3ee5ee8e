import { createInterleavedTransport } from './interleavedTransport';
import { MAX_BACKLOG_MS, startKeepAlive } from './keepAlive';
import { getHeaderValue } from './messageHead';
import { createRtspClient } from './rtspClient';
import { createResponseError, isSuccessful, RtspError } from './RtspError';
import { createUdpTransport } from './udpTransport';

const DEFAULT_SESSION_TIMEOUT_SEC = 60;
const TEARDOWN_TIMEOUT_MS = 250;

/**
 * Negotiates one playback session: DESCRIBE, SETUP, PLAY, keep-alive and TEARDOWN.
 * @param {object} platform See `createRtspClient`, as for `target`.
 * @param {(error: Error) => void} onError Reports a failure after PLAY was sent.
 */
export function createRtspSession(platform, target, onError) {
    const interleavedTransport = createInterleavedTransport((channel, packet) => client.sendPacket(channel, packet));
    const client = createRtspClient(platform, target, {
        onPacket: interleavedTransport.routePacket,
        onClose: (error) => hasSentPlay && onError(error),
    });
    let transport = interleavedTransport;
    let description = null;
    let session = null;
    let stopKeepAlive = null;
    let hasSentPlay = false;
    let isClosed = false;

    const sendSessionRequest = (method, headers) =>
        client.sendRequest(method, description.controlUrl, { Session: session?.id, ...headers });

    /** Resolves to null, or to the RtspError that describes the camera's refusal. */
    async function setUpTrack(track, readPacket) {
        const { header, acceptAnswer } = await transport.offerTrack(readPacket);
        const response = await client.sendRequest('SETUP', track.controlUrl, {
            Transport: header,
            Session: session?.id,
        });
        if (!isSuccessful(response)) {
            return createResponseError('SETUP', response);
        }
        const sessionHeader = getHeaderValue(response, 'session');
        if (sessionHeader && !session) {
            const timeoutSec = Number(/timeout\s*=\s*(\d+)/i.exec(sessionHeader)?.[1]) || DEFAULT_SESSION_TIMEOUT_SEC;
            session = { id: sessionHeader.split(';')[0].trim(), timeoutMs: timeoutSec * 1000 };
        }
        const isAccepted = acceptAnswer(getHeaderValue(response, 'transport') ?? '');
        return isAccepted ? null : new RtspError('unreachable', 'SETUP was answered with another transport');
    }

    /** Cameras refuse TCP with an error code, with a UDP answer or by disconnecting. UDP would bypass TLS. */
    async function setUpVideo(readPacket) {
        const tcpError = await setUpTrack(description.video, readPacket).catch((error) => error);
        if (!tcpError) {
            return;
        }
        const { host, useTls } = client.getEndpoint();
        if (tcpError.status !== 'unreachable' || useTls || isClosed) {
            throw tcpError;
        }
        transport = createUdpTransport({ native: platform.native, host, onError });
        session = null;
        description = await client.describe();
        const udpError = await setUpTrack(description.video, readPacket);
        if (udpError) {
            throw udpError;
        }
    }

    /** Resolves to the result of `parseSessionDescription`, with the `certificateFingerprint`. */
    async function describe() {
        description = await client.describe();
        return { ...description, certificateFingerprint: client.getPeer().certificateFingerprint };
    }

    /** Starts delivery to the RTP readers. A refused audio track leaves the video playing. */
    async function play({ readVideoPacket, readAudioPacket }) {
        await setUpVideo(readVideoPacket);
        if (readAudioPacket && description.audio) {
            await setUpTrack(description.audio, readAudioPacket);
        }
        hasSentPlay = true;
        const response = await sendSessionRequest('PLAY', { Range: 'npt=0.000-' });
        if (!isSuccessful(response)) {
            throw createResponseError('PLAY', response);
        }
        if (isClosed) {
            return;
        }
        stopKeepAlive = startKeepAlive({
            sessionTimeoutMs: session?.timeoutMs ?? DEFAULT_SESSION_TIMEOUT_SEC * 1000,
            ssrc: platform.getRandomBytes(4),
            sendRequest: sendSessionRequest,
            sendReport: transport.sendReport,
            onBacklog: () => onError(new RtspError('unreachable', `The stream lags by more than ${MAX_BACKLOG_MS} ms`)),
        });
    }

    function close() {
        isClosed = true;
        stopKeepAlive?.();
        transport.close();
        if (!session) {
            client.close();
            return;
        }
        // Without TEARDOWN, a camera counts the session against its limit until the session times out.
        const timer = setTimeout(client.close, TEARDOWN_TIMEOUT_MS);
        const closeClient = () => {
            clearTimeout(timer);
            client.close();
        };
        sendSessionRequest('TEARDOWN').then(closeClient, closeClient);
    }

    return { describe, play, close };
}
