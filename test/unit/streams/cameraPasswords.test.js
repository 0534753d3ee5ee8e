import { getPasswordRef, loadCameraPassword, saveCameraPassword } from '../../../services/camera/cameraPasswords';
import { createMemorySecrets } from '../../support/createMemorySecrets';

async function saveCamera(password) {
    const secrets = createMemorySecrets();
    const camera = { id: 'porch', url: 'rtsp://cam/main', username: 'admin' };
    return { secrets, camera: { ...camera, passwordRef: await saveCameraPassword(secrets, camera, password) } };
}

test.each([' p@ss^! ', ''])('the password "%s" loads unchanged', async (password) => {
    const { secrets, camera } = await saveCamera(password);
    expect(await loadCameraPassword(secrets, camera)).toBe(password);
});

test('a password loads for another path of the same endpoint', async () => {
    const { secrets, camera } = await saveCamera('secret');
    expect(await loadCameraPassword(secrets, { ...camera, url: 'rtsp://cam:554/sub' })).toBe('secret');
});

test.each(['rtsp://other/main', 'rtsp://cam:555/main', 'invalid'])('a password does not load for %s', async (url) => {
    const { secrets, camera } = await saveCamera('secret');
    expect(await loadCameraPassword(secrets, { ...camera, url })).toBeNull();
});

test('a passwordRef cannot select the secret of another camera', async () => {
    const { secrets, camera } = await saveCamera('secret');
    expect(await loadCameraPassword(secrets, { ...camera, id: 'drive' })).toBeNull();
});

test('removing the login deletes the secret', async () => {
    const { secrets, camera } = await saveCamera('secret');
    expect(await saveCameraPassword(secrets, { ...camera, username: '' }, '')).toBeNull();
    expect(secrets.values.size).toBe(0);
});

test('any id gives a valid keychain key', () => {
    expect(getPasswordRef('front door/é')).toMatch(/^[\w.-]+$/);
});
