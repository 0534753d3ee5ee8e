const APPLE_UUID_SUFFIX = '0000100080000026BB765291';

/** Device type by HAP service type. */
export const SERVICE_TYPES = {
    43: 'lightbulb',
    49: 'switch',
    47: 'outlet',
    '4A': 'thermostat',
    BC: 'heaterCooler',
    '8A': 'temperatureSensor',
    '8C': 'windowCovering',
    B9: 'slats',
    80: 'contactSensor',
    81: 'door',
    '8B': 'window',
    41: 'garageDoor',
    '7E': 'securitySystem',
    82: 'humiditySensor',
    83: 'leakSensor',
    87: 'smokeSensor',
    '7F': 'carbonMonoxideSensor',
    84: 'lightSensor',
    85: 'motionSensor',
    86: 'occupancySensor',
    '8D': 'airQuality',
    97: 'carbonDioxideSensor',
    45: 'lock',
    121: 'doorbell',
    96: 'battery',
};

/**
 * Returns the upper-case short form of an Apple-defined type ("4A"), however `type` is spelled.
 * A vendor's UUID keeps all 32 digits, so it never equals an Apple type with the same prefix.
 */
export function normalizeHapType(type) {
    const digits = type.trim().toUpperCase().replace(/-/g, '');
    const isAppleType = digits.length <= 8 || digits.slice(8) === APPLE_UUID_SUFFIX;
    return isAppleType ? digits.slice(0, 8).replace(/^0+/, '') : digits;
}
