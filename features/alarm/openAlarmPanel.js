import { openTileSheet } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const AlarmPanel = createLazyComponent(() => import('./components/AlarmPanel'));

/** `tile`, where one opened the panel, supplies the owner's title, icon and colour. */
export function openAlarmPanel(deviceId, tile) {
    return openTileSheet(AlarmPanel, { deviceId, tile });
}
