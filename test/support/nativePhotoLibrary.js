/** Registers the native half of expo-media-library, which grants only add-only access. Returns its mutable state. */
export function installNativePhotoLibrary() {
    const library = { isAllowed: true, assetUris: [] };
    const { SharedObject } = globalThis.expo;

    class Asset extends SharedObject {
        static async create(uri) {
            if (!library.isAllowed) {
                throw new Error('Unable to grant permissions');
            }
            library.assetUris.push(uri);
            return new Asset();
        }

        // jest-expo replaces a class that has no instance method with a mock function.
        delete() {}
    }

    globalThis.expo.modules.ExpoMediaLibraryNext = {
        Asset,
        Album: SharedObject,
        Query: SharedObject,
        requestPermissionsAsync: async (isWriteOnly) => ({ granted: isWriteOnly && library.isAllowed }),
    };
    return library;
}
