import mapValues from 'lodash/mapValues';

import { buildHome, buildSimpleAccessory } from '../../dev/standIns/home/rawHomeBuilders';
import { describeCharacteristic } from '../../services/home/characteristicValues';

/**
 * Builds a Device. `characteristics` maps each name to overrides of its defaults, such as `{min, max, step}`.
 * `fields` override the device's own fields.
 */
export function buildDevice(type, characteristics = {}, fields = {}) {
    const id = fields.id ?? `${type}-1`;
    const accessory = buildSimpleAccessory(
        id,
        type,
        'Device',
        'Room',
        mapValues(characteristics, () => null),
    );
    const entries = Object.entries(characteristics).map(([name, overrides], index) => [
        name,
        { ...describeCharacteristic(name, accessory.services[0].characteristics[index]), ...overrides },
    ]);
    return {
        id,
        type,
        name: accessory.name,
        accessoryId: accessory.id,
        accessoryName: accessory.name,
        roomName: accessory.roomName,
        homeName: buildHome({}).name,
        characteristics: Object.fromEntries(entries),
        ...fields,
    };
}

/** Builds a Snapshot of a device that has a characteristic for each key of `values`. */
export function buildSnapshot(type, values = {}, { status = 'ready', error = null, characteristics, ...fields } = {}) {
    const device = buildDevice(type, { ...mapValues(values, () => ({})), ...characteristics }, fields);
    if (status === 'notFound') {
        return { id: device.id, device: null, status, values: {}, error };
    }
    return { id: device.id, device, status, values, error };
}
