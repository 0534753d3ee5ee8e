import { openOverlay } from '../../../stores/overlayStore';
import { createLazyComponent } from '../../../utils/lazyComponent';
import { summarizeBackup } from './summarizeBackup';

const RestoreSheet = createLazyComponent(() => import('../components/RestoreSheet'));

/** Shows what `backup` holds and asks whether to restore it. Resolves once the sheet is open. */
export async function openRestoreSheet(services, backup, { isFromCloud = false, onDelete } = {}) {
    const summary = await summarizeBackup(services, backup, { isFromCloud });
    openOverlay(RestoreSheet, { backup, summary, onDelete }, { layer: 'sheet' });
}
