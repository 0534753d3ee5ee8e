import round from 'lodash/round';

import { snapValue } from '../../../services/home/characteristicValues';
import { convertFromCelsius, convertToCelsius } from '../../../utils/temperature';
import { getSelectedMode } from './climateModes';

const TAP_DEGREES = 0.5;
/** Covers the error of HAP's 32-bit floats, in degrees Celsius. */
const EPSILON = 0.001;
const THRESHOLD_NAMES = ['heatingThreshold', 'coolingThreshold'];
const THRESHOLD_NAMES_BY_MODE = { heat: ['heatingThreshold'], cool: ['coolingThreshold'] };

/** Returns the names of the characteristics that hold the target in the current mode: none, one or both thresholds. */
export function listSetpointNames(snapshot) {
    const characteristics = snapshot.device?.characteristics ?? {};
    const mode = getSelectedMode(snapshot);
    if (mode === 'auto' && THRESHOLD_NAMES.every((name) => characteristics[name]?.isWritable)) {
        return THRESHOLD_NAMES;
    }
    const thresholdNames = THRESHOLD_NAMES_BY_MODE[mode] ?? THRESHOLD_NAMES;
    const candidates =
        snapshot.device?.type === 'heaterCooler'
            ? [...thresholdNames, 'targetTemperature']
            : ['targetTemperature', ...thresholdNames];
    const setpointName =
        candidates.find((name) => characteristics[name]?.isWritable) ??
        candidates.find((name) => characteristics[name]);
    return setpointName ? [setpointName] : [];
}

function hasCoarseStep({ step }, unit) {
    return convertFromCelsius(step, unit) - convertFromCelsius(0, unit) >= TAP_DEGREES;
}

/** Converts a setpoint to `unit`. A device that stores 73.5 °F as 23.1 °C still shows 73.5, not 73.6. */
export function getDisplayedSetpoint(celsius, characteristic, unit) {
    const degrees = convertFromCelsius(celsius, unit);
    const roundedDegrees = Math.round(degrees / TAP_DEGREES) * TAP_DEGREES;
    const roundingError = Math.abs(convertToCelsius(roundedDegrees, unit) - celsius);
    const isStepError = !hasCoarseStep(characteristic, unit) && roundingError <= characteristic.step / 2 + EPSILON;
    return isStepError ? roundedDegrees : degrees;
}

/** Returns the setpoint in Celsius after one tap. `direction` is 1 or -1, and `unit` is the unit shown. */
export function stepSetpoint(celsius, direction, characteristic, unit) {
    if (hasCoarseStep(characteristic, unit)) {
        // Just over half a step snaps to the adjacent value, also when `celsius` lies between two steps.
        return snapValue(celsius + direction * (characteristic.step / 2 + EPSILON), characteristic);
    }
    const tapCount = round(getDisplayedSetpoint(celsius, characteristic, unit), 1) / TAP_DEGREES;
    const nextTapCount = direction > 0 ? Math.floor(tapCount) + 1 : Math.ceil(tapCount) - 1;
    return snapValue(convertToCelsius(nextTapCount * TAP_DEGREES, unit), characteristic);
}

function isBeyond(value, limit, direction) {
    return (value - limit) * direction > EPSILON;
}

/**
 * Returns the values to write for one tap on the setpoint `name`, or null if it cannot move in `direction`.
 * With two thresholds, the one that moves pushes the other, so that heating never exceeds cooling.
 */
export function planSetpointStep(snapshot, name, direction, unit) {
    const { device, values } = snapshot;
    const characteristic = device?.characteristics[name];
    if (!characteristic?.isWritable || values[name] === undefined) {
        return null;
    }
    const nextValue = stepSetpoint(values[name], direction, characteristic, unit);
    if (!isBeyond(nextValue, values[name], direction)) {
        return null;
    }

    const pushedName = direction > 0 ? 'coolingThreshold' : 'heatingThreshold';
    const hasThresholdAhead = pushedName !== name && listSetpointNames(snapshot).includes(pushedName);
    if (!hasThresholdAhead || !isBeyond(nextValue, values[pushedName], direction)) {
        return { [name]: nextValue };
    }
    const pushedCharacteristic = device.characteristics[pushedName];
    const pushedValue = [nextValue, nextValue + direction * pushedCharacteristic.step]
        .map((value) => snapValue(value, pushedCharacteristic))
        .find((value) => !isBeyond(nextValue, value, direction));
    return pushedValue === undefined ? null : { [pushedName]: pushedValue, [name]: nextValue };
}
