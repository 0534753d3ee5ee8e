import { File, Paths } from 'expo-file-system';

import { createFilesStandIn } from '../../../dev/standIns/createFilesStandIn';
import { createFiles } from '../../../services/platform/createFiles';

jest.mock('idb-keyval', () => require('../../support/inMemoryKeyval'));

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0);
const BASE64 = '/9j/AA==';

// The stand-in reads an imported file with `fetch`.
globalThis.fetch = async (uri) => new Response(await new File(uri).bytes());

describe.each([
    ['the adapter', createFiles],
    ['the stand-in', createFilesStandIn],
])('files: %s', (_, createService) => {
    const files = createService();

    afterEach(() => files.deletePath('jobs'));

    test('a write creates the missing directories', async () => {
        await files.writeBase64('jobs/a/1.jpg', BASE64);
        expect(await files.readBase64('jobs/a/1.jpg')).toBe(BASE64);
    });

    test('a write replaces the whole file', async () => {
        await files.writeBase64('jobs/1.jpg', BASE64);
        await files.writeBase64('jobs/1.jpg', 'AQ==');
        expect(await files.readBase64('jobs/1.jpg')).toBe('AQ==');
    });

    test('reading a missing file rejects', async () => {
        await expect(files.readBase64('jobs/missing.jpg')).rejects.toThrow();
    });

    test('a file is imported from its URI', async () => {
        const source = new File(Paths.cache, 'picked.jpg');
        source.write(BYTES);
        await files.importFile(source.uri, 'jobs/1.jpg');
        expect(await files.readBase64('jobs/1.jpg')).toBe(BASE64);
    });

    test('a listing is sorted and has no subdirectories', async () => {
        await Promise.all(['jobs/2.jpg', 'jobs/a/3.jpg', 'jobs/1.jpg'].map((path) => files.writeBase64(path, BASE64)));
        expect(await files.listFiles('jobs')).toEqual(['jobs/1.jpg', 'jobs/2.jpg']);
    });

    test('a missing directory lists no files', async () => {
        expect(await files.listFiles('jobs')).toEqual([]);
    });

    test('creating a directory again keeps its files', async () => {
        await files.writeBase64('jobs/1.jpg', BASE64);
        await files.createDirectory('jobs');
        expect(await files.hasFile('jobs/1.jpg')).toBe(true);
    });

    test("deleting a directory spares a sibling whose name starts with the directory's", async () => {
        const paths = ['jobs/a/1.jpg', 'jobs/ab/1.jpg'];
        await Promise.all(paths.map((path) => files.writeBase64(path, BASE64)));
        await files.deletePath('jobs/a');
        expect(await Promise.all(paths.map(files.hasFile))).toEqual([false, true]);
    });

    test('the free space is a byte count', async () => {
        expect(await files.getFreeBytes()).toBeGreaterThan(0);
    });
});
