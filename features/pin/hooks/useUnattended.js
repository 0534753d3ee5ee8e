import { useEffect, useEffectEvent } from 'react';

import { watchUnattended } from '../watchUnattended';

/** Runs watchUnattended with `onUnattended` while `isEnabled`. */
export default function useUnattended(onUnattended, isEnabled = true) {
    const handleUnattended = useEffectEvent(onUnattended);

    useEffect(() => (isEnabled ? watchUnattended(() => handleUnattended()) : undefined), [isEnabled]);
}
