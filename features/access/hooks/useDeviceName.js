import { useConfigStore } from '../../../stores/configStore';
import { getDeviceName } from '../utils/getDeviceName';

export default function useDeviceName(snapshot) {
    return useConfigStore((config) => getDeviceName(snapshot, config.references));
}
