import { File, Paths } from 'expo-file-system';

import { createFilesStandIn } from '../../../dev/standIns/createFilesStandIn';
import { createFiles } from '../../../services/platform/createFiles';

jest.mock('idb-keyval', () => require('../../support/inMemoryKeyval'));

const BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0);

// The stand-in reads an imported file with `fetch`.
globalThis.fetch = async (uri) => new Response(await new File(uri).bytes());

describe.each([
    ['the adapter', createFiles],
    ['the stand-in', createFilesStandIn],
])('files: %s', (_, createService) => {
    const files = createService();

    afterEach(() => files.deletePath('jobs'));

    test('a write creates the missing directories', async () => {
        await files.writeBytes('jobs/a/1.jpg', BYTES);
        expect(await files.readBytes('jobs/a/1.jpg')).toEqual(BYTES);
    });

    test('a write replaces the whole file', async () => {
        await files.writeBytes('jobs/1.jpg', BYTES);
        await files.writeBase64('jobs/1.jpg', 'AQ==');
        expect(await files.readBase64('jobs/1.jpg')).toBe('AQ==');
    });

    test('reading a missing file rejects', async () => {
        await expect(files.readBytes('jobs/missing.jpg')).rejects.toThrow();
    });

    test('a file is imported from its URI', async () => {
        const source = new File(Paths.cache, 'picked.jpg');
        source.write(BYTES);
        await files.importFile(source.uri, 'jobs/1.jpg');
        expect(await files.readBytes('jobs/1.jpg')).toEqual(BYTES);
    });

    test('a listing is sorted and has no subdirectories', async () => {
        await Promise.all(['jobs/2.jpg', 'jobs/a/3.jpg', 'jobs/1.jpg'].map((path) => files.writeBytes(path, BYTES)));
        expect(await files.listFiles('jobs')).toEqual(['jobs/1.jpg', 'jobs/2.jpg']);
    });

    test('a missing directory lists no files', async () => {
        expect(await files.listFiles('jobs')).toEqual([]);
    });

    test('creating a directory again keeps its files', async () => {
        await files.writeBytes('jobs/1.jpg', BYTES);
        await files.createDirectory('jobs');
        expect(await files.hasFile('jobs/1.jpg')).toBe(true);
    });

    test("deleting a directory spares a sibling whose name starts with the directory's", async () => {
        const paths = ['jobs/a/1.jpg', 'jobs/ab/1.jpg'];
        await Promise.all(paths.map((path) => files.writeBytes(path, BYTES)));
        await files.deletePath('jobs/a');
        expect(await Promise.all(paths.map(files.hasFile))).toEqual([false, true]);
    });

    test('the free space is a byte count', async () => {
        expect(await files.getFreeBytes()).toBeGreaterThan(0);
    });
});
