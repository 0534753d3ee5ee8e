import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'scene',
    category: 'scene',
    icon: 'creation',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: z.object({}),
};
