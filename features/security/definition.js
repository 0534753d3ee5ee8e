import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'security',
    category: 'security',
    icon: 'window-closed-variant',
    defaultSize: { w: 2, h: 1 },
    freeLimit: 4,
    combinesDevices: true,
    requiresHome: true,
    configSchema: z.object({}),
};
