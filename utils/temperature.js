import { formatNumber } from './format';

export const TEMPERATURE_UNIT_OPTIONS = [
    { value: 'C', label: '°C' },
    { value: 'F', label: '°F' },
];

export function convertFromCelsius(celsius, unit) {
    return unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;
}

export function convertToCelsius(degrees, unit) {
    return unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees;
}

/** Formats `celsius` in `unit` ('C' or 'F') to one decimal, such as "21.5 °C". */
export function formatTemperature(celsius, unit) {
    return `${formatNumber(convertFromCelsius(celsius, unit), 1)} °${unit}`;
}

/** Formats `celsius` in `unit` without the unit's letter, such as "21°". */
export function formatDegrees(celsius, unit, fractionDigits = 0) {
    return `${formatNumber(convertFromCelsius(celsius, unit), fractionDigits)}°`;
}
