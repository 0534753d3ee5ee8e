export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** Registers the native half of expo-secure-store. Returns the map from each key to its `{ value, options }`. */
export function installNativeKeychain() {
    const keychain = new Map();
    globalThis.expo.modules.ExpoSecureStore = {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
        setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, options }),
        deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
    };
    return keychain;
}
