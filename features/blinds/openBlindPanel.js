import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const BlindPanel = createLazyComponent(() => import('./components/BlindPanel'));

export function openBlindPanel({ id, title, config }) {
    return openOverlay(BlindPanel, { id, title, config });
}
