import { formatNumber } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

/** Keyed by HAP value. The value 0 means unknown. */
const RATINGS = {
    1: { name: 'excellent', toneName: 'green' },
    2: { name: 'good', toneName: 'green' },
    3: { name: 'fair', toneName: 'amber' },
    4: { name: 'inferior', toneName: 'orange' },
    5: { name: 'poor', toneName: 'red' },
};
const WORST_RATING = 5;
const NEUTRAL_TONE_NAME = 'teal';
const UNIT_NAMES = {
    carbonDioxideLevel: 'partsPerMillion',
    pm25Density: 'density',
    pm10Density: 'density',
    vocDensity: 'density',
};

export const POLLUTANT_NAMES = Object.keys(UNIT_NAMES);

function formatRating(airQuality) {
    const rating = RATINGS[Math.round(airQuality)];
    return getText(rating ? `air.ratings.${rating.name}` : 'status.unknown');
}

function formatPollutant(name, value) {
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

/** Returns the main value as `{text, toneName, pollutantName?, isUnknown?}`: the verdict, or else the first pollutant. */
export function getAirHeadline(values) {
    const [pollutant] = listPollutants(values);
    const fallback = pollutant
        ? { text: formatPollutant(pollutant.name, pollutant.value), pollutantName: pollutant.name }
        : { text: getText('status.unknown'), isUnknown: true };
    return getVerdict(values) ?? { ...fallback, toneName: NEUTRAL_TONE_NAME };
}

export function describeAir(values) {
    const amounts = listPollutants(values).map(({ name, label, value }) =>
        getText('air.namedAmount', { name: label, amount: formatPollutant(name, value) }),
    );
    return [getVerdict(values)?.text, ...amounts].filter(Boolean).join(', ') || getText('status.unknown');
}

/** Returns what can be charted for `device`: each pollutant that it measures, then its rating. */
export function listAirQuantities(device) {
    const pollutants = POLLUTANT_NAMES.map((name) => ({
        characteristicName: name,
        label: getText(`air.readings.${name}`),
        formatValue: (value) => formatPollutant(name, value),
    }));
    const rating = {
        characteristicName: 'airQuality',
        label: getText('air.rating'),
        formatValue: formatRating,
        axisMax: WORST_RATING,
    };
    return [...pollutants, rating]
        .filter(({ characteristicName }) => device?.characteristics[characteristicName])
        .map((quantity) => ({ ...quantity, toneName: NEUTRAL_TONE_NAME }));
}
