import { hasConfirmedValues } from '../../../utils/deviceStatus';
import { ALARM_STATES, DOOR_STATES, LOCK_STATES } from './accessStates';

const OPENING_TYPES = ['door', 'window'];

/**
 * Any change silences a triggered alarm, and one whose state is unknown may be triggered. Home and Night arm
 * whichever zones the installer chose, so only Away is known to cover every other mode.
 */
function reducesProtection(mode, snapshot) {
    const { currentAlarmState, targetAlarmState = currentAlarmState } = snapshot.values;
    const isConfirmed = hasConfirmedValues(snapshot) && currentAlarmState !== undefined;
    if (mode === ALARM_STATES.off || !isConfirmed || currentAlarmState === ALARM_STATES.triggered) {
        return true;
    }
    const isOtherArmedMode = (state) => state !== ALARM_STATES.off && state !== mode;
    return mode !== ALARM_STATES.away && [currentAlarmState, targetAlarmState].some(isOtherArmedMode);
}

/** Returns 'unlock', 'open' or 'disarm' if the write gives access through the device of `snapshot`, otherwise null. */
export function getAccessPurpose({ characteristic, value }, snapshot) {
    switch (characteristic) {
        case 'targetLockState':
            return value === LOCK_STATES.locked ? null : 'unlock';
        case 'targetDoorState':
            return value === DOOR_STATES.closed ? null : 'open';
        case 'targetPosition':
            return value !== 0 && OPENING_TYPES.includes(snapshot.device?.type) ? 'open' : null;
        case 'targetAlarmState':
            return reducesProtection(value, snapshot) ? 'disarm' : null;
        default:
            return null;
    }
}
