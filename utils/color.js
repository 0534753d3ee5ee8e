import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { BLACK, WHITE } from '../constants/colors';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.03;

export function applyAlpha(color, alpha) {
    return colord(color).alpha(alpha).toRgbString();
}

/** Returns white or black, whichever is readable on the opaque colour `background`. */
export function getContrastingColor(background) {
    return colord(background).contrast(WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Lightens or darkens `color` until text in it has a contrast of 4.5 on `background`. */
export function ensureContrast(color, background) {
    const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
    for (let amount = 0; Math.abs(amount) <= 1; amount += step) {
        const candidate = colord(color).lighten(amount);
        if (candidate.contrast(background) >= MIN_TEXT_CONTRAST) {
            return candidate.toHex();
        }
    }
    return getContrastingColor(background);
}
