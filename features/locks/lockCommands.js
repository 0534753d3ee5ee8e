import { sendAccessCommand } from '../access/sendAccessCommand';
import { canPerformAction, UNLOCK_ACTION } from './utils/lockState';

/** Performs one of listLockActions. Resolves to whether the device accepted it. */
export function performLockAction(deviceId, action) {
    return sendAccessCommand(deviceId, action, (snapshot) => canPerformAction(snapshot, action));
}

/** HAP has no unlatch command: a door opens when the second lock service `latchId` is unlocked. */
export function openDoor(latchId) {
    return sendAccessCommand(latchId, UNLOCK_ACTION);
}
