import { getText } from '../../../utils/i18n';
import { closeSheet, createDeviceTile, tapButton, tapRow, waitForHome, waitForRole, waitForText } from './steps';

const TILES = [
    createDeviceTile('light', 'kitchen-pendant', [0, 0, 1, 2]),
    createDeviceTile('blind', 'living-blind', [1, 0, 1, 2]),
    createDeviceTile('lock', 'front-door-lock', [2, 0, 1, 1]),
    createDeviceTile('thermometer', 'garden-thermometer', [3, 0, 1, 1]),
    { ...createDeviceTile('solar', 'solar-production', [4, 0, 2, 1]), title: 'Roof' },
    { ...createDeviceTile('security', 'kitchen-window', [6, 0, 2, 1]), title: 'Windows' },
];
const FOUR_LIGHTS = ['hall-light', 'porch-light', 'coffee-outlet', 'bedroom-lamp'].map((id, x) =>
    createDeviceTile('light', id, [x, 0, 1, 1]),
);

async function openTileSettings(page, title) {
    await tapButton(page, 'editMode.editTile', { title });
    await waitForText(page, 'tileSettings.placement');
}

function createTileSettingsStep(title) {
    return async (page) => {
        await closeSheet(page);
        await openTileSettings(page, title);
    };
}

const selectCategory = (page, key) => tapRow(page, getText(key), 'tab');

export const editFlows = {
    edit: {
        getOptions: () => ({ tiles: TILES }),
        screens: {
            async mode(page) {
                await waitForHome(page);
                await tapButton(page, 'common.edit');
                await waitForText(page, 'common.done');
            },
            async 'delete-tile'(page) {
                await tapButton(page, 'editMode.deleteTile', { title: 'Pendant' });
                await waitForRole(page, 'alertdialog');
            },
            async 'blind-settings'(page) {
                await tapButton(page, 'common.cancel');
                await openTileSettings(page, 'Venetian Blind');
            },
            'lock-settings': createTileSettingsStep('Front Door'),
            'thermometer-settings': createTileSettingsStep('Outside'),
            'solar-settings': createTileSettingsStep('Roof'),
            'security-settings': createTileSettingsStep('Windows'),
        },
    },
    picker: {
        getOptions: () => ({ tiles: FOUR_LIGHTS }),
        screens: {
            async cameras(page) {
                await waitForHome(page);
                await tapButton(page, 'common.edit');
                await tapButton(page, 'editMode.addTile');
                await selectCategory(page, 'kinds.camera');
            },
            async 'limit-reached'(page) {
                await selectCategory(page, 'kinds.light');
                await waitForText(page, 'picker.limitReached');
            },
            async security(page) {
                await selectCategory(page, 'kinds.security');
                await page.getByRole('checkbox').first().tap();
            },
            async 'no-matches'(page) {
                await page.getByLabel(getText('picker.search')).fill('Attic');
                await waitForText(page, 'picker.empty.noMatches.title');
            },
        },
    },
    'no-home': {
        getOptions: () => ({ query: { home: 'none' } }),
        screens: {
            async picker(page) {
                await tapButton(page, 'dashboard.addFirstTile');
                await waitForText(page, 'picker.homeStatus.noHome');
            },
            async settings(page) {
                await page.goto('/settings/home');
                await waitForText(page, 'settings.home.noHome');
            },
        },
    },
};
