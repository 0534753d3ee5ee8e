import { CloudKVStorage, CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

// Given in every call: without a scope, CloudStorage.downloadFile requests a sync and copies nothing.
const SCOPE = CloudStorageScope.AppData;

function splitPath(path) {
    const segments = path.split('/');
    return { directory: segments.slice(0, -1).join('/'), name: segments.at(-1) };
}

/** iCloud can list a file that is not downloaded yet as ".NAME.icloud". */
function getFileName(entryName) {
    return entryName.replace(/^\.(.+)\.icloud$/, '$1');
}

async function listEntryNames(directory) {
    return (await CloudStorage.exists(directory, SCOPE)) ? CloudStorage.readdir(directory, SCOPE) : [];
}

async function findEntryPath(cloudPath) {
    const { directory, name } = splitPath(cloudPath);
    const entryName = (await listEntryNames(directory)).find((entry) => getFileName(entry) === name);
    return entryName ? `${directory}/${entryName}` : null;
}

/** Asks iCloud for the latest version of a file, and resolves to whether a version is on this device. */
async function requestFile(cloudPath) {
    if (!(await findEntryPath(cloudPath))) {
        return false;
    }
    await CloudStorage.triggerSync(cloudPath, SCOPE);
    return CloudStorage.exists(cloudPath, SCOPE);
}

/** @returns {import('../Cloud').Cloud} The Cloud over iCloud. `files` is the app's file area. */
export function createCloud(files) {
    // The library takes file system paths, not URIs.
    const getAbsolutePath = async (path) => decodeURIComponent((await files.getUri(path)).replace('file://', ''));

    return {
        isAvailable: () => CloudStorage.isCloudAvailable(),
        setItem: (key, text) => CloudKVStorage.setItem(key, text),
        removeItem: (key) => CloudKVStorage.removeItem(key),
        listFileNames: async (cloudPath) => (await listEntryNames(cloudPath)).map(getFileName),
        readText: async (cloudPath) =>
            (await requestFile(cloudPath)) ? CloudStorage.readFile(cloudPath, SCOPE) : null,

        onChange(listener) {
            CloudKVStorage.subscribeToExternalChanges(listener);
            return () => CloudKVStorage.unsubscribeFromExternalChanges(listener);
        },

        async listItems() {
            await CloudKVStorage.sync();
            return CloudKVStorage.getAllItems();
        },

        async writeText(cloudPath, text) {
            await CloudStorage.mkdir(splitPath(cloudPath).directory, SCOPE);
            await CloudStorage.writeFile(cloudPath, text, SCOPE);
        },

        async uploadFile(cloudPath, path) {
            const options = { mimeType: 'application/octet-stream' };
            await CloudStorage.uploadFile(cloudPath, await getAbsolutePath(path), options, SCOPE);
        },

        async downloadFile(cloudPath, path) {
            if (!(await requestFile(cloudPath))) {
                return false;
            }
            await files.createDirectory(splitPath(path).directory);
            await CloudStorage.downloadFile(cloudPath, await getAbsolutePath(path), SCOPE);
            return true;
        },

        async deletePath(cloudPath) {
            const entryPath = await findEntryPath(cloudPath);
            if (entryPath) {
                await CloudStorage.unlink(entryPath, SCOPE);
            }
        },
    };
}
