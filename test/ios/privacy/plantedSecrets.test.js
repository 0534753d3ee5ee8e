import { setImmediate as flushPromises } from 'node:timers/promises';
import { inspect } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { explainBackupError } from '../../../features/backup/BackupError';
import { backUpToCloud } from '../../../features/backup/cloud/backUpToCloud';
import { openBackupFile, saveBackupFile } from '../../../features/backup/fileBackup';
import { restoreBackup } from '../../../features/backup/restore/restoreBackup';
import { saveCamera } from '../../../features/cameras/cameraRecords';
import { parseCameraAddress } from '../../../services/camera/cameraAddress';
import { createCrashReporter } from '../../../services/crashReports/createCrashReporter';
import { waitForStores } from '../../../stores/createPersistedStore';
import backup from '../../fixtures/format1/backup.json';
import { installApp } from '../../support/backupDevice';
import { createOfflineSentry, LOOPBACK_DSN } from '../../support/offlineSentry';

const PASSWORD = 'planted_Pw7';
const CAMERA_URL = `rtsp://viewer:${PASSWORD}@127.0.0.77:8554/live?pwd=${PASSWORD}`;
const [camera] = backup.config.cameras;
const PLANTED_TEXT = JSON.stringify(backup).replace(camera.url, CAMERA_URL);

async function restoreText(services, text) {
    services.documents.pickDocument.mockResolvedValue({ status: 'picked', text });
    await restoreBackup(services, await openBackupFile(services));
}

async function savePastedAddress(services) {
    await restoreText(services, JSON.stringify(backup));
    await saveCamera(services.secrets, { ...camera, ...parseCameraAddress(CAMERA_URL) });
}

test.each([
    ['a pasted address', savePastedAddress],
    ['a restored file', (services) => restoreText(services, PLANTED_TEXT)],
])('a password in %s reaches neither stored state nor a backup', async (_, plantPassword) => {
    const services = await installApp();
    await plantPassword(services);
    await Promise.all([backUpToCloud(services), saveBackupFile(services), waitForStores()]);

    const storedState = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    const cloudContent = Buffer.concat([...services.account.values()]).toString();
    const [, fileContent] = services.documents.saveDocument.mock.lastCall;
    for (const text of [storedState, cloudContent, fileContent]) {
        expect(text).toContain('127.0.0.77');
        expect(text).not.toContain(PASSWORD);
    }
});

test('a syntax error beside a password puts it in no error, message or log', async () => {
    const logWarning = jest.spyOn(console, 'warn');
    const text = `{"format":"sconce-backup","url":${PASSWORD}}`;
    const error = await restoreText(await installApp(), text).catch((caughtError) => caughtError);
    const message = explainBackupError(error, 'unreadableFile');
    expect(message).toMatch(/not valid JSON/);
    expect(inspect([error, message, logWarning.mock.calls], { depth: null })).not.toContain(PASSWORD.slice(0, 9));
});

describe('a crash event', () => {
    const sentry = createOfflineSentry();
    const crashReporter = createCrashReporter({ dsn: LOOPBACK_DSN, loadSentry: async () => sentry });

    function createPlantedError() {
        const message = `Nursery lamp at 59.91,10.75 failed\n${PASSWORD}@rtsp://127.0.0.77/live\n    at ${CAMERA_URL}`;
        return Object.assign(new Error(message, { cause: new Error(CAMERA_URL) }), { code: PASSWORD, url: CAMERA_URL });
    }

    beforeAll(async () => {
        await crashReporter.startReporting();
        sentry.addBreadcrumb({ message: CAMERA_URL });
        sentry.setContext('device', { name: 'Nursery iPad' });
        sentry.setUser({ ip_address: '127.0.0.77' });
        await crashReporter.captureError(createPlantedError());
        await crashReporter.captureError(CAMERA_URL);
        await crashReporter.captureError({ name: 'Nursery lamp', [PASSWORD]: CAMERA_URL });
        await flushPromises();
    });

    afterAll(() => crashReporter.stopReporting());

    test.each([PASSWORD, 'viewer', '127.0.0.77', 'rtsp:', '59.91,', 'Nursery'])('does not contain "%s"', (secret) => {
        expect(sentry.controls.listEvents()).toHaveLength(3);
        expect(JSON.stringify(sentry.controls.listEnvelopes())).not.toContain(secret);
    });

    test('still says where the error happened', () => {
        const [{ exception }] = sentry.controls.listEvents();
        expect(exception.values[0].stacktrace.frames).toContainEqual(
            expect.objectContaining({ function: 'createPlantedError', lineno: expect.any(Number) }),
        );
    });
});
