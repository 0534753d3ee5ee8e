import { z } from 'zod';
import { BLIND_TYPES, listBlindMemberIds, readBlinds } from './utils/blindGroups';

import { describeBlind } from './utils/blindState';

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
    acceptsDevice: (device) => BLIND_TYPES.includes(device.type) || listBlindMemberIds(device).length > 0,
    describeState: (snapshots, { config }) => describeBlind(readBlinds(snapshots, config)),
};
