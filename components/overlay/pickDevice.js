import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const DevicePickerSheet = createLazyComponent(() => import('./DevicePickerSheet'));

/** Shows a list for `{title, acceptsDevice, getDeviceIcon}`. Resolves to the chosen id, or undefined if dismissed. */
export function pickDevice(options) {
    return openOverlay(DevicePickerSheet, options);
}
