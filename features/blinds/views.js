import { findTileConfig } from '../../stores/findTileConfig';
import BlindSettingsRows from './components/BlindSettingsRows';
import BlindTile from './components/BlindTile';
import definition from './definition';
import { openBlindPanel } from './openBlindPanel';
import { readBlind } from './utils/blindState';

export default {
    Tile: BlindTile,
    SettingsRows: BlindSettingsRows,
    pressDevice: ({ id, device }) =>
        openBlindPanel({ id, title: device.name, config: findTileConfig(definition, device) }),
    getPinAppearance(snapshot, theme) {
        const { position, isBlocked } = readBlind(snapshot, findTileConfig(definition, snapshot.device));
        if (isBlocked) {
            return { icon: 'alert', color: theme.tones.red, isActive: true };
        }
        const icon = position?.percent === 0 ? 'blinds-horizontal-closed' : definition.icon;
        return { icon, color: theme.tones.blue, isActive: position?.percent > 0 };
    },
};
