import { closeOverlay, useOverlayStore } from '../../stores/overlayStore';
import { usePinStore } from './pinStorage';
import { requirePin } from './requirePin';
import { watchUnattended } from './watchUnattended';

let pendingLock = null;

async function promptOverSheets(purpose) {
    const sheet = useOverlayStore.getState().overlays.find((overlay) => overlay.layer === 'sheet');
    if (!sheet) {
        return false;
    }
    const isVerified = await requirePin(purpose, { isPersistent: true, layer: 'sheet' });
    if (!isVerified) {
        closeOverlay(sheet.id);
    }
    return isVerified;
}

/**
 * Covers the open sheets, which may hold a draft, with a prompt. Cancelling the prompt closes them.
 * Resolves to true if a sheet was open and the PIN was entered. Concurrent calls share one prompt.
 */
export function lockOpenSheets(purpose) {
    pendingLock ??= promptOverSheets(purpose).finally(() => {
        pendingLock = null;
    });
    return pendingLock;
}

/** Calls `openSheet()` after the PIN. Until its promise settles, the sheet is locked whenever it is unattended. */
export async function openProtectedSheet(purpose, openSheet) {
    if (!(await requirePin(purpose))) {
        return;
    }
    const stopWatching = usePinStore.getState().isPinSet ? watchUnattended(() => lockOpenSheets(purpose)) : null;
    try {
        await openSheet();
    } finally {
        stopWatching?.();
    }
}
