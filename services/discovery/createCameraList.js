import isEqual from 'lodash/isEqual';

import { getText } from '../../utils/i18n';

export const MAX_CAMERA_COUNT = 256;

/** Cloned firmware gives many cameras one device id, so the id alone does not identify a camera. */
function isSameDevice(known, device) {
    if (known.host === device.host && isEqual(known.deviceEndpoints, device.deviceEndpoints)) return true;
    return known.deviceId === device.deviceId && [device.host, ...device.advertisedHosts].includes(known.host);
}

/** Merges what ONVIF and probing find into one entry for each camera, and calls `onCamera` when an entry changes. */
export function createCameraList(onCamera) {
    const cameras = new Map();
    const onvifDevices = [];

    function updateCamera(id, defaults, patch) {
        if (!cameras.has(id) && cameras.size >= MAX_CAMERA_COUNT) return;
        const camera = { id, needsLogin: false, ...defaults, ...cameras.get(id), ...patch };
        cameras.set(id, camera);
        onCamera({ ...camera, name: camera.name || getText('discovery.unnamedCamera') });
    }

    function addOnvifDevice(device) {
        if (onvifDevices.length >= MAX_CAMERA_COUNT || onvifDevices.some((known) => isSameDevice(known, device)))
            return;
        const { host, name, deviceEndpoints } = device;
        // A bridge presents several cameras on one host.
        const isHostListed = onvifDevices.some((known) => known.host === host);
        const id = isHostListed ? `${host} ${device.deviceId}` : host;
        onvifDevices.push(device);
        updateCamera(id, { host }, { source: 'onvif', deviceEndpoints, ...(name && { name }) });
    }

    function addProbedCamera({ host, brand, rtspPort, needsLogin }) {
        updateCamera(host, { host, name: brand, source: 'probe' }, { rtspPort, needsLogin });
    }

    return { addOnvifDevice, addProbedCamera };
}
