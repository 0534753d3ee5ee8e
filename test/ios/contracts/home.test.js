import { createDemoHome } from '../../../dev/demo/demoHome';
import { createInMemoryHome } from '../../../dev/standIns/home/createInMemoryHome';
import { createHomeSystem } from '../../../services/home/createHomeSystem';
import { loadBinding } from '../../support/swiftBridge';

describe.each([
    ['the native binding', (standIn) => loadBinding('home', standIn)],
    ['the stand-in', (inMemoryHome) => inMemoryHome],
])('HomeSystem over %s', (_, createNative) => {
    let controls;
    let home;

    beforeEach(async () => {
        const inMemoryHome = createInMemoryHome({ homes: [createDemoHome()], hasRequestedAccess: false });
        controls = inMemoryHome.controls;
        home = createHomeSystem(createNative(inMemoryHome));
        await home.listAccessories();
    });

    test('listing accessories requests access', () => {
        expect(home.hasRequestedAccess()).toBe(true);
    });

    test('a written value is read back', async () => {
        await home.write('hall-light', 'on', true);
        expect(await home.read('hall-light')).toEqual({ on: true });
    });

    test("a subscriber receives a change at the device, and not the app's own write", async () => {
        const listener = jest.fn();
        home.subscribe('hall-light', listener);
        await home.write('hall-light', 'on', true);
        controls.setValue('hall-light', 'on', 0);
        expect(listener.mock.calls).toEqual([[{ values: { on: false } }]]);
    });

    test('a scene runs once', async () => {
        await home.runScene('scene-evening');
        expect(controls.getSceneRuns()).toEqual(['scene-evening']);
    });

    test('a snapshot resolves to its capture time', async () => {
        const startTime = Date.now();
        expect(await home.takeSnapshot('garden-camera')).toBeGreaterThanOrEqual(startTime);
    });

    test('stopping a stream closes the microphone', async () => {
        await home.startStream('front-door-camera');
        await home.requestMicrophoneAccess();
        await home.setStreamAudio('front-door-camera', 'talk');
        expect(controls.isMicrophoneOpen()).toBe(true);
        await home.stopStream('front-door-camera');
        expect(controls.isMicrophoneOpen()).toBe(false);
    });

    test('a dropped stream is reported', async () => {
        const listener = jest.fn();
        home.onStreamStopped(listener);
        await home.startStream('garden-camera');
        controls.dropStream('garden-camera');
        expect(listener).toHaveBeenCalledWith({ cameraId: 'garden-camera' });
    });
});
