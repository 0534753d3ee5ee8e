import { useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { useConfigStore } from '../../../stores/configStore';
import { useDisplayStore, wakePanel } from '../../../stores/displayStore';
import { getText } from '../../../utils/i18n';
import useTrailingFlag from '../hooks/useTrailingFlag';
import { useWakeSourceStore } from '../wakeSources';
import NightClock from './NightClock';
import WakeHint from './WakeHint';

// Absorbs the second tap of a double tap, and a tap that lands just after a sensor woke the panel.
const UNCOVER_DELAY_MS = 350;
const HINT_DURATION_MS = 2000;

/**
 * Takes every touch while the panel is dim. It is a view above the app and not a responder capture, because
 * gesture-handler's native recognizers bypass the responder system but not hit testing.
 */
export default function DimCover() {
    const isDimmed = useDisplayStore((state) => state.isDimmed);
    const isTouchWakeOn = useConfigStore((config) => config.settings.wakeTouch);
    const hasOtherWakeSource = useWakeSourceStore((state) => state.isCameraWorking || state.isSensorWorking);
    const wakesOnTap = isTouchWakeOn || !hasOtherWakeSource;
    const [isPressed, setIsPressed] = useState(false);
    const isCovering = useTrailingFlag(isDimmed || isPressed, UNCOVER_DELAY_MS);
    const isHintShown = useTrailingFlag(isPressed && !wakesOnTap, HINT_DURATION_MS);

    useEffect(() => {
        if (isDimmed) {
            // The system keyboard is above this view, so a waking touch on it would type.
            Keyboard.dismiss();
        }
    }, [isDimmed]);

    function handlePressIn() {
        setIsPressed(true);
        if (wakesOnTap) {
            wakePanel();
        }
    }

    if (!isCovering) {
        return null;
    }
    return (
        <Pressable
            role="button"
            aria-label={getText('display.wake')}
            accessibilityViewIsModal
            onAccessibilityTap={wakePanel}
            delayPressIn={0}
            onPressIn={handlePressIn}
            onPressOut={() => setIsPressed(false)}
            onLongPress={wakePanel}
            style={StyleSheet.absoluteFill}
        >
            {isDimmed && <NightClock />}
            {isDimmed && isHintShown && <WakeHint />}
        </Pressable>
    );
}
