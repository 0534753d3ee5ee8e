import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { CHARACTERISTIC_TYPES } from './characteristicTypes';

const MIN_COARSE_STEP = 0.5;
// HAP floats have 32 bits, so a step of 0.1 can arrive as 0.10000000149.
const DECIMAL_PLACES = 5;

function parseNumber(rawValue) {
    if (rawValue === true || rawValue === 'true') {
        return 1;
    }
    if (rawValue === false || rawValue === 'false') {
        return 0;
    }
    const number = typeof rawValue === 'string' && rawValue.trim() !== '' ? Number(rawValue) : rawValue;
    return Number.isFinite(number) ? number : undefined;
}

function parseLimit(rawValue) {
    const number = parseNumber(rawValue);
    return number === undefined || Number.isInteger(number) ? number : round(number, DECIMAL_PLACES);
}

/** Converts `rawValue` to the format of the characteristic `name`. Returns undefined for a missing or invalid value. */
export function coerceValue(name, rawValue) {
    const number = parseNumber(rawValue);
    if (number === undefined) {
        return undefined;
    }
    const { format, validValues } = CHARACTERISTIC_TYPES[name];
    if (format === 'boolean') {
        return number !== 0;
    }
    if (format === 'enum' && !validValues.includes(number)) {
        return undefined;
    }
    return number;
}

/** Returns the permissions and range of a native characteristic, with HAP's defaults for what it omits. */
export function describeCharacteristic(name, rawCharacteristic) {
    const { id, isReadable, isWritable, minValue, maxValue, minStep } = rawCharacteristic;
    const defaults = CHARACTERISTIC_TYPES[name];
    if (defaults.format === 'boolean') {
        return { id, isReadable, isWritable };
    }

    const limits = [parseLimit(minValue) ?? defaults.min, parseLimit(maxValue) ?? defaults.max];
    const min = Math.min(...limits);
    const max = Math.max(...limits);
    const declaredStep = parseLimit(minStep);
    const declaredValues = rawCharacteristic.validValues ?? [];
    const validValues = defaults.validValues?.filter((value) =>
        declaredValues.length > 0 ? declaredValues.includes(value) : value >= min && value <= max,
    );
    return { id, isReadable, isWritable, min, max, step: declaredStep > 0 ? declaredStep : defaults.step, validValues };
}

/** Returns the nearest value on the characteristic's step, clamped. A coarse step counts from `min`. */
export function snapValue(value, { min, max, step }) {
    if (!step || value <= min || value >= max) {
        return clamp(value, min, max);
    }
    const origin = step >= MIN_COARSE_STEP ? min : 0;
    const snappedValue = origin + Math.round((value - origin) / step) * step;
    return clamp(round(snappedValue, DECIMAL_PLACES), min, max);
}

/** Returns the value to write to the characteristic `name` of `device`, or undefined if it cannot be written. */
export function prepareWriteValue(device, name, value) {
    const characteristic = device.characteristics[name];
    if (!characteristic?.isWritable) {
        return undefined;
    }
    const coercedValue = coerceValue(name, value);
    if (typeof coercedValue !== 'number') {
        return coercedValue;
    }
    // The neighbour of an enum value is a different command, so an enum is never snapped.
    if (characteristic.validValues) {
        return characteristic.validValues.find((valid) => valid === coercedValue);
    }
    return snapValue(coercedValue, characteristic);
}
