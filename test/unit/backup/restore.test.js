import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';

import { MAX_FILE_BYTES, openBackupFile, saveBackupFile } from '../../../features/backup/fileBackup';
import { parseBackup } from '../../../features/backup/format/parseBackup';
import { deleteUnreferencedImages } from '../../../features/backup/localImages';
import { restoreBackup, undoRestore } from '../../../features/backup/restore/restoreBackup';
import { summarizeBackup } from '../../../features/backup/restore/summarizeBackup';
import { deleteExpiredSnapshots, useUndoStore } from '../../../features/backup/restore/undoStore';
import { getDraft, startDraft } from '../../../features/dashboard/editing/editStore';
import { removeTile } from '../../../features/dashboard/layout/layoutEdits';
import { useConfigStore } from '../../../stores/configStore';
import { loadStore, saveStore } from '../../../stores/createPersistedStore';
import { setLoadProblem } from '../../../stores/storageStatusStore';
import fixture from '../../fixtures/format1/backup.json';
import { installApp } from '../../support/backupDevice';
import { buildConfig } from '../../support/configFixtures';

jest.mock('../../../utils/errorReporting');

const backup = parseBackup(JSON.stringify(fixture));
const IMAGE_PATHS = ['images/dusk.jpg', 'images/ground.png'];
const originalConfig = buildConfig({ tiles: [{ kind: 'clock' }], settings: { backgroundPath: 'images/old.jpg' } });
const writeItem = AsyncStorage.setItem.getMockImplementation();

let services;

function failWrites(shouldFail) {
    AsyncStorage.setItem.mockImplementation((key, text) =>
        shouldFail(key, text) ? Promise.reject(new Error('Disk full')) : writeItem(key, text),
    );
}

async function readStoredConfig() {
    await loadStore(useConfigStore);
    return useConfigStore.getState();
}

async function expectNothingChanged() {
    expect(useConfigStore.getState()).toEqual(originalConfig);
    expect(await readStoredConfig()).toEqual(originalConfig);
    expect(await services.files.listFiles('images')).toEqual(['images/old.jpg']);
    expect(useUndoStore.getState().snapshots).toEqual([]);
}

beforeEach(async () => {
    AsyncStorage.setItem.mockImplementation(writeItem);
    services = await installApp();
    await services.files.writeBytes('images/old.jpg', Buffer.from('old'));
    useConfigStore.setState(originalConfig);
    await saveStore(useConfigStore);
});

test('a restored file is saved again with the same configuration and images', async () => {
    await restoreBackup(services, backup);
    await saveBackupFile(services);
    const [, text] = services.documents.saveDocument.mock.lastCall;
    expect(parseBackup(text)).toEqual(expect.objectContaining({ config: backup.config, images: backup.images }));
});

test('Undo steps back through consecutive restores, also after a relaunch', async () => {
    await restoreBackup(services, backup);
    await restoreBackup(services, { config: buildConfig(), images: {} });
    await loadStore(useUndoStore);
    await undoRestore();
    expect(await readStoredConfig()).toEqual(backup.config);
    await undoRestore();
    expect(await readStoredConfig()).toEqual(originalConfig);
});

test('a different image at the same path is not overwritten', async () => {
    await services.files.writeBytes('images/dusk.jpg', Buffer.from('other'));
    await restoreBackup(services, backup);
    const { backgroundPath } = useConfigStore.getState().settings;
    expect(await services.files.readBase64(backgroundPath)).toBe(backup.images['images/dusk.jpg']);
    expect(await services.files.readBytes('images/dusk.jpg')).toEqual(Buffer.from('other'));
});

test('a failure at the second image changes nothing', async () => {
    const { files } = services;
    files.writeBase64 = jest.fn().mockImplementationOnce(files.writeBase64).mockRejectedValue(new Error('Disk full'));
    await expect(restoreBackup(services, backup)).rejects.toThrow('Disk full');
    await expectNothingChanged();
});

test.each(['sconce.restoreUndo', 'sconce.restoreUndo.lastGood', 'sconce.config', 'sconce.config.lastGood'])(
    'storage that has no room for a longer %s changes nothing',
    async (failingKey) => {
        const maxLength = (await AsyncStorage.getItem(failingKey))?.length ?? 0;
        failWrites((key, text) => key === failingKey && text.length > maxLength);
        await expect(restoreBackup(services, backup)).rejects.toMatchObject({ problem: 'restoreFailed' });
        await expectNothingChanged();
    },
);

test('if the rollback cannot be written either, the next launch has the whole backup and can undo it', async () => {
    failWrites((key) => key === 'sconce.config.lastGood');
    await expect(restoreBackup(services, backup)).rejects.toMatchObject({ problem: 'restoreFailed' });
    expect(await readStoredConfig()).toEqual(backup.config);
    expect(await services.files.listFiles('images')).toEqual([...IMAGE_PATHS, 'images/old.jpg']);
    expect(useUndoStore.getState().snapshots).toMatchObject([{ config: originalConfig }]);
});

test('a file over the limit is refused with the limit', async () => {
    services.documents.pickDocument.mockResolvedValue({ status: 'tooLarge' });
    await expect(openBackupFile(services)).rejects.toMatchObject({ problem: 'tooLarge', params: { limit: 100 } });
});

test('a file that would be over the limit is not saved', async () => {
    services.files.readBase64 = async () => 'A'.repeat(MAX_FILE_BYTES);
    await expect(saveBackupFile(services)).rejects.toMatchObject({ problem: 'exportTooLarge' });
});

test('the summary counts what will not work at once on a free device', async () => {
    const { warnings } = await summarizeBackup(services, { ...backup, images: {} }, { isFromCloud: false });
    expect(warnings).toMatchObject({ lockedTiles: 2, missingPasswords: 1, missingImages: 2 });
});

describe('image cleanup', () => {
    test('deletes only images that neither the configuration nor Undo needs', async () => {
        await services.files.writeBytes('images/unused.jpg', Buffer.from('unused'));
        await restoreBackup(services, backup);
        await deleteUnreferencedImages(services.files);
        expect(await services.files.listFiles('images')).toEqual([...IMAGE_PATHS, 'images/old.jpg']);
    });

    test('deletes the images of a snapshot after a week', async () => {
        await restoreBackup(services, backup);
        const replacedAt = dayjs().subtract(8, 'day').toISOString();
        useUndoStore.setState({ snapshots: [{ replacedAt, config: originalConfig }] });
        deleteExpiredSnapshots();
        await deleteUnreferencedImages(services.files);
        expect(await services.files.listFiles('images')).toEqual(IMAGE_PATHS);
    });

    test('deletes nothing while the configuration is unreadable', async () => {
        useConfigStore.setState(buildConfig());
        setLoadProblem('unreadable');
        await deleteUnreferencedImages(services.files);
        expect(await services.files.listFiles('images')).toEqual(['images/old.jpg']);
    });
});

test('a restore ends an open draft, even if it only removes a tile', async () => {
    const [layout] = useConfigStore.getState().layouts;
    const config = { ...originalConfig, layouts: [removeTile(layout, layout.pages[0].tiles[0].id)] };
    startDraft(layout);

    await restoreBackup(services, { config, images: {} });

    expect(getDraft()).toBeNull();
});
