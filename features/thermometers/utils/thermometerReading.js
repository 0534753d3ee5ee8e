import { formatNumber } from '../../../utils/format';
import { convertFromCelsius, formatTemperature } from '../../../utils/temperature';
import { findSensorProblem } from '../../sensors/utils/sensorReading';

const TONE_BANDS = [
    { belowCelsius: 10, toneName: 'blue' },
    { belowCelsius: 18, toneName: 'teal' },
    { belowCelsius: 25, toneName: 'green' },
    { belowCelsius: Infinity, toneName: 'orange' },
];
const SCALE_INTERVAL = 20;
const DEFAULT_SCALE_LIMITS = { C: [0, 40], F: [40, 100] };

/** The scale covers room temperatures, and extends to include a freezer or a sauna. */
function createScale(degrees, unit) {
    const [defaultMin, defaultMax] = DEFAULT_SCALE_LIMITS[unit];
    const min = Math.min(defaultMin, Math.floor(degrees / SCALE_INTERVAL) * SCALE_INTERVAL);
    const max = Math.max(defaultMax, Math.ceil(degrees / SCALE_INTERVAL) * SCALE_INTERVAL);
    const labels = [min, (min + max) / 2, max].map((value) => `${formatNumber(value)}°`);
    return { fraction: (degrees - min) / (max - min), labels };
}

/** Returns the reading of a thermometer in `unit`, in the shape that readSensor returns. */
export function readThermometer({ values }, unit) {
    const celsius = values.currentTemperature;
    return (
        findSensorProblem(celsius, values) ?? {
            text: formatTemperature(celsius, unit),
            toneName: TONE_BANDS.find(({ belowCelsius }) => celsius < belowCelsius).toneName,
            isActive: true,
            scale: createScale(convertFromCelsius(celsius, unit), unit),
        }
    );
}
