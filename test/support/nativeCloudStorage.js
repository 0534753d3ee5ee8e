import fs from 'node:fs';
import path from 'node:path';

/** Returns the TurboModules of react-native-cloud-storage, with the iCloud container at `getContainerPath()`. */
export function createNativeCloudModules(getContainerPath) {
    const items = new Map();
    const resolvePath = (cloudPath) => path.join(getContainerPath(), cloudPath);
    return {
        CloudStorageCloudKit: {
            isCloudAvailable: async () => true,
            triggerSync: jest.fn(async () => {}),
            fileExists: async (cloudPath) => fs.existsSync(resolvePath(cloudPath)),
            listFiles: async (cloudPath) => fs.readdirSync(resolvePath(cloudPath)),
            readFile: async (cloudPath) => fs.readFileSync(resolvePath(cloudPath), 'utf8'),
            createFile: async (cloudPath, text) => fs.writeFileSync(resolvePath(cloudPath), text),
            createDirectory: async (cloudPath) => fs.mkdirSync(resolvePath(cloudPath), { recursive: true }),
            deleteFile: async (cloudPath) => fs.rmSync(resolvePath(cloudPath), { recursive: true }),
            uploadFile: async (cloudPath, localPath) => fs.cpSync(localPath, resolvePath(cloudPath)),
            downloadFile: async (cloudPath, localPath) =>
                fs.copyFileSync(resolvePath(cloudPath), localPath, fs.constants.COPYFILE_EXCL),
        },
        CloudStorageKVStore: {
            kvSync: async () => true,
            kvSetItem: async (key, value) => items.set(key, value),
            kvRemoveItem: async (key) => items.delete(key),
            kvGetAllItems: async () => [...items].map(([key, value]) => ({ key, value })),
            onKVStoreChangedExternally: jest.fn(() => ({ remove() {} })),
        },
    };
}
