import { formatNumber, formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { formatDegrees, formatTemperature } from '../../../utils/temperature';
import { getActivity, getMode } from './climateModes';
import { getDisplayedSetpoint, listSetpointNames } from './setpoints';

const UNKNOWN_DEGREES = '–';

/** Formats the room temperature without the unit's letter, such as "20.4°". */
export function formatCurrentDegrees({ values }, unit) {
    const celsius = values.currentTemperature;
    return celsius === undefined ? UNKNOWN_DEGREES : formatDegrees(celsius, unit, 1);
}

export function formatSetpoint({ device, values }, name, unit, suffix = '°') {
    if (values[name] === undefined) {
        return UNKNOWN_DEGREES;
    }
    return formatNumber(getDisplayedSetpoint(values[name], device.characteristics[name], unit), 1) + suffix;
}

/** Returns what the device is doing, or else its mode, or undefined when neither is known. */
export function describeOperation(snapshot) {
    const activity = getActivity(snapshot);
    const mode = getMode(snapshot);
    return activity ? getText(`climate.activities.${activity}`) : mode && getText(`climate.modes.${mode}`);
}

function describeTarget(snapshot, unit) {
    const [low, high] = listSetpointNames(snapshot)
        .filter((name) => snapshot.values[name] !== undefined)
        .map((name) => formatSetpoint(snapshot, name, unit, ` °${unit}`));
    return high
        ? getText('climate.targetRange', { low, high })
        : low && getText('climate.target', { temperature: low });
}

export function describeClimate(snapshot, unit) {
    const celsius = snapshot.values.currentTemperature;
    const parts = [
        describeOperation(snapshot),
        celsius !== undefined && getText('climate.current', { temperature: formatTemperature(celsius, unit) }),
        describeTarget(snapshot, unit),
    ];
    return parts.filter(Boolean).join(', ') || getText('status.unknown');
}

/** Returns the room's name and, where the device measures it, its humidity. */
export function describeRoom({ device, values: { humidity } }) {
    const humidityText = humidity !== undefined && getText('climate.humidity', { percent: formatPercent(humidity) });
    return [device?.roomName, humidityText].filter(Boolean).join(' · ');
}
