import { Directory, File, Paths } from 'expo-file-system';

const CREATE_OPTIONS = { intermediates: true, idempotent: true };

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function prepareDestination(path) {
    const file = getFile(path);
    file.parentDirectory.create(CREATE_OPTIONS);
    return file;
}

/** The app's file area. Paths are relative to the document directory, whose absolute path changes with updates. */
export function createFiles() {
    return {
        getUri: async (path) => getFile(path).uri,
        hasFile: async (path) => getFile(path).exists,
        readBase64: async (path) => getFile(path).base64(),
        writeBase64: async (path, text) => prepareDestination(path).write(text, { encoding: 'base64' }),
        importFile: async (uri, path) => new File(uri).move(prepareDestination(path)),
        createDirectory: async (path) => getDirectory(path).create(CREATE_OPTIONS),
        getFreeBytes: async () => Paths.availableDiskSpace,

        /** Resolves to the sorted paths of the files directly inside `path`; none if the directory is missing. */
        async listFiles(path) {
            const directory = getDirectory(path);
            const entries = directory.exists ? directory.list() : [];
            return entries
                .filter((entry) => entry instanceof File)
                .map((file) => `${path}/${file.name}`)
                .sort();
        },

        /** Deletes the file or the directory at `path`, if there is one. */
        async deletePath(path) {
            [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
        },
    };
}
