import * as ExpoCalendar from 'expo-calendar';

import { createCalendarStandIn } from '../../../dev/standIns/createCalendarStandIn';
import { createCalendar } from '../../../services/calendar/createCalendar';

jest.mock('expo-calendar', () => ({
    EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
    getCalendarPermissions: jest.fn(),
    requestCalendarPermissions: jest.fn(),
    getCalendars: jest.fn(),
    listEvents: jest.fn(),
}));

const DAY_START = new Date(2027, 0, 8).getTime();
const DAY_END = new Date(2027, 0, 9).getTime();
const NATIVE_EVENT = {
    id: 'event',
    calendarId: 'family',
    title: 'Recycling',
    location: null,
    startDate: new Date(DAY_START).toISOString(),
    endDate: new Date(DAY_END - 1000).toISOString(),
    allDay: true,
    status: 'none',
};

function createAdapter({ isDenied = false, nativeEvents = [NATIVE_EVENT] } = {}) {
    let status = isDenied ? 'denied' : 'undetermined';
    const getPermissions = async () => ({ status, granted: status === 'granted' });
    async function respondIfGranted(value, isPermitted = true) {
        if (status !== 'granted' || !isPermitted) {
            throw new Error('A permission is required to do this operation');
        }
        return value;
    }
    ExpoCalendar.getCalendarPermissions.mockImplementation(getPermissions);
    ExpoCalendar.requestCalendarPermissions.mockImplementation(() => {
        status = isDenied ? 'denied' : 'granted';
        return getPermissions();
    });
    const nativeCalendar = { id: 'family', title: 'Family', source: { name: 'iCloud' }, color: '#cc73e1' };
    ExpoCalendar.getCalendars.mockImplementation((entityType) =>
        respondIfGranted([nativeCalendar], entityType === 'event'),
    );
    ExpoCalendar.listEvents.mockImplementation(() => respondIfGranted(nativeEvents));
    return createCalendar();
}

function createStandIn({ isDenied = false } = {}) {
    const values = new Map();
    return createCalendarStandIn({
        query: new Map(isDenied ? [['calendar', 'denied']] : []),
        scenario: 'fresh',
        storage: { getItem: (key) => values.get(key), setItem: (key, value) => values.set(key, value) },
    });
}

async function grantAccess(calendar) {
    await calendar.requestAccess();
    return calendar;
}

describe.each([
    ['the expo-calendar adapter', createAdapter],
    ['the stand-in', createStandIn],
])('%s', (_, createService) => {
    test('has access only after a request', async () => {
        const calendar = createService();
        expect(await calendar.getAccessStatus()).toBe('notRequested');
        expect(await calendar.requestAccess()).toBe(true);
        expect(await calendar.getAccessStatus()).toBe('granted');
    });

    test('reports a refusal', async () => {
        const calendar = createService({ isDenied: true });
        expect(await calendar.requestAccess()).toBe(false);
        expect(await calendar.getAccessStatus()).toBe('denied');
    });

    test('rejects a read without access', async () => {
        await expect(createService().listEvents('family', DAY_START, DAY_END)).rejects.toThrow('permission');
    });

    test('lists calendars with their account', async () => {
        const calendar = await grantAccess(createService());
        expect(await calendar.listCalendars()).toContainEqual({
            id: 'family',
            title: 'Family',
            sourceName: 'iCloud',
            color: '#cc73e1',
        });
    });

    test('ends an all-day event one second before local midnight', async () => {
        const calendar = await grantAccess(createService());
        expect(await calendar.listEvents('family', DAY_START, DAY_END)).toContainEqual({
            id: expect.any(String),
            title: 'Recycling',
            location: '',
            startTime: DAY_START,
            endTime: DAY_END - 1000,
            isAllDay: true,
        });
    });

    test('lists no events for a deleted calendar', async () => {
        const calendar = await grantAccess(createService());
        expect(await calendar.listEvents('deleted', DAY_START, DAY_END)).toEqual([]);
    });
});

test('the adapter leaves out a cancelled event', async () => {
    const calendar = await grantAccess(createAdapter({ nativeEvents: [{ ...NATIVE_EVENT, status: 'cancelled' }] }));
    expect(await calendar.listEvents('family', DAY_START, DAY_END)).toEqual([]);
});

test('the adapter gives each occurrence of a recurring event its own id', async () => {
    const nativeEvents = [NATIVE_EVENT, { ...NATIVE_EVENT, startDate: new Date(DAY_END).toISOString() }];
    const calendar = await grantAccess(createAdapter({ nativeEvents }));
    const [first, second] = await calendar.listEvents('family', DAY_START, DAY_END);
    expect(first.id).not.toBe(second.id);
});
