import { z } from 'zod';

import { getAlarmState } from './utils/alarmState';

export default {
    kind: 'alarm',
    category: 'alarm',
    icon: 'shield-home',
    defaultSize: { w: 2, h: 1 },
    requiresHome: true,
    configSchema: z.object({}),
    acceptsDevice: (device) => device.type === 'securitySystem',
    describeState: ([snapshot]) => getAlarmState(snapshot).text,
};
