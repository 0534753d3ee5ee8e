import memoize from 'lodash/memoize';
import round from 'lodash/round';

let region = { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0, temperatureUnit: 'C' };

// Constructing an Intl formatter costs far more than using one, so each is cached by its arguments.
const serializeArguments = (...args) => JSON.stringify(args);
const getNumberFormat = memoize((tag, options) => new Intl.NumberFormat(tag, options), serializeArguments);
const getDateFormat = memoize((tag, options) => new Intl.DateTimeFormat(tag, options), serializeArguments);

/** Returns `{ languageTag, uses24HourClock, firstWeekday, temperatureUnit }`. `firstWeekday` is 0 for Sunday. */
export function getRegion() {
    return region;
}

/** Applies new region settings, and drops the date formatters because each is bound to a time zone. */
export function setRegion(changes) {
    region = { ...region, ...changes };
    getDateFormat.cache.clear();
}

/** Rounds a tie away from zero, and never to -0. On iOS, Intl.NumberFormat would round it to the even digit. */
function roundForDisplay(value, fractionDigits) {
    const magnitude = round(Math.abs(value), fractionDigits);
    return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats `value` with `fractionDigits` decimals, or with up to `maxFractionDigits` where that is given. */
export function formatNumber(value, fractionDigits = 0, maxFractionDigits = fractionDigits) {
    const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: maxFractionDigits };
    return getNumberFormat(region.languageTag, options).format(roundForDisplay(value, maxFractionDigits));
}

/** Formats `percent`, a number from 0 to 100, without decimals. */
export function formatPercent(percent) {
    return getNumberFormat(region.languageTag, { style: 'percent' }).format(roundForDisplay(percent, 0) / 100);
}

/** Formats `date` (a Date or epoch milliseconds) with Intl.DateTimeFormat `options`. */
export function formatDate(date, options) {
    return getDateFormat(region.languageTag, options).format(date);
}

export function formatTime(date) {
    const hourOptions = region.uses24HourClock
        ? { hour: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', hourCycle: 'h12' };
    return formatDate(date, { ...hourOptions, minute: '2-digit' });
}

export function formatFullDay(date) {
    return formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
}
