import pLimit from 'p-limit';

import { useConfigStore } from '../../stores/configStore';
import { refreshWatchedDevices } from '../../stores/deviceStore';
import { INITIAL_HOME_STATE, updateHomeState, useHomeStore } from '../../stores/homeStore';
import { reportError } from '../../utils/errorReporting';

const RELOAD_DELAY_MS = 10_000;

function chooseHome(homes) {
    const { settings, references } = useConfigStore.getState();
    // A restored configuration holds another device's home id, but its references hold the home's name.
    const referencedNames = new Set(Object.values(references).map((reference) => reference.homeName));
    return (
        homes.find((home) => home.id === settings.homeId) ??
        homes.find((home) => referencedNames.has(home.name)) ??
        homes[0]
    );
}

/** Loads the chosen home of the HomeSystem `home` into the home store, one load at a time. */
export function createHomeLoader(home) {
    const enqueueLoad = pLimit(1);
    let queuedLoad = null;
    let reloadTimer = null;
    let isStopped = false;

    function scheduleReload() {
        reloadTimer ??= setTimeout(() => {
            reloadTimer = null;
            enqueueLoad(runLoad, { isRetry: true });
        }, RELOAD_DELAY_MS);
    }

    function cancelReload() {
        clearTimeout(reloadTimer);
        reloadTimer = null;
    }

    /** Resolves to the next state of the home store, or to null if the current state must be kept for now. */
    async function fetchHomeState({ isRetry }) {
        const { isAuthorized, homes } = await home.listHomes();
        if (!isAuthorized) {
            return { ...INITIAL_HOME_STATE, status: 'denied' };
        }

        // HomeKit's list can lack a home briefly after the app wakes.
        const { homeId } = useHomeStore.getState();
        if (homeId && !isRetry && !homes.some(({ id }) => id === homeId)) {
            return null;
        }
        if (homes.length === 0) {
            return { ...INITIAL_HOME_STATE, status: 'noHome' };
        }

        const { id, name } = chooseHome(homes);
        return { status: 'ready', homes, homeId: id, homeName: name, devices: await home.listAccessories(id) };
    }

    async function runLoad(options) {
        const state = await fetchHomeState(options).catch((error) => {
            reportError(error);
            return null;
        });
        if (isStopped) {
            return;
        }
        if (!state) {
            scheduleReload();
            return;
        }
        cancelReload();
        if (state.status === 'ready') {
            refreshWatchedDevices();
        } else {
            home.unloadHome();
        }
        updateHomeState(state);
    }

    return {
        /** Loads the home and reads every watched device again. Calls made during a load share one further load. */
        loadHome() {
            queuedLoad ??= enqueueLoad(() => {
                queuedLoad = null;
                return runLoad({ isRetry: false });
            });
            return queuedLoad;
        },

        hasHomeChoiceChanged() {
            const { status, homes, homeId } = useHomeStore.getState();
            return status === 'ready' && chooseHome(homes).id !== homeId;
        },

        stopLoading() {
            isStopped = true;
            cancelReload();
        },
    };
}
