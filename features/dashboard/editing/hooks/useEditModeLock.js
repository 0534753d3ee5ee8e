import useUnattended from '../../../pin/hooks/useUnattended';
import { usePinStore } from '../../../pin/pinStorage';
import { lockOpenSheets } from '../../../pin/protectedSheets';
import { suspendDraft } from '../editStore';

async function lockEditMode() {
    if (!(await lockOpenSheets('edit'))) {
        suspendDraft();
    }
}

/** With a PIN set, leaves an unattended Edit mode. The draft resumes when the PIN is next entered to edit. */
export default function useEditModeLock() {
    const isPinSet = usePinStore((state) => state.isPinSet);
    useUnattended(lockEditMode, isPinSet);
}
