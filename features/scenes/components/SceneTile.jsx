import TileFrame from '../../../components/tile/TileFrame';
import TileItemGrid from '../../../components/tile/TileItemGrid';
import TileSplit from '../../../components/tile/TileSplit';
import useDevice from '../../../hooks/useDevice';
import useDevices from '../../../hooks/useDevices';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getUnavailableTextKey } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import definition from '../definition';
import { pressScene } from '../pressScene';
import { describeTarget } from '../utils/describeTarget';
import { getSceneTargets, isSceneActive } from '../utils/sceneState';
import SceneSummary from './SceneSummary';

export default function SceneTile({ tile }) {
    const theme = useTheme();
    const unit = useTemperatureUnit();
    const snapshot = useDevice(tile.accessoryIds[0]);
    const targets = getSceneTargets(snapshot.device);
    const targetSnapshots = useDevices(Object.keys(targets)).filter(({ device }) => device);
    const title = useTileTitle(tile);
    const color = tile.colour ?? theme.accent;
    const isActive = isSceneActive(snapshot.device, targetSnapshots);
    const stateText = definition.describeState([snapshot, ...targetSnapshots]);

    function renderTargets(box) {
        const items = targetSnapshots.map((target) => {
            const { icon, text } = describeTarget(target.device, targets[target.id], unit);
            const unavailableTextKey = getUnavailableTextKey(target);
            const value = unavailableTextKey ? getText(unavailableTextKey) : text;
            return { icon, color: isActive ? color : undefined, title: target.device.name, value };
        });
        return <TileItemGrid items={items} box={box} />;
    }

    return (
        <TileFrame
            title={title}
            stateText={stateText}
            snapshots={[snapshot]}
            tint={isActive ? color : undefined}
            onPress={() => pressScene(snapshot)}
        >
            <TileSplit renderAside={targetSnapshots.length > 1 && renderTargets}>
                <SceneSummary
                    icon={tile.icon || definition.icon}
                    color={color}
                    isActive={isActive}
                    title={title}
                    stateText={stateText}
                />
            </TileSplit>
        </TileFrame>
    );
}
