// eslint-disable-next-line import/order -- It registers the native modules that the other imports require.
import { native } from './support/nativeModules';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { SECTION_GROUPS } from '../../../features/settings/settingsSections';
import { tileDefinitions } from '../../../features/tileDefinitions';
import { listTiles } from '../../../stores/configQueries';
import { getText } from '../../../utils/i18n';
import { buildEveryKindConfig } from './support/everyKindConfig';
import { createLauncher, pressButton, settleApp } from './support/launchApp';

const launchApp = createLauncher(() => require('../../../index'));

test('the stored configuration has every tile kind', () => {
    const kinds = listTiles(buildEveryKindConfig()).map((tile) => tile.kind);
    expect(new Set(kinds)).toEqual(new Set(Object.values(tileDefinitions).map(({ kind }) => kind)));
});

describe.each(['tablet', 'phone'])('the release entry on a %s', (formFactor) => {
    const launchWithTile = (tileId) => launchApp({ formFactor, config: buildEveryKindConfig(tileId) });

    test('first run asks for four permissions and ends on the empty dashboard', async () => {
        await launchApp({ formFactor });
        await pressButton('Get started');
        for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
            await pressButton('Continue');
        }
        expect(screen.getByRole('button', { name: 'Add your first tile' })).toBeOnTheScreen();
    });

    test.each([
        ['thermostat', /^Thermostat,/, 'Thermostat'],
        ['light', 'Controls for Floor Lamp', 'Floor Lamp'],
        ['blind', /^Venetian Blind,/, 'Venetian Blind'],
        ['security', /^Kitchen Window,/, 'Kitchen Window'],
        ['alarm', /^Alarm,/, 'Alarm'],
        ['air', /^Air Quality,/, 'Air Quality'],
        ['solar', /^Solar Production,/, 'Solar Production'],
        ['lock', /^Front Door,/, 'Front Door'],
        ['weather', /^Weather,.*Updated/, 'Weather'],
        ['calendar', /^Calendar(?!, Calendar unavailable)/, 'Calendar'],
        ['camera', 'Garden, Snapshot', 'Garden'],
        ['rtspCamera', 'Porch, Live', 'Porch'],
    ])('the %s tile opens its panel', async (tileId, buttonName, title) => {
        await launchWithTile(tileId);
        await pressButton(buttonName);
        expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    });

    test.each([
        ['thermometer', /°C/],
        ['sensor', /\d%/],
        ['scene', /^Evening/],
        ['clock', /January 8/],
    ])('the %s tile shows its state', async (tileId, label) => {
        await launchWithTile(tileId);
        expect(screen.getByTestId(`tile-${tileId}`)).toContainElement(screen.getAllByLabelText(label)[0]);
    });

    test('a tap on a light reaches the native module', async () => {
        await launchWithTile('light');
        const wasOn = native.home.getValue('living-floor-lamp', 'on');
        fireEvent.press(screen.getByLabelText(/^Floor Lamp,/));
        await settleApp();
        expect(native.home.getValue('living-floor-lamp', 'on')).toBe(!wasOn);
    });

    test('a full-screen RTSP camera sends its sound to the native player', async () => {
        await launchWithTile('rtspCamera');
        native.audioPlayer.play.mockClear();
        await pressButton('Porch, Live');
        expect(native.audioPlayer.play).toHaveBeenCalled();
    });

    test('Edit mode opens the tile picker', async () => {
        await launchWithTile('clock');
        await pressButton('Edit');
        await pressButton('Add tile');
        expect(screen.getByRole('heading', { name: /^Add tile$/i })).toBeOnTheScreen();
    });

    test.each(SECTION_GROUPS.flat())('Settings opens its $id section', async ({ id }) => {
        const title = getText(`settings.sections.${id}`);
        await launchWithTile('clock');
        await pressButton('Settings');
        fireEvent.press(screen.getAllByText(title)[0]);
        await settleApp();
        expect(screen.getAllByRole('heading', { name: title })[0]).toBeOnTheScreen();
    });

    test('a ring shows the doorbell with the locks', async () => {
        await launchWithTile('lock');
        act(() => native.home.ring());
        await settleApp();
        expect(screen.getAllByRole('button', { name: /^Unlock/ })[0]).toBeOnTheScreen();
        expect(native.home.getCameraState('front-door-camera').isStreaming).toBe(true);
    });

    test.each(['floorPlan', 'music'])('the %s tile opens a Paywall without purchases', async (tileId) => {
        await launchWithTile(tileId);
        fireEvent.press(screen.getAllByRole('button', { name: /Premium required/ })[0]);
        await settleApp();
        expect(screen.getByText(/Purchases are not available/)).toBeOnTheScreen();
    });
});

test('an overlay dismisses the keyboard that would cover it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await launchApp({ config: buildEveryKindConfig() });
    act(() => native.home.ring());
    await settleApp();
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("VoiceOver is told when a lock's state changes", async () => {
    await launchApp({ config: buildEveryKindConfig('lock') });
    await pressButton(/^Front Door,/);
    AccessibilityInfo.announceForAccessibility.mockClear();
    act(() => native.home.setValues('front-door-lock', { currentLockState: 0, targetLockState: 0 }));
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Unlocked']]);
});
