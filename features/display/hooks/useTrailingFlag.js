import { useEffect, useState } from 'react';

/** Returns true while `isSet` is true, and for `delayMs` afterwards. */
export default function useTrailingFlag(isSet, delayMs) {
    const [wasSet, setWasSet] = useState(isSet);
    if (isSet && !wasSet) {
        setWasSet(true);
    }

    useEffect(() => {
        if (wasSet && !isSet) {
            const timer = setTimeout(() => setWasSet(false), delayMs);
            return () => clearTimeout(timer);
        }
    }, [isSet, wasSet, delayMs]);

    return wasSet;
}
