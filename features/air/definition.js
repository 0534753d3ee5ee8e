import { z } from 'zod';

import { describeAir, POLLUTANT_NAMES } from './utils/airReadings';

export default {
    kind: 'air',
    category: 'air',
    icon: 'air-filter',
    defaultSize: { w: 2, h: 2 },
    requiresHome: true,
    configSchema: z.object({}),
    historyCharacteristics: ['airQuality', ...POLLUTANT_NAMES],
    acceptsDevice: (device) => device.type === 'airQuality',
    describeState: ([snapshot]) => describeAir(snapshot.values),
};
