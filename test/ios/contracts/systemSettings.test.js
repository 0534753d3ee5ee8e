import { Linking } from 'react-native';

import { createSystemSettingsStandIn } from '../../../dev/standIns/createSystemSettingsStandIn';
import { createSystemSettings } from '../../../services/platform/createSystemSettings';

jest.useFakeTimers();

function createAdapter() {
    return { ...createSystemSettings(), controls: { getOpenCount: () => Linking.openSettings.mock.calls.length } };
}

test.each([
    ['the adapter', createAdapter],
    ['the stand-in', createSystemSettingsStandIn],
])("systemSettings: %s opens the app's settings once", async (_, createService) => {
    const systemSettings = createService();
    await systemSettings.openAppSettings();
    expect(systemSettings.controls.getOpenCount()).toBe(1);
});
