import { MINUTE_MS } from '../../../constants/time';

export const MINUTES_PER_DAY = 1440;
export const DEFAULT_NIGHT_HOURS = { startMinute: 22 * 60, endMinute: 7 * 60 };

// The periods are coprime, so the path takes 41 hours to repeat.
const HORIZONTAL_PERIOD_MIN = 61;
const VERTICAL_PERIOD_MIN = 41;

/** Returns whether the local time of `timeMs` is in `nightHours`, which may be null and may span midnight. */
export function isNightTime(nightHours, timeMs) {
    if (nightHours === null) {
        return false;
    }
    const { startMinute, endMinute } = nightHours;
    const date = new Date(timeMs);
    const minute = date.getHours() * 60 + date.getMinutes();
    return startMinute < endMinute
        ? minute >= startMinute && minute < endMinute
        : minute >= startMinute || minute < endMinute;
}

/** Returns the night clock's offset `{ x, y }` from the centre at `timeMs`, each from -1 to 1. */
export function getClockOffset(timeMs) {
    const angle = 2 * Math.PI * Math.floor(timeMs / MINUTE_MS);
    return { x: Math.sin(angle / HORIZONTAL_PERIOD_MIN), y: Math.sin(angle / VERTICAL_PERIOD_MIN) };
}
