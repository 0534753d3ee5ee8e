import { z } from 'zod';

import { getText } from '../../utils/i18n';
import { getSceneTargets, isSceneActive } from './utils/sceneState';

/** The snapshot of the scene may be followed by those of the devices that it sets. */
function describeState([{ device: scene }, ...snapshots]) {
    if (isSceneActive(scene, snapshots)) {
        return getText('scenes.active');
    }
    const count = Object.keys(getSceneTargets(scene)).length;
    return count === 0 ? getText('kinds.scene') : getText('scenes.deviceCount', { count });
}

export default {
    kind: 'scene',
    category: 'scene',
    icon: 'creation',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: z.object({}),
    acceptsDevice: (device) => device.type === 'scene',
    describeState,
};
