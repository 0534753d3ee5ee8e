import { CONNECT_TIMEOUT_MS, createRtspClient } from './rtspClient';
import { convertToRtspError, RtspError } from './RtspError';

/**
 * Sends DESCRIBE and closes the connection. Never rejects; an abort or a timeout gives 'unreachable'.
 * @param {{native: object, getRandomBytes: Function}} platform
 * @param {object} options The target of `createRtspClient`, and an optional AbortSignal `signal`.
 * @returns {Promise<object>} `status` ('ok' or an RtspError status), `isRtspServer`, `server`, `realm` and
 *     `certificateFingerprint`; `errorMessage` on failure; and, for 'ok' and 'unsupported', the `codecs` fields of
 *     `parseSessionDescription`.
 */
export async function describeStream(platform, { signal, timeoutMs = CONNECT_TIMEOUT_MS, ...target }) {
    const client = createRtspClient(platform, { ...target, timeoutMs });
    let timer;
    let handleAbort;
    const interruption = new Promise((_resolve, reject) => {
        handleAbort = () => reject(new RtspError('unreachable', 'DESCRIBE was aborted'));
        timer = setTimeout(() => reject(new RtspError('unreachable', `No response within ${timeoutMs} ms`)), timeoutMs);
    });
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) {
        client.close();
    }

    try {
        const { codecs } = await Promise.race([client.describe(), interruption]);
        return { status: 'ok', ...client.getPeer(), ...codecs };
    } catch (error) {
        const { status, message, details } = convertToRtspError(error);
        return { status, errorMessage: message, ...client.getPeer(), ...details };
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
        client.close();
    }
}
