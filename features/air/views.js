import { openHistoryPanel } from '../history/openHistoryPanel';
import { getAirHeadline, listAirQuantities } from './airReadings';
import AirTile from './components/AirTile';
import definition from './definition';

export default {
    Tile: AirTile,
    pressDevice: ({ id, device }) =>
        openHistoryPanel({ id, title: device.name, quantities: listAirQuantities(device) }),
    getPinAppearance({ values }, theme) {
        const { toneName, isUnknown } = getAirHeadline(values);
        return { icon: definition.icon, color: theme.tones[toneName], isActive: !isUnknown };
    },
};
