import sumBy from 'lodash/sumBy';

import { buildSimpleAccessory } from '../standIns/home/rawHomeBuilders';

const SERVICES_PER_ROOM = 20;
const TEMPLATES = [
    ['lightbulb', 'Lamp', { on: false, brightness: 50 }],
    ['lightbulb', 'Spot', { on: true, brightness: 80, hue: 30, saturation: 40, colorTemperature: 300 }],
    ['outlet', 'Outlet', { on: false }],
    ['temperatureSensor', 'Thermometer', { currentTemperature: 21 }],
    ['contactSensor', 'Window', { contactState: 0 }],
    ['windowCovering', 'Blind', { currentPosition: 100, targetPosition: 100, positionState: 2 }],
    ['motionSensor', 'Motion', { motionDetected: false }],
    ['humiditySensor', 'Humidity', { humidity: 45 }],
    [
        'thermostat',
        'Radiator',
        { currentTemperature: 20, targetTemperature: 21, targetHeatingCoolingState: 1, currentHeatingCoolingState: 1 },
    ],
    ['switch', 'Switch', { on: true }],
];
const SMOKE_ALARM_TEMPLATE = ['smokeSensor', 'Smoke Alarm', { smokeDetected: 0 }];

function generateAccessory(index) {
    const isLastInRoom = index % SERVICES_PER_ROOM === SERVICES_PER_ROOM - 1;
    const [type, name, characteristics] = isLastInRoom ? SMOKE_ALARM_TEMPLATE : TEMPLATES[index % TEMPLATES.length];
    const roomName = `Room ${Math.floor(index / SERVICES_PER_ROOM) + 1}`;
    return buildSimpleAccessory(`generated-${index}`, type, `${name} ${index + 1}`, roomName, characteristics);
}

/** Adds services until `home` has `serviceCount`. Their ids are `generated-N`; each tenth, from 0, is a dimmer. */
export function growHome(home, serviceCount) {
    const missingCount = serviceCount - sumBy(home.accessories, ({ services }) => services.length);
    const accessories = Array.from({ length: missingCount }, (_, index) => generateAccessory(index));
    return { ...home, accessories: [...home.accessories, ...accessories] };
}
