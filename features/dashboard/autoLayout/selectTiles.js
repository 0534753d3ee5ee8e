import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';

import { canAddTile } from '../../premium/utils/gate';
import { createTile, getTileDefinition } from '../../tileDefinitions';

/** The kinds that are arranged by room, in display order. */
const ROOM_KINDS = ['thermostat', 'air', 'blind', 'light', 'thermometer', 'sensor'];
const GROUPABLE_KINDS = ['light', 'blind'];
const MAX_TILES_PER_KIND = 60;

/** Orders `devices` one from each room in turn, larger rooms first, so that a limit spreads over the rooms. */
function interleaveRooms(devices) {
    const rooms = sortBy(Object.values(groupBy(devices, 'roomName')), (room) => -room.length);
    return zip(...rooms)
        .flat()
        .filter(Boolean);
}

/** Drops devices that would make a poor tile, and lists groups first, each in the room of its first member. */
function listCandidates(devices) {
    const devicesById = new Map(devices.map((device) => [device.id, device]));
    const groupedIds = new Set(devices.flatMap((device) => device.memberIds ?? []));
    const isInGroupTile = (device) =>
        groupedIds.has(device.id) && GROUPABLE_KINDS.some((kind) => getTileDefinition(kind).acceptsDevice(device));
    const locks = devices.filter(({ type }) => type === 'lock');
    const locksByAccessory = groupBy(locks, 'accessoryId');
    // A lock's second service is its latch, and a light sensor is often a solar meter: both need the owner's choice.
    const isAmbiguous = (device) =>
        device.type === 'lightSensor' || (device.type === 'lock' && locksByAccessory[device.accessoryId][0] !== device);

    return sortBy(devices, (device) => !device.memberIds)
        .filter((device) => !isInGroupTile(device) && !isAmbiguous(device))
        .map((device) =>
            device.memberIds ? { ...device, roomName: devicesById.get(device.memberIds[0])?.roomName } : device,
        );
}

/**
 * Chooses the tiles of a new dashboard within what the gate allows for `usage`.
 * Returns groups of tiles that belong together, in display order: those for the whole home, then one for each room.
 */
export function selectTileGroups(devices, usage) {
    const candidates = listCandidates(devices);
    const roomNamesById = new Map(candidates.map(({ id, roomName }) => [id, roomName]));
    const tiles = [...usage.tiles];
    const startTime = Date.now();
    const listDevices = (kind) => candidates.filter((device) => getTileDefinition(kind).acceptsDevice(device));

    function createIfAllowed(kind, fields) {
        // Distinct times make the tiles that the free tier would have chosen the ones that stay active on a lapse.
        const tile = createTile(kind, { ...fields, createdAt: new Date(startTime + tiles.length).toISOString() });
        if (!canAddTile({ ...usage, tiles }, tile)) {
            return [];
        }
        tiles.push(tile);
        return [tile];
    }

    function createDeviceTiles(kind) {
        return interleaveRooms(listDevices(kind))
            .slice(0, MAX_TILES_PER_KIND)
            .flatMap((device) => createIfAllowed(kind, { accessoryIds: [device.id] }));
    }

    const memberIds = listDevices('security').map(({ id }) => id);
    const summaryTiles = [
        ...createIfAllowed('clock', { w: 3, h: 2 }),
        ...createIfAllowed('weather'),
        ...(memberIds.length > 0 ? createIfAllowed('security', { accessoryIds: memberIds }) : []),
        ...createDeviceTiles('alarm'),
    ];
    const networkCameraTiles = usage.cameras.flatMap(({ id }) =>
        createIfAllowed('camera', { config: { cameraId: id } }),
    );
    const tilesByRoom = groupBy(ROOM_KINDS.flatMap(createDeviceTiles), (tile) =>
        roomNamesById.get(tile.accessoryIds[0]),
    );
    return [
        summaryTiles,
        [...networkCameraTiles, ...createDeviceTiles('camera'), ...createDeviceTiles('lock')],
        [...createIfAllowed('calendar'), ...createDeviceTiles('scene')],
        ...sortBy(Object.values(tilesByRoom), (group) => -group.length),
    ].filter((group) => group.length > 0);
}
