import sortBy from 'lodash/sortBy';

import { resolveDeviceId } from '../../stores/homeStore';
import lockDefinition from '../locks/definition';

/** Returns the RtspCamera that is paired with the doorbell whose current id is `doorbellId`, if any. */
export function findPairedCamera(cameras, doorbellId) {
    return cameras.find(
        ({ doorbellAccessoryId }) => doorbellAccessoryId && resolveDeviceId(doorbellAccessoryId) === doorbellId,
    );
}

/** Lists the home's locks and gates: those in the doorbell's room, those with a tile, then the rest. */
export function listDoorLocks(devices, tiles, doorbell) {
    const lockTiles = tiles.filter((tile) => tile.kind === lockDefinition.kind);
    const placedIds = lockTiles.map((tile) => resolveDeviceId(tile.accessoryIds[0]));
    // A linked latch appears as its lock's "Open door".
    const latchIds = lockTiles.map((tile) => resolveDeviceId(tile.config.latchAccessoryId));
    const locks = devices.filter((device) => lockDefinition.acceptsDevice(device) && !latchIds.includes(device.id));
    return sortBy(locks, [(lock) => lock.roomName !== doorbell?.roomName, (lock) => !placedIds.includes(lock.id)]);
}
