import { useEffect, useEffectEvent, useState } from 'react';

import { getText } from '../../../utils/i18n';
import PinMessage from './PinMessage';

const getRemainingSec = (lockedUntil) => Math.ceil((lockedUntil - Date.now()) / 1000);

/** Shows the time until `lockedUntil`, and calls `onEnd` once it has passed. */
export default function LockoutCountdown({ lockedUntil, onEnd }) {
    const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(lockedUntil));

    const handleTick = useEffectEvent(() => {
        const nextRemainingSec = getRemainingSec(lockedUntil);
        if (nextRemainingSec > 0) {
            setRemainingSec(nextRemainingSec);
        } else {
            onEnd();
        }
    });

    useEffect(() => {
        const timer = setInterval(() => handleTick(), 1000);
        return () => clearInterval(timer);
    }, []);

    const text =
        remainingSec > 60
            ? getText('pin.lockedMinutes', { count: Math.ceil(remainingSec / 60) })
            : getText('pin.lockedSeconds', { count: remainingSec });
    return <PinMessage text={text} />;
}
