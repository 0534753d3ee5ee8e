import { AppState } from 'react-native';

import { useHomeStore } from '../../stores/homeStore';
import { useInstallStore } from '../../stores/installStore';
import { usePageStore } from '../../stores/pageStore';
import { subscribeToForeground } from '../../utils/appState';
import { waitUntil } from '../../utils/waitUntil';
import { ShortcutRefusal } from './ShortcutRefusal';

// A shortcut can launch the app, and then arrives before the screens and the home have loaded.

const LAUNCH_TIMEOUT_MS = 10_000;

/** Resolves once `isSatisfied()` holds, checking at each event of `subscribe`. Refuses with `reason` on timeout. */
async function waitOrRefuse(subscribe, isSatisfied, reason) {
    if (!(await waitUntil(isSatisfied, { subscribe, timeoutMs: LAUNCH_TIMEOUT_MS }))) {
        throw new ShortcutRefusal(reason);
    }
}

/** Waits until the dashboard is mounted and the app is active. Becoming active would otherwise undo a dim. */
export async function waitForDashboard() {
    if (!useInstallStore.getState().isFirstRunDone) {
        throw new ShortcutRefusal('notReady');
    }
    await waitOrRefuse(usePageStore.subscribe, () => usePageStore.getState().pageCount > 0, 'notReady');
    await waitOrRefuse(subscribeToForeground, () => AppState.currentState === 'active', 'notReady');
}

export function waitForHome() {
    return waitOrRefuse(useHomeStore.subscribe, () => useHomeStore.getState().status !== 'loading', 'homeUnavailable');
}
