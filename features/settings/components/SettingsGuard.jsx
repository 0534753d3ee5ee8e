import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import Background from '../../../components/Background';
import { closeOverlay, useOverlayStore } from '../../../stores/overlayStore';
import { navigateBack } from '../../../utils/navigation';
import { usePinStore } from '../../pin/pinStorage';
import { requirePin } from '../../pin/requirePin';
import useUnattended from '../../pin/useUnattended';

/** Withholds `children` until the PIN is entered, and closes Settings when it is left unattended. */
export default function SettingsGuard({ children }) {
    const [status, setStatus] = useState('locked');
    const isPinSet = usePinStore((state) => state.isPinSet);

    useEffect(() => {
        let isMounted = true;
        requirePin('settings', { layer: 'sheet' }).then((isVerified) => {
            if (isVerified) {
                setStatus('unlocked');
            } else if (isMounted) {
                navigateBack();
            }
        });
        return () => {
            isMounted = false;
        };
    }, []);

    async function lockSettings() {
        // An open sheet may hold a draft, so the prompt covers it and the right PIN returns to it.
        const sheet = useOverlayStore.getState().overlays.find((overlay) => overlay.layer === 'sheet');
        if (sheet) {
            setStatus('covered');
            if (await requirePin('settings', { isPersistent: true, layer: 'sheet' })) {
                setStatus('unlocked');
                return;
            }
            closeOverlay(sheet.id);
        }
        router.dismissTo('/');
    }

    useUnattended(lockSettings, isPinSet && status === 'unlocked');

    return status === 'locked' ? <Background /> : children;
}
