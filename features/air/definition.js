import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'air',
    category: 'air',
    icon: 'air-filter',
    defaultSize: { w: 2, h: 2 },
    requiresHome: true,
    configSchema: z.object({}),
};
