import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Dimensions } from 'react-native';

import { discardDraft } from '../../../../features/dashboard/editing/editStore';
import { CONFIG_FORMAT_VERSION } from '../../../../stores/configSchema';
import { CONFIG_STORAGE_KEY, useConfigStore } from '../../../../stores/configStore';
import { waitForStores } from '../../../../stores/createPersistedStore';
import { useInstallStore } from '../../../../stores/installStore';
import { useOverlayStore } from '../../../../stores/overlayStore';
import { usePageStore } from '../../../../stores/pageStore';
import { listIosProblems } from './listIosProblems';

const WINDOW_SIZES = { tablet: { width: 1180, height: 820 }, phone: { width: 390, height: 844 } };
// The bottom sheet asks for a native view tag, which the test renderer does not assign.
const TEST_RENDERER_WARNING = "Couldn't find the scrollable node handle id!";
const SHEET_VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 300 };
const SETTLING_STEP_MS = 200;
const SETTLING_STEP_COUNT = 4;

/** The test renderer lays nothing out, and a sheet opens only once its views have reported a size. */
function reportSheetLayouts() {
    const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'dialog').flatMap(
        (dialog) => dialog.findAll(({ type }) => typeof type === 'string'),
    );
    for (const { props } of views) {
        props.onLayout?.({ nativeEvent: { layout: SHEET_VIEW_LAYOUT } });
        props.onContentSizeChange?.(SHEET_VIEW_LAYOUT.width, SHEET_VIEW_LAYOUT.height);
    }
}

/** Runs timers and effects in turn, since `act` applies state updates only when it ends. Then checks the views. */
export async function settleApp() {
    for (let stepIndex = 0; stepIndex < SETTLING_STEP_COUNT; stepIndex += 1) {
        await act(() => jest.advanceTimersByTimeAsync(SETTLING_STEP_MS));
        act(reportSheetLayouts);
    }
    expect(listIosProblems(screen.toJSON())).toEqual([]);
}

export async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settleApp();
}

/** The app reports a recovered error as a warning, and React Native reports a misuse as a warning or an error. */
function failOnConsoleOutput() {
    const spies = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockImplementation());
    afterEach(() => {
        const messages = spies
            .flatMap((spy) => spy.mock.calls)
            .filter(([message]) => message !== TEST_RENDERER_WARNING);
        spies.forEach((spy) => spy.mockClear());
        expect(messages).toEqual([]);
    });
}

/** The tests of a file share the app's modules, so each launch first discards what the previous one left. */
async function resetAppState() {
    discardDraft();
    [useConfigStore, useOverlayStore, usePageStore].forEach((store) => store.setState(store.getInitialState()));
    await waitForStores();
    await AsyncStorage.clear();
}

/** Runs the entry that `requireEntry` loads. Returns a function that starts its app with a stored configuration. */
export function createLauncher(requireEntry) {
    failOnConsoleOutput();
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
    AppState.currentState = 'active';
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    requireEntry();
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();

    return async function launchApp({ config, formFactor = 'tablet' }) {
        const window = { ...WINDOW_SIZES[formFactor], scale: 2, fontScale: 1 };
        Dimensions.set({ window, screen: window });
        await resetAppState();
        if (config) {
            const envelope = { version: CONFIG_FORMAT_VERSION, state: config };
            await AsyncStorage.setItem(CONFIG_STORAGE_KEY, JSON.stringify(envelope));
        }
        useInstallStore.setState({ isFirstRunDone: Boolean(config) });
        render(<RootComponent />);
        await settleApp();
    };
}
