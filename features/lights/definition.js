import { z } from 'zod';

import { getText } from '../../utils/i18n';
import { describeLights, LIGHT_TYPES, listMemberIds, summarizeLights } from './utils/lightState';

const DEVICE_ICONS = { switch: 'light-switch', outlet: 'power-plug', group: 'lightbulb-group' };

export default {
    kind: 'light',
    category: 'light',
    icon: 'lightbulb',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
    acceptsDevice: (device) => LIGHT_TYPES.includes(device.type) || listMemberIds(device).length > 0,
    getDeviceIcon: (device) => DEVICE_ICONS[device?.type] ?? 'lightbulb',
    describeState(snapshots) {
        const count = listMemberIds(snapshots[0].device).length;
        return count > 0 ? getText('lights.memberCount', { count }) : describeLights(summarizeLights(snapshots));
    },
};
