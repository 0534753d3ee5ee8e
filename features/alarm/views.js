import { getStateAppearance } from '../access/utils/stateAppearance';
import AlarmTile from './components/AlarmTile';
import { openAlarmPanel } from './openAlarmPanel';
import { getAlarmState } from './utils/alarmState';

export default {
    Tile: AlarmTile,
    pressDevice: (snapshot) => openAlarmPanel(snapshot.id),
    getPinAppearance: (snapshot, theme) => getStateAppearance(getAlarmState(snapshot), theme),
};
