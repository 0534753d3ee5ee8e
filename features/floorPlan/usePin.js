import { useDevice } from '../../hooks/useDevice';
import { useDevices } from '../../hooks/useDevices';
import useTheme from '../../hooks/useTheme';
import { useConfigStore } from '../../stores/configStore';
import { describePin, getPinAppearance, listMemberIds } from './pinState';

/** Returns the live `snapshot` and `stateText` of a pin, with the fields of getPinAppearance. */
export default function usePin(accessoryId) {
    const theme = useTheme();
    const unit = useConfigStore((config) => config.settings.tempUnit);
    const snapshot = useDevice(accessoryId);
    const memberSnapshots = useDevices(listMemberIds(snapshot.device));
    return {
        snapshot,
        stateText: describePin(snapshot, memberSnapshots),
        ...getPinAppearance({ snapshot, memberSnapshots, theme, unit }),
    };
}
