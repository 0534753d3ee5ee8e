import { createDemoHome } from '../../../dev/demo/demoHome';
import { buildSimpleAccessory } from '../../../dev/standIns/home/rawHomeBuilders';
import {
    dismissAlerts,
    selectShownAlerts,
    startHazardMonitor,
    useAlertStore,
} from '../../../features/alerts/alertStore';
import { startTestHome } from '../../support/startTestHome';

const listShownKinds = () => selectShownAlerts(useAlertStore.getState()).map((alert) => alert.hazard.kind);
const flushRequests = () => jest.advanceTimersByTimeAsync(1000);

let testHome;
let controls;
let stopMonitor;

const setSmoke = (value, options) => controls.setValue('kitchen-smoke', 'smokeDetected', value, options);

beforeEach(async () => {
    jest.useFakeTimers();
    testHome = await startTestHome();
    controls = testHome.controls;
    stopMonitor = startHazardMonitor();
    await flushRequests();
});

afterEach(() => {
    stopMonitor();
    testHome.stop();
    jest.useRealTimers();
});

test.each([
    ['smoke', 'kitchen-smoke', 'smokeDetected', 1],
    ['carbonMonoxide', 'utility-co', 'carbonMonoxideDetected', 1],
    ['leak', 'utility-leak', 'leakDetected', 1],
    ['alarm', 'house-alarm', 'currentAlarmState', 4],
])('a device without a tile raises the %s alert', (kind, deviceId, characteristic, value) => {
    controls.setValue(deviceId, characteristic, value);

    expect(listShownKinds()).toEqual([kind]);
});

test.each([0, 1, 2, 3])('alarm state %i raises no alert', (state) => {
    controls.setValue('house-alarm', 'currentAlarmState', state);

    expect(listShownKinds()).toEqual([]);
});

test('smoke is listed before an earlier leak', () => {
    controls.setValue('utility-leak', 'leakDetected', 1);
    setSmoke(1);

    expect(listShownKinds()).toEqual(['smoke', 'leak']);
});

test('an alert ends when its sensor clears', () => {
    setSmoke(1);
    setSmoke(0);

    expect(listShownKinds()).toEqual([]);
});

test('an alert stays when its sensor stops responding', async () => {
    setSmoke(1);
    controls.setUnreachable('kitchen-smoke');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listShownKinds()).toEqual(['smoke']);
});

test('an alert stays when its value becomes unknown', async () => {
    setSmoke(1);
    setSmoke(null, { isSilent: true });
    testHome.reconnectNetwork();
    await flushRequests();

    expect(listShownKinds()).toEqual(['smoke']);
});

test('a dismissed alert stays hidden when the home is read again', async () => {
    setSmoke(1);
    dismissAlerts();
    controls.restartHub();
    await flushRequests();

    expect(listShownKinds()).toEqual([]);
});

test('a dismissed alert returns when it clears and trips again', () => {
    setSmoke(1);
    dismissAlerts();
    setSmoke(0);
    setSmoke(1);

    expect(listShownKinds()).toEqual(['smoke']);
});

test('dismissing one alert does not hide a later one', () => {
    setSmoke(1);
    dismissAlerts();
    controls.setValue('utility-leak', 'leakDetected', 1);

    expect(listShownKinds()).toEqual(['leak']);
});

test('a hazard that began in the background is raised on return', async () => {
    testHome.setAppState('background');
    setSmoke(1, { isSilent: true });
    testHome.setAppState('active');
    await flushRequests();

    expect(listShownKinds()).toEqual(['smoke']);
});

test('a sensor that is added to the home is monitored', async () => {
    const home = createDemoHome();
    home.accessories.push(buildSimpleAccessory('cellar-leak', 'leakSensor', 'Sump', 'Cellar', { leakDetected: 0 }));
    controls.setHomes([home]);
    await flushRequests();
    controls.setValue('cellar-leak', 'leakDetected', 1);

    expect(listShownKinds()).toEqual(['leak']);
});
