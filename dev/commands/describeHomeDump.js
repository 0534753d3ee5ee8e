import { tileDefinitions } from '../../features/tileDefinitions';
import { createHomeSystem } from '../../services/home/createHomeSystem';
import { createEmptyConfig } from '../../stores/configSchema';
import { createInMemoryHome } from '../standIns/home/createInMemoryHome';
import { convertHapDump } from '../standIns/home/parseHapDump';

/** Resolves to `{kind, accessory, name, state}` for each tile that the picker would offer for a parsed HAP dump. */
export async function describeHomeDump(dump) {
    const home = createHomeSystem(createInMemoryHome({ homes: [convertHapDump(dump)] }));
    const { settings } = createEmptyConfig();
    const rows = [];
    for (const device of await home.listAccessories()) {
        const snapshot = { id: device.id, device, status: 'ready', values: await home.read(device.id), error: null };
        for (const definition of tileDefinitions.filter(({ acceptsDevice }) => acceptsDevice?.(device))) {
            const state = definition.describeState([snapshot], { config: definition.configSchema.parse({}), settings });
            rows.push({ kind: definition.kind, accessory: device.accessoryName, name: device.name, state });
        }
    }
    return rows;
}
