import { holdPanelAwake } from '../../stores/displayStore';
import { closeOverlay, openOverlay } from '../../stores/overlayStore';
import { startStoreEffect } from '../../stores/startStoreEffect';
import { selectShownAlerts, startHazardMonitor, useAlertStore } from './alertStore';
import AlertScreen from './components/AlertScreen';

function showAlertScreen() {
    const releaseHold = holdPanelAwake();
    openOverlay(AlertScreen, {}, { layer: 'alert' }).then(releaseHold);
    return () => closeOverlay(AlertScreen);
}

/** Wakes the panel and covers it while any alert is neither cleared nor dismissed. Returns a stop function. */
export function startAlerts() {
    const stopFunctions = [
        startHazardMonitor(),
        startStoreEffect(
            [useAlertStore],
            (state) => selectShownAlerts(state).length > 0,
            (hasAlerts) => (hasAlerts ? showAlertScreen() : undefined),
        ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
}
