import { openHistoryPanel } from '../history/openHistoryPanel';
import AirTile from './components/AirTile';
import definition from './definition';
import { getAirHeadline, listAirQuantities } from './utils/airReadings';

export default {
    Tile: AirTile,
    pressDevice: ({ id, device }) =>
        openHistoryPanel({ id, title: device.name, quantities: listAirQuantities(device) }),
    getPinAppearance({ values }, theme) {
        const { toneName, isUnknown } = getAirHeadline(values);
        return { icon: definition.icon, color: theme.tones[toneName], isActive: !isUnknown };
    },
};
