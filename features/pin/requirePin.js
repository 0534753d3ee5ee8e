import { wakePanel } from '../../stores/displayStore';
import { openOverlay } from '../../stores/overlayStore';
import { reportError } from '../../utils/errorReporting';
import { createLazyComponent } from '../../utils/lazyComponent';
import { readPinStatus } from './pinStorage';

const PinPrompt = createLazyComponent(() => import('./components/PinPrompt'));

/**
 * Resolves to true if no PIN is set or the right one is entered, and to false otherwise. `purpose` is 'unlock',
 * 'open', 'disarm', 'edit' or 'settings'. An unattended prompt cancels itself unless it `isPersistent`.
 * `layer` is that of openOverlay.
 */
export async function requirePin(purpose, { isPersistent = false, layer } = {}) {
    const status = await readPinStatus().catch((error) => {
        reportError(error);
        return { isUnreadable: true };
    });
    if (status === null) {
        return true;
    }
    if (!isPersistent) {
        wakePanel();
    }
    return (await openOverlay(PinPrompt, { purpose, status, isPersistent }, { layer })) === true;
}
