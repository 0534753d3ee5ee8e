import { callStandIn, expect, openApp } from '../../support/app';
import { openNewCameraForm } from '../../support/cameras';
import { enterEditMode, getTile, openPicker } from '../../support/dashboard';
import { setDeviceValue } from '../../support/panel';
import { openDashboardWithPin } from '../../support/pin';

const SETTINGS_SECTIONS = [
    'display',
    'appearance',
    'region',
    'pin',
    'home',
    'cameras',
    'weather',
    'calendar',
    'premium',
    'backup',
    'permissions',
    'about',
];

const createPathOpener = (path) => (page) => openApp(page, { scenario: 'demo', path });

async function openDashboard(page, options) {
    await openApp(page, { scenario: 'demo', ...options });
    await expect(getTile(page, '0-1')).toContainText('All closed');
}

async function openEditMode(page) {
    await openDashboard(page);
    await enterEditMode(page);
}

async function openTilePicker(page) {
    await openApp(page, { isPremium: true, tiles: [{ kind: 'clock' }] });
    await openPicker(page, 'Climate');
}

function openComfortTiles(page) {
    const deviceKinds = {
        'living-floor-lamp': 'light',
        'living-blind': 'blind',
        'bedroom-air-conditioner': 'thermostat',
        'living-air': 'air',
        'solar-production': 'solar',
        'driveway-gate': 'lock',
    };
    const tiles = Object.entries(deviceKinds).map(([id, kind], index) => ({
        kind,
        accessoryIds: [id],
        x: index,
        w: 1,
        h: 2,
    }));
    return openApp(page, { isPremium: true, tiles });
}

async function openAlertOverDoorbell(page) {
    await openDashboard(page);
    await callStandIn(page, 'home', 'ring');
    await setDeviceValue(page, 'house-alarm', 'currentAlarmState', 4);
    await expect(page.getByRole('alertdialog')).toBeVisible();
}

/** Where each sequence of random touches starts. The `touchCount` values add up to 5,000 for each form factor. */
export const START_SCREENS = [
    { name: 'the dashboard', touchCount: 600, openScreen: openDashboard, tag: '@short' },
    { name: 'Edit mode', touchCount: 600, openScreen: openEditMode, tag: '@short' },
    { name: 'the tile picker', touchCount: 500, openScreen: openTilePicker },
    { name: 'device panels', touchCount: 300, openScreen: openComfortTiles },
    { name: 'the free tier', touchCount: 250, openScreen: (page) => openDashboard(page, { isPremium: false }) },
    { name: 'a PIN lock', touchCount: 200, openScreen: (page) => openDashboardWithPin(page, { scenario: 'demo' }) },
    { name: 'the first run', touchCount: 250, openScreen: (page) => openApp(page, { scenario: 'fresh' }) },
    { name: 'no home', touchCount: 200, openScreen: (page) => openApp(page, { query: { home: 'none' } }) },
    { name: 'the camera form', touchCount: 250, openScreen: openNewCameraForm },
    { name: 'an alert over the doorbell', touchCount: 150, openScreen: openAlertOverDoorbell },
    { name: 'an RTSP camera', touchCount: 150, openScreen: createPathOpener('/camera/drive') },
    { name: 'a home camera', touchCount: 100, openScreen: createPathOpener('/camera/front-door-camera') },
    { name: 'the floor plan editor', touchCount: 250, openScreen: createPathOpener('/floor-plan/ground-floor') },
    ...SETTINGS_SECTIONS.map((id) => ({
        name: `${id} settings`,
        touchCount: 100,
        openScreen: createPathOpener(`/settings/${id}`),
    })),
];
