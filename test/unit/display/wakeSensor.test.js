import { startSensorWake, useWakeSourceStore } from '../../../features/display/wakeSources';
import { updateSettings } from '../../../stores/configStore';
import { dimPanel, useDisplayStore } from '../../../stores/displayStore';
import { startTestHome } from '../../support/startTestHome';

const isDimmed = () => useDisplayStore.getState().isDimmed;

let testHome;
let stopSensorWake;

async function dimWithSensor(sensorId) {
    updateSettings({ wakeMotionAccessoryId: sensorId });
    await jest.advanceTimersByTimeAsync(0);
    dimPanel();
}

beforeEach(async () => {
    jest.useFakeTimers();
    updateSettings({ wakeMotionAccessoryId: null });
    testHome = await startTestHome();
    stopSensorWake = startSensorWake();
});

afterEach(() => {
    stopSensorWake();
    testHome.stop();
    jest.useRealTimers();
});

test.each([
    ['hall-motion', 'motionDetected'],
    ['office-occupancy', 'occupancyDetected'],
])('%s wakes the panel when %s becomes true', async (sensorId, characteristic) => {
    await dimWithSensor(sensorId);
    testHome.controls.setValue(sensorId, characteristic, 0);
    expect(isDimmed()).toBe(true);

    testHome.controls.setValue(sensorId, characteristic, 1);
    expect(isDimmed()).toBe(false);
});

test('a sensor that is no longer chosen does not wake the panel', async () => {
    await dimWithSensor('hall-motion');
    await dimWithSensor('porch-motion');
    testHome.controls.setValue('hall-motion', 'motionDetected', true);

    expect(isDimmed()).toBe(true);
});

test('a sensor that reconnects with an unchanged value does not wake the panel', async () => {
    await dimWithSensor('office-occupancy');
    testHome.controls.setUnreachable('office-occupancy');
    testHome.controls.setUnreachable('office-occupancy', false);
    await jest.advanceTimersByTimeAsync(0);

    expect(isDimmed()).toBe(true);
});

test('an unreachable sensor stops counting as a wake source', async () => {
    await dimWithSensor('hall-motion');
    expect(useWakeSourceStore.getState().isSensorWorking).toBe(true);

    testHome.controls.setUnreachable('hall-motion');
    expect(useWakeSourceStore.getState().isSensorWorking).toBe(false);
});
