import { useClockStore } from '../stores/clockStore';

/** Returns the current time in epoch milliseconds, and renders again at the start of each minute. */
export default function useMinuteClock() {
    return useClockStore((state) => state.now);
}
