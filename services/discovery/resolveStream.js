import { listStreamUrls } from '../onvif/listStreamUrls';
import { OnvifError, withFallback } from '../onvif/OnvifError';
import { openOnvifSession } from '../onvif/openOnvifSession';
import { findVideoStream, listDefaultUrls, RTSP_PORTS } from './streamCandidates';

const ONVIF_PORTS = [80, 8000, 8080, 2020, 888, 8899, 8999];
const STREAM_SEARCH_TIMEOUT_MS = 8000;

const listDefaultDeviceEndpoints = (host) =>
    ONVIF_PORTS.map((port) => ({ host, port, useTls: false, path: '/onvif/device_service' }));

/** Opens a session on the first endpoint that answers as ONVIF, or resolves to null. No login is sent yet. */
async function findOnvifSession(platform, camera, options) {
    const isAdvertised = camera.deviceEndpoints?.length > 0;
    const endpoints = isAdvertised ? camera.deviceEndpoints : listDefaultDeviceEndpoints(camera.host);
    const attempts = endpoints.map((deviceEndpoint) =>
        withFallback(openOnvifSession(platform, { deviceEndpoint, ...options }), null),
    );
    for (const attempt of attempts) {
        const session = await attempt;
        // Any web server may answer 401, so a guessed endpoint counts only if it reports the time.
        if (session && (isAdvertised || session.isClockKnown)) {
            return session;
        }
    }
    return null;
}

async function findOnvifStream(platform, camera, options) {
    const session = await findOnvifSession(platform, camera, options);
    if (!session) {
        return { status: 'unreachable' };
    }
    try {
        const urls = await listStreamUrls(session);
        const result = await findVideoStream(platform, { urls, timeoutMs: STREAM_SEARCH_TIMEOUT_MS, ...options });
        // The camera named this URL itself, so it holds although no connection is free to confirm it.
        return result.status === 'busy' ? { status: 'ok', url: urls[0] } : result;
    } catch (error) {
        if (error instanceof OnvifError) {
            return { status: 'onvifLoginRefused' };
        }
        throw error;
    }
}

function findDefaultStream(platform, { host, rtspPort }, options) {
    const urls = (rtspPort ? [rtspPort] : RTSP_PORTS).flatMap((port) => listDefaultUrls(host, port));
    return findVideoStream(platform, { urls, timeoutMs: STREAM_SEARCH_TIMEOUT_MS, ...options });
}

const isConclusive = ({ status }) => status === 'ok' || status === 'loginRefused';

/** Asks the camera for its stream URL through ONVIF, and else tries the usual paths. See `createCameraDiscovery`. */
export async function resolveStream(platform, camera, { username = '', password = '' } = {}, { signal } = {}) {
    const options = { username, password, signal };
    const onvifResult = await findOnvifStream(platform, camera, options);
    // Hikvision and Axis keep separate ONVIF accounts, so a login that ONVIF refused gets one attempt over RTSP.
    const result = isConclusive(onvifResult) ? onvifResult : await findDefaultStream(platform, camera, options);

    if (result.status === 'ok') {
        return { status: 'ok', url: result.url };
    }
    if (result.status === 'loginRefused' || onvifResult.status === 'onvifLoginRefused') {
        return { status: 'loginRefused' };
    }
    return { status: result.status === 'notFound' ? 'notFound' : 'unreachable' };
}
