import { formatDate, formatNumber, formatTime, getRegion } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { formatDegrees } from '../../../utils/temperature';

const MILLIMETRES_PER_INCH = 25.4;
const KMH_PER_METRE_PER_SECOND = 3.6;
const MPH_PER_METRE_PER_SECOND = 2.23694;

const isInRegion = (...regionCodes) => regionCodes.some((code) => getRegion().languageTag.endsWith(`-${code}`));

export function formatHighAndLow({ high, low }, unit) {
    return getText('weather.highAndLow', { high: formatDegrees(high, unit), low: formatDegrees(low, unit) });
}

export function formatPrecipitation(millimetres) {
    return isInRegion('US')
        ? getText('weather.units.inches', { value: formatNumber(millimetres / MILLIMETRES_PER_INCH, 0, 2) })
        : getText('weather.units.millimetres', { value: formatNumber(millimetres, 0, millimetres < 10 ? 1 : 0) });
}

export function formatWindSpeed(metresPerSecond) {
    return isInRegion('US', 'GB')
        ? getText('weather.units.mph', { value: formatNumber(metresPerSecond * MPH_PER_METRE_PER_SECOND) })
        : getText('weather.units.kmh', { value: formatNumber(metresPerSecond * KMH_PER_METRE_PER_SECOND) });
}

/** The provider's hours are UTC hours, so they have minutes in a time zone such as India's. */
export function formatHour(time) {
    const needsMinutes = getRegion().uses24HourClock || new Date(time).getMinutes() !== 0;
    return needsMinutes ? formatTime(time) : formatDate(time, { hour: 'numeric', hourCycle: 'h12' });
}

/** `weekdayStyle` is 'short' or 'long'. */
export function formatDayName(day, weekdayStyle) {
    return day.isToday ? getText('days.today') : formatDate(day.startTime, { weekday: weekdayStyle });
}

export function formatUpdateTime({ fetchedAt, isFetchedToday }) {
    const time = formatTime(fetchedAt);
    return isFetchedToday
        ? getText('weather.updated', { time })
        : getText('weather.updatedOnDate', { time, date: formatDate(fetchedAt, { month: 'short', day: 'numeric' }) });
}

export function getConditionText(condition) {
    return getText(`weather.conditions.${condition}`);
}

export function describeDay(day, unit) {
    return getText('weather.daySummary', {
        day: formatDayName(day, 'long'),
        condition: getConditionText(day.condition),
        high: formatDegrees(day.high, unit),
        low: formatDegrees(day.low, unit),
    });
}

export function formatCoordinates({ latitude, longitude }) {
    const formatAngle = (degrees, direction) =>
        getText(`weather.place.${direction}`, { degrees: formatNumber(Math.abs(degrees), 2) });
    return [
        formatAngle(latitude, latitude < 0 ? 'south' : 'north'),
        formatAngle(longitude, longitude < 0 ? 'west' : 'east'),
    ].join(', ');
}
