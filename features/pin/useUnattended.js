import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { startIdleTimer, useDisplayStore } from '../../stores/displayStore';

const IDLE_TIMEOUT_MS = 60_000;

/** While `isEnabled`, calls `onUnattended` after a minute without a touch, on dimming and on leaving the app. */
export default function useUnattended(onUnattended, isEnabled = true) {
    const handleUnattended = useEffectEvent(onUnattended);

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const stopIdleTimer = startIdleTimer(IDLE_TIMEOUT_MS, () => handleUnattended());
        const unsubscribeFromDisplay = useDisplayStore.subscribe(({ isDimmed }) => isDimmed && handleUnattended());
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'background' && handleUnattended(),
        );
        return () => {
            stopIdleTimer();
            unsubscribeFromDisplay();
            subscription.remove();
        };
    }, [isEnabled]);
}
