import times from 'lodash/times';

import { backUpToCloud } from '../../../features/backup/cloud/backUpToCloud';
import { deleteSlot, listSlots, readSlot } from '../../../features/backup/cloud/cloudSlots';
import { useCloudStatusStore } from '../../../features/backup/cloud/cloudStores';
import { startCloudSync, SYNC_DELAY_MS } from '../../../features/backup/cloud/startCloudSync';
import { parseBackup } from '../../../features/backup/format/parseBackup';
import { restoreBackup } from '../../../features/backup/restore/restoreBackup';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import fixture from '../../fixtures/format1/backup.json';
import { installApp } from '../../support/backupDevice';
import { buildConfig } from '../../support/configFixtures';

jest.mock('../../../utils/errorReporting');
jest.mock('../../../utils/appState', () => ({ subscribeToForeground: () => () => {} }));
jest.useFakeTimers();

const backup = parseBackup(JSON.stringify(fixture));
const clockConfig = buildConfig({ tiles: [{ kind: 'clock' }] });

let services;
let stopSync;

const waitForSync = () => jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

async function listCloudConfigs() {
    const slots = await listSlots(services.cloud);
    return Promise.all(slots.map(async (slot) => (await readSlot(services.cloud, slot)).config));
}

async function reinstallApp() {
    stopSync();
    services = await installApp({ account: services.account });
    stopSync = startCloudSync(services);
}

beforeEach(async () => {
    services = await installApp();
    stopSync = startCloudSync(services);
    await restoreBackup(services, backup);
    await waitForSync();
});

afterEach(() => stopSync());

test('a burst of changes is written once, to the same slot', async () => {
    const writeText = jest.spyOn(services.cloud, 'writeText');
    times(20, (index) => updateSettings({ dimAfterSec: index }));
    await waitForSync();
    expect(writeText).toHaveBeenCalledTimes(1);
    expect(await listCloudConfigs()).toEqual([useConfigStore.getState()]);
});

test('no timer runs once the backup is current', () => {
    expect(jest.getTimerCount()).toBe(0);
});

test('a launch without a change keeps the date of the backup', async () => {
    const expectedSlots = await listSlots(services.cloud);
    stopSync();
    stopSync = startCloudSync(services);
    await waitForSync();
    expect(await listSlots(services.cloud)).toEqual(expectedSlots);
});

test('an empty configuration is not backed up, even on request', async () => {
    useConfigStore.setState(buildConfig());
    await expect(backUpToCloud(services)).rejects.toMatchObject({ problem: 'emptyConfig' });
    expect(await listCloudConfigs()).toEqual([backup.config]);
});

test('a configuration that fails its schema does not replace the backup', async () => {
    useConfigStore.setState(buildConfig({ tiles: [{ kind: 'clock' }, { kind: 'clock' }] }));
    await waitForSync();
    expect(await listCloudConfigs()).toEqual([backup.config]);
});

test.each([
    ['a reinstall', reinstallApp],
    ['a reset to the empty configuration', () => useConfigStore.setState(useConfigStore.getInitialState())],
    ['a copy of the app to another device', () => jest.spyOn(services.device, 'getId').mockResolvedValue('other')],
])('what is built after %s goes to a new slot', async (_, startOver) => {
    await startOver();
    useConfigStore.setState(clockConfig);
    await waitForSync();
    expect(await listCloudConfigs()).toEqual([clockConfig, backup.config]);
});

test('a failed backup is flagged and leaves the previous one whole', async () => {
    const expectedAccount = new Map(services.account);
    services.cloud.controls.setFault('full');
    useConfigStore.setState(clockConfig);
    await waitForSync();
    expect(useCloudStatusStore.getState().hasFailed).toBe(true);
    expect(services.account).toEqual(expectedAccount);
});

test('a failed backup is retried', async () => {
    jest.spyOn(services.cloud, 'writeText').mockRejectedValueOnce(new Error('Write failed'));
    useConfigStore.setState(clockConfig);
    await jest.advanceTimersByTimeAsync(3 * SYNC_DELAY_MS);
    expect(await listCloudConfigs()).toEqual([clockConfig]);
});

test('an image that is no longer used leaves the slot', async () => {
    updateSettings({ backgroundPath: null });
    await waitForSync();
    const [slot] = await listSlots(services.cloud);
    expect(await services.cloud.listFileNames(`${slot.id}/images`)).toEqual(['ground.png']);
});

test('a restore works before the images arrive, and fetches them when they do', async () => {
    await reinstallApp();
    services.cloud.controls.setFault('delayed');
    const [slot] = await listSlots(services.cloud);
    await restoreBackup(services, await readSlot(services.cloud, slot));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(useCloudStatusStore.getState().missingImageCount).toBe(2);

    services.cloud.controls.deliverFiles();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await services.files.readBase64('images/ground.png')).toBe(backup.images['images/ground.png']);
    expect(useCloudStatusStore.getState().missingImageCount).toBe(0);
});

test('with key-value storage nearly full, the backup is read from its file', async () => {
    await reinstallApp();
    services.account.clear();
    await services.cloud.setItem('other', 'x'.repeat(1024 * 1024 - 400));
    useConfigStore.setState(clockConfig);
    await waitForSync();
    expect(await listCloudConfigs()).toEqual([clockConfig]);
});

test('a large backup whose file has not arrived says so', async () => {
    useConfigStore.setState(buildConfig({ tiles: [{ kind: 'clock', title: 'x'.repeat(200_000) }] }));
    await waitForSync();
    services.cloud.controls.setFault('delayed');
    await expect(listCloudConfigs()).rejects.toMatchObject({ problem: 'downloading' });
});

test('a damaged item does not hide the other backups', async () => {
    await services.cloud.setItem('backup-damaged', '{"deviceName":');
    expect(await listCloudConfigs()).toEqual([backup.config]);
});

test('deleting a slot removes its item and its files', async () => {
    const [slot] = await listSlots(services.cloud);
    await deleteSlot(services.cloud, slot.id);
    expect([...services.account.keys()]).toEqual([]);
});
