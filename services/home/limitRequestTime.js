import pTimeout from 'p-timeout';

import { createHomeError, HOME_ERROR_CODES } from './homeErrors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Settles like `request`, or rejects as unreachable after `timeoutMs`: a HomeKit callback may never be called. */
export function limitRequestTime(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    return pTimeout(request, {
        milliseconds: timeoutMs,
        fallback: () => {
            throw createHomeError(HOME_ERROR_CODES.unreachable, `The request timed out after ${timeoutMs} ms`);
        },
    });
}
