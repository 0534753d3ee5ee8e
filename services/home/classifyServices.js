import memoize from 'lodash/memoize';

import { CHARACTERISTIC_TYPES } from './characteristicTypes';
import { normalizeHapType, SERVICE_TYPES } from './hapTypes';

const NAMES_BY_TYPE = new Map(Object.entries(CHARACTERISTIC_TYPES).map(([name, { type }]) => [type, name]));

const getCharacteristicName = memoize((type) => NAMES_BY_TYPE.get(normalizeHapType(type)));
const getServiceType = memoize((type) => SERVICE_TYPES[normalizeHapType(type)] ?? 'other');

function parseService({ id, name, type, linkedServiceIds, characteristics }) {
    const rawCharacteristics = {};
    for (const characteristic of characteristics) {
        const characteristicName = getCharacteristicName(characteristic.type);
        if (characteristicName) {
            rawCharacteristics[characteristicName] ??= characteristic;
        }
    }
    return { id, name, type: getServiceType(type), linkedServiceIds, rawCharacteristics };
}

/** Adds the characteristics of `sources` that `service` lacks. */
function mergeServices(service, sources) {
    const rawCharacteristics = sources.reduce(
        (merged, source) => ({ ...source.rawCharacteristics, ...merged }),
        service.rawCharacteristics,
    );
    return { ...service, rawCharacteristics };
}

function mergeAirServices(services) {
    const airServices = [
        ...services.filter(({ type }) => type === 'airQuality'),
        ...services.filter(({ type }) => type === 'carbonDioxideSensor'),
    ];
    if (airServices.length === 0) {
        return services;
    }
    const airService = { ...mergeServices(airServices[0], airServices), type: 'airQuality' };
    return [airService, ...services.filter((service) => !airServices.includes(service))];
}

function isSlatsOfCovering(slats, covering) {
    if (slats.type !== 'slats' || covering.type !== 'windowCovering') {
        return false;
    }
    return covering.linkedServiceIds.includes(slats.id) || slats.linkedServiceIds.includes(covering.id);
}

function mergeLinkedSlats(services) {
    if (!services.some(({ type }) => type === 'slats')) {
        return services;
    }
    const listLinkedSlats = (covering) => services.filter((service) => isSlatsOfCovering(service, covering));
    const linkedSlats = services.flatMap(listLinkedSlats);
    return services
        .filter((service) => !linkedSlats.includes(service))
        .map((service) => mergeServices(service, listLinkedSlats(service)));
}

function mergeBatteries(services) {
    const batteries = services.filter(({ type }) => type === 'battery');
    if (batteries.length === 0) {
        return services;
    }
    const { batteryLevel, lowBattery } = mergeServices(batteries[0], batteries).rawCharacteristics;
    const batteryStatus = { rawCharacteristics: { batteryLevel, lowBattery } };
    return services.map((service) =>
        service.type === 'battery' ? { ...service, type: 'other' } : mergeServices(service, [batteryStatus]),
    );
}

/** Exposes one tilt axis as currentTilt and targetTilt, preferring an axis that has a target. */
function selectTiltAxis(service) {
    if (service.type !== 'windowCovering' && service.type !== 'slats') {
        return service;
    }
    const { currentVerticalTilt, targetVerticalTilt, currentSlatTilt, targetSlatTilt, ...remaining } =
        service.rawCharacteristics;
    const axes = [
        { currentTilt: remaining.currentTilt, targetTilt: remaining.targetTilt },
        { currentTilt: currentVerticalTilt, targetTilt: targetVerticalTilt },
        { currentTilt: currentSlatTilt, targetTilt: targetSlatTilt },
    ];
    const axis = axes.find(({ targetTilt }) => targetTilt) ?? axes.find(({ currentTilt }) => currentTilt);
    return { ...service, rawCharacteristics: { ...remaining, ...axis } };
}

/**
 * Classifies the native services of one accessory, and merges those that form one device.
 * Each result is `{id, name, type, rawCharacteristics}`; an absent characteristic may be an undefined entry.
 */
export function classifyServices(rawServices) {
    const services = rawServices.map(parseService);
    return mergeBatteries(mergeLinkedSlats(mergeAirServices(services))).map(selectTiltAxis);
}
