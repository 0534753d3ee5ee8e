import { buildAccessory, buildBattery, buildService, buildSimpleAccessory } from '../standIns/home/rawHomeBuilders';

const LOCKED = { currentLockState: 1, targetLockState: 1 };
const DOOR_CLOSED = { currentDoorState: 1, targetDoorState: 1, obstructionDetected: false };
const POSITION_CLOSED = { currentPosition: 0, targetPosition: 0, positionState: 2 };

function buildContact(id, name, roomName) {
    return buildSimpleAccessory(id, 'contactSensor', name, roomName, { contactState: 0 }, [buildBattery(id, 85)]);
}

export function createAccessAccessories() {
    return [
        buildSimpleAccessory('front-door-lock', 'lock', 'Front Door', 'Hall', LOCKED, [
            buildService('front-door-latch', 'lock', 'Front Door Latch', LOCKED),
            buildBattery('front-door-lock', 68),
        ]),
        buildSimpleAccessory('back-door-lock', 'lock', 'Back Door', 'Kitchen', LOCKED),
        buildSimpleAccessory('garage-door', 'garageDoor', 'Garage Door', 'Garage', DOOR_CLOSED),
        buildSimpleAccessory('driveway-gate', 'garageDoor', 'Driveway Gate', 'Garden', DOOR_CLOSED),
        buildSimpleAccessory('house-alarm', 'securitySystem', 'Alarm', 'Hall', {
            currentAlarmState: 3,
            targetAlarmState: 3,
        }),
        buildContact('front-door-contact', 'Front Door Sensor', 'Hall'),
        buildContact('patio-door-contact', 'Patio Door', 'Living Room'),
        buildContact('kitchen-window', 'Kitchen Window', 'Kitchen'),
        buildContact('bedroom-window', 'Bedroom Window', 'Bedroom'),
        buildSimpleAccessory('office-skylight', 'window', 'Skylight', 'Office', POSITION_CLOSED),
        buildSimpleAccessory('garage-side-door', 'door', 'Side Door', 'Garage', POSITION_CLOSED),
    ];
}

export function createSensors() {
    const airValues = { airQuality: 2, pm25Density: 8, pm10Density: 14, vocDensity: 120 };
    const carbonDioxideValues = { carbonDioxideLevel: 640, carbonDioxideDetected: 0 };
    return [
        buildSimpleAccessory('bathroom-humidity', 'humiditySensor', 'Humidity', 'Bathroom', { humidity: 58 }),
        buildSimpleAccessory('utility-leak', 'leakSensor', 'Washer Leak', 'Utility Room', { leakDetected: 0 }, [
            buildBattery('utility-leak', 91),
        ]),
        buildSimpleAccessory('kitchen-smoke', 'smokeSensor', 'Smoke Alarm', 'Kitchen', {
            smokeDetected: 0,
            statusActive: true,
            statusFault: 0,
            statusTampered: 0,
            lowBattery: 0,
        }),
        buildSimpleAccessory('utility-co', 'carbonMonoxideSensor', 'CO Alarm', 'Utility Room', {
            carbonMonoxideDetected: 0,
            carbonMonoxideLevel: 0,
        }),
        buildSimpleAccessory('garden-light-level', 'lightSensor', 'Daylight', 'Garden', { lightLevel: 8200 }),
        buildSimpleAccessory('hall-motion', 'motionSensor', 'Hall Motion', 'Hall', { motionDetected: false }),
        buildSimpleAccessory('office-occupancy', 'occupancySensor', 'Office Presence', 'Office', {
            occupancyDetected: 1,
        }),
        buildSimpleAccessory('living-air', 'airQuality', 'Air Quality', 'Living Room', airValues, [
            buildService('living-air-co2', 'carbonDioxideSensor', 'Carbon Dioxide', carbonDioxideValues),
        ]),
    ];
}

export function createSolarInverter() {
    const buildSource = (id, name, lightLevel) => buildService(id, 'lightSensor', name, { lightLevel });
    return buildAccessory('Inverter', 'Garage', [
        buildSource('solar-production', 'Solar Production', 2500),
        buildSource('solar-consumption', 'House Consumption', 860),
        buildSource('solar-grid', 'Grid Draw', 0.0001),
        buildSource('solar-feed-in', 'Feed-in', 1640),
        buildSource('solar-battery', 'Home Battery', 78),
    ]);
}

export function createCameraAccessories() {
    return [
        buildAccessory(
            'Doorbell',
            'Porch',
            [
                buildService('front-doorbell', 'doorbell', 'Front Doorbell', { switchEvent: null }),
                buildService('porch-motion', 'motionSensor', 'Porch Motion', { motionDetected: false }),
            ],
            [{ id: 'front-door-camera', hasMicrophone: true, hasSpeaker: true }],
        ),
        buildSimpleAccessory('gate-doorbell', 'doorbell', 'Gate Bell', 'Garden', { switchEvent: null }),
        buildAccessory('Garden', 'Garden', [], [{ id: 'garden-camera', hasMicrophone: true, hasSpeaker: false }]),
    ];
}
