import { watchDevice, writeValues } from '../../../stores/deviceStore';
import { advanceTime } from '../../support/advanceTime';
import { startTestHome } from '../../support/startTestHome';

const LAMP = 'kitchen-pendant';
const THERMOSTAT = 'living-thermostat';
const BATCH_INTERVAL_MS = 250;

let controls;
let lampListener;
let thermostatListener;
let unwatchLamp;
let unwatchThermostat;
let stopHome;

const listBrightnesses = (listener) => listener.mock.calls.map(([snapshot]) => snapshot.values.brightness);

beforeEach(async () => {
    jest.useFakeTimers();
    ({ controls, stop: stopHome } = await startTestHome());
    lampListener = jest.fn();
    thermostatListener = jest.fn();
    unwatchLamp = watchDevice(LAMP, lampListener, { batchesReports: true });
    unwatchThermostat = watchDevice(THERMOSTAT, thermostatListener, { batchesReports: true });
    await advanceTime(2 * BATCH_INTERVAL_MS);
    jest.clearAllMocks();
});

afterEach(() => {
    unwatchLamp();
    unwatchThermostat();
    stopHome();
    jest.clearAllTimers();
});

test('a lone event arrives at once', () => {
    controls.setValue(LAMP, 'brightness', 12);
    expect(listBrightnesses(lampListener)).toEqual([12]);
});

test('the rest of a burst arrives as its last value within the interval', async () => {
    [12, 13, 14].forEach((brightness) => controls.setValue(LAMP, 'brightness', brightness));
    await advanceTime(BATCH_INTERVAL_MS);
    expect(listBrightnesses(lampListener)).toEqual([12, 14]);
});

test('a batch arrives while the wall clock stands still', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    [12, 13].forEach((brightness) => controls.setValue(LAMP, 'brightness', brightness));
    await advanceTime(BATCH_INTERVAL_MS);
    nowSpy.mockRestore();
    expect(listBrightnesses(lampListener)).toEqual([12, 13]);
});

test('one batch serves all devices', async () => {
    controls.setValue(LAMP, 'brightness', 12);
    controls.setValue(THERMOSTAT, 'currentTemperature', 17);
    expect(thermostatListener).not.toHaveBeenCalled();
    await advanceTime(BATCH_INTERVAL_MS);
    expect(thermostatListener.mock.calls).toMatchObject([[{ values: { currentTemperature: 17 } }]]);
});

test('in an endless burst no event waits longer than the interval', async () => {
    const eventIntervalMs = 50;
    for (let brightness = 1; brightness <= 40; brightness += 1) {
        controls.setValue(LAMP, 'brightness', brightness);
        await advanceTime(eventIntervalMs);
        const waitingCount = brightness - listBrightnesses(lampListener).at(-1);
        expect(waitingCount * eventIntervalMs).toBeLessThanOrEqual(BATCH_INTERVAL_MS);
    }
});

test("the app's own write arrives at once during a burst", () => {
    controls.setValue(THERMOSTAT, 'currentTemperature', 17);
    writeValues(LAMP, { brightness: 33 });
    expect(listBrightnesses(lampListener)).toEqual([33]);
});

test('a watcher without batching gets each event of a burst at once', () => {
    const listener = jest.fn();
    const unwatch = watchDevice(LAMP, listener);
    [12, 13, 14].forEach((brightness) => controls.setValue(LAMP, 'brightness', brightness));
    unwatch();
    expect(listBrightnesses(listener)).toEqual([12, 13, 14]);
});

test('a watcher that unsubscribes during a burst gets no batch', async () => {
    [12, 13].forEach((brightness) => controls.setValue(LAMP, 'brightness', brightness));
    unwatchLamp();
    await advanceTime(BATCH_INTERVAL_MS);
    expect(listBrightnesses(lampListener)).toEqual([12]);
});

test('no timer runs after a burst', async () => {
    [12, 13].forEach((brightness) => controls.setValue(LAMP, 'brightness', brightness));
    await advanceTime(2 * BATCH_INTERVAL_MS);
    expect(jest.getTimerCount()).toBe(0);
});
