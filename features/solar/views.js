import { findTileConfig } from '../../stores/findTileConfig';
import { openHistoryPanel } from '../history/openHistoryPanel';
import SolarSettingsRows from './components/SolarSettingsRows';
import SolarTile from './components/SolarTile';
import definition from './definition';
import { getSolarAppearance, getSolarQuantity } from './utils/solarValue';

export default {
    Tile: SolarTile,
    SettingsRows: SolarSettingsRows,
    pressDevice({ id, device }) {
        const quantity = getSolarQuantity(findTileConfig(definition, device));
        return openHistoryPanel({ id, title: device.name, quantities: [quantity] });
    },
    getPinAppearance: ({ device, values }, theme) =>
        getSolarAppearance(values, findTileConfig(definition, device), theme),
};
