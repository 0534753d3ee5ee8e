import { holdPanelAwake } from '../../stores/displayStore';
import { closeOverlay, openOverlay } from '../../stores/overlayStore';
import { startStoreEffect } from '../../stores/startStoreEffect';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { selectShownAlerts, startHazardMonitor, useAlertStore } from './alertStore';
import AlertScreen from './components/AlertScreen';

function updateAlertScreen(shownAlerts) {
    if (shownAlerts.length === 0) {
        closeOverlay(AlertScreen);
        return;
    }
    const releaseHold = holdPanelAwake();
    openOverlay(AlertScreen, {}, { layer: 'alert' }).then(releaseHold);
}

/** Wakes the panel and covers it while any alert is neither cleared nor dismissed. Returns a stop function. */
export function startAlerts() {
    return combineStopFunctions([
        startHazardMonitor(),
        startStoreEffect([useAlertStore], selectShownAlerts, updateAlertScreen),
    ]);
}
