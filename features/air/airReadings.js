import { formatNumber } from '../../utils/format';
import { getText } from '../../utils/i18n';

/** Keyed by HAP value. The value 0 means unknown. */
const RATINGS = {
    1: { name: 'excellent', toneName: 'green' },
    2: { name: 'good', toneName: 'green' },
    3: { name: 'fair', toneName: 'amber' },
    4: { name: 'inferior', toneName: 'orange' },
    5: { name: 'poor', toneName: 'red' },
};
const UNIT_NAMES = {
    carbonDioxideLevel: 'partsPerMillion',
    pm25Density: 'density',
    pm10Density: 'density',
    vocDensity: 'density',
};

export const POLLUTANT_NAMES = Object.keys(UNIT_NAMES);

export function formatRating(airQuality) {
    const rating = RATINGS[Math.round(airQuality)];
    return getText(rating ? `air.ratings.${rating.name}` : 'status.unknown');
}

export function formatPollutant(name, value) {
    return getText('air.amount', { value: formatNumber(value), unit: getText(`air.units.${UNIT_NAMES[name]}`) });
}

/** Returns `{name, label, value, unit}` for each pollutant whose value is known. */
export function listPollutants(values) {
    return POLLUTANT_NAMES.filter((name) => values[name] !== undefined).map((name) => ({
        name,
        label: getText(`air.readings.${name}`),
        value: values[name],
        unit: getText(`air.units.${UNIT_NAMES[name]}`),
    }));
}

/** Returns the device's own verdict as `{text, toneName}`, or null. A CO₂ alert outranks the rating. */
function getVerdict({ airQuality, carbonDioxideDetected }) {
    if (carbonDioxideDetected) {
        return { text: getText('air.highCarbonDioxide'), toneName: 'red' };
    }
    return RATINGS[airQuality] ? { text: formatRating(airQuality), toneName: RATINGS[airQuality].toneName } : null;
}

/** Returns the main value as `{text, toneName?, pollutantName?}`: the verdict, or else the first pollutant. */
export function getAirHeadline(values) {
    const [pollutant] = listPollutants(values);
    const fallback = pollutant
        ? { text: formatPollutant(pollutant.name, pollutant.value), pollutantName: pollutant.name }
        : { text: getText('status.unknown') };
    return getVerdict(values) ?? fallback;
}

export function describeAir(values) {
    const amounts = listPollutants(values).map(({ name, label, value }) =>
        getText('air.namedAmount', { name: label, amount: formatPollutant(name, value) }),
    );
    return [getVerdict(values)?.text, ...amounts].filter(Boolean).join(', ') || getText('status.unknown');
}
