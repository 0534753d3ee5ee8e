import { useOverlayStore } from '../../../../stores/overlayStore';
import useUnattended from '../../../pin/hooks/useUnattended';
import { usePinStore } from '../../../pin/pinStorage';
import { lockOpenSheets } from '../../../pin/protectedSheets';
import { suspendDraft, discardDraft, useEditStore } from '../editStore';

async function lockEditMode() {
    if (!(await lockOpenSheets('edit'))) {
        suspendDraft();
    }
}

function leaveUnusedEditMode() {
    if (useEditStore.getState().undoStack.length === 0 && useOverlayStore.getState().overlays.length === 0) {
        discardDraft();
    }
}

/**
 * With a PIN set, leaves an unattended Edit mode. The draft resumes when the PIN is next entered to edit.
 * Without a PIN, leaves it only if nothing was edited, as after an accidental long press.
 */
export default function useEditModeLock() {
    const isPinSet = usePinStore((state) => state.isPinSet);
    useUnattended(isPinSet ? lockEditMode : leaveUnusedEditMode);
}
