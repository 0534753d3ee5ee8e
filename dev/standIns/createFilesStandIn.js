import { base64 } from '@scure/base';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

export const FILES_DATABASE = 'standIn.files';
const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', mp4: 'video/mp4' };

/** The app's file area, in IndexedDB. `bundledFiles` maps paths to the URLs of files that exist from the start. */
export function createFilesStandIn({ bundledFiles = {} } = {}) {
    const store = createStore(FILES_DATABASE, 'entries');
    const objectUrls = new Map();
    let freeBytes = 20e9;

    const fetchBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

    async function readBytes(path) {
        const bytes = bundledFiles[path] ? await fetchBytes(bundledFiles[path]) : await get(path, store);
        if (!bytes) {
            throw new Error(`No file at ${path}`);
        }
        return bytes;
    }

    function revokeUri(path) {
        if (objectUrls.has(path)) {
            URL.revokeObjectURL(objectUrls.get(path));
            objectUrls.delete(path);
        }
    }

    async function writeBytes(path, bytes) {
        if (bytes.length > freeBytes) {
            throw new Error(`No space left for ${bytes.length} bytes`);
        }
        revokeUri(path);
        await set(path, bytes, store);
    }

    return {
        readBytes,
        writeBytes,
        readBase64: async (path) => base64.encode(await readBytes(path)),
        writeBase64: async (path, text) => writeBytes(path, base64.decode(text)),
        hasFile: async (path) => path in bundledFiles || (await keys(store)).includes(path),
        importFile: async (uri, path) => writeBytes(path, await fetchBytes(uri)),
        getFreeBytes: async () => freeBytes,
        // Directories are implicit in the keys.
        createDirectory: async () => {},

        async getUri(path) {
            if (!objectUrls.has(path)) {
                const blob = new Blob([await readBytes(path)], { type: MIME_TYPES[path.split('.').at(-1)] });
                objectUrls.set(path, URL.createObjectURL(blob));
            }
            return objectUrls.get(path);
        },

        async listFiles(directory) {
            return (await keys(store)).filter((path) => path.slice(0, path.lastIndexOf('/')) === directory).sort();
        },

        async deletePath(deletedPath) {
            const paths = (await keys(store)).filter((path) => `${path}/`.startsWith(`${deletedPath}/`));
            paths.forEach(revokeUri);
            await delMany(paths, store);
        },

        controls: {
            listPaths: () => keys(store),
            setFreeBytes(byteCount) {
                freeBytes = byteCount;
            },
        },
    };
}
