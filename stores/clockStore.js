import { create } from 'zustand';

import { MINUTE_MS } from '../constants/time';

/** `now` is the time of the latest tick in epoch milliseconds. The app has this one clock. */
export const useClockStore = create(() => ({ now: Date.now() }));

/** Ticks at once and then at the start of each minute. Returns a stop function. */
export function startMinuteClock() {
    let timer;
    function tickClock() {
        const now = Date.now();
        timer = setTimeout(tickClock, MINUTE_MS - (now % MINUTE_MS));
        useClockStore.setState({ now });
    }
    tickClock();
    return () => clearTimeout(timer);
}
