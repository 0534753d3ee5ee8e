import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { CLOUD_QUOTA_EXCEEDED } from '../../../services/Cloud';
import { IMAGE_DIRECTORY } from '../../../services/platform/createImages';
import { listImagePaths, listTiles } from '../../../stores/configQueries';
import { hashText } from '../../../utils/encoding';
import { reportError } from '../../../utils/errorReporting';
import { BackupError } from '../BackupError';
import { parseBackup } from '../format/parseBackup';
import { partitionImagePaths } from '../localImages';

const SLOT_ID_PATTERN = /^backup-[a-z0-9]+$/;
/** All slots of an account share 1 MB of key-value storage. */
const MAX_INLINE_LENGTH = 150_000;

/** A slot's key-value item. `text` is a copy of its backup file, because items reach other devices before files do. */
const itemSchema = z.object({
    deviceName: z.string(),
    createdAt: z.iso.datetime(),
    tileCount: z.int(),
    checksum: z.string(),
    text: z.string().optional(),
});

const getBackupPath = (slotId) => `${slotId}/backup.json`;

export function computeChecksum(config) {
    return hashText(JSON.stringify(config));
}

function parseSlot([id, itemText]) {
    try {
        return { id, ...itemSchema.parse(JSON.parse(itemText)) };
    } catch (error) {
        reportError(error);
        return null;
    }
}

/** Resolves to the account's slots, newest first. */
export async function listSlots(cloud) {
    const items = Object.entries(await cloud.listItems()).filter(([key]) => SLOT_ID_PATTERN.test(key));
    return orderBy(items.map(parseSlot).filter(Boolean), 'createdAt', 'desc');
}

/** Resolves to the checked backup of a listed `slot`, without its images. */
export async function readSlot(cloud, slot) {
    const text = slot.text ?? (await cloud.readText(getBackupPath(slot.id)));
    const backup = text === null ? null : parseBackup(text);
    if (!backup || backup.createdAt < slot.createdAt) {
        throw new BackupError('downloading');
    }
    return backup;
}

async function writeItem(cloud, slotId, item) {
    try {
        await cloud.setItem(slotId, JSON.stringify(item));
    } catch (error) {
        if (error.code !== CLOUD_QUOTA_EXCEEDED) {
            throw error;
        }
        await cloud.setItem(slotId, JSON.stringify({ ...item, text: undefined }));
    }
}

export async function writeSlot(cloud, slotId, backup) {
    const text = JSON.stringify(backup);
    await cloud.writeText(getBackupPath(slotId), text);
    await writeItem(cloud, slotId, {
        deviceName: backup.deviceName,
        createdAt: backup.createdAt,
        tileCount: listTiles(backup.config).length,
        checksum: computeChecksum(backup.config),
        text: text.length <= MAX_INLINE_LENGTH ? text : undefined,
    });
}

export async function deleteSlot(cloud, slotId) {
    await cloud.removeItem(slotId);
    await cloud.deletePath(slotId);
}

async function listSlotImagePaths(cloud, slotId) {
    const names = await cloud.listFileNames(`${slotId}/${IMAGE_DIRECTORY}`);
    return names.map((name) => `${IMAGE_DIRECTORY}/${name}`);
}

/** Uploads the images of `config` that the slot lacks. The content at an image path never changes. */
export async function uploadSlotImages({ cloud, files }, slotId, config) {
    const { presentPaths } = await partitionImagePaths(files, config);
    for (const path of difference(presentPaths, await listSlotImagePaths(cloud, slotId))) {
        await cloud.uploadFile(`${slotId}/${path}`, path);
    }
}

export async function pruneSlotImages(cloud, slotId, config) {
    for (const path of difference(await listSlotImagePaths(cloud, slotId), listImagePaths(config))) {
        await cloud.deletePath(`${slotId}/${path}`);
    }
}

/** Copies the image at `path` from the first of `slots` that has it on this device. Resolves to whether one did. */
export async function downloadSlotImage(cloud, slots, path) {
    for (const slot of slots) {
        if (await cloud.downloadFile(`${slot.id}/${path}`, path)) {
            return true;
        }
    }
    return false;
}
