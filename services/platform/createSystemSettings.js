import * as Linking from 'expo-linking';

export function createSystemSettings() {
    return { openAppSettings: () => Linking.openSettings() };
}
