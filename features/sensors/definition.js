import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'sensor',
    category: 'sensor',
    icon: 'motion-sensor',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
};
