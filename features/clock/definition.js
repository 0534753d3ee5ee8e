import { z } from 'zod';

export default {
    kind: 'clock',
    category: 'clock',
    icon: 'clock-outline',
    defaultSize: { w: 2, h: 1 },
    requiresHome: false,
    configSchema: z.object({}),
};
