import { z } from 'zod';

import { CONFIG_FORMAT_VERSION, createConfigSchema, createEmptyConfig } from './configSchema';
import { createPersistedStore, loadStore } from './createPersistedStore';

export const CONFIG_STORAGE_KEY = 'sconce.config';

let configSchema;

/** What the owner configured. Live device values are in a separate store and never cause a write here. */
export const useConfigStore = createPersistedStore({
    key: CONFIG_STORAGE_KEY,
    version: CONFIG_FORMAT_VERSION,
    schema: z.lazy(() => configSchema),
    initialState: createEmptyConfig(),
    isEssential: true,
    loadsOnCreation: false,
});

/** Loads the stored configuration, checking each tile's `config` against its kind in `tileDefinitions`. */
export function loadConfig(tileDefinitions) {
    configSchema = createConfigSchema(tileDefinitions);
    return loadStore(useConfigStore);
}

/** Merges the result of `createPatch(config)` into the configuration and saves it. */
export function updateConfig(createPatch) {
    useConfigStore.setState(createPatch);
}

export function updateSettings(patch) {
    updateConfig(({ settings }) => ({ settings: { ...settings, ...patch } }));
}
