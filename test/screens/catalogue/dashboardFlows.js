import { getText } from '../../../utils/i18n';
import { callStandIn } from '../../support/app';
import { setDeviceValue } from '../../support/panel';
import { createDeviceTile, openTileSheet, tapButton, tapRow, waitForHome, waitForText } from './steps';

const LIGHT_IDS = ['hall-light', 'porch-light', 'coffee-outlet', 'bedroom-lamp', 'kitchen-pendant', 'living-ceiling'];

const showPage = (page, number) => tapRow(page, getText('dashboard.pageOfTotal', { number, total: 3 }), 'tab');

export const dashboardFlows = {
    dashboard: {
        getOptions: () => ({ scenario: 'demo' }),
        screens: {
            async 'first-page'(page) {
                await page.getByLabel(`Porch, ${getText('camera.live')}`).waitFor();
                await page.getByText('Book club').first().waitFor();
            },
        },
    },
    pages: {
        isTabletOnly: true,
        getOptions: () => ({ scenario: 'demo' }),
        screens: {
            async second(page) {
                await showPage(page, 2);
                await waitForText(page, 'sensors.leakDetected.clear');
            },
            async third(page) {
                await showPage(page, 3);
                await page.getByLabel(`Drive, ${getText('camera.live')}`).waitFor();
            },
        },
    },
    loading: {
        getOptions: () => ({
            query: { latency: 600_000 },
            tiles: [
                createDeviceTile('thermostat', 'living-thermostat', [0, 0, 2, 2]),
                createDeviceTile('light', 'kitchen-pendant', [2, 0, 1, 2]),
                createDeviceTile('blind', 'living-blind', [3, 0, 1, 2]),
                createDeviceTile('lock', 'front-door-lock', [4, 0, 1, 1]),
                createDeviceTile('sensor', 'kitchen-smoke', [5, 0, 1, 1]),
            ],
        }),
        screens: {
            // The spinner gives way to "No response" after a timeout, which a slow machine can reach first.
            tiles: (page) =>
                page
                    .locator('[role="progressbar"]')
                    .or(page.getByText(getText('status.noResponse')))
                    .first()
                    .waitFor(),
        },
    },
    faults: {
        getOptions: () => ({
            isPremium: true,
            query: { weather: 'offline', calendar: 'denied', music: 'unsubscribed' },
            settings: { weatherLat: 52.52, weatherLon: 13.4 },
            tiles: [
                createDeviceTile('light', 'removed-lamp', [0, 0, 1, 1]),
                createDeviceTile('light', 'hall-light', [1, 0, 1, 1]),
                createDeviceTile('lock', 'front-door-lock', [2, 0, 1, 1]),
                createDeviceTile('lock', 'garage-door', [3, 0, 1, 1]),
                createDeviceTile('thermometer', 'office-thermometer', [4, 0, 1, 1]),
                createDeviceTile('sensor', 'kitchen-smoke', [5, 0, 1, 1]),
                createDeviceTile('security', 'kitchen-window', [6, 0, 2, 1]),
                ...['weather', 'calendar', 'music', 'floorPlan'].flatMap((kind, index) => [
                    { kind, x: index * 2, y: 1, w: 1, h: 1 },
                    { id: kind, kind, x: index * 2, y: 2, w: 2, h: 2 },
                ]),
            ],
        }),
        screens: {
            async tiles(page) {
                await waitForText(page, 'locks.states.locked');
                await callStandIn(page, 'home', 'setUnreachable', 'hall-light');
                await setDeviceValue(page, 'garage-door', 'obstructionDetected', true);
                await setDeviceValue(page, 'kitchen-smoke', 'statusFault', 1);
                await setDeviceValue(page, 'kitchen-window', 'contactState', 1);
                await setDeviceValue(page, 'front-door-lock', 'currentLockState', 2);
                await waitForText(page, 'locks.states.jammed');
            },
            'jammed-lock': (page) => openTileSheet(page, 'front-door-lock'),
            'calendar-denied': (page) => openTileSheet(page, 'calendar'),
            relink: (page) => openTileSheet(page, 'removed-lamp'),
        },
    },
    premium: {
        getOptions: () => ({
            tiles: [
                ...LIGHT_IDS.map((id, x) => createDeviceTile('light', id, [x, 0, 1, 1])),
                { id: 'music', kind: 'music', y: 1 },
            ],
        }),
        screens: {
            'locked-tiles': waitForHome,
            async paywall(page) {
                await openTileSheet(page, 'music');
                await waitForText(page, 'premium.startTrial');
            },
            async 'purchase-failed'(page) {
                await callStandIn(page, 'billing', 'setFailure', 'fail');
                await tapButton(page, 'premium.startTrial');
                await waitForText(page, 'premium.problems.purchaseFailed');
            },
        },
    },
    'floor-plan': {
        getOptions: () => ({ scenario: 'demo', path: '/floor-plan/ground-floor' }),
        screens: {
            view: (page) => page.getByRole('button', { name: /^Hall Light/ }).waitFor(),
            async editor(page) {
                await tapButton(page, 'common.edit');
                await waitForText(page, 'floorPlan.selectHint');
            },
            async 'selected-pin'(page) {
                await tapRow(page, 'Garage Door', 'radio');
                await waitForText(page, 'floorPlan.moveHint');
            },
            async relink(page) {
                await tapButton(page, 'status.relink');
                await page.getByLabel(getText('access.search')).waitFor();
            },
            async missing(page) {
                await page.goto('/floor-plan/removed');
                await waitForText(page, 'floorPlan.missing');
            },
            async locked(page) {
                await callStandIn(page, 'billing', 'lapseSubscription');
                await waitForText(page, 'floorPlan.seePremium');
            },
        },
    },
};
