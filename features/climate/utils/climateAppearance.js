import { getActivity, getMode } from './climateModes';

const MODE_APPEARANCES = {
    off: { icon: 'power' },
    heat: { icon: 'fire', toneName: 'orange' },
    cool: { icon: 'snowflake', toneName: 'blue' },
    auto: { icon: 'thermostat-auto', toneName: 'green' },
};
const UNKNOWN_MODE_APPEARANCE = { icon: 'thermostat' };
const MODES_BY_ACTIVITY = { heating: 'heat', cooling: 'cool' };
const MODES_BY_THRESHOLD = { heatingThreshold: 'heat', coolingThreshold: 'cool' };

export function getModeAppearance(mode, theme) {
    const { icon, toneName } = MODE_APPEARANCES[mode] ?? UNKNOWN_MODE_APPEARANCE;
    return { icon, color: theme.tones[toneName] ?? theme.textSecondary, isActive: toneName !== undefined };
}

/** Returns the appearance of what the device is doing, or else of its mode. */
export function getClimateAppearance(snapshot, theme) {
    return getModeAppearance(MODES_BY_ACTIVITY[getActivity(snapshot)] ?? getMode(snapshot), theme);
}

export function getThresholdColor(name, theme) {
    return getModeAppearance(MODES_BY_THRESHOLD[name], theme).color;
}
