import { MAX_PORT } from '../../constants/network';
import { parseCameraAddress } from '../camera/cameraAddress';

const SERVICE_URL_PATTERN = /^(https?):\/\/(?:[^/@\s]*@)?(\[[^\]\s]*\]|[^:/?\s]*)(?::(\d{1,5}))?(\/[!-~]*)?$/i;
const STREAM_HOST_PATTERN = /^(rtsps?:\/\/)(?:\[[^\]]*\]|[^:/?]*)/;

/** Splits an XAddr into the endpoint `{host, port, useTls, path}`. Returns null unless it is an HTTP or HTTPS URL. */
export function parseServiceUrl(url) {
    const match = SERVICE_URL_PATTERN.exec(url);
    if (!match) {
        return null;
    }
    const [, scheme, host, portText, path = '/'] = match;
    const useTls = scheme.toLowerCase() === 'https';
    const port = Number(portText ?? (useTls ? 443 : 80));
    return port >= 1 && port <= MAX_PORT ? { host, port, useTls, path } : null;
}

/**
 * Returns a reported stream URI without its login and with `host` as its host, or null unless it is RTSP.
 * Cameras report loopback, or their address behind a NAT.
 */
export function rewriteStreamUri(uri, host) {
    const { url } = parseCameraAddress(uri);
    return url ? url.replace(STREAM_HOST_PATTERN, (_authority, scheme) => scheme + host) : null;
}
