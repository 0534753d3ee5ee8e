import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import ThemeProvider from '../../../components/ThemeProvider';
import DashboardScreen from '../../../features/dashboard/components/DashboardScreen';
import { applyEdit, discardDraft, getDraft, startDraft } from '../../../features/dashboard/editing/editStore';
import { removeTile } from '../../../features/dashboard/layout/layoutEdits';
import { tileViews } from '../../../features/dashboard/tileViews';
import { usePinStore } from '../../../features/pin/pinStorage';
import useIsTileVisible from '../../../hooks/useIsTileVisible';
import useTile from '../../../hooks/useTile';
import { ServicesContext } from '../../../services/ServicesContext';
import { useConfigStore } from '../../../stores/configStore';
import { useDisplayStore } from '../../../stores/displayStore';
import { showPage } from '../../../stores/pageStore';
import { buildConfig } from '../../support/configFixtures';
import { startTestHome } from '../../support/startTestHome';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const INSETS = { top: 24, bottom: 20, left: 0, right: 0 };
const LIGHT_IDS = ['hall-light', 'porch-light', 'coffee-outlet', 'bedroom-lamp', 'kitchen-pendant'];
const LIGHTS = LIGHT_IDS.map((id, x) => ({ id, kind: 'light', accessoryIds: [id], x }));
const LightTile = tileViews.light.Tile;
const recordRender = jest.fn();

let testHome;

function ProfiledLightTile({ tile }) {
    const isVisible = useIsTileVisible();
    return (
        <Profiler id={tile.id} onRender={() => recordRender(tile.id, isVisible)}>
            <LightTile tile={tile} />
        </Profiler>
    );
}

/** Returns the latest `isVisible` of each light tile that rendered, by id. */
const getRenderedTiles = () => Object.fromEntries(recordRender.mock.calls);

async function renderDashboard(configOptions) {
    useConfigStore.setState(buildConfig(configOptions));
    render(
        <ServicesContext value={{ home: testHome.home }}>
            <GestureHandlerRootView>
                <SafeAreaInsetsContext value={INSETS}>
                    <ThemeProvider>
                        <DashboardScreen />
                    </ThemeProvider>
                </SafeAreaInsetsContext>
            </GestureHandlerRootView>
        </ServicesContext>,
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function removeFromDraft(tileId) {
    await act(async () => {
        startDraft(useConfigStore.getState().layouts[0]);
        applyEdit(removeTile(getDraft(), tileId));
    });
}

beforeEach(async () => {
    jest.useFakeTimers();
    jest.restoreAllMocks();
    jest.spyOn(tileViews.light, 'Tile').mockImplementation(ProfiledLightTile);
    recordRender.mockClear();
    useIsFocused.mockReturnValue(true);
    usePinStore.setState({ isPinSet: false });
    useDisplayStore.setState({ isDimmed: false });
    discardDraft();
    showPage(0);
    testHome = await startTestHome();
});

afterEach(() => testHome.stop());

test('a change of one value renders that tile alone', async () => {
    await renderDashboard({ tiles: LIGHTS.slice(0, 4) });
    recordRender.mockClear();

    await act(async () => testHome.controls.setValue('hall-light', 'on', true));

    expect(Object.keys(getRenderedTiles())).toEqual(['hall-light']);
});

test.each([
    ['a change of page', () => showPage(1)],
    ['entering Edit mode', () => startDraft(useConfigStore.getState().layouts[0])],
])('%s does not render the contents of a tile', async (_, changeState) => {
    const ClockTile = jest.spyOn(tileViews.clock, 'Tile').mockImplementation(function EmptyTile() {
        useTile();
    });
    await renderDashboard({ pages: [[{ kind: 'clock' }], [LIGHTS[0]]] });

    await act(async () => changeState());

    expect(ClockTile).toHaveBeenCalledTimes(1);
});

test('a tile on the next page is mounted but not visible', async () => {
    await renderDashboard({ pages: LIGHTS.slice(0, 3).map((light) => [light]) });

    expect(getRenderedTiles()).toEqual({ 'hall-light': true, 'porch-light': false });
});

test('a tile under another route is not visible', async () => {
    useIsFocused.mockReturnValue(false);

    await renderDashboard({ tiles: [LIGHTS[0]] });

    expect(getRenderedTiles()).toEqual({ 'hall-light': false });
});

test('a tile that throws becomes an error tile beside the working ones', async () => {
    ['warn', 'error'].forEach((level) => jest.spyOn(console, level).mockImplementation(() => {}));
    jest.spyOn(tileViews.clock, 'Tile').mockImplementation(() => {
        throw new Error('Render failed');
    });

    await renderDashboard({ tiles: [LIGHTS[0], { kind: 'clock', y: 1 }] });

    expect(screen.getByText('This tile stopped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hall Light, Off')).toBeOnTheScreen();
});

test('the view of a tile past the free limit is never mounted', async () => {
    await renderDashboard({ tiles: LIGHTS });

    expect(Object.keys(getRenderedTiles())).toEqual(LIGHT_IDS.slice(0, 4));
});

test('Undo does not get past the free limit', async () => {
    await renderDashboard({ tiles: LIGHTS });
    await removeFromDraft('hall-light');
    expect(screen.queryByText('Premium required', { includeHiddenElements: true })).toBeNull();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getAllByText('Premium required', { includeHiddenElements: true })).toHaveLength(1);
});

test('dimming keeps Edit mode open when no PIN is set', async () => {
    await renderDashboard({ tiles: LIGHTS });
    await removeFromDraft('hall-light');

    await act(async () => useDisplayStore.setState({ isDimmed: true }));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('dimming leaves Edit mode when a PIN is set', async () => {
    usePinStore.setState({ isPinSet: true });
    await renderDashboard({ tiles: LIGHTS });
    await removeFromDraft('hall-light');

    await act(async () => useDisplayStore.setState({ isDimmed: true }));

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
