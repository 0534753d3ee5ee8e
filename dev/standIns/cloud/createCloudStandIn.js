import sumBy from 'lodash/sumBy';
import mitt from 'mitt';

import { CLOUD_QUOTA_EXCEEDED } from '../../../services/Cloud';
import { decodeUtf8 } from '../../../utils/encoding';
import { connectToAccount } from './connectToAccount';

const MAX_ITEM_BYTES = 1024 * 1024;

const encodeText = (text) => new TextEncoder().encode(text);

/**
 * A Cloud that every browser profile with the same `?cloudAccount=NAME` shares.
 * `?cloud=signedOut|full|delayed` starts it signed out, refusing writes, or delivering no files.
 */
export function createCloudStandIn({ query, files, account = connectToAccount(query.get('cloudAccount') ?? 'owner') }) {
    const emitter = mitt();
    let fault = query.get('cloud');

    function setFault(nextFault) {
        fault = nextFault;
        emitter.emit('change');
    }

    async function listKeys(prefix) {
        const keys = [...(await account.keys())];
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    }

    async function listItems() {
        const readItem = async (key) => [key, await account.get(`items/${key}`)];
        const items = await Promise.all((await listKeys('items/')).map(readItem));
        // Another device can remove an item after the keys were listed.
        return Object.fromEntries(items.filter(([, bytes]) => bytes).map(([key, bytes]) => [key, decodeUtf8(bytes)]));
    }

    async function writeFile(cloudPath, bytes) {
        if (fault === 'full' || fault === 'signedOut') {
            throw Object.assign(new Error(`Cannot write ${cloudPath}`), { code: 'ERR_WRITE_ERROR' });
        }
        await account.set(`files/${cloudPath}`, bytes);
    }

    const readFile = (cloudPath) => (fault === 'delayed' ? undefined : account.get(`files/${cloudPath}`));

    return {
        listItems,
        isAvailable: async () => fault !== 'signedOut',
        listFileNames: (cloudPath) => listKeys(`files/${cloudPath}/`),
        writeText: (cloudPath, text) => writeFile(cloudPath, encodeText(text)),
        uploadFile: async (cloudPath, path) => writeFile(cloudPath, await files.readBytes(path)),

        onChange(listener) {
            emitter.on('change', listener);
            return () => emitter.off('change', listener);
        },

        async setItem(key, text) {
            const items = Object.entries({ ...(await listItems()), [key]: text });
            if (sumBy(items.flat(), (part) => encodeText(part).length) > MAX_ITEM_BYTES) {
                throw Object.assign(new Error('Key-value store quota exceeded'), { code: CLOUD_QUOTA_EXCEEDED });
            }
            await account.set(`items/${key}`, encodeText(text));
        },

        async removeItem(key) {
            await account.delete(`items/${key}`);
        },

        async readText(cloudPath) {
            const bytes = await readFile(cloudPath);
            return bytes ? decodeUtf8(bytes) : null;
        },

        async downloadFile(cloudPath, path) {
            const bytes = await readFile(cloudPath);
            if (bytes) {
                await files.writeBytes(path, bytes);
            }
            return Boolean(bytes);
        },

        async deletePath(cloudPath) {
            const filePaths = (await listKeys('files/')).filter((path) => `${path}/`.startsWith(`${cloudPath}/`));
            await Promise.all(filePaths.map((path) => account.delete(`files/${path}`)));
        },

        controls: {
            setFault,
            // iCloud raises no event when a file arrives.
            deliverFiles() {
                fault = null;
            },
        },
        debugActions: [
            { label: 'Sign out of iCloud', run: () => setFault('signedOut') },
            { label: 'iCloud is full', run: () => setFault('full') },
            { label: 'iCloud delays files', run: () => setFault('delayed') },
            { label: 'iCloud works', run: () => setFault(null) },
        ],
    };
}
