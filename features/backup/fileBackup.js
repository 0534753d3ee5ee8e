import { utf8ToBytes } from '@noble/hashes/utils.js';
import dayjs from 'dayjs';

import { useConfigStore } from '../../stores/configStore';
import { BackupError } from './BackupError';
import { createBackup } from './format/backupSchema';
import { parseBackup } from './format/parseBackup';
import { partitionImagePaths } from './localImages';

const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1e6;

/** Offers the configuration and its images as one JSON file. Refuses to write a file that could not be restored. */
export async function saveBackupFile({ device, documents, files }) {
    const backup = createBackup(useConfigStore.getState(), device.getName());
    const { presentPaths } = await partitionImagePaths(files, backup.config);
    let byteCount = utf8ToBytes(JSON.stringify(backup)).length;
    for (const path of presentPaths) {
        backup.images[path] = await files.readBase64(path);
        byteCount += `"${path}":"",`.length + backup.images[path].length;
        if (byteCount > MAX_FILE_BYTES) {
            throw new BackupError('exportTooLarge', { limit: MAX_FILE_MEGABYTES });
        }
    }
    await documents.saveDocument(`Sconce ${dayjs().format('YYYY-MM-DD HH.mm')}.json`, JSON.stringify(backup));
}

/** Asks for a file and resolves to the checked backup in it, or to null if the picker was cancelled. */
export async function openBackupFile({ documents }) {
    const selection = await documents.pickDocument({ maxBytes: MAX_FILE_BYTES });
    if (selection.status === 'tooLarge') {
        throw new BackupError('tooLarge', { limit: MAX_FILE_MEGABYTES });
    }
    return selection.status === 'picked' ? parseBackup(selection.text) : null;
}
