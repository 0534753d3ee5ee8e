import { english } from '../../../locales';
import { getText } from '../../../utils/i18n';
import { getStandInCameras } from '../../support/cameras';
import { closeSheet, isPhone, tapButton, tapRow, waitForRole, waitForText } from './steps';

const BACKUP_PATH = require.resolve('../../fixtures/format1/backup.json');
const SECTION_IDS = Object.keys(english.settings.sections);

function createSectionStep(sectionId, index) {
    return async (page) => {
        const title = getText(`settings.sections.${sectionId}`);
        if (isPhone(page) && index > 0) {
            await tapButton(page, 'common.back');
        }
        await tapRow(page, title, isPhone(page) ? 'button' : 'tab');
        await page.getByRole('heading', { name: title, exact: true }).first().waitFor();
    };
}

async function pickBackupFile(page, file) {
    const fileChooser = page.waitForEvent('filechooser');
    await tapRow(page, getText('backup.file.open'));
    await (await fileChooser).setFiles(file);
}

export const settingsFlows = {
    settings: {
        getOptions: () => ({
            path: '/settings',
            query: { home: 'several', camera: 'denied' },
            cameras: Object.values(getStandInCameras()),
        }),
        screens: {
            list: (page) => waitForText(page, 'settings.sections.about'),
            ...Object.fromEntries(SECTION_IDS.map((id, index) => [id, createSectionStep(id, index)])),
        },
    },
    display: {
        getOptions: () => ({ path: '/settings/display', query: { camera: 'denied' }, settings: { dimAfterSec: 600 } }),
        screens: {
            async 'camera-denied'(page) {
                await tapRow(page, getText('display.nightHours'), 'switch');
                await tapRow(page, getText('display.frontCamera'), 'switch');
                await waitForText(page, 'display.cameraDenied');
            },
            async 'dim-after'(page) {
                await tapRow(page, getText('display.dimAfter'));
                await waitForRole(page, 'dialog');
            },
            async 'motion-sensor'(page) {
                await closeSheet(page);
                await tapRow(page, getText('display.motionSensor'));
                await waitForRole(page, 'dialog');
            },
        },
    },
    backup: {
        getOptions: () => ({
            isPremium: true,
            path: '/settings/backup',
            query: { cloud: 'signedOut' },
        }),
        screens: {
            async errors(page) {
                await pickBackupFile(page, {
                    name: 'list.json',
                    mimeType: 'application/json',
                    buffer: Buffer.from('[]'),
                });
                await waitForText(page, 'backup.problems.notBackup');
            },
            async restore(page) {
                await pickBackupFile(page, BACKUP_PATH);
                await waitForText(page, 'backup.restore.title');
            },
            async restored(page) {
                await tapButton(page, 'backup.restore.confirm');
                await waitForText(page, 'backup.undo.action');
                await page.getByRole('dialog').waitFor({ state: 'detached' });
            },
        },
    },
};
