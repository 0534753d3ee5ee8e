import useDevice from '../../../hooks/useDevice';
import useDevices from '../../../hooks/useDevices';
import { listMemberIds } from '../utils/lightState';

/** Returns the `device` that `id` refers to, and the live `snapshots` of it or, for a group, of its members. */
export default function useLight(id) {
    const snapshot = useDevice(id);
    const memberSnapshots = useDevices(listMemberIds(snapshot.device));
    return { device: snapshot.device, snapshots: memberSnapshots.length > 0 ? memberSnapshots : [snapshot] };
}
