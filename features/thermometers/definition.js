import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'thermometer',
    category: 'climate',
    icon: 'thermometer',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: z.object({}),
};
