import { shallow } from 'zustand/vanilla/shallow';

import { createDeviceTracker } from '../services/home/createDeviceTracker';
import { useConfigStore } from './configStore';
import { findDevice, resolveDeviceId, useHomeStore } from './homeStore';

const BATCH_INTERVAL_MS = 250;

// These are keyed by current device id. Watchers of an unresolved id are under the key null.
const trackers = new Map();
let watchersByDeviceId = new Map();
// This is keyed by the id that the caller passed.
const snapshots = new Map();
const batchedWatchers = new Set();
let batchTimer = null;
let home = null;

function getTracker(id) {
    if (!trackers.has(id)) {
        const callbacks = { onChange: () => notifyWatchers(id), onReport: () => notifyWatchersOfReport(id) };
        trackers.set(id, createDeviceTracker({ home, id, ...callbacks }));
    }
    return trackers.get(id);
}

function notifyWatcher(watcher) {
    if (!watcher.listener) {
        return;
    }
    batchedWatchers.delete(watcher);
    const snapshot = getSnapshot(watcher.id);
    if (snapshot !== watcher.snapshot) {
        watcher.snapshot = snapshot;
        watcher.listener(snapshot);
    }
}

function notifyWatchers(deviceId) {
    watchersByDeviceId.get(deviceId)?.forEach(notifyWatcher);
}

/** Delivers the waiting batch and times the next. Unlike lodash's throttle, it does not depend on the wall clock. */
function flushBatch() {
    batchTimer = batchedWatchers.size > 0 ? setTimeout(flushBatch, BATCH_INTERVAL_MS) : null;
    batchedWatchers.forEach(notifyWatcher);
}

function notifyWatchersOfReport(deviceId) {
    for (const watcher of watchersByDeviceId.get(deviceId) ?? []) {
        if (watcher.batchesReports) {
            batchedWatchers.add(watcher);
        } else {
            notifyWatcher(watcher);
        }
    }
    if (batchTimer === null) {
        flushBatch();
    }
}

function attachWatcher(watcher) {
    const deviceId = resolveDeviceId(watcher.id);
    watcher.deviceId = deviceId;
    watchersByDeviceId.set(deviceId, (watchersByDeviceId.get(deviceId) ?? new Set()).add(watcher));
    if (home && deviceId !== null) {
        getTracker(deviceId).startTracking();
    }
}

function stopUnwatchedTracker(deviceId) {
    if (!watchersByDeviceId.get(deviceId)?.size) {
        trackers.get(deviceId)?.stopTracking();
    }
}

function reattachWatchers() {
    const watchers = [...watchersByDeviceId.values()].flatMap((deviceWatchers) => [...deviceWatchers]);
    watchersByDeviceId = new Map();
    watchers.forEach(attachWatcher);
    [...trackers.keys()].forEach(stopUnwatchedTracker);
    [...watchersByDeviceId.keys()].forEach(notifyWatchers);
}

function getDeviceState(device) {
    if (device && home) {
        return getTracker(device.id).getState();
    }
    const isLoading = device !== null || useHomeStore.getState().status === 'loading';
    return { status: isLoading ? 'loading' : 'notFound', values: {}, error: null };
}

/** Connects the store to a HomeSystem until the returned function is called. */
export function connectDeviceStore(homeSystem) {
    home = homeSystem;
    const unsubscribeFromHome = useHomeStore.subscribe(reattachWatchers);
    const unsubscribeFromConfig = useConfigStore.subscribe((config, previousConfig) => {
        if (config.references !== previousConfig.references) {
            reattachWatchers();
        }
    });
    reattachWatchers();
    return () => {
        unsubscribeFromHome();
        unsubscribeFromConfig();
        trackers.forEach((tracker) => tracker.stopTracking());
        trackers.clear();
        clearTimeout(batchTimer);
        batchTimer = null;
        home = null;
    };
}

/**
 * Returns `{id, device, status, values, error}` for a stored or current `id`; the same object until a field changes.
 * Only a watched device is read. While `status` is 'loading', `values` are the last known ones.
 */
export function getSnapshot(id) {
    const previous = snapshots.get(id);
    const device = findDevice(id);
    const { status, values, error } = getDeviceState(device);
    const hasSameValues = shallow(previous?.values, values);
    if (hasSameValues && previous.device === device && previous.status === status && previous.error === error) {
        return previous;
    }
    const snapshot = { id, device, status, values: hasSameValues ? previous.values : values, error };
    snapshots.set(id, snapshot);
    return snapshot;
}

/**
 * Keeps the device up to date, and calls any `listener(snapshot)` on each change. Returns an unsubscribe function.
 *
 * `batchesReports` is for views. The app's own writes and a lone event or read result still arrive at once. In a burst
 * of those from any devices, the rest arrive together, at most BATCH_INTERVAL_MS late, so that they share one render.
 */
export function watchDevice(id, listener, { batchesReports = false } = {}) {
    const watcher = { id, listener, batchesReports, snapshot: getSnapshot(id) };
    attachWatcher(watcher);
    return () => {
        watchersByDeviceId.get(watcher.deviceId)?.delete(watcher);
        batchedWatchers.delete(watcher);
        // Deferred, so that a component that resubscribes in the same commit causes no request.
        Promise.resolve(watcher.deviceId).then(stopUnwatchedTracker);
    };
}

export function refreshWatchedDevices() {
    trackers.forEach((tracker) => tracker.refreshValues());
}

export function discardQueuedWrites() {
    trackers.forEach((tracker) => tracker.discardQueuedValues());
}

/** Shows `values` at once and writes them, to each member for a group. Resolves to whether all were accepted. */
export async function writeValues(id, values) {
    const device = findDevice(id);
    if (!device || !home) {
        return false;
    }
    if (device.type !== 'group') {
        return getTracker(device.id).writeValues(device, values);
    }
    const results = await Promise.all(device.memberIds.map((memberId) => writeValues(memberId, values)));
    return results.every(Boolean);
}

/** Writes `value` once, with no optimistic state, queue or retry. A call while one is in flight resolves to false. */
export async function sendCommand(id, characteristic, value) {
    const device = findDevice(id);
    if (!device || !home) {
        return false;
    }
    return getTracker(device.id).runCommand(characteristic, () => home.write(device.id, characteristic, value));
}

/** Runs the scene once, and reads back the watched devices that it sets. Resolves to whether it succeeded. */
export async function runScene(id) {
    const scene = findDevice(id);
    if (scene?.type !== 'scene' || !home) {
        return false;
    }
    const hasSucceeded = await getTracker(scene.id).runCommand('scene', () => home.runScene(scene.id));
    const deviceIds = new Set(scene.actions.map((action) => action.deviceId));
    deviceIds.forEach((deviceId) => trackers.get(deviceId)?.refreshValues());
    return hasSucceeded;
}
