import { readFileSync } from 'node:fs';

import pick from 'lodash/pick';

import { createShortcutsStandIn } from '../../../dev/standIns/createShortcutsStandIn';
import { createShortcuts } from '../../../services/platform/createShortcuts';

const swiftSource = readFileSync(require.resolve('../../../modules/shortcuts/ios/ShortcutsModule.swift'), 'utf8');
const declaredFunctions = Array.from(swiftSource.matchAll(/Function\("(\w+)"\)/g), (match) => match[1]);

/** Loads modules/shortcuts over a native module that has only the functions that the Swift source declares. */
function loadBinding(standIn) {
    jest.resetModules();
    jest.doMock('expo', () => ({ requireNativeModule: () => pick(standIn, ['addListener', ...declaredFunctions]) }));
    return require('../../../modules/shortcuts').default;
}

describe.each([
    ['the native binding', loadBinding],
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
