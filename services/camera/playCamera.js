import { reportError } from '../../utils/errorReporting';
import { playStream } from '../rtsp/playStream';
import { convertToRtspError, RtspError } from '../rtsp/RtspError';
import { parseCameraAddress } from './cameraAddress';
import { loadCameraLogin, markPasswordAccepted } from './cameraPasswords';

/** A draft is an unsaved camera, which has a `password` in place of a `passwordRef`. */
export const isDraft = (camera) => typeof camera.password === 'string';

/**
 * Loads a camera's login and calls `playStream` with `callbacks`. The second argument of `onError` tells whether the
 * camera has ever accepted that login.
 * @returns {() => void} Stops the stream.
 */
export function playCamera({ secrets, ...platform }, camera, callbacks) {
    let stopStream = null;
    let isStopped = false;
    let wasLoginAccepted = false;

    function stopPlayback() {
        isStopped = true;
        stopStream?.();
    }

    function failPlayback(error) {
        if (isStopped) {
            return;
        }
        stopPlayback();
        callbacks.onError(convertToRtspError(error), wasLoginAccepted);
    }

    async function startPlayback() {
        const address = parseCameraAddress(camera.url);
        if (address.error) {
            throw new RtspError('notFound', `The camera URL is invalid: ${address.error}`);
        }
        const login = isDraft(camera) ? { password: camera.password } : await loadCameraLogin(secrets, camera);
        if (!login) {
            throw new RtspError('passwordNeeded', 'No password is stored for the endpoint');
        }
        if (isStopped) {
            return;
        }
        wasLoginAccepted = Boolean(login.wasAccepted);

        // Some cameras check the login only at SETUP or PLAY, so it takes a frame to prove it.
        function handleVideoFrame(frame) {
            if (!wasLoginAccepted && camera.passwordRef && !isDraft(camera)) {
                markPasswordAccepted(secrets, camera, login.password).catch(reportError);
            }
            wasLoginAccepted = true;
            callbacks.onVideoFrame(frame);
        }

        const target = {
            url: address.url,
            username: camera.username || address.username,
            password: login.password || address.password,
            certificateFingerprint: camera.certificateFingerprint,
        };
        stopStream = playStream(platform, target, {
            ...callbacks,
            onVideoFrame: handleVideoFrame,
            onError: failPlayback,
        });
    }

    startPlayback().catch(failPlayback);
    return stopPlayback;
}
