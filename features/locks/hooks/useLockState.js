import usePendingCommand from '../../access/hooks/usePendingCommand';
import { getLockState } from '../utils/lockState';

export default function useLockState(snapshot) {
    return getLockState(snapshot, usePendingCommand(snapshot).pendingValue);
}
