import { savePin, startPin } from '../../../features/pin/pinStorage';
import { openProtectedSheet } from '../../../features/pin/protectedSheets';
import { dimPanel, wakePanel } from '../../../stores/displayStore';
import { closeOverlay, openOverlay, useOverlayStore } from '../../../stores/overlayStore';
import { createMemorySecrets } from '../../support/createMemorySecrets';

const listOverlays = () => useOverlayStore.getState().overlays.map(({ key }) => (key === 'form' ? key : 'prompt'));

async function closeTopOverlay(result) {
    closeOverlay(useOverlayStore.getState().overlays.at(-1).id, result);
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
    jest.useFakeTimers();
    startPin({ secrets: createMemorySecrets() });
    await savePin('2468');
    openProtectedSheet('settings', () => openOverlay(() => null, {}, { key: 'form' }));
    await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
    while (listOverlays().length > 0) {
        await closeTopOverlay();
    }
    jest.useRealTimers();
});

test('the sheet does not open without the PIN', async () => {
    await closeTopOverlay(false);

    expect(listOverlays()).toEqual([]);
});

test('a sheet that is idle and then dimmed is kept beneath one prompt', async () => {
    await closeTopOverlay(true);
    await jest.advanceTimersByTimeAsync(60_000);
    dimPanel();
    await jest.advanceTimersByTimeAsync(0);

    expect(listOverlays()).toEqual(['form', 'prompt']);
});

test('a sensor that wakes the panel does not keep the sheet unlocked', async () => {
    await closeTopOverlay(true);
    await jest.advanceTimersByTimeAsync(30_000);
    wakePanel();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(listOverlays()).toEqual(['form', 'prompt']);
});

test('a closed sheet leaves no timer', async () => {
    await closeTopOverlay(true);
    await closeTopOverlay();

    expect(jest.getTimerCount()).toBe(0);
});
