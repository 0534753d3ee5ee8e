import { router } from 'expo-router';

import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const CameraFormSheet = createLazyComponent(() => import('./components/CameraFormSheet'));

/** Opens an RtspCamera or a home camera full screen. */
export function showCamera(id) {
    router.navigate({ pathname: '/camera/[id]', params: { id } });
}

/** Opens the form for `camera`, or for a new camera. Resolves to the saved record, or undefined. */
export function openCameraForm({ camera, canDelete = false } = {}) {
    // A saved camera can also be edited from the doorbell.
    return openOverlay(CameraFormSheet, { camera, canDelete }, { layer: camera ? undefined : 'sheet' });
}
