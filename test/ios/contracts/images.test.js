import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFilesStandIn } from '../../../dev/standIns/createFilesStandIn';
import { createFiles } from '../../../services/platform/createFiles';
import { createImages } from '../../../services/platform/createImages';

jest.mock('idb-keyval', () => require('../../support/inMemoryKeyval'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

let selectedAsset;

class ManipulatorContext {
    size = { width: selectedAsset.width, height: selectedAsset.height };

    resize({ width, height }) {
        const scale = width ? width / this.size.width : height / this.size.height;
        this.size = { width: this.size.width * scale, height: this.size.height * scale };
    }

    async renderAsync() {
        const saveAsync = async ({ format }) => {
            const file = new File(Paths.cache, `rendered.${format}`);
            file.write(format);
            return { uri: file.uri, ...this.size };
        };
        return { saveAsync };
    }
}

globalThis.expo.modules.ExpoImageManipulator = { manipulate: () => new ManipulatorContext() };
// The files stand-in reads an imported file with `fetch`.
globalThis.fetch = async (uri) => new Response(await new File(uri).bytes());

describe.each([
    ['the file adapter', createFiles],
    ['the files stand-in', createFilesStandIn],
])('images over %s', (_, createFileService) => {
    const files = createFileService();

    function pickImage(asset) {
        selectedAsset = { uri: 'file:///picked', width: 800, height: 600, mimeType: 'image/heic', ...asset };
        launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [selectedAsset] });
        return createImages(files).pickImage({ maxDimension: 1000 });
    }

    test.each([
        [4000, 3000, { width: 1000, height: 750 }],
        [3000, 4000, { width: 750, height: 1000 }],
        [800, 600, { width: 800, height: 600 }],
    ])('a picture of %i × %i is stored at %j', async (width, height, expectedSize) => {
        expect(await pickImage({ width, height })).toMatchObject(expectedSize);
    });

    test.each([
        ['image/heic', 'jpg'],
        ['image/png', 'png'],
    ])('%s is stored as a .%s file', async (mimeType, extension) => {
        const { path } = await pickImage({ mimeType });

        expect(path).toMatch(new RegExp(`^images/.+\\.${extension}$`));
        expect(await files.hasFile(path)).toBe(true);
    });

    test('a cancelled picker resolves to null', async () => {
        launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await createImages(files).pickImage({ maxDimension: 1000 })).toBeNull();
    });
});
