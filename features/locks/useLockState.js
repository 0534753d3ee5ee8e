import { usePendingCommand } from '../access/sendAccessCommand';
import { getLockState } from './lockState';

export default function useLockState(snapshot) {
    return getLockState(snapshot, usePendingCommand(snapshot).pendingValue);
}
