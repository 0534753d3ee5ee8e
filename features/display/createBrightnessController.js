import pLimit from 'p-limit';
import { z } from 'zod';

import { createPersistedStore, saveStore } from '../../stores/createPersistedStore';
import { reportError } from '../../utils/errorReporting';

const DIM_BRIGHTNESS = 0.1;
const BRIGHTNESS_TOLERANCE = 0.02;

/** The brightness before dimming. It is stored first, so the next launch can restore it after a crash. */
export const useBrightnessStore = createPersistedStore({
    key: 'sconce.brightness',
    schema: z.object({ savedBrightness: z.number().min(0).max(1).nullable() }),
    initialState: { savedBrightness: null },
});

/** Lowers and restores the brightness of `display`, one change at a time. */
export function createBrightnessController(display) {
    const enqueue = pLimit(1);
    let isLowered = false;

    async function lowerBrightness() {
        const savedBrightness = useBrightnessStore.getState().savedBrightness ?? (await display.getBrightness());
        useBrightnessStore.setState({ savedBrightness });
        await saveStore(useBrightnessStore);
        isLowered = true;
        await display.setBrightness(Math.min(savedBrightness, DIM_BRIGHTNESS));
    }

    async function restoreBrightness(isAppActive) {
        const { savedBrightness } = useBrightnessStore.getState();
        if (savedBrightness === null) {
            return;
        }
        // A brightness that the owner raised while the app was not active is kept.
        if (isLowered || (await display.getBrightness()) <= DIM_BRIGHTNESS + BRIGHTNESS_TOLERANCE) {
            await display.setBrightness(savedBrightness);
        }
        isLowered = false;
        // iOS ignores a change that arrives in the background, so the value is kept until the app is active.
        if (isAppActive) {
            useBrightnessStore.setState({ savedBrightness: null });
        }
    }

    return {
        updateBrightness: ({ isDimmed, isAppActive }) =>
            enqueue(isDimmed && isAppActive ? lowerBrightness : () => restoreBrightness(isAppActive)).catch(
                reportError,
            ),
    };
}
