import dayjs from 'dayjs';

import { formatDate, formatFullDay, formatNumber, formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { WEEK_DAY_COUNT } from './schedule';

export function getEventTitle(event) {
    return event.title || getText('calendar.untitled');
}

/** Formats `date`, a 'YYYY-MM-DD' string, with its year. */
export function formatCountdownDate(date) {
    return formatDate(dayjs(date).valueOf(), { year: 'numeric', month: 'long', day: 'numeric' });
}

export function formatDayCount(dayCount) {
    if (dayCount < 0) {
        return getText('calendar.countdowns.passed');
    }
    return dayCount === 0
        ? getText('days.today')
        : getText('calendar.countdowns.days', { count: dayCount, number: formatNumber(dayCount) });
}

function formatRelativeDay(time, todayTime, isShort) {
    const today = dayjs(todayTime);
    if (!today.isBefore(time, 'day')) {
        return getText('days.today');
    }
    if (!isShort && today.add(1, 'day').isSame(time, 'day')) {
        return getText('days.tomorrow');
    }
    const isWithinWeek = today.add(WEEK_DAY_COUNT, 'day').isAfter(time);
    return formatDate(time, isWithinWeek ? { weekday: 'short' } : { month: 'short', day: 'numeric' });
}

/** Says when an event that has not ended is: "16:00", "All day", or "Tomorrow 09:00" ("Sat 09:00" with `isShort`). */
export function formatEventStart(event, todayTime, { isShort = false } = {}) {
    const formatDayAndTime = (time) =>
        dayjs(time).isSame(todayTime, 'day')
            ? formatTime(time)
            : getText('calendar.dayAndTime', {
                  day: formatRelativeDay(time, todayTime, isShort),
                  time: formatTime(time),
              });
    if (event.isAllDay) {
        return event.startTime <= todayTime
            ? getText('calendar.allDay')
            : formatRelativeDay(event.startTime, todayTime);
    }
    return event.startTime < todayTime
        ? getText('calendar.until', { time: formatDayAndTime(event.endTime) })
        : formatDayAndTime(event.startTime);
}

/** Says which part of `day` an event takes up, such as "09:00 – 10:00", "From 22:00" or "Until 02:00". */
export function formatEventSpan(event, day) {
    if (event.isAllDay || (event.startTime <= day.startTime && event.endTime >= day.endTime)) {
        return getText('calendar.allDay');
    }
    const [start, end] = [formatTime(event.startTime), formatTime(event.endTime)];
    if (event.startTime < day.startTime) {
        return getText('calendar.until', { time: end });
    }
    if (event.endTime > day.endTime) {
        return getText('calendar.from', { time: start });
    }
    return event.startTime === event.endTime ? start : `${start} – ${end}`;
}

export function describeDay(day) {
    return `${formatFullDay(day.startTime)}, ${getText('calendar.eventCount', { count: day.events.length })}`;
}

export function describeNextEvent(event, todayTime) {
    return event
        ? getText('calendar.nextEvent', { title: getEventTitle(event), time: formatEventStart(event, todayTime) })
        : getText('calendar.noUpcoming');
}
