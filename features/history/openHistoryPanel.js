import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const HistoryPanel = createLazyComponent(() => import('./components/HistoryPanel'));

export function openHistoryPanel({ id, title, quantities }) {
    return openTileSheet(HistoryPanel, { id, title, quantities });
}
