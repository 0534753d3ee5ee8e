import { AppState } from 'react-native';

import { startIdleTimer, useDisplayStore } from '../../stores/displayStore';

const IDLE_TIMEOUT_MS = 60_000;

/** Calls `onUnattended` after a minute without a touch, on dimming and on leaving the app. Returns a stop function. */
export function watchUnattended(onUnattended) {
    const stopIdleTimer = startIdleTimer(IDLE_TIMEOUT_MS, onUnattended);
    const unsubscribeFromDisplay = useDisplayStore.subscribe(({ isDimmed }) => isDimmed && onUnattended());
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && onUnattended());
    return () => {
        stopIdleTimer();
        unsubscribeFromDisplay();
        subscription.remove();
    };
}
