import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const BlindPanel = createLazyComponent(() => import('./components/BlindPanel'));

export function openBlindPanel({ id, title, config }) {
    return openTileSheet(BlindPanel, { id, title, config });
}
