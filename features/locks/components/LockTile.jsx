import TileFrame from '../../../components/TileFrame';
import TileSplit from '../../../components/TileSplit';
import TileSummary from '../../../components/TileSummary';
import { useDevice } from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getStateAppearance } from '../../access/stateAppearance';
import useLockState from '../useLockState';
import { openLockMenu } from '../openLockMenu';
import LockDetails from './LockDetails';

export default function LockTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile, snapshot.device);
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
