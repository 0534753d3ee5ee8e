import { playLightHaptic } from '../../utils/haptics';
import { activateScene } from './activateScene';

export function pressScene(snapshot) {
    playLightHaptic();
    return activateScene(snapshot.id);
}
