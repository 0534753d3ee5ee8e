import groupBy from 'lodash/groupBy';

import { getLanguage, getText } from '../../../utils/i18n';
import { filterByQuery } from '../../../utils/textSearch';

// An option is one row of the picker: `{ key, kind, icon, title, roomName, fields }`. `fields` go to createTile, and
// are null for a kind's own row, which stands for no device or camera and can be chosen any number of times.

const getOptionKey = (kind, id) => `${kind}:${id}`;

/** Returns the options for each of `devices` and saved `cameras` that `definition` accepts. */
export function listSourceOptions(definition, { devices, cameras }) {
    const { kind, icon, acceptsDevice, getDeviceIcon } = definition;
    const cameraOptions = (kind === 'camera' ? cameras : []).map((camera) => ({
        key: getOptionKey(kind, camera.id),
        kind,
        icon,
        title: camera.name,
        roomName: '',
        fields: { accessoryIds: [], config: { cameraId: camera.id } },
    }));
    const deviceOptions = (acceptsDevice ? devices.filter((device) => acceptsDevice(device)) : []).map((device) => ({
        key: getOptionKey(kind, device.id),
        kind,
        icon: getDeviceIcon?.(device) ?? icon,
        title: device.name,
        roomName: device.roomName,
        fields: { accessoryIds: [device.id] },
    }));
    return [...cameraOptions, ...deviceOptions];
}

/** Returns the kind's own row, if it has one: it needs no device, or its views can prepare a new tile. */
export function listKindOptions({ kind, icon, acceptsDevice }, { prepareTile, getNewTileLabel }) {
    if (acceptsDevice && !prepareTile) {
        return [];
    }
    const title = getNewTileLabel?.() ?? getText(`kinds.${kind}`);
    return [{ key: kind, kind, icon, title, roomName: '', fields: null }];
}

/** Drops the options that one of `tiles` of the same kind shows. `resolveId` maps a stored id to the current one. */
export function omitPlacedOptions(options, tiles, resolveId) {
    const placedKeys = new Set(
        tiles.flatMap(({ kind, accessoryIds, config }) =>
            [...accessoryIds.map((id) => resolveId(id)), config.cameraId].map((id) => getOptionKey(kind, id)),
        ),
    );
    return options.filter(({ key }) => !placedKeys.has(key));
}

/** Orders `options` by room, those without a room first. Within a room they keep the order of the home. */
export function sortByRoom(options) {
    const optionsByRoom = groupBy(options, 'roomName');
    const collator = new Intl.Collator(getLanguage(), { numeric: true });
    return Object.keys(optionsByRoom)
        .sort((first, second) => collator.compare(first, second))
        .flatMap((roomName) => optionsByRoom[roomName]);
}

/** Keeps the options whose room, title and kind contain each word of `query`, ignoring case, accents and spaces. */
export function searchOptions(options, query) {
    return Object.entries(groupBy(options, 'kind')).flatMap(([kind, kindOptions]) => {
        const kindName = getText(`kinds.${kind}`);
        return filterByQuery(kindOptions, query, ({ roomName, title }) => `${roomName} ${title} ${kindName}`);
    });
}

/** Returns why none of `allOptions` is listed: 'noMatches', 'allPlaced' or 'noDevices'. */
export function getEmptyReason(allOptions, query) {
    if (query.trim() !== '') {
        return 'noMatches';
    }
    return allOptions.length > 0 ? 'allPlaced' : 'noDevices';
}
