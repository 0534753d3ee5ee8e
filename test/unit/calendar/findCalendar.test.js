import { findCalendar } from '../../../features/calendar/utils/findCalendar';

const SETTINGS = { calendarId: 'stored', calendarReference: { title: 'Family', sourceName: 'iCloud' } };

const createCalendar = (id, title, sourceName) => ({ id, title, sourceName });

test.each([
    [
        'the id before the names',
        [
            ['other', 'Family', 'iCloud'],
            ['stored', 'Renamed', 'iCloud'],
        ],
        'stored',
    ],
    [
        'the title and account on another device',
        [
            ['a', 'Family', 'Exchange'],
            ['b', 'Family', 'iCloud'],
        ],
        'b',
    ],
    [
        'a unique title in a renamed account',
        [
            ['a', 'Work', 'iCloud'],
            ['b', 'Family', 'Personal'],
        ],
        'b',
    ],
    [
        'nothing when two calendars have the names',
        [
            ['a', 'Family', 'iCloud'],
            ['b', 'Family', 'iCloud'],
        ],
        undefined,
    ],
    ['nothing when the calendar was deleted', [['a', 'Work', 'iCloud']], undefined],
])('matches %s', (_, calendarFields, expectedId) => {
    const calendars = calendarFields.map((fields) => createCalendar(...fields));
    expect(findCalendar(calendars, SETTINGS)?.id).toBe(expectedId);
});

test('matches nothing before a calendar is chosen', () => {
    expect(
        findCalendar([createCalendar('a', 'Family', 'iCloud')], { calendarId: null, calendarReference: null }),
    ).toBeUndefined();
});
