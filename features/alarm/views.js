import { getStateAppearance } from '../access/stateAppearance';
import { getAlarmState } from './alarmState';
import AlarmTile from './components/AlarmTile';
import { openAlarmPanel } from './openAlarmPanel';

export default {
    Tile: AlarmTile,
    pressDevice: (snapshot) => openAlarmPanel(snapshot.id),
    getPinAppearance: (snapshot, theme) => getStateAppearance(getAlarmState(snapshot), theme),
};
