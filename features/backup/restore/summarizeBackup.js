import sumBy from 'lodash/sumBy';

import { loadCameraLogin } from '../../../services/camera/cameraPasswords';
import { matchReferences } from '../../../services/home/deviceReferences';
import { listAccessoryIds, listImagePaths, listTiles } from '../../../stores/configQueries';
import { useHomeStore } from '../../../stores/homeStore';
import { hasPremium } from '../../premium/entitlementStore';
import { findLockedTileIds } from '../../premium/utils/gate';

function countMissingDevices(config) {
    const { status, devices, homes, homeName } = useHomeStore.getState();
    const referencedHomeNames = Object.values(config.references).map((reference) => reference.homeName);
    // The restore switches to the backup's home, whose devices are not known before that.
    const isForOtherHome = homes.some(({ name }) => name !== homeName && referencedHomeNames.includes(name));
    if (status !== 'ready' || isForOtherHome) {
        return 0;
    }
    const devicesById = new Map(devices.map((device) => [device.id, device]));
    const matches = matchReferences(config.references, devicesById);
    return listAccessoryIds(config).filter((id) => !devicesById.has(id) && !matches.has(id)).length;
}

/**
 * Resolves to the `counts` of what `backup` holds, and the `warnings`: counts of what will not work at once on this
 * device. The images of a backup that `isFromCloud` are separate files.
 */
export async function summarizeBackup({ secrets }, { config, images }, { isFromCloud }) {
    const { layouts, cameras, floorPlans, countdowns } = config;
    const tiles = listTiles(config);
    const imagePaths = listImagePaths(config);
    const logins = await Promise.all(cameras.map((camera) => loadCameraLogin(secrets, camera)));
    return {
        counts: {
            pages: sumBy(layouts, (layout) => layout.pages.length),
            tiles: tiles.length,
            cameras: cameras.length,
            floorPlans: floorPlans.length,
            countdowns: countdowns.length,
            images: imagePaths.length,
        },
        warnings: {
            lockedTiles: findLockedTileIds({ tiles, cameras, isPremium: hasPremium() }).size,
            missingDevices: countMissingDevices(config),
            missingPasswords: logins.filter((login) => login === null).length,
            missingImages: isFromCloud ? 0 : imagePaths.filter((path) => !(path in images)).length,
        },
    };
}
