import sortBy from 'lodash/sortBy';

import { withFallback } from './OnvifError';
import { DEVICE_REQUESTS, MEDIA_REQUESTS } from './onvifRequests';
import { readMediaServices, readProfiles, readStreamUri } from './onvifResponses';
import { parseServiceUrl, rewriteStreamUri } from './onvifUrls';

const MAX_PROFILE_COUNT = 3;

// Media1 shows an H.265 profile with no encoder or as H.264, so only these names are reliable. The SDP decides.
const hasUnplayableEncoding = ({ encoding }) => /JPEG|MPEG4|MPV4/i.test(encoding);

/** Resolves to the response's Body, or to null when the camera does not implement the request. */
const sendOptionalRequest = (session, endpoint, request) => withFallback(session.sendRequest(endpoint, request), null);

async function listMediaServices(session) {
    const { deviceEndpoint } = session;
    for (const request of [DEVICE_REQUESTS.getServices(), DEVICE_REQUESTS.getCapabilities()]) {
        const services = readMediaServices(await sendOptionalRequest(session, deviceEndpoint, request));
        if (services.length === 0) {
            continue;
        }
        // The reported host may be loopback or behind a NAT, and the login must reach no other host.
        return services.map(({ version, url }) => ({
            version,
            endpoint: { ...deviceEndpoint, ...parseServiceUrl(url), host: deviceEndpoint.host },
        }));
    }
    return [];
}

async function listServiceStreamUrls(session, { version, endpoint }) {
    const { getProfiles, getStreamUri } = MEDIA_REQUESTS[version];
    const profiles = readProfiles(await sendOptionalRequest(session, endpoint, getProfiles()));
    const urls = [];
    for (const { token } of sortBy(profiles, hasUnplayableEncoding).slice(0, MAX_PROFILE_COUNT)) {
        const uri = readStreamUri(await sendOptionalRequest(session, endpoint, getStreamUri(token)));
        urls.push(rewriteStreamUri(uri, endpoint.host));
    }
    return urls.filter(Boolean);
}

/** Asks Media2, else Media1, for the RTSP URLs of the first profiles. Rejects only when the login is refused. */
export async function listStreamUrls(session) {
    for (const service of await listMediaServices(session)) {
        const urls = await listServiceStreamUrls(session, service);
        if (urls.length > 0) {
            return urls;
        }
    }
    return [];
}
