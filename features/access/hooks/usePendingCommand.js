import { useAccessRequestStore } from '../requestAccess';
import { isActionConfirmed } from '../utils/accessStates';

/** Returns whether a command `isSending`, its `characteristic`, and the `pendingValue` that is not confirmed yet. */
export default function usePendingCommand(snapshot) {
    const request = useAccessRequestStore((requests) => requests[snapshot.device?.id]);
    const action = request?.actions[0];
    return {
        isSending: request?.isSending ?? false,
        characteristic: action?.characteristic,
        pendingValue: action && !snapshot.error && !isActionConfirmed(snapshot, action) ? action.value : undefined,
    };
}
