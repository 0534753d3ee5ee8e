import dayjs from 'dayjs';
import range from 'lodash/range';

const LONGEST_EVENT_DAY_COUNT = 3;

/** Weekly events by calendar id. `weekday` is 0 for Sunday, and an event with `dayCount` is an all-day event. */
const WEEKLY_EVENTS = {
    family: [
        { weekday: 0, hour: 11, minutes: 120, title: 'Brunch', location: 'Harbour café' },
        { weekday: 1, hour: 8.5, minutes: 45, title: 'Dentist' },
        { weekday: 1, hour: 17, minutes: 90, title: 'Football practice', location: 'North pitch' },
        { weekday: 2, dayCount: LONGEST_EVENT_DAY_COUNT, title: 'School trip' },
        { weekday: 2, hour: 19, minutes: 60, title: 'Yoga' },
        { weekday: 3, hour: 10, minutes: 120, title: 'Boiler service' },
        { weekday: 4, hour: 19.5, minutes: 120, title: 'Book club', location: 'Library' },
        { weekday: 5, dayCount: 1, title: 'Recycling' },
        { weekday: 5, hour: 16, minutes: 45, title: 'Piano lesson', location: 'Music school' },
        { weekday: 5, hour: 20, minutes: 150, title: 'Film night' },
        { weekday: 6, hour: 9, minutes: 60, title: 'Market' },
        { weekday: 6, hour: 10.5, minutes: 60, title: 'Swimming', location: 'Town pool' },
        { weekday: 6, hour: 13, minutes: 30, title: 'Haircut' },
        { weekday: 6, hour: 15, minutes: 150, title: 'Birthday party' },
        { weekday: 6, hour: 19, minutes: 180, title: 'Dinner with the neighbours' },
    ],
    work: range(1, 6).map((weekday) => ({ weekday, hour: 9.5, minutes: 15, title: 'Team meeting' })),
};

/** Returns the dates of an all-day event as EventKit reports them: from local midnight to 23:59:59 on the last day. */
export function createAllDayDates(firstDay, dayCount) {
    const start = dayjs(firstDay).startOf('day');
    const end = start.add(dayCount, 'day').subtract(1, 'second');
    return { allDay: true, startDate: start.toISOString(), endDate: end.toISOString() };
}

export function createTimedDates(start, minutes) {
    return {
        allDay: false,
        startDate: dayjs(start).toISOString(),
        endDate: dayjs(start).add(minutes, 'minute').toISOString(),
    };
}

function createNumberedEvents(eventCount) {
    return range(eventCount).map((index) => ({
        weekday: index % 7,
        hour: 6 + (index % 68) / 4,
        minutes: 30,
        title: `Booking ${index + 1}`,
    }));
}

/** Returns a calendar's events around a time range, in expo-calendar's shape. `weeklyCount` selects numbered events. */
export function generateEvents({ calendarId, startTime, endTime, weeklyCount }) {
    const templates = weeklyCount === null ? (WEEKLY_EVENTS[calendarId] ?? []) : createNumberedEvents(weeklyCount);
    const dayOffsets = range(-LONGEST_EVENT_DAY_COUNT, dayjs(endTime).diff(startTime, 'day') + 1);
    return dayOffsets.flatMap((offset) => {
        const day = dayjs(startTime).add(offset, 'day').startOf('day');
        return templates
            .filter(({ weekday }) => weekday === day.day())
            .map(({ title, location = null, hour, minutes, dayCount }) => ({
                id: title,
                title,
                location,
                ...(dayCount ? createAllDayDates(day, dayCount) : createTimedDates(day.minute(hour * 60), minutes)),
            }));
    });
}
