import { HOUR_MS } from '../../constants/time';

export const RECONNECT_DELAY_MS = 500;
export const RETRY_DELAY_MS = 30_000;
const LOGIN_RETRY_DELAY_MS = HOUR_MS;
export const MAX_QUICK_RECONNECTS = 3;

const STABLE_STREAM_MS = 15_000;

const isLoginFailure = (status) => status === 'loginRefused' || status === 'passwordNeeded';

/**
 * Returns a function that decides when one camera is tried again after a failure. Its `playedMs` is the time since the
 * connection's first frame, or null without one. It returns Infinity when only an edit or Retry may try again.
 */
export function createRetryPolicy() {
    let quickReconnectCount = 0;

    return function getRetryDelay({ status, playedMs, wasLoginAccepted }) {
        // Cameras lock a client out after a few refusals, but some also refuse a good login while they are busy.
        if (isLoginFailure(status)) {
            return wasLoginAccepted ? LOGIN_RETRY_DELAY_MS : Infinity;
        }
        if (status !== 'unreachable' || playedMs === null) {
            return RETRY_DELAY_MS;
        }
        quickReconnectCount = playedMs < STABLE_STREAM_MS ? quickReconnectCount + 1 : 0;
        return quickReconnectCount > MAX_QUICK_RECONNECTS ? RETRY_DELAY_MS : RECONNECT_DELAY_MS;
    };
}
