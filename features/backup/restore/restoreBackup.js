import { refreshFileUris } from '../../../hooks/useFileUri';
import { IMAGE_DIRECTORY } from '../../../services/platform/createImages';
import { listImagePaths } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { saveStore } from '../../../stores/createPersistedStore';
import { createId } from '../../../utils/createId';
import { reportError } from '../../../utils/errorReporting';
import { BackupError } from '../BackupError';
import { MAX_SNAPSHOT_COUNT, useUndoStore } from './undoStore';

async function runInSequence(steps) {
    for (const runStep of steps) {
        await runStep();
    }
}

/** Calls `applyChanges(addRollback)`. If it rejects, runs the added steps in reverse until one fails, and rethrows. */
async function runTransaction(applyChanges) {
    const rollbackSteps = [];
    try {
        await applyChanges((step) => rollbackSteps.unshift(step));
    } catch (error) {
        await runInSequence(rollbackSteps).catch(reportError);
        throw error;
    }
}

async function writeState(store, state) {
    store.setState(state, true);
    if (!(await saveStore(store))) {
        throw new BackupError('restoreFailed');
    }
}

function replaceSnapshots(snapshots, addRollback) {
    const previousState = useUndoStore.getState();
    addRollback(() => useUndoStore.setState(previousState));
    return writeState(useUndoStore, { snapshots });
}

function replaceConfig(config, addRollback) {
    const previousConfig = useConfigStore.getState();
    // If this step fails, storage may still hold `config`. The rollback then stops, keeping its images and snapshot.
    addRollback(() => writeState(useConfigStore, previousConfig));
    return writeState(useConfigStore, config);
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
        await replaceSnapshots(snapshots, addRollback);
        // This write comes last, so the app can be killed at any point and still launch with one whole configuration.
        await replaceConfig(config, addRollback);
    });
    refreshFileUris();
}

/** Brings back the configuration that the latest restore replaced. */
export function undoRestore() {
    const { snapshots } = useUndoStore.getState();
    return runTransaction(async (addRollback) => {
        await replaceConfig(snapshots.at(-1).config, addRollback);
        await replaceSnapshots(snapshots.slice(0, -1), addRollback);
    });
}
