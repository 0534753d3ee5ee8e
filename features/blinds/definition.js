import { z } from 'zod';

import { describeBlind, readBlind } from './utils/blindState';

export default {
    kind: 'blind',
    category: 'blind',
    icon: 'blinds-horizontal',
    defaultSize: { w: 1, h: 2 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({
        isPositionInverted: z.boolean().default(false),
        isTiltInverted: z.boolean().default(false),
    }),
    acceptsDevice: (device) => device.type === 'windowCovering' || device.type === 'slats',
    describeState: ([snapshot], { config }) => describeBlind(readBlind(snapshot, config)),
};
