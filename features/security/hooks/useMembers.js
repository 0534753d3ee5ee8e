import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { getDeviceName } from '../../access/utils/getDeviceName';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import { listMembers } from '../utils/securityState';

/** Returns what a row shows for each of `snapshots`, the open members first. Only those have a `color`. */
export default function useMembers(snapshots) {
    const theme = useTheme();
    const references = useConfigStore((config) => config.references);
    return listMembers(snapshots).map(({ snapshot, state }) => ({
        id: snapshot.id,
        icon: state.icon,
        color: getStateAppearance(state, theme).tint,
        title: getDeviceName(snapshot, references),
        roomName: snapshot.device?.roomName,
        value: state.text,
        isMissing: snapshot.status === 'notFound',
    }));
}
