import { refreshFileUris } from '../../../hooks/useFileUri';
import { IMAGE_DIRECTORY } from '../../../services/platform/createImages';
import { listImagePaths } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { saveStore } from '../../../stores/createPersistedStore';
import { createId } from '../../../utils/createId';
import { reportError } from '../../../utils/errorReporting';
import { BackupError } from '../BackupError';
import { MAX_SNAPSHOT_COUNT, useUndoStore } from './undoStore';

/** Calls `applyChanges(addRollback)`. If it rejects, runs the added rollback steps in reverse order and rethrows. */
async function runTransaction(applyChanges) {
    const rollbackSteps = [];
    try {
        await applyChanges((step) => rollbackSteps.unshift(step));
    } catch (error) {
        for (const runStep of rollbackSteps) {
            await runStep().catch(reportError);
        }
        throw error;
    }
}

function writeState(store, state) {
    store.setState(state, true);
    return saveStore(store);
}

async function replaceState(store, state, addRollback) {
    const previousState = store.getState();
    addRollback(() => writeState(store, previousState));
    if (!(await writeState(store, state))) {
        throw new BackupError('restoreFailed');
    }
}

/** Resolves to the path of the stored image. Another image at `path` is never overwritten, because Undo needs it. */
async function storeImage(files, path, base64Text, addRollback) {
    const isPathUsed = await files.hasFile(path);
    if (isPathUsed && (await files.readBase64(path)) === base64Text) {
        return path;
    }
    const storedPath = isPathUsed ? `${IMAGE_DIRECTORY}/${createId()}.${path.split('.').at(-1)}` : path;
    addRollback(() => files.deletePath(storedPath));
    await files.writeBase64(storedPath, base64Text);
    return storedPath;
}

/** Stores the images that `config` refers to, and resolves to `config` with the paths that they were stored at. */
async function storeImages(files, { config, images }, addRollback) {
    const storedPaths = new Map();
    for (const path of listImagePaths(config).filter((imagePath) => imagePath in images)) {
        storedPaths.set(path, await storeImage(files, path, images[path], addRollback));
    }
    const getStoredPath = (path) => storedPaths.get(path) ?? path;
    return {
        ...config,
        floorPlans: config.floorPlans.map((plan) => ({ ...plan, imagePath: getStoredPath(plan.imagePath) })),
        settings: { ...config.settings, backgroundPath: getStoredPath(config.settings.backgroundPath) },
    };
}

/** Replaces the configuration with that of a checked `backup`. A failure at any step leaves everything as it was. */
export async function restoreBackup({ files }, backup) {
    await runTransaction(async (addRollback) => {
        const config = await storeImages(files, backup, addRollback);
        const snapshot = { replacedAt: new Date().toISOString(), config: useConfigStore.getState() };
        const snapshots = [...useUndoStore.getState().snapshots, snapshot].slice(-MAX_SNAPSHOT_COUNT);
        await replaceState(useUndoStore, { snapshots }, addRollback);
        // This write comes last, so the app can be killed at any point and still launch with one whole configuration.
        await replaceState(useConfigStore, config, addRollback);
    });
    refreshFileUris();
}

/** Brings back the configuration that the latest restore replaced. */
export function undoRestore() {
    const { snapshots } = useUndoStore.getState();
    return runTransaction(async (addRollback) => {
        await replaceState(useConfigStore, snapshots.at(-1).config, addRollback);
        await replaceState(useUndoStore, { snapshots: snapshots.slice(0, -1) }, addRollback);
    });
}
