import { closeOverlay, openOverlay, useOverlayStore } from '../../../stores/overlayStore';

const listOpenOverlays = () => useOverlayStore.getState().overlays.map((overlay) => overlay.Component);

beforeEach(() => useOverlayStore.setState({ overlays: [] }));

test('an alert stays above a doorbell that opens later', () => {
    openOverlay('Alert', {}, { layer: 'alert' });
    openOverlay('Doorbell', {}, { layer: 'doorbell' });
    expect(listOpenOverlays()).toEqual(['Doorbell', 'Alert']);
});

test('closing the doorbell closes what was opened from it and keeps the sheet below', () => {
    openOverlay('Form');
    openOverlay('Doorbell', {}, { layer: 'doorbell' });
    openOverlay('PinPrompt');
    closeOverlay('Doorbell');
    expect(listOpenOverlays()).toEqual(['Form']);
});

test('of two calls that open the same overlay, only the first receives its result', async () => {
    const results = Promise.all([openOverlay('Dialog'), openOverlay('Dialog')]);
    closeOverlay('Dialog', true);
    expect(await results).toEqual([true, undefined]);
});
