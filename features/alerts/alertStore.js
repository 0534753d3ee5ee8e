import { create } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { getSnapshot, watchDevice } from '../../stores/deviceStore';
import { useHomeStore } from '../../stores/homeStore';
import { startStoreEffect } from '../../stores/startStoreEffect';
import { combineStopFunctions } from '../../utils/combineStopFunctions';
import { listAlerts, listMonitoredDevices } from './utils/hazards';

/** Every hazard that is tripped now. A dismissed alert stays here until it clears, so that it is not raised again. */
export const useAlertStore = create(() => ({ alerts: [] }));

export function selectShownAlerts({ alerts }) {
    return alerts.filter((alert) => !alert.isDismissed);
}

export function dismissAlerts() {
    useAlertStore.setState(({ alerts }) => ({ alerts: alerts.map((alert) => ({ ...alert, isDismissed: true })) }));
}

function watchDevices(deviceIds) {
    const snapshotsById = new Map();

    function updateAlerts(changedSnapshots) {
        changedSnapshots.forEach((snapshot) => snapshotsById.set(snapshot.id, snapshot));
        const previousAlerts = useAlertStore.getState().alerts;
        const alerts = listAlerts([...snapshotsById.values()], previousAlerts, Date.now());
        if (!shallow(alerts, previousAlerts)) {
            useAlertStore.setState({ alerts });
        }
    }

    const unsubscribeFunctions = deviceIds.map((deviceId) =>
        watchDevice(deviceId, (snapshot) => updateAlerts([snapshot])),
    );
    updateAlerts(deviceIds.map(getSnapshot));
    return combineStopFunctions(unsubscribeFunctions);
}

/** Keeps the store in step with every hazard sensor of the home, with or without a tile. Returns a stop function. */
export function startHazardMonitor() {
    return startStoreEffect(
        [useHomeStore],
        ({ devices }) => listMonitoredDevices(devices).map((device) => device.id),
        watchDevices,
    );
}
