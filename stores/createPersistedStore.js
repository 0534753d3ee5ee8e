import pLimit from 'p-limit';
import { create } from 'zustand';

import { reportError } from '../utils/errorReporting';
import { createRedundantStorage } from './redundantStorage';
import { recordSaveResult, setLoadProblem } from './storageStatusStore';

const persistenceByStore = new Map();

function createPersistence(store, { key, version, schema, isEssential }) {
    const storage = createRedundantStorage({ key, version, schema });
    const enqueue = pLimit(1);
    let isWritable = false;
    let savedState = store.getState();

    async function loadState() {
        const { status, state } = await storage.readState().catch((error) => {
            reportError(error);
            return { status: 'unreadable' };
        });
        if (state) {
            savedState = state;
            store.setState(state, true);
        }
        isWritable = !isEssential || Boolean(state) || status === 'missing';
        if (isEssential) {
            setLoadProblem(['missing', 'loaded'].includes(status) ? null : status);
        }
        if (isEssential && status === 'recovered') {
            await storage.archivePrimary().catch(reportError);
            savedState = null;
            await saveState();
        }
    }

    async function saveState() {
        const state = store.getState();
        if (!isWritable || state === savedState) {
            return isWritable;
        }
        try {
            // Validating before the write keeps a state that could not be loaded from replacing one that can.
            await storage.writeState(schema.parse(state));
            savedState = state;
        } catch (error) {
            savedState = null;
            reportError(error);
        }
        recordSaveResult(key, savedState === state);
        return savedState === state;
    }

    async function resetState() {
        await storage.archivePrimary();
        await storage.archiveLastGood();
        await storage.writeState(store.getInitialState());
        await loadState();
    }

    return {
        load: () => enqueue(loadState),
        save: () => enqueue(saveState),
        reset: () => enqueue(resetState),
        waitUntilIdle: () => enqueue(() => {}),
    };
}

/**
 * Creates a zustand store that is saved to AsyncStorage under `key` after each change and checked against `schema`.
 * An `isEssential` store holds what the owner made: if no copy of it is readable, it is not written until
 * resetStore is called. Any other store falls back to `initialState`.
 */
export function createPersistedStore({
    key,
    schema,
    initialState,
    version = 1,
    isEssential = false,
    loadsOnCreation = true,
}) {
    const store = create(() => initialState);
    const persistence = createPersistence(store, { key, version, schema, isEssential });
    persistenceByStore.set(store, persistence);
    store.subscribe(persistence.save);
    if (loadsOnCreation) {
        persistence.load();
    }
    return store;
}

export function loadStore(store) {
    return persistenceByStore.get(store).load();
}

/** Resolves to true once the current state of `store` is in storage, or to false if it could not be written. */
export function saveStore(store) {
    return persistenceByStore.get(store).save();
}

/** Archives the stored copies of `store` and replaces them with its initial state. */
export function resetStore(store) {
    return persistenceByStore.get(store).reset();
}

export function saveAllStores() {
    return Promise.all([...persistenceByStore.keys()].map(saveStore));
}

/** Resolves once every load and save that was started has finished. */
export function waitForStores() {
    return Promise.all([...persistenceByStore.values()].map((persistence) => persistence.waitUntilIdle()));
}
