import TileFrame from '../../../components/TileFrame';
import TileSplit from '../../../components/TileSplit';
import TileSummary from '../../../components/TileSummary';
import { useDevice } from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getStateAppearance } from '../../access/stateAppearance';
import { getAlarmState, listAlarmModes } from '../alarmState';
import { openAlarmPanel } from '../openAlarmPanel';
import AlarmModes from './AlarmModes';

export default function AlarmTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile, snapshot.device);
    const state = getAlarmState(snapshot);
    const { tint, ...appearance } = getStateAppearance(state, useTheme(), tile);
    const hasModes = listAlarmModes(snapshot.device).length > 0;

    return (
        <TileFrame
            title={title}
            stateText={state.text}
            snapshots={[snapshot]}
            tint={tint}
            hasControls
            onPress={() => openAlarmPanel(snapshot.id, tile)}
        >
            <TileSplit renderAside={hasModes && ((box) => <AlarmModes snapshot={snapshot} tile={tile} box={box} />)}>
                <TileSummary {...appearance} value={state.text} title={title} />
            </TileSplit>
        </TileFrame>
    );
}
