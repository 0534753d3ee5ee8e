import { useConfigStore } from '../../stores/configStore';
import { connectDeviceStore, discardQueuedWrites } from '../../stores/deviceStore';
import { INITIAL_HOME_STATE, setAccessRequestHandler, updateHomeState, useHomeStore } from '../../stores/homeStore';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { createHomeLoader } from './createHomeLoader';
import { startReferenceSync } from './startReferenceSync';

/** Connects the stores to `home` until the returned function is called. `appState` is React Native's AppState. */
export function connectHome({ home, network, appState }) {
    const loader = createHomeLoader(home);

    function reloadHome() {
        // The first load raises the permission prompt, so it waits for requestHomeAccess.
        if (useHomeStore.getState().status !== 'notRequested') {
            loader.loadHome();
        }
    }

    function handleAccessRequest() {
        if (useHomeStore.getState().status === 'notRequested') {
            updateHomeState({ status: 'loading' });
        }
        return loader.loadHome();
    }

    function handleAppStateChange(state) {
        if (state === 'active') {
            reloadHome();
        }
        if (state === 'background') {
            discardQueuedWrites();
        }
    }

    function handleConfigChange() {
        if (loader.hasHomeChoiceChanged()) {
            reloadHome();
        }
    }

    updateHomeState({ ...INITIAL_HOME_STATE, status: home.hasRequestedAccess() ? 'loading' : 'notRequested' });
    setAccessRequestHandler(handleAccessRequest);
    const appStateSubscription = appState.addEventListener('change', handleAppStateChange);
    const stopFunctions = [
        loader.stopLoading,
        startReferenceSync(),
        connectDeviceStore(home),
        useConfigStore.subscribe(handleConfigChange),
        home.onHomesChange(reloadHome),
        home.onHubChange(reloadHome),
        network.onReconnect(reloadHome),
        () => appStateSubscription.remove(),
        home.unloadHome,
    ];
    reloadHome();
    return combineStopFunctions(stopFunctions);
}
