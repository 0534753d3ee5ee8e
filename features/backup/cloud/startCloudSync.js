import { HOUR_MS } from '../../../constants/time';
import { useConfigStore } from '../../../stores/configStore';
import { subscribeToForeground } from '../../../utils/appState';
import { reportError } from '../../../utils/errorReporting';
import { BackupError } from '../BackupError';
import { backUpToCloud, releaseSlotIfEmpty } from './backUpToCloud';
import { useCloudStatusStore } from './cloudStores';
import { downloadMissingImages } from './downloadMissingImages';

export const SYNC_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

function reportUnexpectedError(error) {
    if (!(error instanceof BackupError)) {
        reportError(error);
    }
}

/**
 * Backs up shortly after each change and fetches missing images. Repeats with a doubling delay while a backup has
 * failed or an image is missing. Returns a stop function.
 */
export function startCloudSync(services) {
    let timer = null;
    let isStopped = false;

    function scheduleSync(delayMs) {
        clearTimeout(timer);
        timer = setTimeout(() => syncWithCloud(delayMs), delayMs);
    }

    async function syncWithCloud(delayMs) {
        timer = null;
        await downloadMissingImages(services).catch(reportError);
        await backUpToCloud(services, { skipsUnchanged: true }).catch(reportUnexpectedError);
        const { hasFailed, missingImageCount } = useCloudStatusStore.getState();
        if (!isStopped && timer === null && (hasFailed || missingImageCount > 0)) {
            scheduleSync(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS));
        }
    }

    function requestSync() {
        releaseSlotIfEmpty();
        scheduleSync(SYNC_DELAY_MS);
    }

    requestSync();
    const unsubscribeFunctions = [
        useConfigStore.subscribe(requestSync),
        subscribeToForeground(requestSync),
        services.network.onReconnect(requestSync),
        services.cloud.onChange(requestSync),
    ];
    return () => {
        isStopped = true;
        clearTimeout(timer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
}
