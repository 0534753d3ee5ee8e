import { z } from 'zod';

import { readSensor, SENSOR_TYPES } from './utils/sensorReading';

export default {
    kind: 'sensor',
    category: 'sensor',
    icon: 'motion-sensor',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 4,
    requiresHome: true,
    configSchema: z.object({}),
    acceptsDevice: (device) => device.type in SENSOR_TYPES,
    getDeviceIcon: (device) => SENSOR_TYPES[device?.type]?.icon ?? 'motion-sensor',
    describeState: ([snapshot]) => readSensor(snapshot).text,
};
