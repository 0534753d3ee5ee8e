import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'lock',
    category: 'lock',
    icon: 'lock',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
};
