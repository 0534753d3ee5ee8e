const MODE_ORDER = ['off', 'heat', 'cool', 'auto'];

// Each array is indexed by HAP value. The two services number their modes differently.
const THERMOSTAT_ENCODING = {
    modeCharacteristic: 'targetHeatingCoolingState',
    modes: ['off', 'heat', 'cool', 'auto'],
    activityCharacteristic: 'currentHeatingCoolingState',
    activities: [undefined, 'heating', 'cooling'],
};
const HEATER_COOLER_ENCODING = {
    modeCharacteristic: 'targetHeaterCoolerState',
    modes: ['auto', 'heat', 'cool'],
    activityCharacteristic: 'currentHeaterCoolerState',
    activities: [undefined, undefined, 'heating', 'cooling'],
};

function getEncoding(device) {
    return device?.type === 'heaterCooler' ? HEATER_COOLER_ENCODING : THERMOSTAT_ENCODING;
}

/** Returns the mode that is selected on the device. A heater-cooler keeps one while it is switched off. */
export function getSelectedMode({ device, values }) {
    const { modes, modeCharacteristic } = getEncoding(device);
    return modes[values[modeCharacteristic]];
}

/** Returns 'off', 'heat', 'cool' or 'auto', or undefined when the mode is unknown. */
export function getMode(snapshot) {
    const isSwitchedOff = snapshot.device?.type === 'heaterCooler' && snapshot.values.active === false;
    return isSwitchedOff ? 'off' : getSelectedMode(snapshot);
}

/** Returns 'heating' or 'cooling' while the device does so, and otherwise undefined. */
export function getActivity(snapshot) {
    const { activities, activityCharacteristic } = getEncoding(snapshot.device);
    return getMode(snapshot) === 'off' ? undefined : activities[snapshot.values[activityCharacteristic]];
}

/** Returns the modes that the device can be set to. */
export function listModes(snapshot) {
    const { device } = snapshot;
    const { modes, modeCharacteristic } = getEncoding(device);
    const characteristic = device?.characteristics[modeCharacteristic];
    const validModes = characteristic?.isWritable ? characteristic.validValues.map((value) => modes[value]) : [];
    if (device?.type === 'heaterCooler' && device.characteristics.active?.isWritable) {
        // A device with a fixed mode still needs a choice that switches it on.
        const onModes = validModes.length > 0 ? validModes : [getSelectedMode(snapshot) ?? 'auto'];
        return MODE_ORDER.filter((mode) => mode === 'off' || onModes.includes(mode));
    }
    return MODE_ORDER.filter((mode) => validModes.includes(mode));
}

/** Returns the characteristic values that put `device` in `mode`. */
export function getModeValues(device, mode) {
    const { modes, modeCharacteristic } = getEncoding(device);
    const modeValues = { [modeCharacteristic]: modes.indexOf(mode) };
    if (device.type !== 'heaterCooler') {
        return modeValues;
    }
    return mode === 'off' ? { active: false } : { active: true, ...modeValues };
}
