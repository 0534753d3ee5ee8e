import { temperatureConfigSchema } from '../thermometers/utils/temperatureConfig';
import { describeClimate } from './utils/climateText';

export default {
    kind: 'thermostat',
    category: 'climate',
    icon: 'thermostat',
    defaultSize: { w: 2, h: 2 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: temperatureConfigSchema,
    acceptsDevice: (device) => device.type === 'thermostat' || device.type === 'heaterCooler',
    getDeviceIcon: (device) => (device?.type === 'heaterCooler' ? 'air-conditioner' : 'thermostat'),
    describeState: ([snapshot], { config, settings }) => describeClimate(snapshot, config.unit ?? settings.tempUnit),
};
