import { getDocumentAsync } from 'expo-document-picker';

/** Picks with the browser's file chooser, and saves as a download. */
export function createDocumentsStandIn() {
    return {
        async pickDocument({ maxBytes }) {
            const { canceled, assets } = await getDocumentAsync({ base64: false });
            if (canceled) {
                return { status: 'cancelled' };
            }
            const [{ file }] = assets;
            return file.size > maxBytes ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
        },

        async saveDocument(name, text) {
            const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
            Object.assign(document.createElement('a'), { href, download: name }).click();
            URL.revokeObjectURL(href);
        },
    };
}
