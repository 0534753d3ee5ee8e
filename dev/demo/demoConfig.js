import dayjs from 'dayjs';

import { createTile } from '../../features/tileDefinitions';
import { createEmptyConfig } from '../../stores/configSchema';
import { createDemoCameraRecords } from './demoCameraRecords';
import { demoFloorPlan } from './demoFloorPlan';

const OPENING_IDS = ['front-door-contact', 'patio-door-contact', 'kitchen-window', 'bedroom-window', 'garage-door'];

/** Each tile is `[kind, x, y, w, h, accessoryIds, fields]`. */
const PAGES = [
    [
        ['clock', 0, 0, 2, 1],
        ['security', 0, 1, 2, 1, OPENING_IDS],
        ['weather', 2, 0, 3, 2],
        ['camera', 5, 0, 3, 2, [], { config: { cameraId: 'porch' } }],
        ['light', 2, 2, 1, 2, ['living-floor-lamp']],
        ['light', 3, 2, 1, 2, ['kitchen-pendant']],
        ['light', 4, 2, 1, 1, ['hall-light']],
        ['light', 4, 3, 1, 1, ['porch-light']],
        ['thermostat', 0, 2, 2, 2, ['living-thermostat']],
        ['lock', 5, 2, 1, 1, ['front-door-lock'], { config: { latchAccessoryId: 'front-door-latch' } }],
        ['lock', 5, 3, 1, 1, ['garage-door']],
        ['alarm', 6, 2, 2, 1, ['house-alarm']],
        ['scene', 6, 3, 1, 1, ['scene-evening'], { icon: 'weather-sunset' }],
        ['scene', 7, 3, 1, 1, ['scene-night'], { icon: 'weather-night' }],
        ['calendar', 0, 4, 5, 2],
        ['music', 5, 4, 3, 2],
    ],
    [
        ['floorPlan', 0, 0, 5, 4, [], { config: { floorPlanId: demoFloorPlan.id } }],
        ['blind', 5, 0, 2, 2, ['living-blind']],
        ['blind', 7, 0, 1, 2, ['bedroom-shade']],
        ['air', 5, 2, 3, 2, ['living-air']],
        ['solar', 0, 4, 3, 2, ['solar-production'], { config: { unit: 'kW' } }],
        ['solar', 3, 4, 2, 1, ['solar-consumption'], { config: { role: 'consumption' } }],
        ['solar', 3, 5, 2, 1, ['solar-battery'], { config: { role: 'battery', unit: '%' } }],
        ['light', 5, 4, 2, 1, ['living-lights']],
        ['thermometer', 7, 4, 1, 1, ['garden-thermometer']],
        ['sensor', 5, 5, 1, 1, ['bathroom-humidity']],
        ['sensor', 6, 5, 1, 1, ['utility-leak']],
        ['sensor', 7, 5, 1, 1, ['kitchen-smoke']],
    ],
    [
        ['camera', 0, 0, 5, 4, [], { config: { cameraId: 'drive' } }],
        ['camera', 5, 0, 3, 2, ['front-door-camera']],
        ['camera', 5, 2, 3, 2, ['garden-camera']],
        ['thermostat', 0, 4, 3, 2, ['bedroom-air-conditioner']],
        ['lock', 3, 4, 2, 1, ['driveway-gate']],
        ['lock', 3, 5, 2, 1, ['back-door-lock']],
        ['sensor', 5, 4, 2, 1, ['porch-motion']],
        ['sensor', 5, 5, 2, 1, ['garden-light-level']],
        ['scene', 7, 5, 1, 1, ['scene-movie'], { icon: 'movie-open' }],
        ['scene', 7, 4, 1, 1, ['scene-arrive'], { icon: 'home-import-outline' }],
    ],
];

const SETTINGS = {
    weatherLat: 52.52,
    weatherLon: 13.4,
    calendarId: 'family',
    calendarReference: { title: 'Family', sourceName: 'iCloud' },
};

const COUNTDOWN_DAYS = { 'Ski trip': 12, Anniversary: 38, Holidays: 143 };

function createCountdowns() {
    return Object.entries(COUNTDOWN_DAYS).map(([title, dayCount]) => ({
        id: `countdown-${dayCount}`,
        title,
        date: dayjs().add(dayCount, 'day').format('YYYY-MM-DD'),
    }));
}

export function createDemoConfig() {
    const config = createEmptyConfig();
    config.layouts[0].pages = PAGES.map((tiles, pageIndex) => ({
        id: `page-${pageIndex}`,
        index: pageIndex,
        tiles: tiles.map(([kind, x, y, w, h, accessoryIds = [], fields], tileIndex) => {
            const createdAt = new Date(pageIndex * 100 + tileIndex).toISOString();
            return createTile(kind, {
                id: `${pageIndex}-${tileIndex}`,
                x,
                y,
                w,
                h,
                accessoryIds,
                createdAt,
                ...fields,
            });
        }),
    }));
    return {
        ...config,
        cameras: createDemoCameraRecords(location.port),
        floorPlans: [demoFloorPlan],
        countdowns: createCountdowns(),
        settings: { ...config.settings, ...SETTINGS },
    };
}
