import { useDevices } from '../../hooks/useDevices';
import { listTiles } from '../../stores/configQueries';
import { useConfigStore } from '../../stores/configStore';

/** Returns the stored id of the latch that any saved tile links to the lock `device`, or undefined. */
export default function useLatchId(device) {
    const layouts = useConfigStore((config) => config.layouts);
    const tiles = listTiles({ layouts }).filter((tile) => tile.kind === 'lock' && tile.config.latchAccessoryId);
    const snapshots = useDevices(tiles.map((tile) => tile.accessoryIds[0]));
    return tiles.find((_, index) => device && snapshots[index].device === device)?.config.latchAccessoryId;
}
