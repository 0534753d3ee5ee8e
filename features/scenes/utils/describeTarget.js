import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { formatTemperature } from '../../../utils/temperature';
import { getConfirmingCharacteristic } from '../../access/utils/accessStates';
import { getAlarmState } from '../../alarm/utils/alarmState';
import { getLockState } from '../../locks/utils/lockState';

const STATE_GETTERS = { lock: getLockState, garageDoor: getLockState, securitySystem: getAlarmState };
const DEVICE_ICONS = {
    lightbulb: 'lightbulb',
    switch: 'light-switch',
    outlet: 'power-plug',
    thermostat: 'thermostat',
    heaterCooler: 'air-conditioner',
    windowCovering: 'blinds-horizontal',
    slats: 'blinds-horizontal',
    door: 'door-closed',
    window: 'window-closed-variant',
};

function describeValues(
    { on, active, brightness, targetPosition, targetTemperature, targetHeatingCoolingState },
    unit,
) {
    const isOn = on ?? active;
    if (isOn === false || targetHeatingCoolingState === 0) {
        return getText('common.off');
    }
    if (targetTemperature !== undefined) {
        return formatTemperature(targetTemperature, unit);
    }
    if (targetPosition === 0 || targetPosition === 100) {
        return getText(`security.memberStates.${targetPosition === 0 ? 'closed' : 'open'}`);
    }
    const percent = brightness ?? targetPosition;
    return percent === undefined ? getText(isOn ? 'common.on' : 'scenes.adjusted') : formatPercent(percent);
}

/** Returns the `{icon, text}` of the state that a scene's `targetValues` put `device` in. `unit` is 'C' or 'F'. */
export function describeTarget(device, targetValues, unit) {
    const getState = STATE_GETTERS[device.type];
    if (getState) {
        const entries = Object.entries(targetValues).map(([name, value]) => [getConfirmingCharacteristic(name), value]);
        return getState({ device, status: 'ready', values: Object.fromEntries(entries) });
    }
    return { icon: DEVICE_ICONS[device.type] ?? 'tune-variant', text: describeValues(targetValues, unit) };
}
