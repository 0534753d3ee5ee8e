import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'light',
    category: 'light',
    icon: 'lightbulb',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
};
