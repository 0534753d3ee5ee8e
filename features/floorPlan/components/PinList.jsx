import sortBy from 'lodash/sortBy';

import TileItemGrid from '../../../components/tile/TileItemGrid';
import useDevices from '../../../hooks/useDevices';
import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { getDeviceName } from '../../access/utils/getDeviceName';
import { getPinState, listStateSourceIds } from '../pinState';

/** Fills `box` with the name and state of each of `pins`, the active ones first. */
export default function PinList({ pins, box }) {
    const theme = useTheme();
    const references = useConfigStore((config) => config.references);
    const settings = useConfigStore((config) => config.settings);
    const snapshots = useDevices(pins.map((pin) => pin.accessoryId));
    const allMembers = useDevices(snapshots.flatMap(({ device }) => listStateSourceIds(device)));
    const items = snapshots.map((snapshot) => {
        const memberSnapshots = listStateSourceIds(snapshot.device).map((id) =>
            allMembers.find((member) => member.id === id),
        );
        const { icon, color, isActive, stateText } = getPinState({ snapshot, memberSnapshots, theme, settings });
        return {
            icon,
            color: isActive ? color : undefined,
            title: getDeviceName(snapshot, references),
            value: stateText,
        };
    });

    return <TileItemGrid items={sortBy(items, (item) => !item.color)} box={box} />;
}
