import { getText } from '../../../utils/i18n';
import { callStandIn } from '../../support/app';
import { setDeviceValue } from '../../support/panel';
import { closeSheet, createDeviceTile, openTileSheet, tapButton, tapRow, waitForRole, waitForText } from './steps';

const LIGHT_TILES = [
    createDeviceTile('light', 'living-floor-lamp', [0, 0, 1, 2]),
    createDeviceTile('light', 'living-lights', [1, 0, 1, 2]),
];

async function openLightPanel(page, name) {
    await tapButton(page, 'lights.openPanel', { name });
    await waitForRole(page, 'dialog');
}

export const deviceFlows = {
    light: {
        getOptions: () => ({ isPremium: true, tiles: LIGHT_TILES }),
        screens: {
            panel: (page) => openLightPanel(page, 'Floor Lamp'),
            async 'free-group'(page) {
                await closeSheet(page);
                await callStandIn(page, 'billing', 'lapseSubscription');
                await openLightPanel(page, 'Living Room Lights');
            },
        },
    },
    comfort: {
        getOptions: () => ({
            scenario: 'demo',
            tiles: [
                createDeviceTile('thermostat', 'living-thermostat', [0, 0, 2, 2]),
                createDeviceTile('blind', 'living-blind', [2, 0, 2, 2]),
                createDeviceTile('air', 'living-air', [4, 0, 2, 1]),
                createDeviceTile('solar', 'solar-production', [6, 0, 2, 1]),
            ],
        }),
        screens: {
            async thermostat(page) {
                await waitForText(page, 'air.ratings.good');
                await openTileSheet(page, 'living-thermostat');
            },
            async 'thermostat-auto'(page) {
                await tapRow(page, getText('climate.modes.auto'), 'radio');
                await waitForText(page, 'climate.setpoints.coolingThreshold.label');
            },
            async 'thermostat-refused'(page) {
                await callStandIn(page, 'home', 'setRefusing', 'living-thermostat');
                await tapRow(page, getText('climate.modes.cool'), 'radio');
                await waitForText(page, 'status.refused');
            },
            blind: (page) => openTileSheet(page, 'living-blind'),
            'air-history': (page) => openTileSheet(page, 'living-air'),
            'solar-history': (page) => openTileSheet(page, 'solar-production'),
        },
    },
    access: {
        getOptions: () => ({
            tiles: [
                createDeviceTile('lock', 'front-door-lock', [0, 0, 1, 1], { latchAccessoryId: 'front-door-latch' }),
                createDeviceTile('lock', 'garage-door', [1, 0, 1, 1]),
                createDeviceTile('alarm', 'house-alarm', [2, 0, 1, 1]),
                {
                    id: 'security',
                    kind: 'security',
                    x: 3,
                    accessoryIds: ['kitchen-window', 'patio-door-contact', 'bedroom-window'],
                },
            ],
        }),
        screens: {
            async lock(page) {
                await waitForText(page, 'locks.states.locked');
                await openTileSheet(page, 'front-door-lock');
            },
            async 'open-door'(page) {
                await tapButton(page, 'locks.openDoor');
                await waitForRole(page, 'alertdialog');
            },
            async gate(page) {
                await tapButton(page, 'common.cancel');
                await closeSheet(page);
                await openTileSheet(page, 'garage-door');
            },
            alarm: (page) => openTileSheet(page, 'house-alarm'),
            async security(page) {
                await setDeviceValue(page, 'kitchen-window', 'contactState', 1);
                await callStandIn(page, 'home', 'setUnreachable', 'bedroom-window');
                await openTileSheet(page, 'security');
            },
        },
    },
};
