import * as Haptics from 'expo-haptics';

import { reportError } from './errorReporting';

export function playLightHaptic() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(reportError);
}

export function playMediumHaptic() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(reportError);
}

export function playSuccessHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportError);
}
