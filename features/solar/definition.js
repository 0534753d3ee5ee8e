import { z } from 'zod';

import { describeSolar, SOLAR_ROLES, SOLAR_UNITS } from './utils/solarValue';

export default {
    kind: 'solar',
    category: 'solar',
    icon: 'solar-power-variant',
    defaultSize: { w: 2, h: 1 },
    requiresHome: true,
    configSchema: z.object({
        unit: z.enum(SOLAR_UNITS).default('W'),
        role: z.enum(Object.keys(SOLAR_ROLES)).default('production'),
        scale: z.number().default(1),
    }),
    historyCharacteristics: ['lightLevel'],
    // Inverter plug-ins also put the light level on other services, such as a bulb.
    acceptsDevice: (device) => 'lightLevel' in device.characteristics,
    describeState: ([snapshot], { config }) => describeSolar(snapshot.values, config),
};
