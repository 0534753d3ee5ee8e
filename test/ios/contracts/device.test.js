import { createDeviceStandIn } from '../../../dev/standIns/createDeviceStandIn';
import { createDevice } from '../../../services/platform/createDevice';

jest.mock('expo-application', () => ({ getIosIdForVendorAsync: async () => '68753A44-4D6F-1226-9C60-0050E4C00067' }));
jest.mock('expo-device', () => ({ deviceName: 'iPad', modelName: 'iPad Air (5th generation)' }));

describe.each([
    ['the adapter', createDevice()],
    ['the stand-in', createDeviceStandIn({ query: new Map() })],
])('device: %s', (_, device) => {
    test('resolves to an id', async () => {
        await expect(device.getId()).resolves.toMatch(/\S/);
    });

    test('has a name', () => {
        expect(device.getName()).toMatch(/\S/);
    });
});
