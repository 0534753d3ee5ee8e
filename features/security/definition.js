import { z } from 'zod';

import { canBeMember, getMemberIcon, getSecurityState } from './utils/securityState';

export default {
    kind: 'security',
    category: 'security',
    icon: 'window-closed-variant',
    defaultSize: { w: 2, h: 1 },
    freeLimit: 4,
    combinesDevices: true,
    requiresHome: true,
    configSchema: z.object({}),
    acceptsDevice: canBeMember,
    getDeviceIcon: getMemberIcon,
    describeState: (snapshots) => getSecurityState(snapshots).text,
};
