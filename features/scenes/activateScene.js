import { runScene } from '../../stores/deviceStore';
import { findDevice } from '../../stores/homeStore';
import { requestAccess } from '../access/requestAccess';

/** Runs a scene once, after the PIN if it unlocks, opens or disarms. Resolves to whether it ran. */
export async function activateScene(sceneId) {
    const scene = findDevice(sceneId);
    if (scene?.type !== 'scene') {
        return false;
    }
    return requestAccess({ id: scene.id, actions: scene.actions, sendRequest: () => runScene(scene.id) });
}
