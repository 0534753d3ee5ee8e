import { getSnapshot, sendCommand, watchDevice } from '../../stores/deviceStore';
import { resolveDeviceId } from '../../stores/homeStore';
import { playSuccessHaptic } from '../../utils/haptics';
import { requestAccess, useAccessRequestStore } from './requestAccess';
import { getConfirmingCharacteristic } from './utils/accessStates';

const CONFIRMATION_TIMEOUT_MS = 15_000;

function isConfirmed({ values }, { characteristic, value }) {
    return values[getConfirmingCharacteristic(characteristic)] === value;
}

function waitForConfirmation(action) {
    return new Promise((resolve) => {
        const timer = setTimeout(stopWaiting, CONFIRMATION_TIMEOUT_MS);
        const unsubscribe = watchDevice(action.deviceId, checkSnapshot);
        checkSnapshot(getSnapshot(action.deviceId));

        function checkSnapshot(snapshot) {
            if (isConfirmed(snapshot, action)) {
                stopWaiting();
            }
        }

        function stopWaiting() {
            clearTimeout(timer);
            unsubscribe();
            resolve();
        }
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

/** Returns whether a command `isSending`, its `characteristic`, and the `pendingValue` that is not confirmed yet. */
export function usePendingCommand(snapshot) {
    const request = useAccessRequestStore((requests) => requests[snapshot.device?.id]);
    const action = request?.actions[0];
    return {
        isSending: request?.isSending ?? false,
        characteristic: action?.characteristic,
        pendingValue: action && !snapshot.error && !isConfirmed(snapshot, action) ? action.value : undefined,
    };
}
