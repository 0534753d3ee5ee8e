import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'thermostat',
    category: 'climate',
    icon: 'thermostat',
    defaultSize: { w: 2, h: 2 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: z.object({}),
};
