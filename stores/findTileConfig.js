import { listTiles } from './configQueries';
import { useConfigStore } from './configStore';
import { resolveDeviceId } from './homeStore';

/** Returns the config of the first tile of a kind that shows `device`, or the defaults of the kind's `definition`. */
export function findTileConfig(definition, device) {
    const tile = listTiles(useConfigStore.getState()).find(
        ({ kind, accessoryIds }) => kind === definition.kind && resolveDeviceId(accessoryIds[0]) === device?.id,
    );
    return tile?.config ?? definition.configSchema.parse({});
}
