import { temperatureConfigSchema } from './utils/temperatureConfig';
import { readThermometer } from './utils/thermometerReading';

export default {
    kind: 'thermometer',
    category: 'climate',
    icon: 'thermometer',
    defaultSize: { w: 1, h: 1 },
    freeLimit: 2,
    requiresHome: true,
    configSchema: temperatureConfigSchema,
    acceptsDevice: (device) => device.type === 'temperatureSensor',
    describeState: ([snapshot], { config, settings }) =>
        readThermometer(snapshot, config.unit ?? settings.tempUnit).text,
};
