import { AppState, Dimensions } from 'react-native';

import { createDisplayStandIn } from '../../../dev/standIns/createDisplayStandIn';
import { createInMemoryFrontCamera } from '../../../dev/standIns/createInMemoryFrontCamera';
import { useBrightnessStore } from '../../../features/display/createBrightnessController';
import { startDisplay } from '../../../features/display/startDisplay';
import { addJob, updateJob, useTimelapseStore } from '../../../features/timelapse/timelapseStore';
import { createPresence } from '../../../services/platform/createPresence';
import { createEmptyConfig } from '../../../stores/configSchema';
import { updateSettings } from '../../../stores/configStore';
import { dimPanel, holdPanelAwake, recordTouch, useDisplayStore, wakePanel } from '../../../stores/displayStore';
import { openOverlay, openTileSheet, useOverlayStore } from '../../../stores/overlayStore';
import { advanceTime } from '../../support/advanceTime';
import { createMemoryBacklight } from '../../support/createMemoryBacklight';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };
const DIM_TIMEOUT_MS = 120_000;

const isDimmed = () => useDisplayStore.getState().isDimmed;

let backlight;
let camera;
let display;
let stopDisplay;

async function startPanel({ windowSize = TABLET, ...settings } = {}) {
    Dimensions.set({ window: windowSize });
    updateSettings({ ...createEmptyConfig().settings, ...settings });
    stopDisplay = startDisplay({ display, presence: createPresence(camera) });
    await advanceTime(0);
}

async function startDimmedPanel(settings) {
    await startPanel(settings);
    await advanceTime(DIM_TIMEOUT_MS);
}

async function setAppState(state) {
    const [, listener] = AppState.addEventListener.mock.lastCall;
    listener(state);
    await advanceTime(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    backlight = createMemoryBacklight(0.7);
    display = createDisplayStandIn({ backlight });
    camera = createInMemoryFrontCamera();
    useBrightnessStore.setState({ savedBrightness: null });
    useOverlayStore.setState({ overlays: [] });
    useTimelapseStore.setState({ jobs: [] });
    wakePanel();
});

afterEach(() => {
    stopDisplay();
    jest.useRealTimers();
});

describe('dimming', () => {
    test('a tablet dims to 10% after 120 s', async () => {
        await startPanel();
        await advanceTime(DIM_TIMEOUT_MS - 1);
        expect(backlight.getBrightness()).toBe(0.7);

        await advanceTime(1);
        expect(backlight.getBrightness()).toBe(0.1);
    });

    test('a touch restarts the timeout', async () => {
        await startPanel();
        await advanceTime(DIM_TIMEOUT_MS - 1);
        recordTouch();
        await advanceTime(DIM_TIMEOUT_MS - 1);

        expect(isDimmed()).toBe(false);
    });

    test('a new timeout applies without a touch', async () => {
        await startPanel();
        updateSettings({ dimAfterSec: 15 });
        await advanceTime(15_000);

        expect(isDimmed()).toBe(true);
    });

    test('the timeout starts again when the last hold is released', async () => {
        await startPanel();
        const [releaseFirstHold, releaseSecondHold] = [holdPanelAwake(), holdPanelAwake()];
        releaseFirstHold();
        await advanceTime(DIM_TIMEOUT_MS);
        expect(isDimmed()).toBe(false);

        releaseSecondHold();
        await advanceTime(DIM_TIMEOUT_MS);
        expect(isDimmed()).toBe(true);
    });

    test('an idle panel has one timer, and a dim panel has none', async () => {
        await startPanel();
        recordTouch();
        expect(jest.getTimerCount()).toBe(1);

        await advanceTime(DIM_TIMEOUT_MS);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('the front camera runs only while the panel is dim', async () => {
        await startDimmedPanel({ wakeCamera: true });
        expect(camera.controls.isCapturing()).toBe(true);

        wakePanel();
        expect(camera.controls.isCapturing()).toBe(false);
    });
});

describe('brightness', () => {
    test('dimming does not raise a brightness below 10%', async () => {
        backlight.setBrightness(0.04);
        await startDimmedPanel();

        expect(backlight.getBrightness()).toBe(0.04);
    });

    test('rapid dimming and waking ends at the earlier brightness', async () => {
        await startDimmedPanel();
        wakePanel();
        dimPanel();
        wakePanel();
        await advanceTime(0);

        expect(backlight.getBrightness()).toBe(0.7);
    });

    test('leaving the app restores it for as long as the app is away', async () => {
        await startDimmedPanel();
        await setAppState('inactive');
        await advanceTime(2 * DIM_TIMEOUT_MS);

        expect(backlight.getBrightness()).toBe(0.7);
    });

    test('a restore that the system ignored is repeated on return', async () => {
        await startDimmedPanel();
        jest.spyOn(display, 'setBrightness').mockResolvedValueOnce();
        await setAppState('background');
        await setAppState('active');

        expect(backlight.getBrightness()).toBe(0.7);
    });

    test('a brightness that the owner set outside the app is kept', async () => {
        await startDimmedPanel();
        await setAppState('inactive');
        backlight.setBrightness(0.4);
        await setAppState('active');

        expect(backlight.getBrightness()).toBe(0.4);
    });
});

describe.each([
    ['a tablet', {}, { orientation: 'landscape', isKeptAwake: true, isDimmed: true }],
    ['a tablet set to never dim', { dimAfterSec: 0 }, { orientation: 'landscape', isKeptAwake: true, isDimmed: false }],
    [
        'a low, wide window',
        { windowSize: { width: 1280, height: 560 } },
        { orientation: 'landscape', isKeptAwake: true, isDimmed: true },
    ],
    [
        'a phone on its side',
        { windowSize: { width: 956, height: 440 } },
        { orientation: 'portrait', isKeptAwake: false, isDimmed: false },
    ],
    ['a phone', { windowSize: PHONE }, { orientation: 'portrait', isKeptAwake: false, isDimmed: false }],
    [
        'a phone with a dim timeout',
        { windowSize: PHONE, dimAfterSec: 60 },
        { orientation: 'portrait', isKeptAwake: true, isDimmed: true },
    ],
])('%s', (_, options, expected) => {
    test(`is ${JSON.stringify(expected)} after an idle hour`, async () => {
        await startPanel(options);
        await advanceTime(3_600_000);

        const { getOrientation, isKeptAwake } = display.controls;
        expect({ orientation: getOrientation(), isKeptAwake: isKeptAwake(), isDimmed: isDimmed() }).toEqual(expected);
    });
});

test('a phone is kept awake until its time-lapse is saved', async () => {
    await startPanel({ windowSize: PHONE });
    addJob({
        id: 'job',
        cameraId: 'porch',
        durationMin: 60,
        intervalSec: 5,
        state: 'recording',
        frames: 0,
        startedAt: new Date().toISOString(),
        isEncoded: false,
        failure: null,
    });
    expect(display.controls.isKeptAwake()).toBe(true);

    updateJob('job', { state: 'saved' });
    expect(display.controls.isKeptAwake()).toBe(false);
});

test("dimming closes a tile's sheet", async () => {
    openTileSheet('LockMenu');
    await startDimmedPanel();

    expect(useOverlayStore.getState().overlays).toEqual([]);
});

test('dimming keeps a form open', async () => {
    openOverlay('Form');
    await startDimmedPanel();

    expect(useOverlayStore.getState().overlays).toHaveLength(1);
});
