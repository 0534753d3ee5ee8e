import TileFrame from '../../../components/tile/TileFrame';
import TileItemGrid from '../../../components/tile/TileItemGrid';
import TileSplit from '../../../components/tile/TileSplit';
import TileSummary from '../../../components/tile/TileSummary';
import useDevices from '../../../hooks/useDevices';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { isResponding } from '../../../utils/deviceStatus';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import useMembers from '../hooks/useMembers';
import { openSecuritySheet } from '../openSecuritySheet';
import { getSecurityState } from '../utils/securityState';

export default function SecurityTile({ tile }) {
    const snapshots = useDevices(tile.accessoryIds);
    const members = useMembers(snapshots);
    const title = useTileTitle(tile);
    const state = getSecurityState(snapshots);
    const { tint, ...appearance } = getStateAppearance(state, useTheme(), tile);
    // Unreachable members read "?", so TileFrame must not see them and show "No response" instead.
    const frameSnapshots = members.every((member) => member.isMissing)
        ? snapshots
        : snapshots.filter((snapshot) => isResponding(snapshot));

    return (
        <TileFrame
            title={title}
            stateText={`${state.text}, ${state.detail}`}
            snapshots={frameSnapshots}
            tint={tint}
            onPress={() => openSecuritySheet(tile.accessoryIds, title)}
        >
            <TileSplit renderAside={members.length > 1 && ((box) => <TileItemGrid items={members} box={box} />)}>
                <TileSummary {...appearance} value={state.text} title={title} detail={state.detail} />
            </TileSplit>
        </TileFrame>
    );
}
