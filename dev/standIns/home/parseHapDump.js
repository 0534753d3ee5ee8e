import { z } from 'zod';

import { normalizeHapType } from '../../../services/home/hapTypes';
import { buildHome } from './rawHomeBuilders';

export const MAX_DUMP_BYTES = 50 * 1024 * 1024;

const HAP_TYPES = {
    information: '3E',
    name: '23',
    configuredName: 'E3',
    stream: '110',
    microphone: '112',
    speaker: '113',
};

const idSchema = z.union([z.number(), z.string()]);
const typeSchema = idSchema.transform(String);
const characteristicSchema = z.looseObject({
    type: typeSchema,
    perms: z.array(z.string()).nullish(),
    'valid-values': z.array(z.coerce.number()).nullish(),
    'valid-values-range': z.array(z.coerce.number()).nullish(),
});
const serviceSchema = z.object({
    iid: idSchema.nullish(),
    type: typeSchema,
    linked: z.array(idSchema).nullish(),
    characteristics: z.array(characteristicSchema),
});
const accessoriesSchema = z.array(z.object({ aid: idSchema.nullish(), services: z.array(serviceSchema) }));

const findByType = (items, type) => items?.find((item) => normalizeHapType(item.type) === type);

function getServiceName(service) {
    const names = [HAP_TYPES.configuredName, HAP_TYPES.name].map(
        (type) => findByType(service?.characteristics, type)?.value,
    );
    return names.find((name) => typeof name === 'string' && name.trim() !== '');
}

/** Returns the `key` of each item if those are distinct, and otherwise each item's position from 1. */
function listUniqueIds(items, key) {
    const ids = items.map((item) => item[key]).filter((id) => id != null);
    return new Set(ids).size === items.length ? ids : items.map((_, index) => index + 1);
}

function convertCharacteristic(characteristic, id) {
    const permissions = characteristic.perms ?? ['pr'];
    const [minValidValue, maxValidValue] = characteristic['valid-values-range'] ?? [];
    return {
        id,
        type: characteristic.type,
        isReadable: permissions.includes('pr'),
        isWritable: permissions.includes('pw'),
        supportsEvents: permissions.includes('ev'),
        value: characteristic.value,
        minValue: minValidValue ?? characteristic.minValue,
        maxValue: maxValidValue ?? characteristic.maxValue,
        minStep: characteristic.minStep ?? characteristic.stepValue,
        validValues: characteristic['valid-values'],
    };
}

function convertService(service, id, accessoryId) {
    const characteristicIds = listUniqueIds(service.characteristics, 'iid');
    return {
        id,
        type: service.type,
        name: getServiceName(service) ?? '',
        linkedServiceIds: (service.linked ?? []).map((iid) => `${accessoryId}-${iid}`),
        characteristics: service.characteristics.map((characteristic, index) =>
            convertCharacteristic(characteristic, `${id}.${characteristicIds[index]}`),
        ),
    };
}

function convertAccessory({ services }, aid) {
    const id = `dump-${aid}`;
    const serviceIds = listUniqueIds(services, 'iid');
    const hasService = (type) => findByType(services, type) !== undefined;
    const camera = {
        id: `${id}-camera`,
        hasMicrophone: hasService(HAP_TYPES.microphone),
        hasSpeaker: hasService(HAP_TYPES.speaker),
    };
    return {
        id,
        name: getServiceName(findByType(services, HAP_TYPES.information)) ?? `Accessory ${aid}`,
        roomName: 'Default Room',
        isReachable: true,
        services: services.map((service, index) => convertService(service, `${id}-${serviceIds[index]}`, id)),
        cameras: hasService(HAP_TYPES.stream) ? [camera] : [],
    };
}

/** Converts a HAP accessory database (an array, or `{accessories}`) to a home. Service ids are `dump-AID-IID`. */
export function convertHapDump(dump) {
    const { data: accessories, error } = accessoriesSchema.safeParse(dump?.accessories ?? dump);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new Error(`Not a HAP accessory list: at ${['accessories', ...path].join('.')}: ${message}`);
    }
    const aids = listUniqueIds(accessories, 'aid');
    return buildHome({
        id: 'dump-home',
        name: 'Imported Home',
        accessories: accessories.map((accessory, index) => convertAccessory(accessory, aids[index])),
    });
}

/** Parses the bytes of a dump file, which is JSON in UTF-8. */
export function parseHapDump(bytes) {
    if (bytes.length > MAX_DUMP_BYTES) {
        throw new Error('The file is larger than the limit of 50 MB');
    }
    try {
        return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    } catch (error) {
        throw new Error(`Not valid UTF-8 JSON: ${error.message}`, { cause: error });
    }
}
