import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import Background from '../../../components/screen/Background';
import useUnattended from '../../pin/hooks/useUnattended';
import { usePinStore } from '../../pin/pinStorage';
import { lockOpenSheets } from '../../pin/protectedSheets';
import { requirePin } from '../../pin/requirePin';

async function lockSettings() {
    if (!(await lockOpenSheets('settings'))) {
        router.dismissTo('/');
    }
}

/** Withholds `children` until the PIN is entered, and closes Settings when it is left unattended. */
export default function SettingsGuard({ children }) {
    const [isUnlocked, setIsUnlocked] = useState(false);
    const isPinSet = usePinStore((state) => state.isPinSet);

    useEffect(() => {
        let isMounted = true;
        requirePin('settings', { layer: 'sheet' }).then((isVerified) => {
            setIsUnlocked(isVerified);
            if (!isVerified && isMounted) {
                router.dismissTo('/');
            }
        });
        return () => {
            isMounted = false;
        };
    }, []);

    useUnattended(lockSettings, isPinSet && isUnlocked);

    return isUnlocked ? children : <Background />;
}
