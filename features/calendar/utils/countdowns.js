import dayjs from 'dayjs';
import sortBy from 'lodash/sortBy';

import { DAY_MS } from '../../../constants/time';

export const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns `countdowns` in date order, each with its `dayCount` from the day of `time`, negative once it has passed. */
export function listCountdowns(countdowns, time) {
    // A date without a time parses as UTC, where every day has 24 hours.
    const today = Date.parse(dayjs(time).format(DATE_FORMAT));
    return sortBy(countdowns, 'date').map((countdown) => ({
        ...countdown,
        dayCount: (Date.parse(countdown.date) - today) / DAY_MS,
    }));
}

export function listUpcomingCountdowns(countdowns, time) {
    return listCountdowns(countdowns, time).filter(({ dayCount }) => dayCount >= 0);
}
