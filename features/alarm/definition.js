import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'alarm',
    category: 'alarm',
    icon: 'shield-home',
    defaultSize: { w: 2, h: 1 },
    requiresHome: true,
    configSchema: z.object({}),
};
