import { AppState, Dimensions } from 'react-native';
import { createStore } from 'zustand';

import { getFormFactor } from '../../hooks/useFormFactor';
import { useConfigStore } from '../../stores/configStore';
import { dimPanel, startIdleTimer, useDisplayStore, wakePanel } from '../../stores/displayStore';
import { closeTileSheet } from '../../stores/overlayStore';
import { startStoreEffect } from '../../stores/startStoreEffect';
import { subscribeToAppState } from '../../utils/appState';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { reportError } from '../../utils/errorReporting';
import { hasRunningJob, useTimelapseStore } from '../timelapse/timelapseStore';
import { createBrightnessController } from './createBrightnessController';
import { getDimTimeoutSec, shouldKeepAwake } from './utils/dimTimeout';
import { startCameraWake, startSensorWake } from './wakeSources';

function watchEnvironment(environmentStore) {
    const unsubscribeFromAppState = subscribeToAppState((state) => {
        const isAppActive = state === 'active';
        environmentStore.setState({ isAppActive });
        if (!isAppActive) {
            wakePanel();
        }
    });
    const dimensionsSubscription = Dimensions.addEventListener('change', (dimensions) => {
        environmentStore.setState({ formFactor: getFormFactor(dimensions.window) });
    });
    return combineStopFunctions([unsubscribeFromAppState, () => dimensionsSubscription.remove()]);
}

function startDimTimer(environmentStore) {
    return startStoreEffect(
        [useConfigStore, environmentStore],
        ({ settings }, { isAppActive, formFactor }) => (isAppActive ? getDimTimeoutSec(settings, formFactor) : 0),
        (timeoutSec) =>
            timeoutSec > 0 ? startIdleTimer(timeoutSec * 1000, dimPanel, { restartsOnWake: true }) : undefined,
    );
}

function startBrightnessSync(environmentStore, display) {
    const { updateBrightness } = createBrightnessController(display);
    return startStoreEffect(
        [useDisplayStore, environmentStore],
        ({ isDimmed }, { isAppActive }) => ({ isDimmed, isAppActive }),
        (state) => {
            updateBrightness(state);
        },
    );
}

function startScreenSync(environmentStore, display) {
    return startStoreEffect(
        [useConfigStore, environmentStore, useTimelapseStore],
        ({ settings }, { formFactor }, timelapseState) => ({
            formFactor,
            // Auto-Lock suspends the app, which would end a time-lapse.
            keepsAwake: shouldKeepAwake(settings, formFactor) || hasRunningJob(timelapseState),
        }),
        ({ formFactor, keepsAwake }) => {
            display.setKeepAwake(keepsAwake).catch(reportError);
            display.lockOrientation(formFactor === 'tablet' ? 'landscape' : 'portrait').catch(reportError);
        },
    );
}

/** Runs dimming, waking, keep-awake and the orientation lock. Returns a stop function. */
export function startDisplay({ display, presence }) {
    const environmentStore = createStore(() => ({
        isAppActive: AppState.currentState !== 'background',
        formFactor: getFormFactor(Dimensions.get('window')),
    }));
    return combineStopFunctions([
        watchEnvironment(environmentStore),
        startDimTimer(environmentStore),
        startBrightnessSync(environmentStore, display),
        startScreenSync(environmentStore, display),
        startCameraWake(presence),
        startSensorWake(),
        // A sheet that was left open would hide the dashboard from everyone who passes.
        useDisplayStore.subscribe(({ isDimmed }) => {
            if (isDimmed) {
                closeTileSheet();
            }
        }),
    ]);
}
