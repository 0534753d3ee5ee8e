import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const PlaceSheet = createLazyComponent(() => import('./components/PlaceSheet'));

export function openPlaceSheet() {
    return openOverlay(PlaceSheet);
}
