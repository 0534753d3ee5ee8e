import { z } from 'zod';

import { getText } from '../../utils/i18n';

/** A camera tile shows the RtspCamera `config.cameraId`, or else the home camera in `accessoryIds`. */
export default {
    kind: 'camera',
    category: 'camera',
    icon: 'cctv',
    defaultSize: { w: 3, h: 2 },
    freeLimit: 2,
    requiresHome: false,
    configSchema: z.object({ cameraId: z.string().nullable().default(null) }),
    acceptsDevice: (device) => device.type === 'camera',
    describeState: () => getText('camera.snapshot'),
};
