import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'blind',
    category: 'blind',
    icon: 'blinds-horizontal',
    defaultSize: { w: 1, h: 2 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
};
