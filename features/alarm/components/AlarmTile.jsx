import TileFrame from '../../../components/tile/TileFrame';
import TileSplit from '../../../components/tile/TileSplit';
import TileSummary from '../../../components/tile/TileSummary';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getStateAppearance } from '../../access/utils/stateAppearance';
import { openAlarmPanel } from '../openAlarmPanel';
import { getAlarmState, listAlarmModes } from '../utils/alarmState';
import AlarmModes from './AlarmModes';

export default function AlarmTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile);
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
