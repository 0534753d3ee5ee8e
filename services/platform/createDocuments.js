import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Text files that the owner keeps outside the app. */
export function createDocuments() {
    return {
        /** Resolves to `{ status: 'picked', text }`, or to `{ status }` with 'cancelled' or 'tooLarge'. */
        async pickDocument({ maxBytes }) {
            const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
            if (canceled) {
                return { status: 'cancelled' };
            }
            const cachedCopy = new File(assets[0].uri);
            try {
                return cachedCopy.size > maxBytes
                    ? { status: 'tooLarge' }
                    : { status: 'picked', text: await cachedCopy.text() };
            } finally {
                cachedCopy.delete();
            }
        },

        /** Offers a file in the share sheet, and resolves when that closes. */
        async saveDocument(name, text) {
            const file = new File(Paths.cache, name);
            file.create({ overwrite: true });
            try {
                file.write(text);
                await shareAsync(file.uri);
            } finally {
                // "Save to Files" can move the file instead of copying it.
                if (file.exists) {
                    file.delete();
                }
            }
        },
    };
}
