import { router } from 'expo-router';

/** Goes to the previous screen, or to the dashboard when a link opened the current screen directly. */
export function navigateBack() {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}
