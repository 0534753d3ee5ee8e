import { buildConfig } from '../../../support/configFixtures';
import { CAMERA_URL } from '../../../unit/streams/support/inMemoryCamera';

const DEVICE_IDS = {
    camera: 'garden-camera',
    thermostat: 'living-thermostat',
    thermometer: 'garden-thermometer',
    light: 'living-floor-lamp',
    blind: 'living-blind',
    security: 'kitchen-window',
    alarm: 'house-alarm',
    sensor: 'bathroom-humidity',
    air: 'living-air',
    scene: 'scene-evening',
    solar: 'solar-production',
    lock: 'front-door-lock',
};
const TILES = [
    ...Object.entries(DEVICE_IDS).map(([kind, id]) => ({ kind, accessoryIds: [id] })),
    { id: 'rtspCamera', kind: 'camera', config: { cameraId: 'porch' } },
    { kind: 'floorPlan', config: { floorPlanId: 'ground' } },
    ...['weather', 'music', 'calendar', 'clock'].map((kind) => ({ kind })),
].map((tile) => ({ id: tile.kind, w: 3, h: 2, ...tile }));

/** Returns a configuration with a page for each tile kind, of which the tile `firstTileId` comes first. */
export function buildEveryKindConfig(firstTileId = 'clock') {
    const firstTile = TILES.find(({ id }) => id === firstTileId);
    return buildConfig({
        pages: [...new Set([firstTile, ...TILES])].map((tile) => [tile]),
        cameras: [
            {
                id: 'porch',
                name: 'Porch',
                url: CAMERA_URL,
                username: '',
                passwordRef: null,
                codec: 'h264',
                audio: 'g711',
                source: 'manual',
                createdAt: new Date(0).toISOString(),
            },
        ],
        floorPlans: [
            {
                id: 'ground',
                name: 'Ground floor',
                imagePath: 'images/ground.png',
                aspectRatio: 1.5,
                pins: [{ accessoryId: 'living-floor-lamp', xPct: 30, yPct: 40 }],
            },
        ],
        settings: { weatherLat: 52.52, weatherLon: 13.4, calendarId: 'family' },
    });
}
