import { queryOptions } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { queryClient } from '../../utils/queryClient';

/** expo-calendar has no change event, so changes made elsewhere are found by reading again. */
const REFETCH_INTERVAL_MS = MINUTE_MS;

export function createCalendarsQuery(calendarService) {
    return queryOptions({
        queryKey: ['calendar', 'calendars'],
        async queryFn() {
            const accessStatus = await calendarService.getAccessStatus();
            return { accessStatus, calendars: accessStatus === 'granted' ? await calendarService.listCalendars() : [] };
        },
        refetchInterval: REFETCH_INTERVAL_MS,
    });
}

export function createEventsQuery(calendarService, calendarId, { startTime, endTime }) {
    return queryOptions({
        queryKey: ['calendar', 'events', { calendarId, startTime, endTime }],
        queryFn: () => calendarService.listEvents(calendarId, startTime, endTime),
        enabled: calendarId !== undefined,
        // The range changes at midnight. The same calendar's events stay on screen while the new range loads.
        placeholderData: (events, query) => (query?.queryKey.at(-1).calendarId === calendarId ? events : undefined),
        refetchInterval: REFETCH_INTERVAL_MS,
    });
}

export function refetchCalendarQueries() {
    return queryClient.invalidateQueries({ queryKey: ['calendar'] });
}
