import { colord } from 'colord';
import clamp from 'lodash/clamp';

/** Whites are drawn more saturated than they are, so that a lit card differs from a white one. */
const COOL_WHITE = { h: 205, s: 48 };
const NEUTRAL_WHITE = { mireds: 200, h: 47, s: 42 };
const WARM_WHITE = { mireds: 500, h: 33, s: 88 };
const MAX_WHITE_SATURATION = 12;
const MIN_DRAWN_SATURATION = 42;
const FILL_LIGHTNESS = 74;

/** The hue and saturation that each lamp had when a white was chosen. Many lamps go on reporting them. */
const replacedColors = new Map();

export function recordWhiteSelection({ device, values }) {
    replacedColors.set(device.id, { hue: values.hue, saturation: values.saturation });
}

export function recordColorSelection({ device }) {
    replacedColors.delete(device.id);
}

export function getWhiteColor(mireds) {
    if (mireds < NEUTRAL_WHITE.mireds) {
        return colord({ h: COOL_WHITE.h, s: COOL_WHITE.s, v: 100 }).toHex();
    }
    const warmth = clamp((mireds - NEUTRAL_WHITE.mireds) / (WARM_WHITE.mireds - NEUTRAL_WHITE.mireds), 0, 1);
    const interpolateChannel = (name) => NEUTRAL_WHITE[name] + warmth * (WARM_WHITE[name] - NEUTRAL_WHITE[name]);
    return colord({ h: interpolateChannel('h'), s: interpolateChannel('s'), v: 100 }).toHex();
}

/** Returns the colour that a lamp shines in, or undefined for a plain white lamp, a switch or an outlet. */
export function getLampColor({ device, values: { hue, saturation, colorTemperature } }) {
    const replacedColor = replacedColors.get(device?.id);
    const isReplaced = replacedColor?.hue === hue && replacedColor?.saturation === saturation;
    if (hue !== undefined && saturation > MAX_WHITE_SATURATION && !isReplaced) {
        return colord({ h: hue, s: Math.max(saturation, MIN_DRAWN_SATURATION), v: 100 }).toHex();
    }
    return colorTemperature === undefined ? undefined : getWhiteColor(colorTemperature);
}

/** Returns `color` at a lightness on which dark text is readable whatever the hue. */
export function getFillColor(color) {
    return colord({ ...colord(color).toHsl(), l: FILL_LIGHTNESS }).toHex();
}

/** Returns the colour of the first lamp of `snapshots` that is on. */
export function getLightsColor(snapshots, theme) {
    const litSnapshot = snapshots.find(({ values }) => values.on);
    return (litSnapshot && getLampColor(litSnapshot)) ?? theme.tones.amber;
}
