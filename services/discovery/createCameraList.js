import isEqual from 'lodash/isEqual';

import { getText } from '../../utils/i18n';

const MAX_CAMERA_COUNT = 256;

const isLinkLocal = (host) => host.startsWith('169.254.');

/** Cloned firmware gives many cameras one device id, and a bridge has several devices on one host. */
function isSameDevice(camera, device) {
    if (camera.source === 'probe') {
        return camera.host === device.host;
    }
    if (camera.host === device.host && isEqual(camera.deviceEndpoints, device.deviceEndpoints)) {
        return true;
    }
    return camera.deviceId === device.deviceId && [device.host, ...device.advertisedHosts].includes(camera.host);
}

/** Merges what ONVIF and probing find into one entry for each camera, and calls `onCamera` when an entry changes. */
export function createCameraList(onCamera) {
    const cameras = new Map();
    const findCamera = (predicate) => [...cameras.values()].find(predicate);

    function saveCamera(fields) {
        const camera = { id: `camera-${cameras.size}`, needsLogin: false, ...fields };
        if (!cameras.has(camera.id) && cameras.size >= MAX_CAMERA_COUNT) {
            return;
        }
        cameras.set(camera.id, camera);
        onCamera({ ...camera, name: camera.name || getText('discovery.unnamedCamera') });
    }

    function addOnvifDevice(device) {
        const { deviceId, host, name, deviceEndpoints } = device;
        const camera = findCamera((candidate) => isSameDevice(candidate, device));
        const isRepeat = camera?.source === 'onvif' && (isLinkLocal(host) || !isLinkLocal(camera.host));
        if (isRepeat) {
            return;
        }
        saveCamera({ ...camera, source: 'onvif', deviceId, host, deviceEndpoints, name: name || camera?.name });
    }

    function addProbedCamera({ host, brand, rtspPort, needsLogin }) {
        const camera = findCamera((candidate) => candidate.host === host) ?? { source: 'probe', host, name: brand };
        saveCamera({ ...camera, rtspPort, needsLogin });
    }

    return { addOnvifDevice, addProbedCamera };
}
