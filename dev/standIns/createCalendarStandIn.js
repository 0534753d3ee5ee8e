import { convertEvents } from '../../services/calendar/convertEvents';
import { createId } from '../../utils/createId';
import { createAllDayDates, createTimedDates, generateEvents } from './calendar/generateEvents';

const CALENDARS = [
    { id: 'family', title: 'Family', sourceName: 'iCloud', color: '#cc73e1' },
    { id: 'home', title: 'Home', sourceName: 'iCloud', color: '#1badf8' },
    { id: 'work', title: 'Work', sourceName: 'Exchange', color: '#63da38' },
];
const GRANT_STORAGE_KEY = 'standIn.calendar.isGranted';

/** `?calendar=denied` refuses access, and `?events=N` fills each week with N numbered events. */
export function createCalendarStandIn({ query, scenario, storage = localStorage }) {
    const weeklyCount = query.has('events') ? Number(query.get('events')) : null;
    const addedEvents = [];
    let isDenied = query.get('calendar') === 'denied';
    let calendars = CALENDARS;

    function getAccessStatus() {
        if (isDenied) {
            return 'denied';
        }
        return scenario !== 'fresh' || storage.getItem(GRANT_STORAGE_KEY) ? 'granted' : 'notRequested';
    }

    function assertAccess() {
        if (getAccessStatus() !== 'granted') {
            throw new Error('Calendar permission is required');
        }
    }

    const controls = {
        /** `start` is a local date and time. With `dayCount` the event is an all-day event. */
        addEvent({ title, start, minutes = 60, dayCount, calendarId = 'family' }) {
            const dates = dayCount ? createAllDayDates(start, dayCount) : createTimedDates(start, minutes);
            addedEvents.push({ id: createId(), calendarId, title, ...dates });
        },
        deleteCalendar(calendarId) {
            calendars = calendars.filter(({ id }) => id !== calendarId);
        },
        setDenied(nextIsDenied) {
            isDenied = nextIsDenied;
        },
    };

    return {
        getAccessStatus: async () => getAccessStatus(),
        async requestAccess() {
            if (!isDenied) {
                storage.setItem(GRANT_STORAGE_KEY, 'true');
            }
            return !isDenied;
        },
        async listCalendars() {
            assertAccess();
            return calendars;
        },
        async listEvents(calendarId, startTime, endTime) {
            assertAccess();
            const events = convertEvents([
                ...generateEvents({ calendarId, startTime, endTime, weeklyCount }),
                ...addedEvents.filter((event) => event.calendarId === calendarId),
            ]);
            return events.filter((event) => event.startTime < endTime && event.endTime >= startTime);
        },
        controls,
        debugActions: [
            {
                label: 'Add an event in 10 minutes',
                run: () => controls.addEvent({ title: 'Parcel delivery', start: Date.now() + 600_000 }),
            },
            { label: 'Delete the Family calendar', run: () => controls.deleteCalendar('family') },
            { label: 'Deny calendar access', run: () => controls.setDenied(true) },
            { label: 'Allow calendar access', run: () => controls.setDenied(false) },
        ],
    };
}
