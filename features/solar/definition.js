import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'solar',
    category: 'solar',
    icon: 'solar-power-variant',
    defaultSize: { w: 2, h: 1 },
    requiresHome: true,
    configSchema: z.object({}),
};
