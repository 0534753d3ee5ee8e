import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'camera',
    category: 'camera',
    icon: 'cctv',
    defaultSize: { w: 3, h: 2 },
    freeLimit: 2,
    requiresHome: false,
    configSchema: z.object({}),
};
