import { useQuery } from '@tanstack/react-query';

import useFormFactor from '../../../hooks/useFormFactor';
import useRegion from '../../../hooks/useRegion';
import { useServices } from '../../../services/ServicesContext';
import { useClockStore } from '../../../stores/clockStore';
import { useConfigStore } from '../../../stores/configStore';
import { queryClient } from '../../../utils/queryClient';
import { createEventsQuery } from '../calendarQueries';
import { listUpcomingCountdowns } from '../utils/countdowns';
import { findNextEvent, getEventRange, getWeekStart, listDays, WEEK_DAY_COUNT } from '../utils/schedule';
import useCalendars from './useCalendars';
import useToday from './useToday';

const NO_EVENTS = [];

/**
 * Returns `{ status, todayTime, events, nextEvent, days, countdowns }`, with the statuses of useCalendars. `days` are
 * the region's current week on a tablet, and seven days from today on a phone.
 */
export default function useSchedule() {
    const { calendar: calendarService } = useServices();
    const { status, selectedCalendar } = useCalendars();
    const isPhone = useFormFactor() === 'phone';
    const todayTime = useToday();
    const countdowns = useConfigStore((config) => config.countdowns);
    const { firstWeekday } = useRegion();
    const eventRange = getEventRange(todayTime, firstWeekday);
    const { data, isError } = useQuery(
        createEventsQuery(calendarService, selectedCalendar?.id, eventRange),
        queryClient,
    );
    const events = data ?? NO_EVENTS;
    const nextEvent = useClockStore(({ now }) => findNextEvent(events, now));
    const firstDay = isPhone ? todayTime : getWeekStart(todayTime, firstWeekday);
    const pendingStatus = isError ? 'failed' : 'loading';

    return {
        status: status === 'ready' && !data ? pendingStatus : status,
        todayTime,
        events,
        nextEvent,
        days: listDays(events, { firstDay, dayCount: WEEK_DAY_COUNT, todayTime }),
        countdowns: listUpcomingCountdowns(countdowns, todayTime),
    };
}
