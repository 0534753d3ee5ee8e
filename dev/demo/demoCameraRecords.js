import { getPasswordRef, saveCameraPassword } from '../../services/camera/cameraPasswords';
import { listDemoCameras } from './demoCameras';

/** Returns the RtspCamera records of the stand-in cameras beside the page on `pagePort`. */
export function createDemoCameraRecords(pagePort) {
    return listDemoCameras(pagePort).map(({ name, url, username }) => {
        const id = name.toLowerCase();
        return {
            id,
            name,
            url,
            username,
            passwordRef: username ? getPasswordRef(id) : null,
            codec: 'h264',
            audio: 'g711',
            source: 'manual',
            certificateFingerprint: null,
            doorbellAccessoryId: null,
            createdAt: new Date(0).toISOString(),
        };
    });
}

/** Puts the password of each stand-in camera among `cameras` into the keychain stand-in. */
export function storeDemoPasswords(secrets, cameras) {
    for (const camera of cameras) {
        const demoCamera = listDemoCameras(location.port).find(({ url }) => url === camera.url);
        if (demoCamera && camera.passwordRef) {
            saveCameraPassword(secrets, camera, demoCamera.password);
        }
    }
}
