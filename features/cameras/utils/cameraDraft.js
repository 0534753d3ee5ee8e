import { hasSameEndpoint, parseCameraAddress } from '../../../services/camera/cameraAddress';
import { loadCameraPassword } from '../../../services/camera/cameraPasswords';
import { createId } from '../../../utils/createId';

/** Returns the form's fields for `camera`, or for a new camera. A null `password` stands for the stored one. */
export function createFormFields(camera) {
    if (camera) {
        const { passwordRef, ...fields } = camera;
        return { ...fields, password: passwordRef || camera.username ? null : '' };
    }
    return {
        id: createId(),
        name: '',
        url: '',
        username: '',
        password: '',
        codec: 'h264',
        audio: 'none',
        source: 'manual',
        certificateFingerprint: null,
        doorbellAccessoryId: null,
        createdAt: new Date().toISOString(),
    };
}

/** Moves a login that is part of `fields.url` to the login fields. */
export function extractLogin(fields) {
    const { url, username, password } = parseCameraAddress(fields.url);
    if (!username && !password) {
        return fields;
    }
    return { ...fields, url, username: username || fields.username, password: password || fields.password };
}

/**
 * Resolves to `{ draft }`, which can be tested or saved, or to `{ error: { field, code } }`.
 * `savedCamera` is the record being edited, if any. Its password and certificate apply only to its own endpoint.
 */
export async function resolveDraft(secrets, formFields, savedCamera) {
    const fields = extractLogin(formFields);
    const { url, error } = parseCameraAddress(fields.url);
    if (error) {
        return { error: { field: 'url', code: error } };
    }
    const isSavedEndpoint = Boolean(savedCamera) && hasSameEndpoint(url, savedCamera.url);
    const camera = { ...fields, url, name: fields.name.trim(), username: fields.username.trim() };
    const password = fields.password ?? (await loadCameraPassword(secrets, camera));
    if (password === null) {
        return { error: { field: 'password', code: isSavedEndpoint ? 'passwordMissing' : 'passwordForNewHost' } };
    }
    const certificateFingerprint = isSavedEndpoint ? savedCamera.certificateFingerprint : null;
    return { draft: { ...camera, password, certificateFingerprint } };
}

/** Adds what a test of `draft` found out: the codecs and, unless it is an untrusted change, the certificate. */
export function applyTestResult(draft, { videoCodec, audioCodec, certificateFingerprint }) {
    return {
        ...draft,
        codec: videoCodec ?? draft.codec,
        audio: audioCodec ?? draft.audio,
        certificateFingerprint: draft.certificateFingerprint ?? certificateFingerprint ?? null,
    };
}
