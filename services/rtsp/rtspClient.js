import noop from 'lodash/noop';

import { createAuthorizer, selectChallenge } from './authentication';
import { getHeaderValue, listHeaderValues } from './messageHead';
import { createRtspConnection } from './rtspConnection';
import { createResponseError, isSuccessful, RtspError } from './RtspError';
import { getEndpointKey, insertPassword, parseRtspUrl, resolveHeaderUrl } from './rtspUrl';
import { parseSessionDescription } from './sessionDescription';

/** Leaves time to render "Camera unreachable" within 10 s. */
export const CONNECT_TIMEOUT_MS = 9000;

const MAX_REDIRECT_COUNT = 3;

/**
 * An RTSP client for one stream: connection, certificate pin, login and redirects. Call `describe()` first.
 * @param {{native: object, getRandomBytes: Function}} platform
 * @param {{url: string, username?: string, password?: string, certificateFingerprint?: string, timeoutMs?: number}}
 *     target `url` is normalized. Without `certificateFingerprint`, the first certificate is accepted.
 * @param {{onPacket?: Function, onClose?: Function}} [callbacks] See `createRtspConnection`.
 */
export function createRtspClient({ native, getRandomBytes }, target, { onPacket = noop, onClose = noop } = {}) {
    const { username = '', password = '', timeoutMs = CONNECT_TIMEOUT_MS } = target;
    const peer = { isRtspServer: false, server: null, realm: null, certificateFingerprint: null };
    let url = target.url;
    let connection = null;
    let authorization = null;
    let isDescribed = false;
    let isClosed = false;

    async function openConnection() {
        const endpoint = parseRtspUrl(url);
        if (!endpoint) {
            throw new RtspError('notFound', 'The URL is not a valid rtsp:// or rtsps:// URL');
        }
        if (isClosed) {
            throw new RtspError('unreachable', 'The client was closed');
        }
        connection?.close();
        connection = createRtspConnection({ socket: new native.TcpSocket(), onPacket, onClose });
        const { host, port, useTls } = endpoint;
        const certificateFingerprint = await connection.connect({ host, port, useTls, timeoutMs });
        const pinnedFingerprint = target.certificateFingerprint || peer.certificateFingerprint;
        if (useTls && pinnedFingerprint && pinnedFingerprint !== certificateFingerprint) {
            const message = 'The certificate does not match the pinned fingerprint';
            throw new RtspError('certificateChanged', message, { certificateFingerprint });
        }
        peer.certificateFingerprint = certificateFingerprint;
    }

    async function sendOnce(method, requestUrl, headers) {
        const uri = requestUrl.replace(/\s/g, encodeURIComponent);
        const Authorization = authorization?.buildHeader(method, uri);
        const response = await connection.sendRequest(method, uri, { ...headers, Authorization });
        peer.isRtspServer = true;
        peer.server ??= getHeaderValue(response, 'server') ?? null;
        return response;
    }

    /**
     * Adopts the challenge of a 401 response, and tells whether to repeat the request. Cameras lock a client out after
     * a few refusals, so a refused login is repeated only when the nonce, not the password, was the cause.
     */
    function adoptChallenge(response) {
        const challenge = selectChallenge(listHeaderValues(response, 'www-authenticate'));
        peer.realm = challenge?.parameters.realm ?? null;
        if (username === '' && password === '') {
            throw new RtspError('passwordNeeded', 'The camera requires a login');
        }
        if (!challenge || getEndpointKey(url) !== getEndpointKey(target.url)) {
            return false;
        }
        const { nonce, stale = '' } = challenge.parameters;
        if (authorization) {
            const mayHaveExpired = isDescribed || authorization.connection !== connection;
            const isStale = stale.toLowerCase() === 'true' || (mayHaveExpired && nonce !== authorization.nonce);
            if (!isStale) {
                return false;
            }
        }
        const buildHeader = createAuthorizer({ challenge, username, password, getRandomBytes });
        authorization = { nonce, connection, buildHeader };
        return true;
    }

    /** Sends a request, answering at most one first challenge and one stale nonce. */
    async function sendRequest(method, requestUrl, headers = {}) {
        let remainingRetryCount = authorization ? 1 : 2;
        let response = await sendOnce(method, requestUrl, headers);
        while (response.statusCode === 401 && remainingRetryCount > 0 && adoptChallenge(response)) {
            remainingRetryCount -= 1;
            response = await sendOnce(method, requestUrl, headers);
        }
        return response;
    }

    async function requestDescription() {
        const sendDescribe = () => sendRequest('DESCRIBE', url, { Accept: 'application/sdp' });
        authorization = null;
        await openConnection();
        try {
            return await sendDescribe();
        } catch (error) {
            if (!authorization) {
                throw error;
            }
            // Some cameras close the connection after sending their challenge.
            await openConnection();
            return sendDescribe();
        }
    }

    function getRedirectUrl(response) {
        const location = getHeaderValue(response, 'location');
        if (response.statusCode < 300 || response.statusCode >= 400 || !location) {
            return null;
        }
        const redirectUrl = resolveHeaderUrl(url, location);
        const dropsTls = parseRtspUrl(url).useTls && !parseRtspUrl(redirectUrl)?.useTls;
        return dropsTls ? null : redirectUrl;
    }

    /** Opens a new connection, and resolves to the result of `parseSessionDescription`. */
    async function describe() {
        url = insertPassword(target.url, password);
        let response = await requestDescription();
        for (let count = 0; count < MAX_REDIRECT_COUNT && getRedirectUrl(response); count += 1) {
            url = getRedirectUrl(response);
            response = await requestDescription();
        }
        if (!isSuccessful(response)) {
            throw createResponseError('DESCRIBE', response);
        }
        const base = getHeaderValue(response, 'content-base') ?? getHeaderValue(response, 'content-location');
        const description = parseSessionDescription(response.body, resolveHeaderUrl(url, base));
        isDescribed = true;
        return description;
    }

    function close() {
        isClosed = true;
        connection?.close();
    }

    return {
        describe,
        sendRequest,
        sendPacket: (channel, packet) => connection.sendPacket(channel, packet),
        getEndpoint: () => parseRtspUrl(url),
        getPeer: () => ({ ...peer }),
        close,
    };
}
