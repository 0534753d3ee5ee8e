import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import {
    createClock,
    createLight,
    enterEditMode,
    getCurrentPageDot,
    getTile,
    saveAndExpect,
} from '../support/dashboard';
import { getButton } from '../support/panel';
import { enterPin, getPinPrompt, openDashboardWithPin } from '../support/pin';
import { getCenter, startTouch } from '../support/touch';

async function openEditMode(page, options) {
    await openApp(page, { tiles: [createClock('clock'), createLight('hall-light', { x: 6 })], ...options });
    await expect(getTile(page, 'hall-light')).toContainText('Off');
    await enterEditMode(page);
}

const confirmDialog = (page, label) => getButton(page.getByRole('alertdialog'), label).tap();

async function deleteClock(page) {
    await getButton(page, 'Delete clock').tap();
    await confirmDialog(page, 'Delete');
    await expect(getTile(page, 'clock')).toBeHidden();
}

test('a tile stays when its deletion is not confirmed', async ({ page }) => {
    await openEditMode(page);

    await getButton(page, 'Delete clock').tap();
    await confirmDialog(page, 'Cancel');

    await expect(getTile(page, 'clock')).toBeVisible();
});

test('Undo restores a deleted tile', async ({ page }) => {
    await openEditMode(page);
    await deleteClock(page);

    await getButton(page, 'Undo').tap();

    await expect(getTile(page, 'clock')).toBeVisible();
});

test('Cancel asks and then discards the changes', async ({ page }) => {
    await openEditMode(page);
    await deleteClock(page);

    await getButton(page, 'Cancel').tap();
    await confirmDialog(page, 'Discard');

    await expect(getTile(page, 'clock')).toBeVisible();
    await expect(getButton(page, 'Done')).toBeHidden();
});

test('Add page shows the new page', async ({ page }) => {
    await openEditMode(page);

    await getButton(page, 'Add page').tap();

    await expect(getCurrentPageDot(page)).toHaveAccessibleName('Page 2 of 2');
});

test('Delete page asks and then removes the page', async ({ page }) => {
    await openEditMode(page, { pages: [[createLight('hall-light')], [createClock('clock')]] });

    await getButton(page, 'Delete page').tap();
    await confirmDialog(page, 'Delete');

    await saveAndExpect(page, { clock: { pageIndex: 0 } });
    expect((await readStoredConfig(page)).layouts[0].pages).toHaveLength(1);
});

test('tile settings change the title, colour and icon', async ({ page }) => {
    await openEditMode(page);

    await getButton(page, 'Edit Hall Light').tap();
    await page.getByRole('textbox', { name: 'Title' }).fill(' Entrance ');
    await page.getByRole('radio', { name: 'Teal' }).tap();
    await page.getByRole('radio', { name: 'Sofa' }).tap();
    await getButton(page.getByRole('dialog'), 'Close').tap();

    await saveAndExpect(page, { 'hall-light': { title: 'Entrance', colour: '#3ccfc0', icon: 'sofa' } });
});

test('taps alone resize a tile and move it to another page and cell', async ({ page }) => {
    await openEditMode(page);

    await getButton(page, 'Edit clock').tap();
    for (const label of ['Wider', 'Taller', 'Move to next page', 'Move right', 'Move down', 'Close']) {
        await getButton(page.getByRole('dialog'), label).tap();
    }

    await saveAndExpect(page, { clock: { pageIndex: 1, x: 1, y: 1, w: 2, h: 2 } });
});

test('the draft survives a doorbell ring', async ({ page }) => {
    await openEditMode(page);
    await deleteClock(page);

    await callStandIn(page, 'home', 'ring');
    await getButton(page, 'Dismiss').tap();

    await expect(getButton(page, 'Undo')).toBeEnabled();
    await expect(getTile(page, 'clock')).toBeHidden();
});

test('a failed save is shown', async ({ page }) => {
    await openEditMode(page);
    await deleteClock(page);
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new DOMException('The storage is full', 'QuotaExceededError');
        };
    });

    await getButton(page, 'Done').tap();

    await expect(page.getByRole('alert')).toContainText("Your changes couldn't be saved");
});

test('a long press asks for the PIN before Edit mode', async ({ page }) => {
    await openDashboardWithPin(page, { tiles: [createClock('clock')] });

    const touch = await startTouch(page, await getCenter(getTile(page, 'clock')));
    await expect(getPinPrompt(page)).toBeVisible();
    await touch.release();
    await expect(getButton(page, 'Add tile')).toBeHidden();
    await enterPin(page);

    await expect(getButton(page, 'Add tile')).toBeVisible();
    await expect(page.getByTestId('drop-preview')).toBeHidden();
});
