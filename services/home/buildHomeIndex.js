import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { coerceValue, describeCharacteristic } from './characteristicValues';
import { classifyServices } from './classifyServices';

function createDevice(fields, home, accessory) {
    const accessoryName = accessory?.name.trim() ?? '';
    return {
        accessoryId: accessory?.id ?? null,
        accessoryName,
        roomName: accessory?.roomName ?? '',
        homeName: home.name,
        characteristics: {},
        ...fields,
        name: fields.name?.trim() || accessoryName,
    };
}

function addService(index, { id, type, name, rawCharacteristics }, home, accessory) {
    const device = createDevice({ id, type, name }, home, accessory);
    if (type === 'doorbell') {
        device.cameraId = accessory.cameras[0]?.id;
    }
    index.devices.set(id, device);

    for (const [characteristicName, rawCharacteristic] of Object.entries(rawCharacteristics)) {
        if (!rawCharacteristic) {
            continue;
        }
        if (characteristicName === 'switchEvent') {
            if (type === 'doorbell') {
                index.doorbellIds.set(rawCharacteristic.id, id);
            }
            continue;
        }
        device.characteristics[characteristicName] = describeCharacteristic(characteristicName, rawCharacteristic);
        const entry = index.characteristics.get(rawCharacteristic.id) ?? {
            name: characteristicName,
            deviceIds: [],
            supportsEvents: rawCharacteristic.supportsEvents,
            cachedValue: rawCharacteristic.value,
        };
        entry.deviceIds.push(id);
        index.characteristics.set(rawCharacteristic.id, entry);
    }
}

function addAccessory(index, accessory, home, sceneCharacteristicIds) {
    const deviceIds = [...accessory.services, ...accessory.cameras].map(({ id }) => id);
    index.accessories.set(accessory.id, { deviceIds, isReachable: accessory.isReachable });
    for (const service of classifyServices(accessory.services)) {
        // An unsupported service matters only as a solar source or as part of a scene.
        const isRelevant =
            service.type !== 'other' ||
            service.rawCharacteristics.lightLevel ||
            Object.values(service.rawCharacteristics).some((raw) => sceneCharacteristicIds.has(raw?.id));
        if (isRelevant) {
            addService(index, service, home, accessory);
        }
    }
    for (const camera of accessory.cameras) {
        index.devices.set(camera.id, createDevice({ ...camera, type: 'camera' }, home, accessory));
    }
}

function isOnlyOneOfType(index, { accessoryId, type }) {
    const { deviceIds } = index.accessories.get(accessoryId);
    return deviceIds.filter((id) => index.devices.get(id)?.type === type).length === 1;
}

/** Some bridges give every service the product's name. Where a room repeats a name, the accessories' names are used. */
function replaceRepeatedNames(devices) {
    const groups = groupBy(devices, ({ type, roomName, name }) => `${type}\n${roomName}\n${name}`);
    for (const group of Object.values(groups).filter(({ length }) => length > 1)) {
        const hasDistinctAccessoryNames = uniq(group.map((device) => device.accessoryName)).length === group.length;
        if (!hasDistinctAccessoryNames) {
            continue;
        }
        for (const device of group) {
            device.name = device.accessoryName;
        }
    }
}

function addGroup(index, { id, name, serviceIds }, home) {
    const members = serviceIds.map((serviceId) => index.devices.get(serviceId)).filter(Boolean);
    if (members.length === 0) {
        return;
    }
    const roomNames = uniq(members.map((member) => member.roomName));
    const roomName = roomNames.length === 1 ? roomNames[0] : '';
    const memberIds = members.map((member) => member.id);
    const memberTypes = members.map((member) => member.type);
    index.devices.set(id, createDevice({ id, type: 'group', name, roomName, memberIds, memberTypes }, home));
}

function addScene(index, scene, home) {
    // HomeKit lists its four built-in scenes even when they have no actions.
    if (scene.actions.length === 0) {
        return;
    }
    const actions = scene.actions
        .filter(({ characteristicId }) => index.characteristics.has(characteristicId))
        .map(({ characteristicId, value }) => {
            const { name, deviceIds } = index.characteristics.get(characteristicId);
            return { deviceId: deviceIds[0], characteristic: name, value: coerceValue(name, value) };
        });
    index.devices.set(scene.id, createDevice({ id: scene.id, type: 'scene', name: scene.name, actions }, home));
}

/** Each table is keyed by its own kind of id, except `doorbellIds`, which is keyed by characteristic id. */
export function createEmptyHomeIndex() {
    return { devices: new Map(), characteristics: new Map(), doorbellIds: new Map(), accessories: new Map() };
}

/** Converts the native description of a home to devices, with the lookup tables that route its events. */
export function buildHomeIndex(home) {
    const index = createEmptyHomeIndex();
    const sceneActions = home.scenes.flatMap((scene) => scene.actions);
    const sceneCharacteristicIds = new Set(sceneActions.map((action) => action.characteristicId));
    for (const accessory of home.accessories) {
        addAccessory(index, accessory, home, sceneCharacteristicIds);
    }
    replaceRepeatedNames([...index.devices.values()].filter((device) => isOnlyOneOfType(index, device)));
    for (const group of home.groups) {
        addGroup(index, group, home);
    }
    for (const scene of home.scenes) {
        addScene(index, scene, home);
    }
    return index;
}
