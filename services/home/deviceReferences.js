import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

const NAME_KEYS = ['homeName', 'roomName', 'accessoryName', 'name'];
const LOOSE_KEY_SETS = [
    ['roomName', 'accessoryName', 'name'],
    ['accessoryName', 'name'],
    ['homeName', 'roomName', 'name'],
    ['homeName', 'roomName', 'accessoryName'],
];
const ACCESS_TYPES = ['lock', 'garageDoor', 'securitySystem', 'door'];
const ACCESS_CHARACTERISTICS = ['targetLockState', 'targetDoorState', 'targetAlarmState'];

/** Returns what is stored with a device's id, so that it can be found where Apple assigns other ids. */
export function createReference(device) {
    return pick(device, [...NAME_KEYS, 'type']);
}

function controlsAccess({ type, actions = [] }) {
    return (
        ACCESS_TYPES.includes(type) || actions.some((action) => ACCESS_CHARACTERISTICS.includes(action.characteristic))
    );
}

function filterByNames(devices, reference, keys) {
    return devices.filter((device) => keys.every((key) => device[key] === reference[key]));
}

function findLooseMatch(reference, candidates) {
    for (const keys of LOOSE_KEY_SETS) {
        // A scene or group has no accessory, so only its own name identifies it.
        if (!reference.accessoryName && !keys.includes('name')) {
            continue;
        }
        const matches = filterByNames(candidates, reference, keys);
        if (matches.length > 0) {
            return matches.length === 1 ? matches[0] : undefined;
        }
    }
    return undefined;
}

/**
 * Matches each reference whose id is not in `devicesById`: by all names, then by fewer names.
 * Returns a Map from stored id to `{deviceId, isExact}`. An ambiguous reference has no entry.
 */
export function matchReferences(references, devicesById) {
    const matches = new Map();
    const missingIds = Object.keys(references).filter((id) => !devicesById.has(id));
    if (missingIds.length === 0) {
        return matches;
    }

    const devicesByType = groupBy([...devicesById.values()], 'type');
    const listCandidates = (id) => devicesByType[references[id].type] ?? [];
    for (const id of missingIds) {
        const devices = filterByNames(listCandidates(id), references[id], NAME_KEYS);
        if (devices.length === 1) {
            matches.set(id, { deviceId: devices[0].id, isExact: true });
        }
    }

    // A device that another reference identifies is not the missing one, however similar its names are.
    const claimedIds = new Set([...Object.keys(references), ...[...matches.values()].map(({ deviceId }) => deviceId)]);
    for (const id of missingIds.filter((missingId) => !matches.has(missingId))) {
        const device = findLooseMatch(references[id], listCandidates(id));
        if (device && !claimedIds.has(device.id) && !controlsAccess(device)) {
            matches.set(id, { deviceId: device.id, isExact: false });
        }
    }
    return matches;
}
