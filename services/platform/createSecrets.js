import * as SecureStore from 'expo-secure-store';

const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain. A key holds only letters, digits, '.', '-' and '_'. getSecret resolves to null for a missing key. */
export function createSecrets() {
    return {
        getSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
        setSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
        deleteSecret: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    };
}
