import { getLockState } from '../utils/lockState';
import usePendingCommand from '../../access/hooks/usePendingCommand';

export default function useLockState(snapshot) {
    return getLockState(snapshot, usePendingCommand(snapshot).pendingValue);
}
