import { findTileConfig } from '../../stores/findTileConfig';
import BlindSettingsRows from './components/BlindSettingsRows';
import BlindTile from './components/BlindTile';
import definition from './definition';
import { openBlindPanel } from './openBlindPanel';
import { BLIND_TYPES, readBlinds } from './utils/blindGroups';

export default {
    Tile: BlindTile,
    SettingsRows: BlindSettingsRows,
    pressDevice: ({ id, device }) =>
        openBlindPanel({ id, title: device.name, config: findTileConfig(definition, device) }),
    getPinAppearance(snapshot, theme, memberSnapshots = []) {
        const members = memberSnapshots.filter(({ device }) => BLIND_TYPES.includes(device?.type));
        const snapshots = members.length > 0 ? members : [snapshot];
        const { position, isBlocked } = readBlinds(snapshots, findTileConfig(definition, snapshot.device));
        if (isBlocked) {
            return { icon: 'alert', color: theme.tones.red, isActive: true };
        }
        const icon = position?.percent === 0 ? 'blinds-horizontal-closed' : definition.icon;
        return { icon, color: theme.tones.blue, isActive: position?.percent > 0 };
    },
};
