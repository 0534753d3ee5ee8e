import { Blob } from 'node:buffer';

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDocumentsStandIn } from '../../../dev/standIns/createDocumentsStandIn';
import { createDocuments } from '../../../services/platform/createDocuments';
import { createFiles } from '../../../services/platform/createFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function selectFile(text) {
    const cachedCopy = new File(Paths.cache, 'picked.json');
    cachedCopy.write(text);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri, file: new Blob([text]) }] });
    return cachedCopy;
}

describe.each([
    ["Expo's libraries", createDocuments()],
    ['the stand-in', createDocumentsStandIn()],
])('documents over %s', (_, documents) => {
    test('a file at the limit is read', async () => {
        selectFile('1234');
        expect(await documents.pickDocument({ maxBytes: 4 })).toEqual({ status: 'picked', text: '1234' });
    });

    test('a file one byte past the limit is not', async () => {
        selectFile('12345');
        expect(await documents.pickDocument({ maxBytes: 4 })).toEqual({ status: 'tooLarge' });
    });

    test('the picker can be cancelled', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await documents.pickDocument({ maxBytes: 4 })).toEqual({ status: 'cancelled' });
    });
});

test("the picker's copy, which may hold a password, is deleted", async () => {
    const cachedCopy = selectFile('1234');
    await createDocuments().pickDocument({ maxBytes: 4 });
    expect(cachedCopy.exists).toBe(false);
});

test('a saved document exists only while the share sheet is open', async () => {
    let sharedText;
    shareAsync.mockImplementation(async (uri) => {
        sharedText = await new File(uri).text();
    });
    await createDocuments().saveDocument('Sconce 1.json', '{}');
    expect(sharedText).toBe('{}');
    expect(new File(Paths.cache, 'Sconce 1.json').exists).toBe(false);
});

test("a backup's images pass through the file area as base64", async () => {
    const files = createFiles();
    await files.writeBase64('images/a.jpg', '/9j/AA==');
    expect([...(await new File(Paths.document, 'images/a.jpg').bytes())]).toEqual([0xff, 0xd8, 0xff, 0]);
    expect(await files.readBase64('images/a.jpg')).toBe('/9j/AA==');
});
