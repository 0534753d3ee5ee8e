/** The `secrets` service over `values`, a Map that a test can read and change. */
export function createMemorySecrets() {
    const values = new Map();
    return {
        values,
        getSecret: async (key) => values.get(key) ?? null,
        setSecret: async (key, value) => void values.set(key, value),
        deleteSecret: async (key) => void values.delete(key),
    };
}
