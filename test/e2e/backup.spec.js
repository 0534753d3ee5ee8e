import { randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';

import omit from 'lodash/omit';

import backup from '../fixtures/format1/backup.json';
import { callStandIn, expect, openApp, readStoredConfig, test } from '../support/app';
import { confirmRestore, downloadBackupFile, getRestoreSheet, pickBackupFile } from '../support/backupScreen';
import { getButton } from '../support/panel';

const FIXTURE_PATH = require.resolve('../fixtures/format1/backup.json');
/** The widths in pixels of the fixture's background and floor plan. */
const IMAGE_WIDTHS = [16, 48];

function openBackupSettings(page, options) {
    return openApp(page, { path: '/settings/backup', isPremium: true, ...options });
}

async function backUpNow(page) {
    await page.getByRole('button', { name: /^Back up now/ }).tap();
    await expect(page.getByText('Backed up to iCloud')).toBeVisible();
}

/** Backs the fixture up from a browser profile of its own. Resolves to that profile's account and configuration. */
async function backUpFirstDevice(browser) {
    const cloudAccount = randomUUID();
    const page = await browser.newPage();
    await openBackupSettings(page, { query: { cloudAccount, deviceName: 'iPad mini' } });
    await pickBackupFile(page, FIXTURE_PATH);
    await confirmRestore(page);
    await backUpNow(page);
    const config = await readStoredConfig(page);
    await page.close();
    return { cloudAccount, config };
}

const openFirstDeviceBackup = (page) => page.getByRole('button', { name: /^iPad mini/ }).tap();
const returnToDashboard = (page) => getButton(page, 'Back').tap();

function expectFixtureImages(page) {
    const readWidths = () => page.evaluate(() => Array.from(document.images, (image) => image.naturalWidth));
    return expect.poll(readWidths, { timeout: 45_000 }).toEqual(expect.arrayContaining(IMAGE_WIDTHS));
}

test('acceptance check 11: a second device with other home ids restores an identical layout', async ({
    page,
    browser,
}) => {
    const { cloudAccount, config } = await backUpFirstDevice(browser);
    await openBackupSettings(page, { query: { cloudAccount, idPrefix: 'x' } });
    await openFirstDeviceBackup(page);
    await confirmRestore(page);
    await returnToDashboard(page);

    await expect(page.getByRole('button', { name: /^Front Door, Locked/ })).toBeVisible();
    await expect(page.getByText('Not found')).toHaveCount(0);
    await expect(page.getByText('Password needed')).toBeVisible();
    await expectFixtureImages(page);
    expect(await readStoredConfig(page)).toEqual(config);
});

test('images that arrive after the restore appear by themselves', async ({ page, browser }) => {
    const { cloudAccount } = await backUpFirstDevice(browser);
    await openBackupSettings(page, { query: { cloudAccount, cloud: 'delayed' } });
    await openFirstDeviceBackup(page);
    await confirmRestore(page);
    await expect(page.getByText(/2 pictures are not on this device yet/)).toBeVisible();
    await returnToDashboard(page);
    await callStandIn(page, 'cloud', 'deliverFiles');
    await expectFixtureImages(page);
});

test('the free version is told what will be greyed out, and loses nothing', async ({ page, browser }) => {
    const { cloudAccount, config } = await backUpFirstDevice(browser);
    await openBackupSettings(page, { isPremium: false, query: { cloudAccount } });
    await openFirstDeviceBackup(page);
    await expect(page.getByText(/2 tiles need Premium/)).toBeVisible();
    await confirmRestore(page);
    await returnToDashboard(page);
    await expect(page.getByText('Premium required').first()).toBeVisible();
    expect(await readStoredConfig(page)).toEqual(config);
});

test("another device's backup can be deleted", async ({ page, browser }) => {
    const { cloudAccount } = await backUpFirstDevice(browser);
    await openBackupSettings(page, { query: { cloudAccount } });
    await openFirstDeviceBackup(page);
    await page.getByRole('button', { name: 'Delete this backup' }).tap();
    await getButton(page, 'Delete').tap();
    await expect(page.getByText('No backups yet')).toBeVisible();
});

test('a backup is written without being asked for', async ({ page }) => {
    await openBackupSettings(page, { isPremium: false, tiles: [{ kind: 'clock' }] });
    await expect(page.getByRole('button', { name: /^This device, .*1 tile$/ })).toBeVisible();
});

for (const [fault, expectedMessage] of [
    ['full', /couldn't be saved to iCloud/],
    ['signedOut', /iCloud is not available/],
]) {
    test(`the cloud fault "${fault}" is explained`, async ({ page }) => {
        await openBackupSettings(page, { tiles: [{ kind: 'clock' }], query: { cloud: fault } });
        await expect(page.getByText(expectedMessage)).toBeVisible();
    });
}

for (const rowName of ['Save to a file', 'Restore from a file']) {
    test(`"${rowName}" opens the Paywall in the free version`, async ({ page }) => {
        await openBackupSettings(page, { isPremium: false });
        await page.getByRole('button', { name: rowName }).tap();
        await expect(page.getByRole('dialog', { name: 'Sconce Premium' })).toBeVisible();
    });
}

test('a saved file holds the configuration and its images', async ({ page }) => {
    await openBackupSettings(page);
    await pickBackupFile(page, FIXTURE_PATH);
    await confirmRestore(page);
    const savedBackup = JSON.parse(await readFile(await downloadBackupFile(page), 'utf8'));
    expect(savedBackup).toMatchObject(omit(backup, 'createdAt'));
});

test('a restore can be undone after a relaunch', async ({ page }) => {
    await openBackupSettings(page, { tiles: [{ kind: 'clock' }] });
    const originalConfig = await readStoredConfig(page);
    await pickBackupFile(page, FIXTURE_PATH);
    await confirmRestore(page);
    await page.reload();
    await page.getByRole('button', { name: /^Undo restore/ }).tap();
    await getButton(page, 'Undo').tap();
    await expect.poll(() => readStoredConfig(page)).toEqual(originalConfig);
});

test('an accessory that this home lacks is announced, and becomes a tile with Relink', async ({ page }) => {
    const text = JSON.stringify(backup)
        .replaceAll('house-alarm', 'barn-alarm')
        .replace(/("barn-alarm":.*?"name":")/, '$1Barn ');
    await openBackupSettings(page);
    await pickBackupFile(page, { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await expect(getRestoreSheet(page).getByText(/1 accessory was not found/)).toBeVisible();
    await confirmRestore(page);
    await returnToDashboard(page);
    await expect(page.getByRole('button', { name: /Relink/ })).toBeVisible();
});

test('a file over the size limit is refused and changes nothing', async ({ page }) => {
    const filePath = test.info().outputPath('large.json');
    await writeFile(filePath, '');
    await truncate(filePath, 100_000_001);
    await openBackupSettings(page, { tiles: [{ kind: 'clock' }] });
    const originalConfig = await readStoredConfig(page);
    await pickBackupFile(page, filePath);
    await expect(page.getByText(/over the limit of 100 MB/)).toBeVisible();
    expect(await readStoredConfig(page)).toEqual(originalConfig);
});

test('crash reports start when the owner switches them on', async ({ page }) => {
    await openApp(page, { path: '/settings/about' });
    await callStandIn(page, 'crashReporter', 'raiseError', 'Before consent');
    await page.getByRole('switch', { name: 'Send crash reports', checked: false }).tap();
    await expect.poll(() => callStandIn(page, 'crashReporter', 'isRunning')).toBe(true);
    await callStandIn(page, 'crashReporter', 'raiseError', 'After consent');
    await expect.poll(() => callStandIn(page, 'crashReporter', 'listEvents')).toHaveLength(1);
});
