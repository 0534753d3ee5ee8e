import sortBy from 'lodash/sortBy';

/**
 * Converts expo-calendar events to plain `{ id, title, location, startTime, endTime, isAllDay }` records in order of
 * their start, without cancelled events. Times are epoch milliseconds. EventKit dates an all-day event from local
 * midnight to 23:59:59 on its last day, so its days must be read in the device's time zone and not from the UTC text.
 */
export function convertEvents(nativeEvents) {
    const events = nativeEvents
        // The iOS module spells this status differently from expo-calendar's EventStatus.CANCELED.
        .filter(({ status }) => status !== 'cancelled')
        .map(({ id, title, location, startDate, endDate, allDay }) => ({
            // The occurrences of a recurring event share one id.
            id: `${id}/${startDate}`,
            title: title?.trim() ?? '',
            location: location?.trim() ?? '',
            startTime: Date.parse(startDate),
            endTime: Date.parse(endDate),
            isAllDay: allDay,
        }));
    return sortBy(events, ['startTime', (event) => -event.endTime, 'id']);
}
