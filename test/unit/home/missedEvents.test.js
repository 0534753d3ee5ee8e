import { buildHome, buildSimpleAccessory } from '../../../dev/standIns/home/rawHomeBuilders';
import { getSnapshot, watchDevice } from '../../../stores/deviceStore';
import { advanceTime } from '../../support/advanceTime';
import { startTestHome } from '../../support/startTestHome';

const SENSOR = 'smoke';

let testHome;
let unwatchSensor;

async function startHomeWithSensor(characteristicFields) {
    const characteristics = { smokeDetected: { value: 0, ...characteristicFields } };
    const accessories = [buildSimpleAccessory(SENSOR, 'smokeSensor', 'Smoke Alarm', 'Attic', characteristics)];
    testHome = await startTestHome({ homes: [buildHome({ accessories })] });
}

async function tripWatchedSensor() {
    unwatchSensor = watchDevice(SENSOR, () => {});
    await advanceTime(5000);
    testHome.controls.setValue(SENSOR, 'smokeDetected', 1);
}

function failNotifications() {
    return jest.spyOn(testHome.native, 'setNotificationEnabled').mockRejectedValue(new Error('The bridge is busy'));
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
    unwatchSensor();
    testHome.stop();
    jest.clearAllTimers();
});

test('a value that raises no events is read again', async () => {
    await startHomeWithSensor({ supportsEvents: false });
    await tripWatchedSensor();
    await advanceTime(30_000);

    expect(getSnapshot(SENSOR).values.smokeDetected).toBe(true);
});

test('a value whose notification cannot be enabled is read again', async () => {
    await startHomeWithSensor();
    failNotifications();
    await tripWatchedSensor();
    await advanceTime(30_000);

    expect(getSnapshot(SENSOR).values.smokeDetected).toBe(true);
});

test('a change from before a notification was enabled is read once it is', async () => {
    await startHomeWithSensor();
    const failure = failNotifications();
    await tripWatchedSensor();
    failure.mockRestore();
    await testHome.home.read(SENSOR);
    await advanceTime(1000);

    expect(getSnapshot(SENSOR).values.smokeDetected).toBe(true);
});
