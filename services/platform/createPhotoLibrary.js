import { Asset, requestPermissionsAsync } from 'expo-media-library';

export function createPhotoLibrary() {
    return {
        /** Asks for permission to add to the library, not to read it. Resolves to whether it is granted. */
        async requestAccess() {
            const isWriteOnly = true;
            return (await requestPermissionsAsync(isWriteOnly)).granted;
        },

        async saveVideo(uri) {
            await Asset.create(uri);
        },
    };
}
