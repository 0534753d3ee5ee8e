import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCloudStandIn } from '../../dev/standIns/cloud/createCloudStandIn';
import { useCloudStatusStore, useOwnSlotStore } from '../../features/backup/cloud/cloudStores';
import { useUndoStore } from '../../features/backup/restore/undoStore';
import { tileDefinitions } from '../../features/tileDefinitions';
import { loadConfig, useConfigStore } from '../../stores/configStore';
import { waitForStores } from '../../stores/createPersistedStore';
import { createMemorySecrets } from './createMemorySecrets';

function createInMemoryFiles() {
    const contents = new Map();
    return {
        hasFile: async (path) => contents.has(path),
        listFiles: async (directory) => [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)).sort(),
        deletePath: async (path) => contents.delete(path),
        readBytes: async (path) => contents.get(path),
        writeBytes: async (path, bytes) => contents.set(path, bytes),
        readBase64: async (path) => contents.get(path).toString('base64'),
        writeBase64: async (path, text) => contents.set(path, Buffer.from(text, 'base64')),
    };
}

/** Empties the stores as a new installation does, and resolves to its services. `account` is the shared cloud. */
export async function installApp({ account = new Map(), deviceName = 'iPad' } = {}) {
    for (const store of [useConfigStore, useOwnSlotStore, useUndoStore, useCloudStatusStore]) {
        store.setState(store.getInitialState(), true);
    }
    await waitForStores();
    await AsyncStorage.clear();
    await loadConfig(tileDefinitions);

    const files = createInMemoryFiles();
    return {
        account,
        files,
        cloud: createCloudStandIn({ query: new URLSearchParams(), files, account }),
        device: { getId: async () => deviceName, getName: () => deviceName },
        documents: { saveDocument: jest.fn(), pickDocument: jest.fn() },
        network: { onReconnect: () => () => {} },
        secrets: createMemorySecrets(),
    };
}
