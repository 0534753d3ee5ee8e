import { createInMemoryFrontCamera } from '../../../dev/standIns/createInMemoryFrontCamera';
import { createPresence, SETTLING_FRAME_COUNT } from '../../../services/platform/createPresence';
import { loadBinding } from '../../support/swiftBridge';

const captureFrames = (frameCount) => jest.advanceTimersByTimeAsync(frameCount * 500);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
    ['the native binding', (standIn) => loadBinding('presence', standIn)],
    ['the stand-in', (camera) => camera],
])('presence over %s', (_, createNative) => {
    function startWatching(cameraOptions) {
        const camera = createInMemoryFrontCamera(cameraOptions);
        const listeners = { onReady: jest.fn(), onMotion: jest.fn() };
        const stopWatching = createPresence(createNative(camera)).watchMotion(listeners);
        return { ...listeners, ...camera.controls, stopWatching };
    }

    test.each([
        [true, 'granted'],
        [false, 'denied'],
    ])('the answer %s changes the access status to %s', async (isAllowed, expectedStatus) => {
        const presence = createPresence(
            createNative(createInMemoryFrontCamera({ isAllowed, hasRequestedAccess: false })),
        );

        expect(await presence.getAccessStatus()).toBe('notRequested');
        expect(await presence.requestAccess()).toBe(isAllowed);
        expect(await presence.getAccessStatus()).toBe(expectedStatus);
    });

    test('a person who steps into view and stands still is reported once', async () => {
        const { onMotion, movePerson } = startWatching();
        await captureFrames(SETTLING_FRAME_COUNT);
        movePerson();
        await captureFrames(10);

        expect(onMotion).toHaveBeenCalledTimes(1);
    });

    test('a change just after the start is ignored', async () => {
        const { onMotion, movePerson } = startWatching();
        await captureFrames(1);
        movePerson();
        await captureFrames(10);

        expect(onMotion).not.toHaveBeenCalled();
    });

    test('a camera without permission never becomes ready', async () => {
        jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
        const { onReady } = startWatching({ isAllowed: false });
        await captureFrames(10);

        expect(onReady).not.toHaveBeenCalled();
    });

    test('stopping turns the camera off', () => {
        const { isCapturing, stopWatching } = startWatching();
        expect(isCapturing()).toBe(true);

        stopWatching();
        expect(isCapturing()).toBe(false);
    });
});
