import pLimit from 'p-limit';

import { listTiles } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { createId } from '../../../utils/createId';
import { BackupError } from '../BackupError';
import { createBackup } from '../format/backupSchema';
import { computeChecksum, listSlots, pruneSlotImages, uploadSlotImages, writeSlot } from './cloudSlots';
import { useCloudStatusStore, useOwnSlotStore } from './cloudStores';

const enqueueBackup = pLimit(1);

/**
 * Leaves the current slot for good while there is no tile, which is also the state of an unreadable configuration.
 * What the owner builds next goes to a new slot, and the last backup of the earlier setup stays.
 */
export function releaseSlotIfEmpty() {
    if (useOwnSlotStore.getState().slotId && listTiles(useConfigStore.getState()).length === 0) {
        useOwnSlotStore.setState({ slotId: null });
    }
}

function claimSlot(deviceId) {
    const ownSlot = useOwnSlotStore.getState();
    if (!ownSlot.slotId || ownSlot.deviceId !== deviceId) {
        useOwnSlotStore.setState({ slotId: `backup-${createId()}`, deviceId });
    }
    return useOwnSlotStore.getState().slotId;
}

async function writeOwnSlot({ cloud, device, files }, { skipsUnchanged }) {
    const [isAvailable, deviceId] = await Promise.all([cloud.isAvailable(), device.getId()]);
    if (!isAvailable) {
        throw new BackupError('cloudUnavailable');
    }
    if (listTiles(useConfigStore.getState()).length === 0) {
        throw new BackupError('emptyConfig');
    }
    const backup = createBackup(useConfigStore.getState(), device.getName());
    const slotId = claimSlot(deviceId);
    const previousSlot = (await listSlots(cloud)).find(({ id }) => id === slotId);

    // In this order, the slot holds a backup with all its images wherever a failure stops the write.
    await uploadSlotImages({ cloud, files }, slotId, backup.config);
    if (!skipsUnchanged || previousSlot?.checksum !== computeChecksum(backup.config)) {
        await writeSlot(cloud, slotId, backup);
        useCloudStatusStore.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
    }
    await pruneSlotImages(cloud, slotId, backup.config);
}

/** Writes the configuration to this installation's slot. With `skipsUnchanged`, an equal backup keeps its date. */
export function backUpToCloud(services, { skipsUnchanged = false } = {}) {
    return enqueueBackup(async () => {
        try {
            await writeOwnSlot(services, { skipsUnchanged });
            useCloudStatusStore.setState({ hasFailed: false });
        } catch (error) {
            useCloudStatusStore.setState({ hasFailed: !(error instanceof BackupError) });
            throw error;
        }
    });
}
