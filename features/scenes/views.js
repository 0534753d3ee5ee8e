import SceneTile from './components/SceneTile';
import definition from './definition';
import { pressScene } from './pressScene';
import { isSceneActive } from './utils/sceneState';

function getPinAppearance({ device }, theme, targetSnapshots) {
    return { icon: definition.icon, color: theme.accent, isActive: isSceneActive(device, targetSnapshots) };
}

export default { Tile: SceneTile, pressDevice: pressScene, getPinAppearance };
