import dayjs from 'dayjs';

import { useClockStore } from '../../../stores/clockStore';

/** Returns the start of the current day in epoch milliseconds, and renders again only when that changes. */
export default function useToday() {
    return useClockStore(({ now }) => dayjs(now).startOf('day').valueOf());
}
