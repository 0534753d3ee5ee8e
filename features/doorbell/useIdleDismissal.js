import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

const IDLE_TIMEOUT_MS = 60_000;
/** A conversation needs no touch, but a microphone that was left open must still close. */
const TALKING_TIMEOUT_MS = 5 * 60_000;

/** Calls `onDismiss` after a time without a ring or a touch. Returns the function that records a touch. */
export default function useIdleDismissal({ ring, isTalking, onDismiss }) {
    const restartTimeout = useMemo(
        () => debounce(onDismiss, isTalking ? TALKING_TIMEOUT_MS : IDLE_TIMEOUT_MS),
        [isTalking, onDismiss],
    );

    useEffect(() => {
        restartTimeout();
        return restartTimeout.cancel;
    }, [restartTimeout, ring]);

    return restartTimeout;
}
