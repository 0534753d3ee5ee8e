import { z } from 'zod';

export default {
    kind: 'calendar',
    category: 'calendar',
    icon: 'calendar-month',
    defaultSize: { w: 5, h: 2 },
    requiresHome: false,
    configSchema: z.object({}),
};
