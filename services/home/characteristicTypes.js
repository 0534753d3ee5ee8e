import range from 'lodash/range';

const defineBoolean = (type) => ({ type, format: 'boolean' });
const defineNumber = (type, min, max, step) => ({ type, format: 'number', min, max, step });
const definePercent = (type) => defineNumber(type, 0, 100, 1);
const defineAngle = (type) => defineNumber(type, -90, 90, 1);
const defineEnum = (type, max) => ({ type, format: 'enum', min: 0, max, step: 1, validValues: range(max + 1) });

/** The HAP type, format and default range of each characteristic, by name. A device's own range takes precedence. */
export const CHARACTERISTIC_TYPES = {
    on: defineBoolean('25'),
    brightness: definePercent('8'),
    hue: defineNumber('13', 0, 360, 1),
    saturation: definePercent('2F'),
    colorTemperature: defineNumber('CE', 140, 500, 1),

    currentTemperature: defineNumber('11', -270, 100, 0.1),
    targetTemperature: defineNumber('35', 10, 38, 0.1),
    targetHeatingCoolingState: defineEnum('33', 3),
    currentHeatingCoolingState: defineEnum('F', 2),
    heatingThreshold: defineNumber('12', 0, 25, 0.1),
    coolingThreshold: defineNumber('D', 10, 35, 0.1),
    humidity: definePercent('10'),
    active: defineBoolean('B0'),
    targetHeaterCoolerState: defineEnum('B2', 2),
    currentHeaterCoolerState: defineEnum('B1', 3),

    currentPosition: definePercent('6D'),
    targetPosition: definePercent('7C'),
    positionState: defineEnum('72', 2),
    holdPosition: defineBoolean('6F'),
    obstructionDetected: defineBoolean('24'),
    currentTilt: defineAngle('6C'),
    targetTilt: defineAngle('7B'),
    currentVerticalTilt: defineAngle('6E'),
    targetVerticalTilt: defineAngle('7D'),
    currentSlatTilt: defineAngle('C1'),
    targetSlatTilt: defineAngle('C2'),
    slatState: defineEnum('AA', 2),

    contactState: defineEnum('6A', 1),
    currentDoorState: defineEnum('E', 4),
    targetDoorState: defineEnum('32', 1),
    currentAlarmState: defineEnum('66', 4),
    targetAlarmState: defineEnum('67', 3),
    currentLockState: defineEnum('1D', 3),
    targetLockState: defineEnum('1E', 1),

    leakDetected: defineBoolean('70'),
    smokeDetected: defineBoolean('76'),
    carbonMonoxideDetected: defineBoolean('69'),
    carbonMonoxideLevel: defineNumber('90', 0, 100),
    lightLevel: defineNumber('6B', 0.0001, 100000),
    motionDetected: defineBoolean('22'),
    occupancyDetected: defineBoolean('71'),

    airQuality: defineEnum('95', 5),
    pm25Density: defineNumber('C6', 0, 1000, 1),
    pm10Density: defineNumber('C7', 0, 1000, 1),
    vocDensity: defineNumber('C8', 0, 1000, 1),
    carbonDioxideLevel: defineNumber('93', 0, 100000),
    carbonDioxideDetected: defineBoolean('92'),

    switchEvent: defineEnum('73', 2),

    batteryLevel: definePercent('68'),
    lowBattery: defineBoolean('79'),
    statusActive: defineBoolean('75'),
    statusFault: defineBoolean('77'),
    statusTampered: defineBoolean('7A'),
};
