import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '../../stores/toastStore';
import { parseHapDump } from '../standIns/home/parseHapDump';

/** Asks for a HAP dump, and replaces the stand-in's home with it until the page is reloaded. */
export async function loadDumpFile(controls) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) {
        return;
    }
    const [{ file, name }] = assets;
    try {
        controls.loadDump(parseHapDump(new Uint8Array(await file.arrayBuffer())));
        showToast(`Loaded ${name}. Add its devices in Edit mode.`);
    } catch (error) {
        showToast(`${name}: ${error.message}`);
    }
}
