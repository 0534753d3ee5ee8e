import TileFrame from '../../../components/tile/TileFrame';
import TileSplit from '../../../components/tile/TileSplit';
import TileSummary from '../../../components/tile/TileSummary';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import useLockState from '../hooks/useLockState';
import { openLockMenu } from '../openLockMenu';
import LockDetails from './LockDetails';

export default function LockTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile);
    const state = useLockState(snapshot);
    const { tint, ...appearance } = getStateAppearance(state, useTheme(), tile);

    return (
        <TileFrame
            title={title}
            stateText={state.text}
            snapshots={[snapshot]}
            tint={tint}
            onPress={() => openLockMenu(snapshot.id, tile)}
        >
            <TileSplit renderAside={(box) => <LockDetails snapshot={snapshot} color={appearance.color} box={box} />}>
                <TileSummary {...appearance} value={state.text} title={title} detail={snapshot.device?.roomName} />
            </TileSplit>
        </TileFrame>
    );
}
