import { getUnavailableTextKey } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { acceptsValue, ALARM_STATES } from '../../access/utils/accessStates';

const MODES = [
    { name: 'home', value: ALARM_STATES.home, icon: 'shield-home', toneName: 'green' },
    { name: 'away', value: ALARM_STATES.away, icon: 'shield-lock', toneName: 'green' },
    { name: 'night', value: ALARM_STATES.night, icon: 'shield-moon', toneName: 'green' },
    { name: 'off', value: ALARM_STATES.off, icon: 'shield-off-outline', toneName: null },
];
const TRIGGERED = { name: 'triggered', icon: 'alarm-light', toneName: 'red' };
const ARMING = { name: 'arming', icon: 'shield-sync', toneName: 'orange' };
const DISARMING = { ...ARMING, name: 'disarming' };
const UNKNOWN = { name: 'unknown', icon: 'shield-outline', toneName: null };

function findReportedState({ currentAlarmState, targetAlarmState = currentAlarmState }) {
    if (currentAlarmState === ALARM_STATES.triggered) {
        return TRIGGERED;
    }
    if (currentAlarmState !== undefined && targetAlarmState !== currentAlarmState) {
        return targetAlarmState === ALARM_STATES.off ? DISARMING : ARMING;
    }
    return MODES.find((mode) => mode.value === currentAlarmState);
}

/** Returns `{name, text, icon, toneName}` for an alarm. `toneName` is null while it is off or its state is unknown. */
export function getAlarmState(snapshot) {
    const unavailableTextKey = getUnavailableTextKey(snapshot);
    const state = findReportedState(snapshot.values);
    if (unavailableTextKey || !state) {
        return { ...UNKNOWN, text: getText(unavailableTextKey ?? 'status.unknown') };
    }
    return { ...state, text: getText(`alarm.states.${state.name}`) };
}

/** Returns the modes `{name, value, icon, toneName}` that `device` can be set to. */
export function listAlarmModes(device) {
    return MODES.filter((mode) => acceptsValue(device, 'targetAlarmState', mode.value));
}
