import { getSnapshot, sendCommand, watchDevice } from '../../stores/deviceStore';
import { resolveDeviceId } from '../../stores/homeStore';
import { playSuccessHaptic } from '../../utils/haptics';
import { waitUntil } from '../../utils/waitUntil';
import { requestAccess } from './requestAccess';
import { isActionConfirmed } from './utils/accessStates';

const CONFIRMATION_TIMEOUT_MS = 15_000;

function waitForConfirmation(action) {
    return waitUntil(() => isActionConfirmed(getSnapshot(action.deviceId), action), {
        subscribe: (listener) => watchDevice(action.deviceId, listener),
        timeoutMs: CONFIRMATION_TIMEOUT_MS,
    });
}

/**
 * Sends one command to a lock, gate or alarm through requestAccess, and resolves to whether it was accepted.
 * `canSend(snapshot)` is checked after the PIN prompt, because the device can change while that is open.
 */
export async function sendAccessCommand(storedId, { characteristic, value }, canSend = () => true) {
    const deviceId = resolveDeviceId(storedId);
    if (deviceId === null) {
        return false;
    }
    const action = { deviceId, characteristic, value };
    const isAccepted = await requestAccess({
        id: deviceId,
        actions: [action],
        sendRequest: () => canSend(getSnapshot(deviceId)) && sendCommand(deviceId, characteristic, value),
        waitForConfirmation: () => waitForConfirmation(action),
    });
    if (isAccepted) {
        playSuccessHaptic();
    }
    return isAccepted;
}
