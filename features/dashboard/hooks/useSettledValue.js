import { startTransition, useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 350;

/** Returns `value` once it has stopped changing, and null before the first time. The update has low priority. */
export default function useSettledValue(value) {
    const [settledValue, setSettledValue] = useState(null);

    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setSettledValue(value)), SETTLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [value]);

    return settledValue;
}
