import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';

import { coerceValue } from '../../../services/home/characteristicValues';
import { classifyServices } from '../../../services/home/classifyServices';
import { createHomeError, HOME_ERROR_CODES } from '../../../services/home/homeErrors';

/** Indexes `homes`, which are in the native module's shape and hold the current values. */
export function createHomeModel(homes) {
    const accessoriesByChildId = new Map();
    for (const accessory of homes.flatMap((home) => home.accessories)) {
        for (const camera of accessory.cameras) {
            accessoriesByChildId.set(camera.id, accessory);
        }
        for (const service of accessory.services) {
            accessoriesByChildId.set(service.id, accessory);
            for (const { id } of service.characteristics) {
                accessoriesByChildId.set(id, accessory);
            }
        }
    }
    const scenes = new Map(homes.flatMap((home) => home.scenes).map((scene) => [scene.id, scene]));
    const listDevices = memoize((accessory) =>
        classifyServices(accessory.services).map((device) => ({
            ...device,
            rawCharacteristics: pickBy(device.rawCharacteristics),
        })),
    );

    function requireItem(item, id) {
        if (!item) {
            throw createHomeError(HOME_ERROR_CODES.notFound, `Nothing in the home has the id "${id}"`);
        }
        return item;
    }

    const getAccessory = (childId) => requireItem(accessoriesByChildId.get(childId), childId);

    function getDevice(deviceId) {
        const device = listDevices(getAccessory(deviceId)).find(({ id }) => id === deviceId);
        return requireItem(device, deviceId);
    }

    return {
        homes,
        getAccessory,
        getDevice,
        getHome: (homeId) =>
            requireItem(
                homes.find(({ id }) => id === homeId),
                homeId,
            ),
        getScene: (id) => requireItem(scenes.get(id), id),
        hasId: (id) => accessoriesByChildId.has(id),
        isReachable: (id) => accessoriesByChildId.get(id)?.isReachable ?? true,

        getValues: (deviceId) =>
            mapValues(getDevice(deviceId).rawCharacteristics, ({ value }, name) => coerceValue(name, value)),

        /** Returns `{device, name, characteristic}` for a characteristic id. */
        locateCharacteristic(id) {
            const locations = listDevices(getAccessory(id)).flatMap((device) =>
                Object.entries(device.rawCharacteristics).map(([name, characteristic]) => ({
                    device,
                    name,
                    characteristic,
                })),
            );
            return requireItem(
                locations.find(({ characteristic }) => characteristic.id === id),
                id,
            );
        },
    };
}
