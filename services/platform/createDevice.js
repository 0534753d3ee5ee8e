import { getIosIdForVendorAsync } from 'expo-application';
import { deviceName, modelName } from 'expo-device';

/** The iPad or iPhone that the app runs on. Its id never leaves it. */
export function createDevice() {
    return {
        getId: () => getIosIdForVendorAsync(),
        // Since iOS 16, `deviceName` is just "iPad" or "iPhone", so the model tells devices apart better.
        getName: () => modelName ?? deviceName,
    };
}
