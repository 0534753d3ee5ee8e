import { z } from 'zod';

export default {
    kind: 'music',
    category: 'music',
    icon: 'music',
    defaultSize: { w: 3, h: 2 },
    requiresPremium: true,
    requiresHome: true,
    configSchema: z.object({}),
};
