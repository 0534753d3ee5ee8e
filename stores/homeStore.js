import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import { matchReferences } from '../services/home/deviceReferences';
import { useConfigStore } from './configStore';

export const INITIAL_HOME_STATE = { status: 'loading', homes: [], homeId: null, homeName: '', devices: [] };

/** The structure of the chosen home. `status` is 'notRequested', 'loading', 'denied', 'noHome' or 'ready'. */
export const useHomeStore = create(() => INITIAL_HOME_STATE);

let lookup = {};
let accessRequestHandler = null;

function getLookup() {
    const { devices } = useHomeStore.getState();
    const { references } = useConfigStore.getState();
    if (lookup.devices !== devices) {
        lookup = { devices, devicesById: new Map(devices.map((device) => [device.id, device])) };
    }
    if (lookup.references !== references) {
        lookup = { ...lookup, references, matches: matchReferences(references, lookup.devicesById) };
    }
    return lookup;
}

/** Returns the device that a stored or current id refers to, or null. */
export function findDevice(storedId) {
    const { devicesById, matches } = getLookup();
    return devicesById.get(storedId) ?? devicesById.get(matches.get(storedId)?.deviceId) ?? null;
}

/** Returns the current id of the device that `storedId` refers to, or null. */
export function resolveDeviceId(storedId) {
    return findDevice(storedId)?.id ?? null;
}

/** Returns whether `storedId` resolves by only some of its stored names. */
export function isLooseMatch(storedId) {
    return getLookup().matches.get(storedId)?.isExact === false;
}

/** Applies `patch` if it changes anything. A device that is unchanged keeps its object identity. */
export function updateHomeState(patch) {
    const state = useHomeStore.getState();
    const { devicesById } = getLookup();
    const devices = (patch.devices ?? state.devices).map((device) => {
        const previousDevice = devicesById.get(device.id);
        return isEqual(previousDevice, device) ? previousDevice : device;
    });
    const nextState = { ...state, ...patch, devices: isEqual(devices, state.devices) ? state.devices : devices };
    if (!isEqual(state, nextState)) {
        useHomeStore.setState(nextState);
    }
}

export function setAccessRequestHandler(handler) {
    accessRequestHandler = handler;
}

/** Raises the permission prompt if it has not been answered, loads the home, and resolves to the new status. */
export async function requestHomeAccess() {
    await accessRequestHandler();
    return useHomeStore.getState().status;
}
