// The HAP values of the current state. A target state uses the same value as the current state that it leads to.
export const LOCK_STATES = { unlocked: 0, locked: 1, jammed: 2 };
export const DOOR_STATES = { open: 0, closed: 1, opening: 2, closing: 3, stopped: 4 };
export const ALARM_STATES = { home: 0, away: 1, night: 2, off: 3, triggered: 4 };

const CONFIRMING_CHARACTERISTICS = {
    targetLockState: 'currentLockState',
    targetDoorState: 'currentDoorState',
    targetAlarmState: 'currentAlarmState',
    targetPosition: 'currentPosition',
    targetTilt: 'currentTilt',
};

/** Returns the name of the characteristic that reports whether a write to `characteristic` has taken effect. */
export function getConfirmingCharacteristic(characteristic) {
    return CONFIRMING_CHARACTERISTICS[characteristic] ?? characteristic;
}

export function isActionConfirmed({ values }, { characteristic, value }) {
    return values[getConfirmingCharacteristic(characteristic)] === value;
}

/** Whether `device` accepts `value` for the enum `characteristic`. */
export function acceptsValue(device, characteristic, value) {
    const { isWritable, validValues } = device?.characteristics[characteristic] ?? {};
    return Boolean(isWritable) && validValues.includes(value);
}
