/** @jest-environment ./test/support/timeZoneEnvironment.js */
import dayjs from 'dayjs';

import { formatEventSpan, formatEventStart } from '../../../features/calendar/utils/calendarText';
import { listCountdowns, listUpcomingCountdowns } from '../../../features/calendar/utils/countdowns';
import { findNextEvent, getWeekStart, listAgendaEvents, listDays } from '../../../features/calendar/utils/schedule';
import { setRegion } from '../../../utils/format';

const { setTimeZone } = globalThis;
const DAYLIGHT_SAVING_CHANGES = [
    ['America/Denver', '2027-03-14'],
    ['America/Denver', '2027-11-07'],
    ['Europe/Berlin', '2027-03-28'],
    ['Europe/Berlin', '2027-10-31'],
    ['Pacific/Auckland', '2027-04-04'],
    ['Pacific/Auckland', '2027-09-26'],
    // This day has no midnight: it starts at 01:00.
    ['America/Santiago', '2027-09-05'],
];

const parseLocalTime = (text) => dayjs(text).valueOf();
const createEvent = (start, end, isAllDay = false) => ({
    startTime: parseLocalTime(start),
    endTime: parseLocalTime(end),
    isAllDay,
});
const createAllDayEvent = (date) => createEvent(date, `${date} 23:59:59`, true);

function listEventDates(event) {
    const days = listDays([event], { firstDay: dayjs(event.startTime).subtract(2, 'day'), dayCount: 7, todayTime: 0 });
    return days.filter((day) => day.events.length > 0).map((day) => dayjs(day.startTime).format('YYYY-MM-DD'));
}

beforeEach(() => {
    setTimeZone('Europe/Berlin');
    setRegion({ languageTag: 'en-GB', uses24HourClock: true });
});

describe.each(DAYLIGHT_SAVING_CHANGES)('in %s around %s', (timeZone, date) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([-1, 0, 1])('an all-day event %d days from the change stays on its own day', (offset) => {
        const eventDate = dayjs(date).add(offset, 'day').format('YYYY-MM-DD');
        expect(listEventDates(createAllDayEvent(eventDate))).toEqual([eventDate]);
    });

    test('a countdown counts whole days across the change', () => {
        const countdown = { date: dayjs(date).add(2, 'day').format('YYYY-MM-DD') };
        const lateEvening = dayjs(date).subtract(1, 'day').hour(23).minute(59);
        expect(listCountdowns([countdown], lateEvening)[0].dayCount).toBe(3);
    });
});

test.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
    [6, '2027-01-09'],
])('with first weekday %d, the week of a Sunday starts on %s', (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-10 15:00', firstWeekday).valueOf()).toBe(parseLocalTime(expected));
});

test.each([
    ['ends at midnight', '2027-01-08 22:00', '2027-01-09 00:00', ['2027-01-08']],
    ['has no duration', '2027-01-08 00:00', '2027-01-08 00:00', ['2027-01-08']],
    ['spans three days', '2027-01-08 22:00', '2027-01-10 02:00', ['2027-01-08', '2027-01-09', '2027-01-10']],
])('an event that %s is on its own days only', (_, start, end, expectedDates) => {
    expect(listEventDates(createEvent(start, end))).toEqual(expectedDates);
});

test('each day of a multi-day event says its own part', () => {
    const event = createEvent('2027-01-08 22:00', '2027-01-10 02:00');
    const days = listDays([event], { firstDay: '2027-01-08', dayCount: 3, todayTime: 0 });
    expect(days.map((day) => formatEventSpan(event, day))).toEqual(['From 22:00', 'All day', 'Until 02:00']);
});

test.each([
    ['2027-01-08 16:00', '16:00'],
    ['2027-01-09 09:00', 'Tomorrow 09:00'],
    ['2027-01-14 09:00', 'Thu 09:00'],
    ['2027-01-15 09:00', '15 Jan 09:00'],
])('on 8 January, a start at %s reads %s', (start, expected) => {
    expect(formatEventStart(createEvent(start, start), parseLocalTime('2027-01-08'))).toBe(expected);
});

describe('the next event', () => {
    const findNextAtNoon = (events) => findNextEvent(events, parseLocalTime('2027-01-08 12:00'));

    test('is not one that has started', () => {
        const events = [
            createEvent('2027-01-08 11:00', '2027-01-08 13:00'),
            createEvent('2027-01-08 16:00', '2027-01-08 17:00'),
        ];
        expect(findNextAtNoon(events)).toBe(events[1]);
    });

    test('has a time when its day also has an all-day event', () => {
        const events = [createAllDayEvent('2027-01-09'), createEvent('2027-01-09 08:00', '2027-01-09 09:00')];
        expect(findNextAtNoon(events)).toBe(events[1]);
    });

    test('is an all-day event when that is on an earlier day', () => {
        const events = [createAllDayEvent('2027-01-09'), createEvent('2027-01-10 08:00', '2027-01-10 09:00')];
        expect(findNextAtNoon(events)).toBe(events[0]);
    });

    test.each([1, 2, 3])('is in an agenda of %d rows that ongoing events could fill', (rowCount) => {
        const nextEvent = createEvent('2027-01-08 16:00', '2027-01-08 17:00');
        const events = [...Array.from({ length: 5 }, () => createAllDayEvent('2027-01-08')), nextEvent];
        const agenda = listAgendaEvents(events, parseLocalTime('2027-01-08 12:00'), rowCount);
        expect(agenda).toHaveLength(rowCount);
        expect(agenda).toContain(nextEvent);
    });
});

test('upcoming countdowns start with today and leave out past days', () => {
    const countdowns = [{ date: '2028-03-01' }, { date: '2028-02-27' }, { date: '2028-02-28' }];
    expect(listUpcomingCountdowns(countdowns, '2028-02-28 18:00').map(({ dayCount }) => dayCount)).toEqual([0, 2]);
});
