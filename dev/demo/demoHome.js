import { buildHome, buildScene, buildSimpleAccessory } from '../standIns/home/rawHomeBuilders';
import { createBlinds, createClimateAccessories, createLights } from './demoHomeComfort';
import { createAccessAccessories, createCameraAccessories, createSensors, createSolarInverter } from './demoHomeSafety';

function createScenes() {
    return [
        buildScene('scene-evening', 'Evening', {
            'living-floor-lamp': { on: true, brightness: 60 },
            'living-ceiling': { on: true, brightness: 60 },
            'porch-light': { on: true },
        }),
        buildScene('scene-movie', 'Movie Night', {
            'living-floor-lamp': { on: true, brightness: 15 },
            'living-ceiling': { on: false },
            'living-tv-strip': { on: true, brightness: 70 },
            'living-blind': { targetPosition: 0 },
        }),
        buildScene('scene-morning', 'Good Morning', {
            'kitchen-pendant': { on: true, brightness: 100 },
            'coffee-outlet': { on: true },
            'porch-light': { on: false },
            'bedroom-shade': { targetPosition: 100 },
        }),
        buildScene('scene-night', 'Good Night', {
            'kitchen-pendant': { on: false },
            'living-floor-lamp': { on: false },
            'living-ceiling': { on: false },
            'living-tv-strip': { on: false },
            'front-door-lock': { targetLockState: 1 },
        }),
        buildScene('scene-arrive', 'Arrive Home', {
            'hall-light': { on: true },
            'front-door-lock': { targetLockState: 0 },
        }),
    ];
}

/** Returns a new copy of the furnished demo home, in the native module's shape. */
export function createDemoHome() {
    return buildHome({
        id: 'maple-house',
        name: 'Maple House',
        accessories: [
            ...createLights(),
            ...createClimateAccessories(),
            ...createBlinds(),
            ...createAccessAccessories(),
            ...createSensors(),
            createSolarInverter(),
            ...createCameraAccessories(),
        ],
        groups: [
            { id: 'living-lights', name: 'Living Room Lights', serviceIds: ['living-floor-lamp', 'living-ceiling'] },
            { id: 'upstairs-blinds', name: 'Upstairs Blinds', serviceIds: ['bedroom-shade', 'office-shutter'] },
        ],
        scenes: createScenes(),
    });
}

export function createSecondDemoHome() {
    return buildHome({
        id: 'lake-cabin',
        name: 'Lake Cabin',
        accessories: [
            buildSimpleAccessory('cabin-lantern', 'lightbulb', 'Lantern', 'Deck', { on: false, brightness: 70 }),
            buildSimpleAccessory('cabin-thermometer', 'temperatureSensor', 'Sauna', 'Sauna', {
                currentTemperature: 64,
            }),
        ],
    });
}
