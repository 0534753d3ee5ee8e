import { useState } from 'react';

import { closeOverlay, useOverlayStore } from '../../../stores/overlayStore';
import { usePinStore } from '../../pin/pinStorage';
import { requirePin } from '../../pin/requirePin';
import useUnattended from '../../pin/useUnattended';
import { suspendDraft } from './editStore';

/** With a PIN set, leaves an unattended Edit mode. The draft resumes when the PIN is next entered to edit. */
export default function useEditModeLock() {
    const isPinSet = usePinStore((state) => state.isPinSet);
    const [isPrompting, setIsPrompting] = useState(false);

    async function lockEditMode() {
        // A form in an open sheet is not part of the draft, so the prompt covers it instead.
        const sheet = useOverlayStore.getState().overlays.find((overlay) => overlay.layer === 'sheet');
        if (sheet) {
            setIsPrompting(true);
            if (await requirePin('edit', { isPersistent: true, layer: 'sheet' })) {
                setIsPrompting(false);
                return;
            }
            closeOverlay(sheet.id);
        }
        suspendDraft();
    }

    useUnattended(lockEditMode, isPinSet && !isPrompting);
}
