import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const SecuritySheet = createLazyComponent(() => import('./components/SecuritySheet'));

export function openSecuritySheet(memberIds, title) {
    return openTileSheet(SecuritySheet, { memberIds, title });
}
