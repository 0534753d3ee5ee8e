import { sendAccessCommand } from '../access/sendAccessCommand';
import { ALARM_STATES } from '../access/utils/accessStates';

/** Sets the alarm to `value` of ALARM_STATES, after the PIN if that reduces protection. Resolves to a boolean. */
export function setAlarmMode(deviceId, value) {
    return sendAccessCommand(deviceId, { characteristic: 'targetAlarmState', value });
}

export function disarmAlarm(deviceId) {
    return setAlarmMode(deviceId, ALARM_STATES.off);
}
