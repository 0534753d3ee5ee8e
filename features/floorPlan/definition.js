import { z } from 'zod';

export default {
    kind: 'floorPlan',
    category: 'floorPlan',
    icon: 'floor-plan',
    defaultSize: { w: 4, h: 3 },
    requiresPremium: true,
    requiresHome: true,
    configSchema: z.object({ floorPlanId: z.string().min(1).nullable().default(null) }),
};
