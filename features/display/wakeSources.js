import { create } from 'zustand';

import { useConfigStore } from '../../stores/configStore';
import { getSnapshot, watchDevice } from '../../stores/deviceStore';
import { useDisplayStore, wakePanel } from '../../stores/displayStore';
import { startStoreEffect } from '../../stores/startStoreEffect';

export const WAKE_SENSOR_TYPES = ['motionSensor', 'occupancySensor'];

/** Which wake sources other than touch are working. While none is, a tap wakes the panel whatever the settings. */
export const useWakeSourceStore = create(() => ({ isCameraWorking: false, isSensorWorking: false }));

function watchCamera(presence) {
    const stopWatching = presence.watchMotion({
        onReady: () => useWakeSourceStore.setState({ isCameraWorking: true }),
        onMotion: wakePanel,
    });
    return () => {
        stopWatching();
        useWakeSourceStore.setState({ isCameraWorking: false });
    };
}

function watchSensor(sensorId) {
    let wasDetected = false;

    function handleSnapshot({ status, values }) {
        const isDetected = values.motionDetected ?? values.occupancyDetected;
        useWakeSourceStore.setState({ isSensorWorking: status === 'ready' && isDetected !== undefined });
        if (isDetected && !wasDetected) {
            wakePanel();
        }
        wasDetected = isDetected ?? wasDetected;
    }

    const stopWatching = watchDevice(sensorId, handleSnapshot);
    handleSnapshot(getSnapshot(sensorId));
    return () => {
        stopWatching();
        useWakeSourceStore.setState({ isSensorWorking: false });
    };
}

/** Wakes the panel on motion at the front camera, which runs only while the panel is dim. Returns a stop function. */
export function startCameraWake(presence) {
    return startStoreEffect(
        [useConfigStore, useDisplayStore],
        (config, { isDimmed }) => config.settings.wakeCamera && isDimmed,
        (isEnabled) => (isEnabled ? watchCamera(presence) : undefined),
    );
}

/** Wakes the panel when the chosen sensor starts to detect motion or occupancy. Returns a stop function. */
export function startSensorWake() {
    return startStoreEffect(
        [useConfigStore],
        (config) => config.settings.wakeMotionAccessoryId,
        (sensorId) => (sensorId ? watchSensor(sensorId) : undefined),
    );
}
