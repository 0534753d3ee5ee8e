import { buildBattery, buildService, buildSimpleAccessory } from '../standIns/home/rawHomeBuilders';

const defineRange = (value, minValue, maxValue, minStep) => ({ value, minValue, maxValue, minStep });
const defineMireds = (value) => defineRange(value, 153, 454, 1);

function buildLamp(id, name, roomName, characteristics) {
    return buildSimpleAccessory(id, 'lightbulb', name, roomName, characteristics);
}

function buildBlind(id, name, roomName, position, characteristics) {
    return buildSimpleAccessory(id, 'windowCovering', name, roomName, {
        currentPosition: position,
        targetPosition: position,
        positionState: 2,
        obstructionDetected: false,
        ...characteristics,
    });
}

export function createLights() {
    return [
        buildLamp('kitchen-pendant', 'Pendant', 'Kitchen', {
            on: true,
            brightness: 80,
            colorTemperature: defineMireds(340),
        }),
        buildLamp('kitchen-counter', 'Counter Lights', 'Kitchen', { on: false, brightness: 100 }),
        buildLamp('living-floor-lamp', 'Floor Lamp', 'Living Room', {
            on: true,
            brightness: 60,
            hue: 28,
            saturation: 70,
            colorTemperature: defineMireds(370),
        }),
        buildLamp('living-ceiling', 'Ceiling Light', 'Living Room', {
            on: true,
            brightness: 60,
            colorTemperature: defineMireds(300),
        }),
        buildLamp('living-tv-strip', 'TV Backlight', 'Living Room', {
            on: true,
            brightness: 45,
            hue: 275,
            saturation: 80,
        }),
        buildLamp('bedroom-lamp', 'Bedside Lamp', 'Bedroom', {
            on: false,
            brightness: 30,
            hue: 35,
            saturation: 55,
            colorTemperature: defineMireds(400),
        }),
        buildLamp('office-desk-lamp', 'Desk Lamp', 'Office', {
            on: false,
            brightness: 100,
            colorTemperature: defineMireds(220),
        }),
        buildLamp('hall-light', 'Hall Light', 'Hall', { on: false }),
        buildSimpleAccessory('porch-light', 'switch', 'Porch Light', 'Porch', { on: true }),
        buildSimpleAccessory('coffee-outlet', 'outlet', 'Coffee Maker', 'Kitchen', { on: false }),
    ];
}

export function createClimateAccessories() {
    return [
        buildSimpleAccessory('living-thermostat', 'thermostat', 'Thermostat', 'Living Room', {
            currentTemperature: 20.4,
            targetTemperature: defineRange(21, 10, 32, 0.5),
            targetHeatingCoolingState: 1,
            currentHeatingCoolingState: 1,
            heatingThreshold: defineRange(19, 10, 25, 0.5),
            coolingThreshold: defineRange(24, 16, 35, 0.5),
            humidity: 46,
        }),
        buildSimpleAccessory('bathroom-radiator', 'thermostat', 'Radiator', 'Bathroom', {
            currentTemperature: 22.6,
            targetTemperature: defineRange(22, 5, 30, 0.1),
            targetHeatingCoolingState: { value: 1, validValues: [0, 1] },
            currentHeatingCoolingState: 0,
        }),
        buildSimpleAccessory('bedroom-air-conditioner', 'heaterCooler', 'Air Conditioner', 'Bedroom', {
            active: 1,
            currentTemperature: 23.5,
            targetHeaterCoolerState: 2,
            currentHeaterCoolerState: 3,
            heatingThreshold: defineRange(19, 13, 27, 0.5),
            coolingThreshold: defineRange(22, 18, 32, 0.5),
        }),
        buildSimpleAccessory(
            'garden-thermometer',
            'temperatureSensor',
            'Outside',
            'Garden',
            { currentTemperature: 12.3 },
            [buildBattery('garden-thermometer', 74)],
        ),
        buildSimpleAccessory(
            'office-thermometer',
            'temperatureSensor',
            'Office',
            'Office',
            { currentTemperature: 21.7 },
            [buildBattery('office-thermometer', 9)],
        ),
    ];
}

export function createBlinds() {
    const shutter = buildBlind('office-shutter', 'Shutter', 'Office', 100);
    const slatValues = { currentSlatTilt: 0, targetSlatTilt: 0, slatState: 0 };
    shutter.services.push(buildService('office-shutter-slats', 'slats', 'Slats', slatValues, ['office-shutter']));
    return [
        buildBlind('living-blind', 'Venetian Blind', 'Living Room', 40, {
            holdPosition: null,
            currentTilt: 0,
            targetTilt: 0,
        }),
        buildBlind('bedroom-shade', 'Roller Shade', 'Bedroom', 70, { holdPosition: null }),
        shutter,
        buildSimpleAccessory('garden-pergola', 'slats', 'Pergola', 'Garden', slatValues),
    ];
}
