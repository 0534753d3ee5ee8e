import difference from 'lodash/difference';

import { IMAGE_DIRECTORY } from '../../services/platform/createImages';
import { listImagePaths } from '../../stores/configQueries';
import { useConfigStore } from '../../stores/configStore';
import { useStorageStatusStore } from '../../stores/storageStatusStore';
import { useUndoStore } from './restore/undoStore';

/** Splits the image paths of `config` into `presentPaths`, whose files are on this device, and `missingPaths`. */
export async function partitionImagePaths(files, config) {
    const paths = listImagePaths(config);
    const isPresent = await Promise.all(paths.map((path) => files.hasFile(path)));
    const presentPaths = paths.filter((_, index) => isPresent[index]);
    return { presentPaths, missingPaths: difference(paths, presentPaths) };
}

/**
 * Deletes each image that neither the configuration nor an undo snapshot refers to.
 * Call it at launch only: later, an open editor can hold an image that is not saved yet.
 */
export async function deleteUnreferencedImages(files) {
    // A configuration that did not load whole may refer to any image.
    if (useStorageStatusStore.getState().loadProblem) {
        return;
    }
    const storedPaths = await files.listFiles(IMAGE_DIRECTORY);
    const configs = [useConfigStore.getState(), ...useUndoStore.getState().snapshots.map(({ config }) => config)];
    for (const path of difference(storedPaths, configs.flatMap(listImagePaths))) {
        await files.deletePath(path);
    }
}
