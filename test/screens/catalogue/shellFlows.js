import { getText } from '../../../utils/i18n';
import { callStandIn } from '../../support/app';
import { getButton, setDeviceValue } from '../../support/panel';
import { PIN } from '../../support/pin';
import { tapButton, tapRow, waitForHome, waitForRole, waitForText } from './steps';

const CLOCK_TILES = [{ kind: 'clock' }];

function createContinueStep(expectedKey) {
    return async (page) => {
        await tapButton(page, 'common.continue');
        await waitForText(page, expectedKey);
    };
}

async function tapDigits(page, digits) {
    for (const digit of digits) {
        await getButton(page, digit).tap();
    }
}

/** Reloads the app after `entries` are written to its storage. */
async function reloadWithStorage(page, entries) {
    await page.addInitScript((values) => Object.assign(localStorage, values), entries);
    await page.reload();
}

export const shellFlows = {
    'first-run': {
        getOptions: () => ({ scenario: 'fresh', query: { home: 'several', localNetwork: 'denied' } }),
        screens: {
            welcome: (page) => waitForText(page, 'firstRun.welcome.title'),
            async home(page) {
                await tapButton(page, 'firstRun.start');
                await waitForText(page, 'firstRun.home.title');
            },
            'choose-home': createContinueStep('firstRun.chooseHome.text'),
            'local-network': createContinueStep('firstRun.localNetwork.title'),
            denied: createContinueStep('firstRun.localNetwork.denied'),
            calendar: createContinueStep('firstRun.calendar.title'),
            camera: createContinueStep('firstRun.camera.title'),
            'empty-dashboard': createContinueStep('dashboard.addFirstTile'),
        },
    },
    'first-run-no-home': {
        getOptions: () => ({ scenario: 'fresh', query: { home: 'none' } }),
        screens: {
            async explanation(page) {
                await tapButton(page, 'firstRun.start');
                await tapButton(page, 'common.continue');
                await waitForText(page, 'firstRun.noHome.title');
            },
        },
    },
    'store-offline': {
        getOptions: () => ({ path: '/settings/premium', query: { billingFailure: 'fail' } }),
        screens: {
            async paywall(page) {
                await tapRow(page, getText('premium.title'));
                await waitForText(page, 'premium.problems.offerFailed');
            },
        },
    },
    alert: {
        getOptions: () => ({ tiles: CLOCK_TILES }),
        screens: {
            async alarm(page) {
                await waitForHome(page);
                await setDeviceValue(page, 'house-alarm', 'currentAlarmState', 4);
                await waitForText(page, 'alerts.alarm.title');
            },
            async several(page) {
                await setDeviceValue(page, 'utility-leak', 'leakDetected', 1);
                await setDeviceValue(page, 'utility-co', 'carbonMonoxideDetected', 1);
                await waitForText(page, 'alerts.carbonMonoxide.title');
            },
        },
    },
    night: {
        getOptions: () => ({ tiles: CLOCK_TILES, settings: { nightHours: { startMinute: 720, endMinute: 420 } } }),
        screens: {
            async clock(page) {
                await waitForHome(page);
                await callStandIn(page, 'display', 'dimPanel');
                await page.getByLabel(getText('display.wake')).waitFor();
            },
        },
    },
    pin: {
        getOptions: () => ({ path: '/settings/pin' }),
        screens: {
            async choose(page) {
                await tapRow(page, getText('pin.require'), 'switch');
                await tapDigits(page, PIN);
            },
            repeat: createContinueStep('pin.repeat'),
            async saved(page) {
                await tapDigits(page, PIN);
                await waitForText(page, 'pin.change');
            },
            async prompt(page) {
                await page.reload();
                await waitForText(page, 'pin.prompts.settings');
            },
            async wrong(page) {
                await tapDigits(page, '1111');
                await waitForText(page, 'pin.problems.wrongPin');
            },
            async 'locked-out'(page) {
                await tapDigits(page, '1111'.repeat(4));
                await page.getByRole('button', { name: '1', exact: true, disabled: true }).waitFor();
            },
        },
    },
    storage: {
        getOptions: () => ({ tiles: CLOCK_TILES }),
        screens: {
            async 'save-failed'(page) {
                await tapButton(page, 'common.edit');
                await tapButton(page, 'editMode.deleteTile', { title: getText('kinds.clock') });
                await tapButton(page, 'common.delete');
                await page.evaluate(() => {
                    Storage.prototype.setItem = () => {
                        throw new DOMException('The storage is full', 'QuotaExceededError');
                    };
                });
                await tapButton(page, 'common.done');
                await waitForText(page, 'storage.saveFailed');
            },
            async recovered(page) {
                const configText = await page.evaluate(() => localStorage.getItem('sconce.config'));
                await reloadWithStorage(page, { 'sconce.config': '{', 'sconce.config.lastGood': configText });
                await waitForText(page, 'storage.recovered');
            },
            async 'newer-version'(page) {
                await reloadWithStorage(page, { 'sconce.config': JSON.stringify({ version: 999 }) });
                await waitForText(page, 'storage.newerVersion');
            },
            async unreadable(page) {
                await reloadWithStorage(page, { 'sconce.config': '{', 'sconce.config.lastGood': '{' });
                await waitForText(page, 'storage.unreadable');
            },
            async reset(page) {
                await tapButton(page, 'storage.reset');
                await waitForRole(page, 'alertdialog');
            },
        },
    },
};
