import { z } from 'zod';

export default {
    kind: 'weather',
    category: 'weather',
    icon: 'weather-partly-cloudy',
    defaultSize: { w: 3, h: 2 },
    requiresHome: false,
    configSchema: z.object({}),
};
