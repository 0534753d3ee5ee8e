import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const HistoryPanel = createLazyComponent(() => import('./components/HistoryPanel'));

export function openHistoryPanel({ id, title, quantities }) {
    return openOverlay(HistoryPanel, { id, title, quantities });
}
