import useDevice from '../../../hooks/useDevice';
import useDevices from '../../../hooks/useDevices';
import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { getPinState, listStateSourceIds } from '../pinState';

/** Returns the live `snapshot` of a pin, with the fields of getPinState. */
export default function usePin(accessoryId) {
    const theme = useTheme();
    const settings = useConfigStore((config) => config.settings);
    const snapshot = useDevice(accessoryId);
    const memberSnapshots = useDevices(listStateSourceIds(snapshot.device));
    return { snapshot, ...getPinState({ snapshot, memberSnapshots, theme, settings }) };
}
