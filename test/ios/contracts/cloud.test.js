import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { TurboModuleRegistry } from 'react-native';

import { createCloudStandIn } from '../../../dev/standIns/cloud/createCloudStandIn';
import { CLOUD_QUOTA_EXCEEDED } from '../../../services/Cloud';
import { createNativeCloudModules } from '../../support/nativeCloudStorage';

let rootDirectory;

const resolvePath = (...segments) => path.join(rootDirectory, ...segments);
const nativeModules = createNativeCloudModules(() => resolvePath('container'));
const files = {
    getUri: async (filePath) => pathToFileURL(resolvePath(filePath)).href,
    createDirectory: async (filePath) => fs.mkdirSync(resolvePath(filePath), { recursive: true }),
    readBytes: async (filePath) => fs.readFileSync(resolvePath(filePath)),
    async writeBytes(filePath, bytes) {
        await files.createDirectory(path.dirname(filePath));
        fs.writeFileSync(resolvePath(filePath), bytes);
    },
};

const getTurboModule = TurboModuleRegistry.get;
jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => nativeModules[name] ?? getTurboModule(name));
// The library looks up its native modules on import.
const { createCloud } = require('../../../services/platform/createCloud');

beforeEach(async () => {
    rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'sconce cloud '));
    await files.createDirectory('container');
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

describe.each([
    ['react-native-cloud-storage', () => createCloud(files)],
    ['the stand-in', () => createCloudStandIn({ query: new URLSearchParams(), files, account: new Map() })],
])('Cloud over %s', (_, createService) => {
    test('items are set, listed and removed', async () => {
        const cloud = createService();
        await cloud.setItem('first', 'één');
        await cloud.setItem('second', 'two');
        await cloud.removeItem('second');
        expect(await cloud.listItems()).toEqual({ first: 'één' });
    });

    test('an item past the quota is refused', async () => {
        const result = createService().setItem('large', 'x'.repeat(1024 * 1024));
        await expect(result).rejects.toMatchObject({ code: CLOUD_QUOTA_EXCEEDED });
    });

    test('text is written to a new directory and read back', async () => {
        const cloud = createService();
        await cloud.writeText('slot/backup.json', 'süd');
        expect(await cloud.readText('slot/backup.json')).toBe('süd');
    });

    test('an uploaded file is downloaded to a new directory', async () => {
        const cloud = createService();
        await files.writeBytes('images/a.png', Uint8Array.of(0, 255, 7));
        await cloud.uploadFile('slot/images/a.png', 'images/a.png');
        expect(await cloud.downloadFile('slot/images/a.png', 'copies/a.png')).toBe(true);
        expect([...(await files.readBytes('copies/a.png'))]).toEqual([0, 255, 7]);
    });

    test('a missing path is not an error', async () => {
        const cloud = createService();
        expect(await cloud.readText('slot/backup.json')).toBeNull();
        expect(await cloud.downloadFile('slot/a.png', 'images/a.png')).toBe(false);
        expect(await cloud.listFileNames('slot')).toEqual([]);
        await expect(cloud.deletePath('slot')).resolves.toBeUndefined();
    });

    test('deleting a directory leaves one whose name starts the same', async () => {
        const cloud = createService();
        await cloud.writeText('slot/a.json', '1');
        await cloud.writeText('slot2/b.json', '2');
        await cloud.deletePath('slot');
        expect([await cloud.listFileNames('slot'), await cloud.listFileNames('slot2')]).toEqual([[], ['b.json']]);
    });
});

describe('a file that iCloud has not downloaded', () => {
    beforeEach(() => files.writeBytes('container/slot/.a.png.icloud', Uint8Array.of(1)));

    test('is listed by its own name', async () => {
        expect(await createCloud(files).listFileNames('slot')).toEqual(['a.png']);
    });

    test('is requested when it is read', async () => {
        expect(await createCloud(files).downloadFile('slot/a.png', 'images/a.png')).toBe(false);
        expect(nativeModules.CloudStorageCloudKit.triggerSync).toHaveBeenLastCalledWith('slot/a.png', 'app_data');
    });
});

test("another device's change reaches the listener", () => {
    const listener = jest.fn();
    const unsubscribe = createCloud(files).onChange(listener);
    const [emitChange] = nativeModules.CloudStorageKVStore.onKVStoreChangedExternally.mock.lastCall;
    emitChange({ reason: 'server_change', changedKeys: ['slot'] });
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
});

test('the stand-in omits an item that is removed while it lists the items', async () => {
    const account = new Map();
    const cloud = createCloudStandIn({ query: new URLSearchParams(), files, account });
    await cloud.setItem('removed', 'text');

    const items = cloud.listItems();
    account.clear();

    expect(await items).toEqual({});
});
