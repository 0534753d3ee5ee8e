import { expect, openApp, test } from '../support/app';
import { getRestoreSheet, pickBackupFile } from '../support/backupScreen';
import { createClock, enterEditMode, getTile } from '../support/dashboard';
import { getButton } from '../support/panel';
import { printFigures } from './support/soakTest';

const BACKUP_PATH = require.resolve('../fixtures/format1/backup.json');
const SAVED_TILES = [createClock('kept'), createClock('deleted', { x: 2 })];

const getSaveFailure = (page) => page.getByText("Your changes couldn't be saved");

async function openSavedLayout(page) {
    await openApp(page, { isPremium: true, tiles: SAVED_TILES });
    // A panel that has been used has both copies of its configuration, and the scenario stores only the first.
    await page.evaluate(() => localStorage.setItem('sconce.config.lastGood', localStorage.getItem('sconce.config')));
}

/** Lets `writeCount` writes of the app pass. The next one is lost or, with `isTorn`, half done. All later ones fail. */
function cutOffStorage(page, options) {
    return page.evaluate(({ writeCount, isTorn }) => {
        const { setItem } = Storage.prototype;
        window.attemptedKeys = [];
        Storage.prototype.setItem = function (key, text) {
            // Only the configuration and its undo snapshots count, since other stores write at times of their own.
            if (/^sconce\.(config|restoreUndo)/.test(key)) {
                window.attemptedKeys.push(key);
                const isInterrupted = window.attemptedKeys.length === writeCount + 1;
                if (isTorn && isInterrupted) {
                    setItem.call(this, key, text.slice(0, text.length / 2));
                }
            }
            if (key.startsWith('sconce.') && window.attemptedKeys.length > writeCount) {
                throw new Error(`Storage was cut off before the write of ${key}`);
            }
            setItem.call(this, key, text);
        };
    }, options);
}

/** Uses up the browser's storage quota, to the last character. */
function fillStorage(page) {
    return page.evaluate(() => {
        let filler = '';
        for (let length = 2 ** 23; length >= 1; length /= 2) {
            try {
                localStorage.setItem('filler', filler + 'x'.repeat(length));
                filler += 'x'.repeat(length);
            } catch (error) {
                if (error.name !== 'QuotaExceededError') {
                    throw error;
                }
            }
        }
    });
}

async function listShownTileIds(page) {
    const tiles = page.locator('[data-testid^="tile-"]:not([aria-hidden="true"])');
    await tiles.first().waitFor();
    return tiles.evaluateAll((elements) => elements.map(({ dataset }) => dataset.testid.replace('tile-', '')).sort());
}

async function deleteTile(page) {
    await enterEditMode(page);
    await getButton(page, 'Delete deleted').tap();
    await getButton(page.getByRole('alertdialog'), 'Delete').tap();
    await getButton(page, 'Done').tap();
    await expect(getButton(page, 'Edit')).toBeVisible();
}

async function addPage(page) {
    await enterEditMode(page);
    await getButton(page, 'Add page').tap();
    await getButton(page, 'Done').tap();
}

async function restoreBackup(page) {
    await getButton(page, 'Settings').tap();
    await page.getByLabel(/^Backup/).tap();
    await pickBackupFile(page, BACKUP_PATH);
    await getButton(getRestoreSheet(page), 'Restore').tap();
    const hasFinished = async () => (await getRestoreSheet(page).isHidden()) || getSaveFailure(page).isVisible();
    await expect.poll(hasFinished).toBe(true);
}

const CHANGES = [
    { name: 'an edit', applyChange: deleteTile, changedTileIds: ['kept'], tag: '@short' },
    {
        name: 'a restore',
        applyChange: restoreBackup,
        changedTileIds: Array.from({ length: 12 }, (_value, index) => `tile-${index + 1}`).sort(),
    },
];

for (const { name, applyChange, changedTileIds, tag } of CHANGES) {
    for (const isTorn of [false, true]) {
        test(
            `the last saved layout returns when any write of ${name} is ${isTorn ? 'torn' : 'lost'}`,
            { tag },
            async ({ page }) => {
                let writeCount = 0;
                for (; ; writeCount += 1) {
                    await openSavedLayout(page);
                    const savedTileIds = await listShownTileIds(page);
                    await cutOffStorage(page, { writeCount, isTorn });
                    await applyChange(page);
                    const attemptedKeys = await page.evaluate(() => window.attemptedKeys);
                    if (attemptedKeys.length <= writeCount) {
                        break;
                    }

                    await expect(getSaveFailure(page)).toBeVisible();
                    await page.goto('/');
                    // Once one copy holds the change, either layout is a whole one that was saved.
                    const hasSavedCopy = attemptedKeys
                        .slice(0, writeCount)
                        .some((key) => key.startsWith('sconce.config'));
                    expect(hasSavedCopy ? [savedTileIds, changedTileIds] : [savedTileIds]).toContainEqual(
                        await listShownTileIds(page),
                    );
                }

                await expect(getSaveFailure(page)).toBeHidden();
                await page.goto('/');
                expect(await listShownTileIds(page)).toEqual(changedTileIds);
                expect(writeCount).toBeGreaterThan(0);
                printFigures({ interruptedWriteCount: writeCount });
            },
        );
    }
}

test.describe('with full storage', { tag: '@short' }, () => {
    test.beforeEach(async ({ page }) => {
        await openSavedLayout(page);
        await fillStorage(page);
    });

    for (const [name, applyChange] of Object.entries({ edit: addPage, restore: restoreBackup })) {
        test(`a failed ${name} is shown and the last saved layout returns`, async ({ page }) => {
            await applyChange(page);
            await expect(getSaveFailure(page)).toBeVisible();

            await page.goto('/');
            expect(await listShownTileIds(page)).toEqual(['deleted', 'kept']);
            await expect(page.getByRole('tablist', { name: 'Pages' })).toBeHidden();
        });
    }

    test('Retry saves the change once there is space', async ({ page }) => {
        await addPage(page);
        await expect(getSaveFailure(page)).toBeVisible();
        await page.evaluate(() => localStorage.removeItem('filler'));
        await getButton(page, 'Retry').tap();
        await expect(getSaveFailure(page)).toBeHidden();

        await page.goto('/');
        await expect(getTile(page, 'kept')).toBeVisible();
        await expect(page.getByRole('tab', { name: 'Page 2 of 2' })).toBeVisible();
    });
});
