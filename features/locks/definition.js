import { z } from 'zod';

import { getLockState, isGate } from './utils/lockState';

export default {
    kind: 'lock',
    category: 'lock',
    icon: 'lock',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({ latchAccessoryId: z.string().min(1).nullable().default(null) }),
    acceptsDevice: (device) => device.type === 'lock' || isGate(device),
    getDeviceIcon: (device) => (isGate(device) ? 'garage-variant' : 'lock'),
    describeState: ([snapshot]) => getLockState(snapshot).text,
};
