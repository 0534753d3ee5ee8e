import pTimeout from 'p-timeout';
import { AppState } from 'react-native';

import { useHomeStore } from '../../stores/homeStore';
import { useInstallStore } from '../../stores/installStore';
import { usePageStore } from '../../stores/pageStore';
import { subscribeToForeground } from '../../utils/appState';
import { ShortcutRefusal } from './ShortcutRefusal';

// A shortcut can launch the app, and then arrives before the screens and the home have loaded.

export const LAUNCH_TIMEOUT_MS = 10_000;

/** Resolves once `isSatisfied()` holds, checking at each event of `subscribe`. Refuses with `reason` on timeout. */
async function waitUntil(subscribe, isSatisfied, reason) {
    if (isSatisfied()) {
        return;
    }
    let unsubscribe;
    const satisfied = new Promise((resolve) => {
        unsubscribe = subscribe(() => isSatisfied() && resolve());
    });
    const options = { milliseconds: LAUNCH_TIMEOUT_MS, message: new ShortcutRefusal(reason) };
    await pTimeout(satisfied, options).finally(unsubscribe);
}

/** Waits until the dashboard is mounted and the app is active. Becoming active would otherwise undo a dim. */
export async function waitForDashboard() {
    if (!useInstallStore.getState().isFirstRunDone) {
        throw new ShortcutRefusal('notReady');
    }
    await waitUntil(usePageStore.subscribe, () => usePageStore.getState().pageCount > 0, 'notReady');
    await waitUntil(subscribeToForeground, () => AppState.currentState === 'active', 'notReady');
}

export function waitForHome() {
    return waitUntil(useHomeStore.subscribe, () => useHomeStore.getState().status !== 'loading', 'homeUnavailable');
}
