import { createPhotoLibraryStandIn } from '../../../dev/standIns/createPhotoLibraryStandIn';
import { installNativePhotoLibrary } from '../../support/nativePhotoLibrary';

const VIDEO_URI = 'file:///documents/video.mp4';

// The library looks up its native module on import.
const nativeLibrary = installNativePhotoLibrary();
const { createPhotoLibrary } = require('../../../services/platform/createPhotoLibrary');

// The stand-in reads the video with `fetch`.
globalThis.fetch = async () => new Response('video');

function createAdapter({ query }) {
    Object.assign(nativeLibrary, { isAllowed: query.get('photos') !== 'denied', assetUris: [] });
    return { ...createPhotoLibrary(), controls: { getVideoCount: () => nativeLibrary.assetUris.length } };
}

describe.each([
    ['the adapter', createAdapter],
    ['the stand-in', createPhotoLibraryStandIn],
])('photoLibrary: %s', (_, createService) => {
    const createDeniedService = () => createService({ query: new Map([['photos', 'denied']]) });

    test('add-only access is granted', async () => {
        expect(await createService({ query: new Map() }).requestAccess()).toBe(true);
    });

    test('a video is saved once', async () => {
        const photoLibrary = createService({ query: new Map() });
        await photoLibrary.saveVideo(VIDEO_URI);
        expect(photoLibrary.controls.getVideoCount()).toBe(1);
    });

    test('a denied request resolves to false', async () => {
        expect(await createDeniedService().requestAccess()).toBe(false);
    });

    test('saving without access rejects', async () => {
        await expect(createDeniedService().saveVideo(VIDEO_URI)).rejects.toThrow();
    });
});
