import { createHomeError, HOME_ERROR_CODES } from './homeErrors';

const REQUEST_TIMEOUT_MS = 10_000;

/** Settles like `request`, or rejects as unreachable after `timeoutMs`: a HomeKit callback may never be called. */
export function limitRequestTime(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    // p-timeout captures a stack trace for every request, and a page of tiles starts hundreds.
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            reject(createHomeError(HOME_ERROR_CODES.unreachable, `The request timed out after ${timeoutMs} ms`));
        }, timeoutMs);
        Promise.resolve(request)
            .finally(() => clearTimeout(timer))
            .then(resolve, reject);
    });
}
