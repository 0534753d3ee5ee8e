import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ThemeProvider from '../../../components/ThemeProvider';
import AirTile from '../../../features/air/components/AirTile';
import BlindTile from '../../../features/blinds/components/BlindTile';
import ThermostatTile from '../../../features/climate/components/ThermostatTile';
import LightTile from '../../../features/lights/components/LightTile';
import SensorTile from '../../../features/sensors/components/SensorTile';
import SolarTile from '../../../features/solar/components/SolarTile';
import ThermometerTile from '../../../features/thermometers/components/ThermometerTile';
import { createTile } from '../../../features/tileDefinitions';
import { TileContext } from '../../../hooks/useTile';
import { getTileMetrics } from '../../../utils/tileMetrics';
import { startTestHome } from '../../support/startTestHome';

/** Long enough for the reads to finish and for the batch of their results to be delivered. */
const SETTLE_MS = 1000;

let testHome;

beforeEach(async () => {
    jest.useFakeTimers();
    testHome = await startTestHome();
});

afterEach(() => testHome.stop());

async function renderInTile(element, width = 276, height = 232) {
    render(
        <GestureHandlerRootView>
            <ThemeProvider>
                <TileContext value={{ ...getTileMetrics(width, height), sliderAxis: 'vertical' }}>
                    {element}
                </TileContext>
            </ThemeProvider>
        </GestureHandlerRootView>,
    );
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

describe.each([
    [132, 110],
    [852, 110],
    [852, 476],
])('at %d by %d points', (width, height) => {
    test.each([
        ['light', '60%', LightTile, 'living-lights'],
        ['thermostat', '20.4°', ThermostatTile, 'living-thermostat'],
        ['thermometer', '12.3 °C', ThermometerTile, 'garden-thermometer'],
        ['blind', '40%', BlindTile, 'living-blind'],
        ['sensor', 'No leak', SensorTile, 'utility-leak'],
        ['air', 'Good', AirTile, 'living-air'],
        ['solar', '2,500 W', SolarTile, 'solar-production'],
    ])('the %s tile shows "%s"', async (kind, expected, Tile, id) => {
        await renderInTile(<Tile tile={createTile(kind, { accessoryIds: [id] })} />, width, height);
        expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
    });
});

test('a change of one lamp renders its tile alone', async () => {
    const onRender = jest.fn();
    await renderInTile(
        ['kitchen-pendant', 'living-ceiling'].map((id) => (
            <Profiler key={id} id={id} onRender={onRender}>
                <LightTile tile={createTile('light', { accessoryIds: [id] })} />
            </Profiler>
        )),
    );
    onRender.mockClear();
    await act(async () => testHome.controls.setValue('kitchen-pendant', 'brightness', 25));
    expect(onRender.mock.calls.map(([id]) => id)).toEqual(['kitchen-pendant']);
});
