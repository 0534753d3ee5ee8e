// The functions of idb-keyval that the stand-ins use, for tests that have no IndexedDB.
export const createStore = () => new Map();
export const get = async (key, store) => store.get(key);
export const keys = async (store) => [...store.keys()];
export const set = async (key, value, store) => void store.set(key, value);
export const del = async (key, store) => void store.delete(key);
export const delMany = async (deletedKeys, store) => deletedKeys.forEach((key) => store.delete(key));
