import { MINUTE_MS } from '../../../constants/time';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const FIRST_LOCKOUT_FAILURE_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * MINUTE_MS;

/** Returns how long guesses are refused after `failureCount` consecutive wrong ones. */
export function getLockoutMs(failureCount) {
    if (failureCount < FIRST_LOCKOUT_FAILURE_COUNT) {
        return 0;
    }
    return Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - FIRST_LOCKOUT_FAILURE_COUNT), MAX_LOCKOUT_MS);
}
