import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import mitt from 'mitt';

import { PASSWORD_PLACEHOLDER } from '../rtsp/rtspUrl';
import { getAddressEndpoint } from './cameraAddress';

const emitter = mitt();

/**
 * Returns the keychain key of a camera. It is derived from the id and never read from the record, so a restored
 * backup cannot point a camera at another secret. Keychain keys allow only letters, digits, ".", "-" and "_".
 */
export function getPasswordRef(cameraId) {
    return `camera.${cameraId.replace(/[^\w-]+/g, (text) => `.${bytesToHex(utf8ToBytes(text))}.`)}`;
}

function usesLogin({ url, username }) {
    return Boolean(username) || url.includes(PASSWORD_PLACEHOLDER);
}

async function readEntry(secrets, camera) {
    const json = await secrets.getSecret(getPasswordRef(camera.id));
    const entry = json ? JSON.parse(json) : null;
    return entry?.endpoint === getAddressEndpoint(camera.url) ? entry : null;
}

function writeEntry(secrets, camera, entry) {
    return secrets.setSecret(getPasswordRef(camera.id), JSON.stringify(entry));
}

/**
 * Stores `password` (which may be '') for the scheme, host and port of `camera.url`. Open streams pick it up.
 * @param {{id: string, url: string, username: string}} camera
 * @returns {Promise<string|null>} The record's `passwordRef`; null for a camera without a login.
 */
export async function saveCameraPassword(secrets, camera, password) {
    if (password === '' && !usesLogin(camera)) {
        await deleteCameraPassword(secrets, camera);
        return null;
    }
    const previousEntry = await readEntry(secrets, camera);
    const wasAccepted = previousEntry?.password === password && previousEntry.wasAccepted;
    await writeEntry(secrets, camera, { endpoint: getAddressEndpoint(camera.url), password, wasAccepted });
    emitter.emit('save', camera.id);
    return getPasswordRef(camera.id);
}

/**
 * @returns {Promise<{password: string, wasAccepted: boolean} | null>} null when the camera has a login but no password
 *     is stored for its endpoint. `wasAccepted` tells whether the camera has ever accepted the password.
 */
export async function loadCameraLogin(secrets, camera) {
    if (!camera.passwordRef && !usesLogin(camera)) {
        return { password: '', wasAccepted: false };
    }
    const entry = await readEntry(secrets, camera);
    return entry && { password: entry.password, wasAccepted: entry.wasAccepted };
}

/** Resolves to the password, '' for a camera without a login, or null when none is stored for its endpoint. */
export async function loadCameraPassword(secrets, camera) {
    return (await loadCameraLogin(secrets, camera))?.password ?? null;
}

/** Records that the camera accepted `password`, provided that it is still the stored one. */
export async function markPasswordAccepted(secrets, camera, password) {
    const entry = await readEntry(secrets, camera);
    if (entry?.password === password) {
        await writeEntry(secrets, camera, { ...entry, wasAccepted: true });
    }
}

export function deleteCameraPassword(secrets, camera) {
    return secrets.deleteSecret(getPasswordRef(camera.id));
}

/** Calls `listener(cameraId)` after each save. Returns the unsubscribe function. */
export function subscribeToPasswordSaves(listener) {
    emitter.on('save', listener);
    return () => emitter.off('save', listener);
}
