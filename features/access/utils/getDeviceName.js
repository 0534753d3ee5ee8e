import { getText } from '../../../utils/i18n';

/** Returns the name of the device of `snapshot`, or the name in `references` while the device is not found. */
export function getDeviceName({ id, device }, references) {
    return (device ?? references[id])?.name ?? getText('access.unknownDevice');
}
