const getOnlyItem = (items) => (items.length === 1 ? items[0] : undefined);

/**
 * Returns the one of `calendars` that the settings refer to, or undefined. Ids differ between devices, so after the id
 * it tries the title with the account, and then the title alone. A match by name must be unique.
 */
export function findCalendar(calendars, { calendarId, calendarReference }) {
    const titleMatches = calendars.filter(({ title }) => title === calendarReference?.title);
    return (
        calendars.find(({ id }) => id === calendarId) ??
        getOnlyItem(titleMatches.filter(({ sourceName }) => sourceName === calendarReference.sourceName)) ??
        getOnlyItem(titleMatches)
    );
}

export function createCalendarSettings({ id, title, sourceName }) {
    return { calendarId: id, calendarReference: { title, sourceName } };
}
