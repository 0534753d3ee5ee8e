import { listGroupMemberIds } from '../utils/deviceGroups';
import useDevice from './useDevice';
import useDevices from './useDevices';

/** Returns the `device` that `id` refers to, and the live `snapshots` of it or, for a group, of its members of `types`. */
export default function useDeviceGroup(id, types) {
    const snapshot = useDevice(id);
    const memberSnapshots = useDevices(listGroupMemberIds(snapshot.device, types));
    return { device: snapshot.device, snapshots: memberSnapshots.length > 0 ? memberSnapshots : [snapshot] };
}
