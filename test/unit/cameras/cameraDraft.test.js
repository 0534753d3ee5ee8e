import { applyTestResult, createFormFields, resolveDraft } from '../../../features/cameras/utils/cameraDraft';
import { saveCameraPassword } from '../../../services/camera/cameraPasswords';
import { createMemorySecrets } from '../../support/createMemorySecrets';

const SAVED_CAMERA = {
    id: 'porch',
    name: 'Porch',
    url: 'rtsps://127.0.0.1:322/main',
    username: 'admin',
    passwordRef: 'camera.porch',
    certificateFingerprint: 'aa',
};

async function resolveEdit(patch) {
    const secrets = createMemorySecrets();
    await saveCameraPassword(secrets, SAVED_CAMERA, 'stored');
    return resolveDraft(secrets, { ...createFormFields(SAVED_CAMERA), ...patch }, SAVED_CAMERA);
}

test('a changed path keeps the stored password and certificate', async () => {
    const { draft } = await resolveEdit({ url: 'rtsps://127.0.0.1:322/sub' });
    expect(draft).toMatchObject({ password: 'stored', certificateFingerprint: 'aa' });
});

test('a changed host is not given the stored password', async () => {
    expect(await resolveEdit({ url: 'rtsps://127.0.0.2:322/main' })).toEqual({
        error: { field: 'password', code: 'passwordForNewHost' },
    });
});

test('a changed host drops the pinned certificate', async () => {
    const { draft } = await resolveEdit({ url: 'rtsps://127.0.0.2:322/main', password: 'typed' });
    expect(draft.certificateFingerprint).toBeNull();
});

test('a login in the URL replaces the login fields', async () => {
    const { draft } = await resolveEdit({ url: ' RTSP://viewer:p@ss@127.0.0.1/main ' });
    expect(draft).toMatchObject({ url: 'rtsp://127.0.0.1/main', username: 'viewer', password: 'p@ss' });
});

test('a test pins the certificate of a new camera', () => {
    expect(applyTestResult(createFormFields(), { certificateFingerprint: 'bb' }).certificateFingerprint).toBe('bb');
});

test('a test does not replace a pinned certificate', () => {
    expect(applyTestResult(SAVED_CAMERA, { certificateFingerprint: 'bb' }).certificateFingerprint).toBe('aa');
});
