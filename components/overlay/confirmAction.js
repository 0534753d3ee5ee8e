import { openOverlay } from '../../stores/overlayStore';
import { getText } from '../../utils/i18n';
import ConfirmDialog from './ConfirmDialog';

/** Asks `{ title, message, confirmLabel, cancelLabel, isDestructive }` in a dialog. Resolves to true if confirmed. */
export async function confirmAction(question) {
    return (await openOverlay(ConfirmDialog, question)) === true;
}

export function confirmDiscard() {
    return confirmAction({
        title: getText('common.discardTitle'),
        confirmLabel: getText('common.discard'),
        cancelLabel: getText('common.keepEditing'),
        isDestructive: true,
    });
}

export function confirmDeletion(title, message) {
    return confirmAction({ title, message, confirmLabel: getText('common.delete'), isDestructive: true });
}
