import { saveCameraPassword } from '../../services/camera/cameraPasswords';
import { listDemoCameras } from './demoCameras';

/** Puts the password of each stand-in camera among `cameras` into the keychain stand-in. */
export function storeDemoPasswords(secrets, cameras) {
    for (const camera of cameras) {
        const demoCamera = listDemoCameras(location.port).find(({ url }) => url === camera.url);
        if (demoCamera && camera.passwordRef) {
            saveCameraPassword(secrets, camera, demoCamera.password);
        }
    }
}
