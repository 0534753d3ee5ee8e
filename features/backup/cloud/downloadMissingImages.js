import pLimit from 'p-limit';

import { refreshFileUris } from '../../../hooks/useFileUri';
import { useConfigStore } from '../../../stores/configStore';
import { partitionImagePaths } from '../localImages';
import { downloadSlotImage, listSlots } from './cloudSlots';
import { useCloudStatusStore } from './cloudStores';

const enqueueDownload = pLimit(1);

/** Fetches each image that the configuration lacks and the cloud has delivered, and updates `missingImageCount`. */
export function downloadMissingImages({ cloud, files }) {
    return enqueueDownload(async () => {
        const { missingPaths } = await partitionImagePaths(files, useConfigStore.getState());
        useCloudStatusStore.setState({ missingImageCount: missingPaths.length });
        if (missingPaths.length === 0 || !(await cloud.isAvailable())) {
            return;
        }
        const slots = await listSlots(cloud);
        for (const path of missingPaths) {
            if (await downloadSlotImage(cloud, slots, path)) {
                useCloudStatusStore.setState(({ missingImageCount }) => ({ missingImageCount: missingImageCount - 1 }));
                refreshFileUris();
            }
        }
    });
}
