import { formatNumber, formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

const LUX_SCALE_LABELS = [0.1, 100, 100_000];

function measureHumidity(percent) {
    const labels = [0, 50, 100].map(formatPercent);
    return { text: formatPercent(percent), scale: { fraction: percent / 100, labels } };
}

/** The scale is logarithmic, from moonlight to direct sunlight. */
function measureLightLevel(lux) {
    const [min, , max] = LUX_SCALE_LABELS;
    const fraction = Math.log(Math.max(lux, min) / min) / Math.log(max / min);
    return {
        text: getText('sensors.lux', { value: formatNumber(lux, 0, lux < 10 ? 1 : 0) }),
        scale: { fraction, labels: LUX_SCALE_LABELS.map((value) => formatNumber(value)) },
    };
}

/** A type with `measureValue` reports a number; the others report whether they detect something. */
export const SENSOR_TYPES = {
    humiditySensor: {
        characteristic: 'humidity',
        icon: 'water-percent',
        toneName: 'blue',
        measureValue: measureHumidity,
    },
    lightSensor: {
        characteristic: 'lightLevel',
        icon: 'white-balance-sunny',
        toneName: 'amber',
        measureValue: measureLightLevel,
    },
    leakSensor: { characteristic: 'leakDetected', icon: 'pipe-leak', toneName: 'red' },
    smokeSensor: { characteristic: 'smokeDetected', icon: 'smoke-detector-variant', toneName: 'red' },
    carbonMonoxideSensor: { characteristic: 'carbonMonoxideDetected', icon: 'molecule-co', toneName: 'red' },
    motionSensor: { characteristic: 'motionDetected', icon: 'motion-sensor', toneName: 'teal' },
    occupancySensor: { characteristic: 'occupancyDetected', icon: 'account', toneName: 'teal' },
};

/** Returns the reading that replaces `value` when it is missing or the sensor reports a problem, or else null. */
export function findSensorProblem(value, { statusFault, statusActive }) {
    if (statusFault) {
        return { text: getText('sensors.fault'), toneName: 'orange', isActive: true };
    }
    if (value === undefined) {
        return { text: getText('status.unknown'), isActive: false };
    }
    return statusActive === false ? { text: getText('sensors.inactive'), isActive: false } : null;
}

function describeDetail({ statusTampered, carbonMonoxideLevel }) {
    if (statusTampered) {
        return getText('sensors.tampered');
    }
    return carbonMonoxideLevel === undefined
        ? undefined
        : getText('sensors.partsPerMillion', { value: formatNumber(carbonMonoxideLevel) });
}

/**
 * Returns `{text, isActive, toneName?, detail?, isDetected?, scale?: {fraction, labels}}`.
 * A detection outranks a fault, and a fault outranks a clear state.
 */
export function readSensor({ device, values }) {
    const { characteristic, toneName, measureValue } = SENSOR_TYPES[device?.type] ?? {};
    const value = values[characteristic];
    const problem = findSensorProblem(value, values);
    if (problem && value !== true) {
        return problem;
    }
    const detail = describeDetail(values);
    if (measureValue) {
        return { ...measureValue(value), toneName, detail, isActive: true };
    }
    const text = getText(`sensors.${characteristic}.${value ? 'detected' : 'clear'}`);
    return { text, toneName, detail, isActive: value, isDetected: value };
}
