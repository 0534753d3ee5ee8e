import { z } from 'zod';

// SCAFFOLD
export default {
    kind: 'floorPlan',
    category: 'floorPlan',
    icon: 'floor-plan',
    defaultSize: { w: 4, h: 3 },
    requiresPremium: true,
    requiresHome: true,
    configSchema: z.object({}),
};
