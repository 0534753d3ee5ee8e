import useDeviceGroup from '../../../hooks/useDeviceGroup';
import { LIGHT_TYPES } from '../utils/lightState';

export default function useLight(id) {
    return useDeviceGroup(id, LIGHT_TYPES);
}
