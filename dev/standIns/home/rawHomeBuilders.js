import invert from 'lodash/invert';

import { CHARACTERISTIC_TYPES } from '../../../services/home/characteristicTypes';
import { SERVICE_TYPES } from '../../../services/home/hapTypes';

const HAP_SERVICE_TYPES = invert(SERVICE_TYPES);
const WRITABLE_NAME_PATTERN =
    /^(on|brightness|hue|saturation|colorTemperature|active|holdPosition|target.+|.+Threshold)$/;

const expandHapType = (type) => `${type.padStart(8, '0')}-0000-1000-8000-0026BB765291`;

function buildCharacteristic(serviceId, name, definition) {
    const isReadable = name !== 'holdPosition';
    return {
        id: `${serviceId}.${name}`,
        type: expandHapType(CHARACTERISTIC_TYPES[name].type),
        isReadable,
        isWritable: WRITABLE_NAME_PATTERN.test(name),
        supportsEvents: isReadable,
        ...(definition !== null && typeof definition === 'object' ? definition : { value: definition }),
    };
}

/**
 * Builds a service in the native module's shape. `type` is a device type or a short HAP type.
 * `characteristics` maps each name to a value, or to native fields such as `{value, minValue, maxValue, minStep}`.
 */
export function buildService(id, type, name, characteristics, linkedServiceIds = []) {
    return {
        id,
        type: expandHapType(HAP_SERVICE_TYPES[type] ?? type),
        name,
        linkedServiceIds,
        characteristics: Object.entries(characteristics).map((entry) => buildCharacteristic(id, ...entry)),
    };
}

export function buildAccessory(name, roomName, services, cameras = []) {
    const { id } = services[0] ?? cameras[0];
    return { id: `${id}-accessory`, name, roomName, isReachable: true, services, cameras };
}

/** Builds an accessory that is named after its one main service. */
export function buildSimpleAccessory(id, type, name, roomName, characteristics, otherServices = []) {
    return buildAccessory(name, roomName, [buildService(id, type, name, characteristics), ...otherServices]);
}

export function buildBattery(ownerId, batteryLevel) {
    return buildService(`${ownerId}-battery`, 'battery', 'Battery', { batteryLevel, lowBattery: batteryLevel < 20 });
}

/** Builds a scene from `{[serviceId]: {[characteristicName]: value}}`. */
export function buildScene(id, name, valuesByServiceId) {
    const actions = Object.entries(valuesByServiceId).flatMap(([serviceId, values]) =>
        Object.entries(values).map(([key, value]) => ({ characteristicId: `${serviceId}.${key}`, value })),
    );
    return { id, name, actions };
}

export function buildHome({ id = 'home', name = 'Home', accessories = [], groups = [], scenes = [] }) {
    return { id, name, accessories, groups, scenes };
}

/** Returns a copy of `home` with `prefix` before every id, as another device of the same account would list it. */
export function prefixHomeIds(home, prefix) {
    return JSON.parse(JSON.stringify(home), (key, value) => {
        if (key === 'id' || key === 'characteristicId') {
            return prefix + value;
        }
        return key.endsWith('Ids') ? value.map((id) => prefix + id) : value;
    });
}
