import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { createDisplayStandIn } from '../../../dev/standIns/createDisplayStandIn';
import { createDisplay } from '../../../services/platform/createDisplay';
import { createMemoryBacklight } from '../../support/createMemoryBacklight';

jest.mock('expo-brightness', () => ({ getBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
    ...jest.requireActual('expo-screen-orientation'),
    lockAsync: jest.fn(),
}));

const ORIENTATIONS = { [OrientationLock.LANDSCAPE]: 'landscape', [OrientationLock.PORTRAIT_UP]: 'portrait' };

function createMockedAdapter({ backlight }) {
    const keepAwakeTags = new Set();
    getBrightnessAsync.mockImplementation(async () => backlight.getBrightness());
    setBrightnessAsync.mockImplementation(async (brightness) => backlight.setBrightness(brightness));
    activateKeepAwakeAsync.mockImplementation(async (tag) => keepAwakeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => keepAwakeTags.delete(tag));
    const controls = {
        isKeptAwake: () => keepAwakeTags.size > 0,
        getOrientation: () => ORIENTATIONS[lockAsync.mock.lastCall[0]],
    };
    return { ...createDisplay(), controls };
}

describe.each([
    ['the adapter', createMockedAdapter],
    ['the stand-in', createDisplayStandIn],
])('display: %s', (_, createService) => {
    let display;

    beforeEach(() => {
        display = createService({ backlight: createMemoryBacklight(0.7) });
    });

    test('the brightness that was set is read back', async () => {
        await display.setBrightness(0.1);

        expect(await display.getBrightness()).toBe(0.1);
    });

    test('keep-awake follows the latest call', async () => {
        await display.setKeepAwake(true);
        await display.setKeepAwake(true);
        expect(display.controls.isKeptAwake()).toBe(true);

        await display.setKeepAwake(false);
        expect(display.controls.isKeptAwake()).toBe(false);
    });

    test.each(['landscape', 'portrait'])('locks to %s', async (orientation) => {
        await display.lockOrientation(orientation);

        expect(display.controls.getOrientation()).toBe(orientation);
    });
});
