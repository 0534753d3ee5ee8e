const DEFAULT_DIM_TIMEOUTS_SEC = { tablet: 120, phone: 0 };

/** Returns the idle time in seconds after which `formFactor` dims, or 0 if it never does. */
export function getDimTimeoutSec({ dimAfterSec }, formFactor) {
    return dimAfterSec ?? DEFAULT_DIM_TIMEOUTS_SEC[formFactor];
}

/** A phone follows the system's Auto-Lock until the owner gives it a dim timeout. */
export function shouldKeepAwake(settings, formFactor) {
    return formFactor === 'tablet' || getDimTimeoutSec(settings, formFactor) > 0;
}
