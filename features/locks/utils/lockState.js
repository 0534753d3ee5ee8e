import findKey from 'lodash/findKey';

import { getUnavailableTextKey, isResponding } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { acceptsValue, DOOR_STATES, LOCK_STATES } from '../../access/utils/accessStates';

export const UNLOCK_ACTION = {
    name: 'unlock',
    icon: 'lock-open-variant',
    characteristic: 'targetLockState',
    value: LOCK_STATES.unlocked,
};
const ACTIONS = [
    { name: 'lock', icon: 'lock', characteristic: 'targetLockState', value: LOCK_STATES.locked },
    UNLOCK_ACTION,
    { name: 'close', icon: 'garage-variant', characteristic: 'targetDoorState', value: DOOR_STATES.closed },
    { name: 'open', icon: 'garage-open-variant', characteristic: 'targetDoorState', value: DOOR_STATES.open },
];

// While a lock is moving, its icon still shows the confirmed position of the bolt.
const APPEARANCES = {
    locked: { icon: 'lock', toneName: 'green' },
    unlocking: { icon: 'lock', toneName: 'orange' },
    unlocked: { icon: 'lock-open-variant', toneName: 'orange' },
    locking: { icon: 'lock-open-variant', toneName: 'orange' },
    jammed: { icon: 'lock-alert', toneName: 'red' },
    closed: { icon: 'garage-variant', toneName: 'green' },
    opening: { icon: 'garage-open-variant', toneName: 'orange' },
    open: { icon: 'garage-open-variant', toneName: 'orange' },
    closing: { icon: 'garage-open-variant', toneName: 'orange' },
    stopped: { icon: 'garage-alert-variant', toneName: 'orange' },
    obstructed: { icon: 'garage-alert-variant', toneName: 'red' },
    unknown: { icon: 'lock-question', toneName: null },
};

export function isGate(device) {
    return device?.type === 'garageDoor';
}

function getBoltStateName({ currentLockState }, pendingValue) {
    if (currentLockState === LOCK_STATES.locked && pendingValue === LOCK_STATES.unlocked) {
        return 'unlocking';
    }
    if (currentLockState === LOCK_STATES.unlocked && pendingValue === LOCK_STATES.locked) {
        return 'locking';
    }
    return findKey(LOCK_STATES, (state) => state === currentLockState);
}

function getGateStateName({ currentDoorState, obstructionDetected }) {
    return obstructionDetected ? 'obstructed' : findKey(DOOR_STATES, (state) => state === currentDoorState);
}

/**
 * Returns `{name, text, icon, toneName}` for a lock or gate. `toneName` is null while the state is unknown.
 * A lock that is turned by hand can keep a stale target, so it reads as moving only while this panel's own command,
 * `pendingValue`, awaits confirmation.
 */
export function getLockState(snapshot, pendingValue) {
    const { device, values } = snapshot;
    const unavailableTextKey = getUnavailableTextKey(snapshot);
    const reportedName = isGate(device) ? getGateStateName(values) : getBoltStateName(values, pendingValue);
    if (unavailableTextKey || !reportedName) {
        return { name: 'unknown', text: getText(unavailableTextKey ?? 'status.unknown'), ...APPEARANCES.unknown };
    }
    return { name: reportedName, text: getText(`locks.states.${reportedName}`), ...APPEARANCES[reportedName] };
}

/** Returns the actions `{name, icon, characteristic, value}` that `device` accepts. A gate may have a lock as well. */
export function listLockActions(device) {
    return ACTIONS.filter(({ characteristic, value }) => acceptsValue(device, characteristic, value));
}

/** Some locks pull the latch when told to unlock a second time, so an unlocked lock is never sent Unlock. */
export function canPerformAction(snapshot, action) {
    const isRepeatedUnlock = action === UNLOCK_ACTION && snapshot.values.currentLockState === LOCK_STATES.unlocked;
    return isResponding(snapshot) && !isRepeatedUnlock;
}

/** Whether `device` can be linked as the latch of the lock `lockId`. */
export function canBeLatch(device, lockId) {
    return device.type === 'lock' && device.id !== lockId && listLockActions(device).includes(UNLOCK_ACTION);
}
