import { createShortcutsStandIn } from '../../../dev/standIns/createShortcutsStandIn';
import { createShortcuts } from '../../../services/platform/createShortcuts';
import { loadBinding } from '../../support/swiftBridge';

describe.each([
    ['the native binding', (standIn) => loadBinding('shortcuts', standIn)],
    ['the stand-in', (standIn) => standIn],
])('Shortcuts over %s', (_, createNative) => {
    let controls;
    let shortcuts;

    beforeEach(() => {
        const standIn = createShortcutsStandIn({ query: new URLSearchParams() });
        controls = standIn.controls;
        shortcuts = createShortcuts(createNative(standIn));
    });

    test('requests from before and after launch are each handled once', async () => {
        const handleRequest = jest.fn(async () => null);
        const launchResult = controls.runIntent('runScene', 'Evening');
        shortcuts.serveRequests(handleRequest);
        await Promise.all([launchResult, controls.runIntent('showPage', 2)]);
        expect(handleRequest.mock.calls.flat()).toEqual([
            { action: 'runScene', argument: 'Evening' },
            { action: 'showPage', argument: '2' },
        ]);
    });

    test('a refusal returns to the intent', async () => {
        shortcuts.serveRequests(async () => 'Not now');
        expect(await controls.runIntent('dimPanel')).toBe('Not now');
    });

    test('options reach the native half', async () => {
        await shortcuts.setOptions({ cameras: ['Yard'], scenes: [] });
        expect(controls.getOptions()).toEqual({ cameras: ['Yard'], scenes: [] });
    });
});
