import { utf8ToBytes } from '@noble/hashes/utils.js';
import clamp from 'lodash/clamp';

import { getHeaderValue } from './messageHead';
import { isSuccessful } from './RtspError';

const MAX_KEEP_ALIVE_INTERVAL_MS = 10_000;
export const MAX_BACKLOG_MS = 2000;

const MIN_KEEP_ALIVE_INTERVAL_MS = 500;
const MAX_LATE_RESPONSE_COUNT = 2;

/** Builds an empty RTCP receiver report, followed by the CNAME item that RFC 3550, section 6.1 requires. */
function buildReceiverReport(ssrc) {
    const name = utf8ToBytes('panel');
    return Uint8Array.of(0x80, 201, 0, 1, ...ssrc, 0x81, 202, 0, 3, ...ssrc, 1, name.length, ...name, 0);
}

/**
 * Keeps a session alive with both RTSP requests and RTCP reports, since cameras differ in which they count.
 *
 * Over TCP a response queues behind the video, so its round trip measures how far playback lags, without relying on
 * the camera's clock. `onBacklog` is called when consecutive responses take longer than MAX_BACKLOG_MS.
 * @returns {() => void} Stops the keep-alive.
 */
export function startKeepAlive({ sessionTimeoutMs, ssrc, sendRequest, sendReport, onBacklog }) {
    const report = buildReceiverReport(ssrc);
    let method = 'OPTIONS';
    let hasRejectedGetParameter = false;
    let lateResponseCount = 0;

    function selectNextMethod(sentMethod, response) {
        if (sentMethod === 'GET_PARAMETER' && !isSuccessful(response)) {
            hasRejectedGetParameter = true;
        }
        if (hasRejectedGetParameter) {
            return 'OPTIONS';
        }
        return /GET_PARAMETER/i.test(getHeaderValue(response, 'public') ?? '') ? 'GET_PARAMETER' : sentMethod;
    }

    async function sendKeepAlive() {
        const sentMethod = method;
        const sendTime = performance.now();
        sendReport(report);
        // An unanswered keep-alive is no failure while video arrives, and a closed connection reports itself.
        const response = await sendRequest(sentMethod).catch(() => null);
        if (!response) {
            return;
        }
        method = selectNextMethod(sentMethod, response);
        lateResponseCount = performance.now() - sendTime > MAX_BACKLOG_MS ? lateResponseCount + 1 : 0;
        if (lateResponseCount === MAX_LATE_RESPONSE_COUNT) {
            onBacklog();
        }
    }

    const intervalMs = clamp(sessionTimeoutMs / 3, MIN_KEEP_ALIVE_INTERVAL_MS, MAX_KEEP_ALIVE_INTERVAL_MS);
    const timer = setInterval(sendKeepAlive, intervalMs);
    return () => clearInterval(timer);
}
