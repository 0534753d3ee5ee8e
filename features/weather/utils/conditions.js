/** The first pattern that matches a provider's symbol code, such as "lightrainshowers_day", names its condition. */
const CONDITION_PATTERNS = [
    ['thunder', /thunder/],
    ['snow', /snow/],
    ['sleet', /sleet/],
    ['heavyRain', /^heavyrain/],
    ['showers', /rainshowers/],
    ['lightRain', /^lightrain/],
    ['rain', /^rain/],
    ['fog', /^fog/],
    ['cloudy', /^cloudy/],
    ['partlyCloudy', /^partlycloudy/],
    ['fair', /^fair/],
    ['clear', /^clearsky/],
];

const WET_CONDITIONS = ['thunder', 'snow', 'sleet', 'heavyRain', 'showers', 'lightRain', 'rain'];

/** Returns the condition of `symbolCode`, or 'unknown' for a missing or unrecognised code. */
export function getCondition(symbolCode) {
    return CONDITION_PATTERNS.find(([, pattern]) => pattern.test(symbolCode ?? ''))?.[0] ?? 'unknown';
}

export function isNightSymbol(symbolCode) {
    return /_(night|polartwilight)$/.test(symbolCode ?? '');
}

export function isWetCondition(condition) {
    return WET_CONDITIONS.includes(condition);
}
