import { deleteCameraPassword, saveCameraPassword } from '../../services/camera/cameraPasswords';
import { updateConfig, useConfigStore } from '../../stores/configStore';

export function findCamera(config, id) {
    return config.cameras.find((camera) => camera.id === id) ?? null;
}

export function updateCamera(id, patch) {
    updateConfig(({ cameras }) => ({
        cameras: cameras.map((camera) => (camera.id === id ? { ...camera, ...patch } : camera)),
    }));
}

/** Stores a draft's `password` in the keychain and the rest as an RtspCamera. Resolves to the record. */
export async function saveCamera(secrets, { password, ...fields }) {
    const camera = { ...fields, passwordRef: await saveCameraPassword(secrets, fields, password) };
    if (findCamera(useConfigStore.getState(), camera.id)) {
        updateCamera(camera.id, camera);
    } else {
        updateConfig(({ cameras }) => ({ cameras: [...cameras, camera] }));
    }
    return camera;
}

/** Deletes `camera` with its password and its tiles. */
export async function deleteCamera(secrets, camera) {
    await deleteCameraPassword(secrets, camera);
    const removeTiles = (page) => ({ ...page, tiles: page.tiles.filter((tile) => tile.config.cameraId !== camera.id) });
    updateConfig(({ cameras, layouts }) => ({
        cameras: cameras.filter(({ id }) => id !== camera.id),
        layouts: layouts.map((layout) => ({ ...layout, pages: layout.pages.map(removeTiles) })),
    }));
}

/** Makes `cameraId` (or none, for null) the camera of a doorbell, in place of `previousCameraId`. */
export function pairDoorbell(doorbellId, cameraId, previousCameraId) {
    updateCamera(previousCameraId, { doorbellAccessoryId: null });
    updateCamera(cameraId, { doorbellAccessoryId: doorbellId });
}
