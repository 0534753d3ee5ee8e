// eslint-disable-next-line import/order -- It registers the native modules that the other imports require.
import { native } from './support/nativeModules';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerDevMenuItems } from 'expo-dev-client';

import { listTiles } from '../../../stores/configQueries';
import { startIdleTimer } from '../../../stores/displayStore';
import { buildEveryKindConfig } from './support/everyKindConfig';
import { createLauncher, pressButton, settleApp } from './support/launchApp';

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

const launchApp = createLauncher(() => require('../../../dev/device'));
const launchWithTile = (tileId) => launchApp({ config: buildEveryKindConfig(tileId) });

describe('the device entry, which starts with Premium', () => {
    test('the music tile opens its panel', async () => {
        await launchWithTile('music');
        await pressButton(/^Music, Playing/);
        expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
    });

    test('a floor plan opens full screen, and then its editor', async () => {
        await launchWithTile('floorPlan');
        await pressButton(/^Ground floor,/);
        await pressButton('Edit');
        expect(screen.getByRole('button', { name: /^Add device/ })).toBeOnTheScreen();
    });

    test('an RTSP camera opens the time-lapse setup', async () => {
        await launchWithTile('rtspCamera');
        await pressButton('Porch, Live');
        await pressButton('Time-lapse');
        expect(screen.getByRole('slider', { name: 'Duration' })).toBeOnTheScreen();
    });

    test('the light panel has its colour controls', async () => {
        await launchWithTile('light');
        await pressButton('Controls for Floor Lamp');
        expect(screen.getByRole('radio', { name: 'Warm white' })).toBeOnTheScreen();
    });

    test.each(listTiles(buildEveryKindConfig()))('Edit mode opens the settings of the $id tile', async ({ id }) => {
        await launchWithTile(id);
        await pressButton('Edit');
        await pressButton(/^Edit /);
        expect(screen.getByLabelText('Title')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Delete tile' })).toBeOnTheScreen();
    });

    test('typing restarts the idle timers', async () => {
        await launchWithTile('clock');
        await pressButton('Edit');
        await pressButton(/^Edit /);
        const onIdle = jest.fn();
        const stopTimer = startIdleTimer(1000, onIdle);

        await act(() => jest.advanceTimersByTimeAsync(900));
        fireEvent(screen.getByLabelText('Title'), 'change', { nativeEvent: { text: 'H' } });
        await act(() => jest.advanceTimersByTimeAsync(900));
        stopTimer();

        expect(onIdle).not.toHaveBeenCalled();
    });

    test('a Shortcut runs a scene', async () => {
        await launchWithTile('scene');
        const refusal = native.shortcuts.runIntent('runScene', 'Evening');
        await settleApp();
        expect(await refusal).toBeNull();
        expect(native.home.getSceneRuns()).toEqual(['scene-evening']);
    });

    test('the developer menu rings the doorbell', async () => {
        await launchWithTile('clock');
        const [menuItems] = registerDevMenuItems.mock.lastCall;
        act(() => menuItems.find(({ name }) => name === 'Ring through Notifier').callback());
        await settleApp();
        expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
    });
});
