import { reportError } from '../../utils/errorReporting';
import { startCloudSync } from './cloud/startCloudSync';
import { deleteUnreferencedImages } from './localImages';
import { deleteExpiredSnapshots } from './restore/undoStore';

/** Deletes what no restore can bring back any more, and keeps the cloud backup current. Returns a stop function. */
export function startBackup(services) {
    deleteExpiredSnapshots();
    deleteUnreferencedImages(services.files).catch(reportError);
    return startCloudSync(services);
}
