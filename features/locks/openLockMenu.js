import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const LockMenu = createLazyComponent(() => import('./components/LockMenu'));

/** `tile`, where one opened the menu, supplies the owner's title, icon and colour. */
export function openLockMenu(deviceId, tile) {
    return openTileSheet(LockMenu, { deviceId, tile });
}
