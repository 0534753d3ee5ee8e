import useDevices from '../../../hooks/useDevices';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { findCamera } from '../cameraRecords';

/**
 * Resolves `id` to `{ name, camera, device, snapshots }`. `camera` is the RtspCamera with that id; otherwise `device`
 * is the home camera, once it is found, and `snapshots` holds its device snapshot.
 */
export default function useCameraSource(id) {
    const camera = useConfigStore((config) => findCamera(config, id));
    const storedName = useConfigStore((config) => config.references[id]?.name);
    const snapshots = useDevices(camera || !id ? [] : [id]);
    const device = snapshots[0]?.device?.type === 'camera' ? snapshots[0].device : null;
    return { name: (camera ?? device)?.name ?? storedName ?? getText('kinds.camera'), camera, device, snapshots };
}
