import pTimeout from 'p-timeout';

import { withSocket } from '../withSocket';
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
    const timeoutError = new RtspError('unreachable', `No response within ${timeoutMs} ms`);
    try {
        const { codecs } = await withSocket(client, signal, () =>
            pTimeout(client.describe(), { milliseconds: timeoutMs, message: timeoutError }),
        );
        return { status: 'ok', ...client.getPeer(), ...codecs };
    } catch (error) {
        const { status, message, details } = convertToRtspError(error);
        return { status, errorMessage: message, ...client.getPeer(), ...details };
    }
}
