import { playLightHaptic } from '../../utils/haptics';
import LightTile from './components/LightTile';
import definition from './definition';
import { toggleLight } from './lightActions';
import { getLightsColor } from './utils/lampColor';
import { summarizeLights } from './utils/lightState';

export default {
    Tile: LightTile,
    pressDevice({ id }) {
        playLightHaptic();
        toggleLight(id);
    },
    getPinAppearance(snapshot, theme, memberSnapshots = []) {
        const snapshots = memberSnapshots.length > 0 ? memberSnapshots : [snapshot];
        const { isOn } = summarizeLights(snapshots);
        const color = getLightsColor(snapshots, theme);
        return {
            icon: definition.getDeviceIcon(snapshot.device),
            color,
            isActive: isOn,
            glowColor: isOn ? color : undefined,
        };
    },
};
