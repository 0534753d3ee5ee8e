import { createStore, del, get, set } from 'idb-keyval';

export const SECRETS_DATABASE = 'standIn.secrets';

/** The keychain, in its own IndexedDB database so that no secret is in the storage behind AsyncStorage. */
export function createSecretsStandIn() {
    const store = createStore(SECRETS_DATABASE, 'entries');

    function checkKey(key) {
        if (typeof key !== 'string' || !/^[\w.-]+$/.test(key)) {
            throw new Error(`Invalid keychain key: ${key}`);
        }
        return key;
    }

    function checkValue(value) {
        if (typeof value !== 'string') {
            throw new Error(`Invalid keychain value of type ${typeof value}`);
        }
        return value;
    }

    return {
        getSecret: async (key) => (await get(checkKey(key), store)) ?? null,
        setSecret: async (key, value) => set(checkKey(key), checkValue(value), store),
        deleteSecret: async (key) => del(checkKey(key), store),
    };
}
