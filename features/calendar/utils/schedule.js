import dayjs from 'dayjs';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import range from 'lodash/range';

export const WEEK_DAY_COUNT = 7;
export const PHONE_DAY_COUNT = 3;
const LOOKAHEAD_DAY_COUNT = 15;

/** Returns the dayjs at the start of the week of `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekStart(date, firstWeekday) {
    const day = dayjs(date);
    return day.subtract((day.day() - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT, 'day').startOf('day');
}

/** Returns the range of events to load: this week, and two weeks from today for the next event. */
export function getEventRange(todayTime, firstWeekday) {
    return {
        startTime: getWeekStart(todayTime, firstWeekday).valueOf(),
        endTime: dayjs(todayTime).add(LOOKAHEAD_DAY_COUNT, 'day').valueOf(),
    };
}

/** An event that ends at midnight is not on the next day, and one without a duration is on the day that it starts. */
function isEventInRange(event, startTime, endTime) {
    return event.startTime < endTime && (event.endTime > startTime || event.startTime >= startTime);
}

/** Returns `dayCount` days from `firstDay`, each `{ startTime, endTime, isToday, isPast, events }`. */
export function listDays(events, { firstDay, dayCount, todayTime }) {
    const getDayStart = (offset) => dayjs(firstDay).add(offset, 'day').startOf('day').valueOf();
    return range(dayCount).map((offset) => {
        const [startTime, endTime] = [getDayStart(offset), getDayStart(offset + 1)];
        return {
            startTime,
            endTime,
            isToday: startTime === todayTime,
            isPast: startTime < todayTime,
            events: events.filter((event) => isEventInRange(event, startTime, endTime)),
        };
    });
}

/** Returns the first event that starts after `now`. On one day, an event with a time precedes an all-day event. */
export function findNextEvent(events, now) {
    return minBy(
        events.filter((event) => event.startTime > now),
        (event) => (event.isAllDay ? dayjs(event.startTime).endOf('day').valueOf() : event.startTime),
    );
}

/** Returns up to `rowCount` events that have not ended at `now`. The next event is always one of them. */
export function listAgendaEvents(events, now, rowCount) {
    const remainingEvents = events.filter((event) => event.endTime > now);
    const nextEvent = findNextEvent(remainingEvents, now);
    if (!nextEvent) {
        return remainingEvents.slice(-rowCount);
    }
    const [earlierEvents, laterEvents] = partition(
        remainingEvents.filter((event) => event !== nextEvent),
        (event) => event.startTime < nextEvent.startTime,
    );
    const earlierCount = Math.max(Math.floor(rowCount / 2), rowCount - 1 - laterEvents.length);
    return [...earlierEvents.slice(0, earlierCount), nextEvent, ...laterEvents].slice(0, rowCount);
}
