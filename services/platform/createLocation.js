import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import pTimeout from 'p-timeout';

const POSITION_TIMEOUT_MS = 20_000;

export function createLocation() {
    return {
        /** Resolves to the approximate `{ latitude, longitude }`, or to null if access is denied. Rejects without a fix. */
        async requestCoordinates() {
            const { granted } = await requestForegroundPermissionsAsync();
            if (!granted) {
                return null;
            }
            const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Lowest }), {
                milliseconds: POSITION_TIMEOUT_MS,
            });
            return { latitude: coords.latitude, longitude: coords.longitude };
        },
    };
}
