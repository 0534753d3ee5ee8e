import { createId } from '../../utils/createId';

export const IMAGE_DIRECTORY = 'images';
const JPEG_QUALITY = 0.85;

async function downscaleImage(asset, maxDimension) {
    const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > maxDimension) {
        context.resize(asset.width >= asset.height ? { width: maxDimension } : { height: maxDimension });
    }
    // A PNG stays a PNG, because floor plan renders often have a transparent background.
    const isPng = asset.mimeType === 'image/png';
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { ...result, extension: isPng ? 'png' : 'jpg' };
}

export function createImages(files) {
    return {
        /**
         * Opens the photo picker and stores a copy whose longer side is at most `maxDimension` pixels.
         * Resolves to `{ path, width, height }`, or null if the picker was cancelled.
         */
        async pickImage({ maxDimension }) {
            const { launchImageLibraryAsync } = await import('expo-image-picker');
            const selection = await launchImageLibraryAsync({ mediaTypes: ['images'] });
            if (selection.canceled) {
                return null;
            }
            const { uri, width, height, extension } = await downscaleImage(selection.assets[0], maxDimension);
            const path = `${IMAGE_DIRECTORY}/${createId()}.${extension}`;
            await files.importFile(uri, path);
            return { path, width, height };
        },
    };
}
