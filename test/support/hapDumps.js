import { createInMemoryHome } from '../../dev/standIns/home/createInMemoryHome';
import { convertHapDump } from '../../dev/standIns/home/parseHapDump';
import { createHomeSystem } from '../../services/home/createHomeSystem';

export const defineReadOnly = (type, value, fields) => ({ type, value, perms: ['pr', 'ev'], ...fields });
export const defineWritable = (type, value, fields) => ({ type, value, perms: ['pr', 'pw', 'ev'], ...fields });
export const defineService = (type, characteristics = [], fields = {}) => ({ type, characteristics, ...fields });

export function defineAccessory(name, services) {
    return { services: [defineService('3E', [defineReadOnly('23', name)], { iid: 1 }), ...services] };
}

/** Loads a HAP dump into a HomeSystem over the in-memory home. */
export async function loadDump(dump) {
    const native = createInMemoryHome({ homes: [convertHapDump(dump)] });
    const home = createHomeSystem(native);
    return { home, controls: native.controls, devices: await home.listAccessories() };
}
