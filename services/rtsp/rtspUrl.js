/** Stands in a stored URL where the camera expects the password in the path or query. */
export const PASSWORD_PLACEHOLDER = '{password}';

const DEFAULT_PORTS = { rtsp: 554, rtsps: 322 };
const URL_PATTERN = /^((rtsps?):\/\/(?:\[([^\]\s]+)\]|([^\s:/?@[\]]+))(?::(\d{1,5}))?)([/?]\S*)?$/i;
const ABSOLUTE_URL_PATTERN = /^rtsps?:\/\//i;

/**
 * Splits a normalized URL that has no login. An IPv6 `host` has no brackets; `path` includes the query.
 * @returns {{origin: string, useTls: boolean, host: string, port: number, path: string} | null}
 */
export function parseRtspUrl(url) {
    const match = URL_PATTERN.exec(url);
    if (!match) {
        return null;
    }
    const [, origin, rawScheme, ipv6Host, otherHost, port, path = ''] = match;
    const scheme = rawScheme.toLowerCase();
    return {
        origin,
        useTls: scheme === 'rtsps',
        host: (ipv6Host ?? otherHost).toLowerCase(),
        port: port ? Number(port) : DEFAULT_PORTS[scheme],
        path,
    };
}

/** Returns a string that is equal for URLs with the same scheme, host and port, or null for an invalid URL. */
export function getEndpointKey(url) {
    const parts = parseRtspUrl(url);
    return parts && `${parts.useTls ? 'rtsps' : 'rtsp'} ${parts.host} ${parts.port}`;
}

/** Many cameras compare the password without decoding it, so only characters that would alter the URL are escaped. */
export function insertPassword(url, password) {
    if (!url.includes(PASSWORD_PLACEHOLDER)) {
        return url;
    }
    const escapedPassword = password.replace(/[^!-~]+|[&#?/;]|%(?=[\da-f]{2})/gi, encodeURIComponent);
    return url.split(PASSWORD_PLACEHOLDER).join(escapedPassword);
}

/** Resolves a Content-Base, Content-Location or Location value, which some cameras send without scheme or host. */
export function resolveHeaderUrl(requestUrl, value) {
    if (!value) {
        return requestUrl;
    }
    if (ABSOLUTE_URL_PATTERN.test(value)) {
        return value;
    }
    const { origin, useTls } = parseRtspUrl(requestUrl);
    return value.startsWith('/') ? origin + value : `${useTls ? 'rtsps' : 'rtsp'}://${value}`;
}

/** Resolves an SDP control attribute. Cameras expect it appended to the base, even after a query, unlike RFC 3986. */
export function resolveControlUrl(baseUrl, control) {
    if (control === '' || control === '*') {
        return baseUrl;
    }
    if (ABSOLUTE_URL_PATTERN.test(control)) {
        return control;
    }
    if (control.startsWith('?')) {
        return baseUrl + control;
    }
    const trimmedBaseUrl = baseUrl.replace(/\/$/, '');
    const base = parseRtspUrl(trimmedBaseUrl);
    if (base && control.startsWith(`${base.path}/`)) {
        return base.origin + control;
    }
    return `${trimmedBaseUrl}/${control.replace(/^\//, '')}`;
}
