import { pickDevice } from '../../components/overlay/pickDevice';
import { resolveDeviceId } from '../../stores/homeStore';
import { showToast } from '../../stores/toastStore';
import { reportError } from '../../utils/errorReporting';
import { getText } from '../../utils/i18n';
import { findPinKind } from './pinViews';

const MAX_IMAGE_DIMENSION = 2048;

/** Resolves to the `{imagePath, aspectRatio}` of a picture that the owner chose, or to null. */
export async function pickPlanImage(images) {
    try {
        const image = await images.pickImage({ maxDimension: MAX_IMAGE_DIMENSION });
        return image && { imagePath: image.path, aspectRatio: image.width / image.height };
    } catch (error) {
        reportError(error);
        showToast(getText('floorPlan.imageFailed'));
        return null;
    }
}

/** Resolves to the id of a chosen device that none of `pins` shows yet, or to undefined. */
export function pickPinDevice(title, pins) {
    const placedIds = new Set(pins.map((pin) => resolveDeviceId(pin.accessoryId)));
    return pickDevice({
        title,
        acceptsDevice: (device) => !placedIds.has(device.id) && findPinKind(device) !== undefined,
        getDeviceIcon(device) {
            const { definition } = findPinKind(device);
            return definition.getDeviceIcon?.(device) ?? definition.icon;
        },
    });
}
