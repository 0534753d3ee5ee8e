import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { listTiles } from '../../../stores/configQueries';
import { getTileDefinition } from '../../tileDefinitions';

/** Returns the id of what `tile` counts as. Tiles that show the same device or camera count once. */
function getUsageId(tile) {
    return getTileDefinition(tile.kind).combinesDevices
        ? tile.id
        : (tile.config.cameraId ?? tile.accessoryIds[0] ?? tile.id);
}

/** Returns the distinct usage ids of each kind, oldest first. An RTSP camera counts once saved, tile or no tile. */
function listUsageIdsByKind({ tiles, cameras }) {
    const usages = [
        ...tiles.map((tile) => ({ kind: tile.kind, id: getUsageId(tile), createdAt: tile.createdAt })),
        ...cameras.map((camera) => ({ kind: 'camera', id: camera.id, createdAt: camera.createdAt })),
    ];
    const usagesByKind = groupBy(sortBy(usages, ['createdAt', 'id']), 'kind');
    return new Map(Object.entries(usagesByKind).map(([kind, group]) => [kind, uniq(group.map(({ id }) => id))]));
}

/** An id that is not in use yet ranks after all that are. */
function isFreeUsage(usageIdsByKind, kind, usageId) {
    const { requiresPremium, freeLimit = Infinity } = getTileDefinition(kind);
    const usageIds = usageIdsByKind.get(kind) ?? [];
    const index = usageIds.indexOf(usageId);
    return !requiresPremium && (index === -1 ? usageIds.length : index) < freeLimit;
}

/** Returns the `usage` argument of the functions below, which holds the tiles of all pages and layouts. */
export function getUsage({ layouts, cameras }, isPremium) {
    return { tiles: listTiles({ layouts }), cameras, isPremium };
}

/** Whether the tier allows `tile`, which may be placed already or about to be. */
export function canAddTile(usage, tile) {
    return usage.isPremium || isFreeUsage(listUsageIdsByKind(usage), tile.kind, getUsageId(tile));
}

/** Whether the tier allows the device or camera `usageId` of `kind`. Without `usageId`: whether it allows one more. */
export function canUse(usage, kind, usageId) {
    return usage.isPremium || isFreeUsage(listUsageIdsByKind(usage), kind, usageId);
}

/** Returns the ids of the tiles that show "Premium required": Premium kinds, and the newest past each free limit. */
export function findLockedTileIds(usage) {
    if (usage.isPremium) {
        return new Set();
    }
    const usageIdsByKind = listUsageIdsByKind(usage);
    const lockedTiles = usage.tiles.filter((tile) => !isFreeUsage(usageIdsByKind, tile.kind, getUsageId(tile)));
    return new Set(lockedTiles.map((tile) => tile.id));
}
