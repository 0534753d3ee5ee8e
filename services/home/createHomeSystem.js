import mitt from 'mitt';

import { buildHomeIndex, createEmptyHomeIndex } from './buildHomeIndex';
import { coerceValue, prepareWriteValue } from './characteristicValues';
import { createHomeCameras } from './createHomeCameras';
import { createNotificationRegistry } from './createNotificationRegistry';
import { createHomeError, HOME_ERROR_CODES } from './homeErrors';
import { limitRequestTime } from './limitRequestTime';

// A bridge can answer these from its cache while the device behind it is unreachable.
const STATUS_NAMES = ['batteryLevel', 'lowBattery', 'statusActive', 'statusFault', 'statusTampered'];

function listReadableEntries(device) {
    return Object.entries(device?.characteristics ?? {}).filter(([, { isReadable }]) => isReadable);
}

/**
 * Creates the HomeSystem interface over `native`, the default export of modules/home.
 * Device ids refer to the home that `listAccessories` last loaded. Errors have a code from HOME_ERROR_CODES.
 */
export function createHomeSystem(native) {
    const emitter = mitt();
    const notifications = createNotificationRegistry(native, handleMissedEvents);
    const listenersByDeviceId = new Map();
    let index = createEmptyHomeIndex();

    function addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return () => emitter.off(eventName, listener);
    }

    function getDevice(id) {
        const device = index.devices.get(id);
        if (!device) {
            throw createHomeError(HOME_ERROR_CODES.notFound, `No device has the id "${id}"`);
        }
        return device;
    }

    function listNotifyingIds(deviceId) {
        const characteristics = Object.values(index.devices.get(deviceId)?.characteristics ?? {});
        return characteristics.map(({ id }) => id).filter((id) => index.characteristics.get(id).supportsEvents);
    }

    function replaceIndex(nextIndex) {
        index = nextIndex;
        const subscribedIds = [...listenersByDeviceId.keys()].flatMap(listNotifyingIds);
        notifications.replaceIds([...index.doorbellIds.keys(), ...subscribedIds]);
    }

    function emitDeviceEvent(deviceId, event) {
        listenersByDeviceId.get(deviceId)?.forEach((listener) => listener(event));
    }

    function handleValueChange({ characteristicId, value }) {
        const doorbellId = index.doorbellIds.get(characteristicId);
        if (doorbellId && value != null) {
            emitter.emit('ring', { deviceId: doorbellId });
        }

        const entry = index.characteristics.get(characteristicId);
        if (!entry) {
            return;
        }
        const event = { values: { [entry.name]: coerceValue(entry.name, value) } };
        for (const deviceId of entry.deviceIds) {
            emitDeviceEvent(deviceId, event);
        }
    }

    function handleMissedEvents(characteristicId) {
        for (const deviceId of index.characteristics.get(characteristicId)?.deviceIds ?? []) {
            emitDeviceEvent(deviceId, { isStale: true });
        }
    }

    function handleReachabilityChange({ accessoryId, isReachable }) {
        const accessory = index.accessories.get(accessoryId);
        if (!accessory) {
            return;
        }
        accessory.isReachable = isReachable;
        if (isReachable) {
            notifications.retryAll();
        }
        for (const deviceId of accessory.deviceIds) {
            emitDeviceEvent(deviceId, { isReachable });
        }
    }

    async function readCharacteristic([name, { id }]) {
        try {
            return { name, value: coerceValue(name, await limitRequestTime(native.readValue(id))) };
        } catch (error) {
            return { name, error };
        }
    }

    native.addListener('onValueChange', handleValueChange);
    native.addListener('onReachabilityChange', handleReachabilityChange);
    native.addListener('onHomesChange', () => emitter.emit('homesChange'));
    native.addListener('onHubStateChange', () => emitter.emit('hubChange'));

    return {
        ...createHomeCameras(native),

        hasRequestedAccess: () => native.hasRequestedAccess(),

        /** Resolves to `{isAuthorized, homes: [{id, name}]}`. The first call raises the permission prompt. */
        listHomes: () => native.listHomes(),

        /** Loads a home (by default the first) from HomeKit's cache, and resolves to its devices. */
        async listAccessories(homeId) {
            const id = homeId ?? (await native.listHomes()).homes[0]?.id;
            replaceIndex(id ? buildHomeIndex(await native.loadHome(id)) : createEmptyHomeIndex());
            return [...index.devices.values()];
        },

        /** Forgets the loaded home and disables its notifications. */
        unloadHome: () => replaceIndex(createEmptyHomeIndex()),

        /** Returns the values that HomeKit had cached when the home was loaded. They may be stale. */
        getCachedValues(id) {
            const values = {};
            for (const [name, characteristic] of listReadableEntries(index.devices.get(id))) {
                values[name] = coerceValue(name, index.characteristics.get(characteristic.id).cachedValue);
            }
            return values;
        },

        /** Returns whether the device has a value whose changes raise no event. */
        needsPolling: (id) =>
            listReadableEntries(index.devices.get(id)).some(
                ([, characteristic]) => !index.characteristics.get(characteristic.id).supportsEvents,
            ),

        /** Resolves to the device's values, without those whose read failed. Rejects if no primary value is read. */
        async read(id) {
            const device = getDevice(id);
            const entries = listReadableEntries(device);
            if (entries.length === 0 && index.accessories.get(device.accessoryId)?.isReachable === false) {
                throw createHomeError(HOME_ERROR_CODES.unreachable, `Device "${id}" is unreachable`);
            }
            const results = await Promise.all(entries.map(readCharacteristic));
            const primaryResults = results.filter(({ name }) => !STATUS_NAMES.includes(name));
            if (primaryResults.length > 0 && primaryResults.every(({ error }) => error)) {
                throw primaryResults[0].error;
            }
            notifications.retryIds(listNotifyingIds(id));
            return Object.fromEntries(results.filter(({ error }) => !error).map(({ name, value }) => [name, value]));
        },

        /** Writes `value` once, snapped and clamped to the range of the named characteristic. */
        async write(id, characteristic, value) {
            const device = getDevice(id);
            const preparedValue = prepareWriteValue(device, characteristic, value);
            if (preparedValue === undefined) {
                throw createHomeError(
                    HOME_ERROR_CODES.refused,
                    `Cannot write ${value} to ${characteristic} of "${id}"`,
                );
            }
            await limitRequestTime(native.writeValue(device.characteristics[characteristic].id, Number(preparedValue)));
        },

        /** Calls `listener` with `{values}`, `{isReachable}` or `{isStale}` until the returned function is called. */
        subscribe(id, listener) {
            if (!listenersByDeviceId.has(id)) {
                listenersByDeviceId.set(id, new Set());
                notifications.retainIds(listNotifyingIds(id));
            }
            const listeners = listenersByDeviceId.get(id).add(listener);
            return () => {
                if (!listeners.delete(listener) || listeners.size > 0) {
                    return;
                }
                listenersByDeviceId.delete(id);
                notifications.releaseIds(listNotifyingIds(id));
            };
        },

        async runScene(id) {
            await limitRequestTime(native.executeScene(getDevice(id).id));
        },

        onRing: (listener) => addListener('ring', listener),
        onHomesChange: (listener) => addListener('homesChange', listener),
        onHubChange: (listener) => addListener('hubChange', listener),
    };
}
