import { useQuery } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { queryClient } from '../../../utils/queryClient';
import { createCalendarsQuery } from '../calendarQueries';
import { createCalendarSettings, findCalendar } from '../utils/findCalendar';

function getStatus({ data, isError, calendarId, selectedCalendar }) {
    if (!data) {
        return isError ? 'failed' : 'loading';
    }
    if (data.accessStatus !== 'granted') {
        return data.accessStatus;
    }
    if (selectedCalendar) {
        return 'ready';
    }
    return calendarId ? 'notFound' : 'notChosen';
}

/**
 * Returns `{ status, calendars, selectedCalendar }`. `status` is 'loading', 'failed', 'notRequested', 'denied',
 * 'notChosen', 'notFound' or 'ready'.
 */
export default function useCalendars() {
    const { calendar: calendarService } = useServices();
    const calendarId = useConfigStore((config) => config.settings.calendarId);
    const calendarReference = useConfigStore((config) => config.settings.calendarReference);
    const { data, isError } = useQuery(createCalendarsQuery(calendarService), queryClient);
    const calendars = data?.calendars ?? [];
    const selectedCalendar = findCalendar(calendars, { calendarId, calendarReference });

    // The stored names follow a rename, so that another device still finds the calendar.
    useEffect(() => {
        if (selectedCalendar?.id === calendarId && !isMatch(selectedCalendar, calendarReference)) {
            updateSettings(createCalendarSettings(selectedCalendar));
        }
    }, [selectedCalendar, calendarId, calendarReference]);

    return { status: getStatus({ data, isError, calendarId, selectedCalendar }), calendars, selectedCalendar };
}
