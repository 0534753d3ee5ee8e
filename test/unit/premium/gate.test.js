import times from 'lodash/times';

import { canAddTile, canUse, findLockedTileIds } from '../../../features/premium/utils/gate';
import { createTile } from '../../../features/tileDefinitions';

const buildTiles = (kind, count) =>
    times(count, (index) =>
        createTile(kind, {
            id: `${kind}-${index}`,
            accessoryIds: [`device-${index}`],
            createdAt: new Date(index + 1).toISOString(),
        }),
    );
const buildUsage = (tiles, fields) => ({ tiles, cameras: [], isPremium: false, ...fields });
const SAVED_CAMERA = { id: 'porch', createdAt: new Date(0).toISOString() };

describe.each([
    ['camera', 2],
    ['thermostat', 2],
    ['thermometer', 2],
    ['light', 4],
    ['blind', 4],
    ['security', 4],
    ['sensor', 4],
    ['lock', 4],
    ['scene', 2],
])('the free limit of %s, %i', (kind, limit) => {
    const tiles = buildTiles(kind, limit + 1);

    test('allows the tile that reaches it', () => {
        expect(canAddTile(buildUsage(tiles.slice(0, limit - 1)), tiles[limit - 1])).toBe(true);
    });

    test('refuses the tile past it', () => {
        expect(canAddTile(buildUsage(tiles.slice(0, limit)), tiles[limit])).toBe(false);
    });

    test('does not apply with Premium', () => {
        expect(findLockedTileIds(buildUsage(tiles, { isPremium: true })).size).toBe(0);
    });

    test('locks only the newest tile after a lapse', () => {
        expect([...findLockedTileIds(buildUsage([...tiles].reverse()))]).toEqual([tiles[limit].id]);
    });
});

test.each(['alarm', 'clock', 'weather', 'calendar', 'air', 'solar'])('%s tiles are unlimited', (kind) => {
    expect(canUse(buildUsage(buildTiles(kind, 50)), kind)).toBe(true);
});

test.each(['floorPlan', 'music'])('a %s tile needs Premium', (kind) => {
    expect(canUse(buildUsage([]), kind)).toBe(false);
});

test('a saved RTSP camera counts without a tile', () => {
    expect(canUse(buildUsage(buildTiles('camera', 1), { cameras: [SAVED_CAMERA] }), 'camera')).toBe(false);
});

test('the tile of a saved RTSP camera does not count again', () => {
    const tile = createTile('camera', { config: { cameraId: SAVED_CAMERA.id } });
    expect(canAddTile(buildUsage(buildTiles('camera', 1), { cameras: [SAVED_CAMERA] }), tile)).toBe(true);
});

test('a device that is placed in two layouts counts once', () => {
    const [tile] = buildTiles('scene', 1);
    expect(canUse(buildUsage([tile, { ...tile, id: 'copy' }]), 'scene')).toBe(true);
});

test('a security item counts once however many members it has', () => {
    const tile = createTile('security', { accessoryIds: times(10, String) });
    expect(canUse(buildUsage([tile]), 'security')).toBe(true);
});
