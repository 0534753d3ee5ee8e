import { CLOUD_PATH } from './cloudProtocol';

/** Returns the page server's entries for `accountName`, as an asynchronous Map from key to bytes. */
export function connectToAccount(accountName) {
    async function sendRequest(key, options) {
        const response = await fetch(`${CLOUD_PATH}/${encodeURIComponent(accountName)}/${key}`, options);
        if (!response.ok) {
            throw new Error(`The cloud server answered ${response.status} for "${key}"`);
        }
        return response;
    }

    return {
        keys: async () => (await sendRequest('')).json(),
        set: (key, bytes) => sendRequest(key, { method: 'PUT', body: new Blob([bytes]) }),
        delete: (key) => sendRequest(key, { method: 'DELETE' }),

        async get(key) {
            const response = await sendRequest(key);
            return response.status === 204 ? undefined : new Uint8Array(await response.arrayBuffer());
        },
    };
}
