import * as Linking from 'expo-linking';

import { reportError } from '../../utils/errorReporting';

export function createSystemSettings() {
    return { openAppSettings: () => Linking.openSettings().catch(reportError) };
}
