import { MINUTE_MS } from '../../constants/time';
import { startIdleTimer, useDisplayStore } from '../../stores/displayStore';
import { subscribeToBackground } from '../../utils/appState';
import { combineStopFunctions } from '../../utils/combineStopFunctions';

const IDLE_TIMEOUT_MS = MINUTE_MS;

/** Calls `onUnattended` after a minute without a touch, on dimming and on leaving the app. Returns a stop function. */
export function watchUnattended(onUnattended) {
    return combineStopFunctions([
        startIdleTimer(IDLE_TIMEOUT_MS, onUnattended),
        useDisplayStore.subscribe(({ isDimmed }) => {
            if (isDimmed) {
                onUnattended();
            }
        }),
        subscribeToBackground(onUnattended),
    ]);
}
