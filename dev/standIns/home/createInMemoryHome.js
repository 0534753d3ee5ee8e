import mitt from 'mitt';

import { createFaultInjector } from './createFaultInjector';
import { createHomeModel } from './createHomeModel';
import { createInMemoryCameras } from './createInMemoryCameras';
import { createInMemoryDevices } from './createInMemoryDevices';
import { convertHapDump } from './parseHapDump';

/**
 * Creates an in-memory implementation of modules/home over `homes`, whose values it mutates.
 * `savedWrites` are `[characteristicId, value]` pairs that an earlier instance passed to `onWrite`.
 */
export function createInMemoryHome({
    homes,
    isAuthorized = true,
    hasRequestedAccess = true,
    latencyMs = 0,
    savedWrites = [],
    onWrite = () => {},
    onAccessRequest = () => {},
}) {
    const emitter = mitt();
    const access = { isAuthorized, hasRequestedAccess };
    let model = createHomeModel(homes);
    const faults = createFaultInjector({ initialLatencyMs: latencyMs, isReachable: (id) => model.isReachable(id) });
    const cameras = createInMemoryCameras({ faults, emitEvent: emitter.emit });
    const devices = createInMemoryDevices({ getModel: () => model, faults, emitEvent: emitter.emit, onWrite });

    for (const [characteristicId, value] of savedWrites) {
        if (model.hasId(characteristicId)) {
            devices.applyWrite(characteristicId, value, { isInstant: true });
        }
    }

    function setHomes(nextHomes) {
        model = createHomeModel(nextHomes);
        devices.resetDevices();
        emitter.emit('onHomesChange');
    }

    function setUnreachable(deviceId, isUnreachable = true, { isSilent = false } = {}) {
        const accessory = model.getAccessory(deviceId);
        accessory.isReachable = !isUnreachable;
        if (isUnreachable) {
            accessory.cameras.forEach(({ id }) => cameras.controls.dropStream(id));
        }
        if (!isSilent) {
            emitter.emit('onReachabilityChange', { accessoryId: accessory.id, isReachable: !isUnreachable });
        }
    }

    const controls = {
        ...faults.controls,
        ...devices.controls,
        ...cameras.controls,
        setHomes,
        setUnreachable,
        getHomes: () => model.homes,
        hasRequestedAccess: () => access.hasRequestedAccess,
        ring: (doorbellId = 'front-doorbell') => devices.controls.setValue(doorbellId, 'switchEvent', 0),

        /** Replaces the first home's contents with those of a parsed HAP dump. */
        loadDump(dump) {
            const home = convertHapDump(dump);
            setHomes([{ ...home, id: model.homes[0]?.id ?? home.id }]);
        },

        removeAccessory(deviceId) {
            const removedAccessory = model.getAccessory(deviceId);
            const isKept = (accessory) => accessory !== removedAccessory;
            setHomes(model.homes.map((home) => ({ ...home, accessories: home.accessories.filter(isKept) })));
        },

        restartHub() {
            devices.notifyingIds.clear();
            emitter.emit('onHubStateChange');
        },

        setAuthorized(isNowAuthorized) {
            access.isAuthorized = isNowAuthorized;
            emitter.emit('onHomesChange');
        },

        getListenerCounts: () => ({
            eventListeners: [...emitter.all.values()].flat().length,
            notifications: devices.notifyingIds.size,
            streams: Object.values(cameras.store.getState()).filter(({ isStreaming }) => isStreaming).length,
        }),
    };

    return {
        ...devices.functions,
        ...cameras.functions,
        controls,
        cameraStore: cameras.store,
        hasRequestedAccess: controls.hasRequestedAccess,
        loadHome: async (homeId) => model.getHome(homeId),

        async listHomes() {
            if (!access.hasRequestedAccess) {
                onAccessRequest();
            }
            access.hasRequestedAccess = true;
            const visibleHomes = access.isAuthorized ? model.homes : [];
            return { isAuthorized: access.isAuthorized, homes: visibleHomes.map(({ id, name }) => ({ id, name })) };
        },

        addListener(eventName, listener) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
    };
}
