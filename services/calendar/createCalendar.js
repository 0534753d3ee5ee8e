import {
    EntityTypes,
    getCalendarPermissions,
    getCalendars,
    listEvents,
    requestCalendarPermissions,
} from 'expo-calendar';

import { convertEvents } from './convertEvents';

export function createCalendar() {
    return {
        /** Resolves to 'granted', 'denied' or 'notRequested', without a prompt. */
        async getAccessStatus() {
            const { status } = await getCalendarPermissions();
            return status === 'undetermined' ? 'notRequested' : status;
        },

        requestAccess: async () => (await requestCalendarPermissions()).granted,

        async listCalendars() {
            // Without an entity type, the call also requires access to Reminders.
            const calendars = await getCalendars(EntityTypes.EVENT);
            return calendars.map(({ id, title, source, color }) => ({
                id,
                title,
                sourceName: source.name ?? '',
                color,
            }));
        },

        /** Resolves to the events that overlap the range from `startTime` to `endTime`, in epoch milliseconds. */
        async listEvents(calendarId, startTime, endTime) {
            const events = await listEvents([calendarId], new Date(startTime), new Date(endTime));
            // EventKit searches every calendar when `calendarId` matches none.
            return convertEvents(events.filter((event) => event.calendarId === calendarId));
        },
    };
}
