import { getText } from '../../../utils/i18n';
import { ShortcutRefusal } from '../ShortcutRefusal';

// A shortcut holds a name and not an id, because it syncs to the owner's other devices, where Apple's ids differ.

function normalizeName(name) {
    return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}

function filterByName(targets, name) {
    return targets.filter((target) => normalizeName(target.name) === normalizeName(name));
}

/** Returns the `{ id, name }` of each RTSP and home camera. Home cameras that share a name also carry their room. */
export function listCameraTargets(rtspCameras, devices) {
    const cameras = [...rtspCameras, ...devices.filter((device) => device.type === 'camera')];
    return cameras.map(({ id, name, roomName }) => {
        const needsRoom = roomName && filterByName(cameras, name).length > 1;
        return { id, name: needsRoom ? getText('shortcuts.nameInRoom', { name, room: roomName }) : name };
    });
}

export function listSceneTargets(devices) {
    return devices.filter((device) => device.type === 'scene');
}

/** Returns the target called `name`, ignoring letter case and spacing, or undefined. Refuses an ambiguous `name`. */
export function findTarget(targets, name) {
    const matches = filterByName(targets, name);
    if (matches.length > 1) {
        throw new ShortcutRefusal('ambiguousName', { name });
    }
    return matches[0];
}
