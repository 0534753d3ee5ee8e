import ipaddr from 'ipaddr.js';
import maxBy from 'lodash/maxBy';

import { MAX_PORT } from '../../constants/network';
import { decodePercentEncoding } from '../../utils/encoding';
import { getEndpointKey, PASSWORD_PLACEHOLDER } from '../rtsp/rtspUrl';

export const MAX_ADDRESS_LENGTH = 2048;

const SCHEME_PATTERN = /^(rtsps?) *: *\/\/ */i;
const AUTHORITY_AND_PATH_PATTERN = /^([^/?]*)(.*)$/;
const ZERO_WIDTH_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const QUOTED_PATTERN = /^["'`<“‘„«](.*)["'`>”’“»]$/;
// With the u flag, the surrogate range matches unpaired surrogates only.
const INVALID_CHARACTER_PATTERN = /[\x00-\x1f\x7f\u2028\u2029\ud800-\udfff]/u;
const USERNAME_PARAMETER_PATTERN = /[/?&;_](?:user(?:name)?|usr|login(?:use)?|account)=(.*?)(?=[&;]|[_/?][a-z]+=|$)/i;
// The value ends at "&", at the next parameter that follows the same separator, or at a ".sdp" suffix.
const PASSWORD_PARAMETER_PATTERN =
    /(([/?&;_])(?:[a-z]*(?:password|passwd|pwd)|pass|pw|psw|loginpass?)=)(.*?)(?=&|(?:\2|[;?])[a-z]+=|\.sdp(?:\?|$)|$)/gi;
// The login of a source URL that a proxy takes in its query.
const NESTED_LOGIN_PATTERN = /(=\w+:\/\/[^:/@]*:)([^/]*)(?=@)/g;

function normalizeHost(text) {
    if (text.includes(':')) {
        const address = text.replace(/^\[(.*)\]$/, '$1').replace('%25', '%');
        return ipaddr.IPv6.isValid(address) ? `[${ipaddr.IPv6.parse(address).toString()}]` : null;
    }
    if (/^[\d.,]+$/.test(text)) {
        // Recorders display zero-padded octets, which a resolver would read as octal.
        const address = text.replace(/,/g, '.').replace(/\b0+(?=\d)/g, '');
        return ipaddr.IPv4.isValidFourPartDecimal(address) ? address : null;
    }
    return /^[\w-]+(\.[\w-]+)*\.?$/.test(text) ? text.toLowerCase() : null;
}

/** Parses "host[:port][/path]" into `{host, port, path}` or `{error}`. */
function parseLocation(text) {
    const [, rawAuthority, path] = AUTHORITY_AND_PATH_PATTERN.exec(text);
    const authority = rawAuthority
        .trim()
        .replace(/\s+/g, ' ')
        .replace(/ ?([.:]) ?/g, '$1');
    const [, hostText = authority, portText = ''] = /^(\[.*\]|[^:]*):([^:]*)$/.exec(authority) ?? [];
    const host = normalizeHost(hostText);
    if (!host) {
        return { error: 'invalidHost' };
    }
    if (portText === '') {
        return { host, port: null, path };
    }
    const port = Number(portText);
    return /^\d+$/.test(portText) && port >= 1 && port <= MAX_PORT ? { host, port, path } : { error: 'invalidPort' };
}

/** Tells whether the text before an "@" is a host and path, not a login. */
function containsPath(text) {
    const [, authority, path] = AUTHORITY_AND_PATH_PATTERN.exec(text);
    const hasLoginParameter = [USERNAME_PARAMETER_PATTERN, PASSWORD_PARAMETER_PATTERN, NESTED_LOGIN_PATTERN].some(
        (pattern) => `${path}@`.search(pattern) !== -1,
    );
    return path !== '' && (!authority.includes(':') || hasLoginParameter);
}

/** Rates how likely a candidate's host is a real one: an IP address, then an RTSP port, then a dotted name. */
function rateCandidate({ error, login, host, port }) {
    if (error) {
        return 0;
    }
    if (/^(\[.*\]|[\d.]+)$/.test(host)) {
        return 3;
    }
    if (String(port).endsWith('554')) {
        return 2;
    }
    if (host.includes('.')) {
        return login === '' ? 2 : 1;
    }
    return 0;
}

/**
 * Finds the "@" that precedes the host. A password may contain "@", "/" and "?", and a path may contain "@", so
 * every split is a candidate: the first with the most plausible host wins, or else the last.
 */
function splitLogin(text) {
    const hostOffsets = [0, ...Array.from(text.matchAll(/@/g), (match) => match.index + 1)];
    const candidates = hostOffsets
        .map((offset) => ({ login: text.slice(0, Math.max(offset - 1, 0)), ...parseLocation(text.slice(offset)) }))
        .filter(({ login }) => !containsPath(login));
    const bestCandidate = maxBy(candidates, rateCandidate);
    return rateCandidate(bestCandidate) > 0 ? bestCandidate : candidates.at(-1);
}

function extractPathPasswords(path) {
    const passwords = [];
    function maskPassword(value) {
        if (value === '' || value === PASSWORD_PLACEHOLDER) {
            return value;
        }
        passwords.push(decodePercentEncoding(value));
        return PASSWORD_PLACEHOLDER;
    }
    const maskedPath = path
        .replace(PASSWORD_PARAMETER_PATTERN, (_match, prefix, _separator, value) => prefix + maskPassword(value))
        .replace(NESTED_LOGIN_PATTERN, (_match, prefix, value) => prefix + maskPassword(value));
    return { maskedPath, passwords };
}

/** Removes the fragment and UniFi's enableSrtp (TLS already encrypts the stream), and escapes spaces and non-ASCII. */
function normalizePath(path) {
    return path
        .replace(/#.*$/, '')
        .replace(/([?&])enableSrtp(?:=[^&]*)?(&|$)/i, (_parameter, before, after) => (after ? before : ''))
        .replace(/[^!-~]+/g, encodeURIComponent);
}

/**
 * Parses a typed or pasted stream address. `url` is safe to store: a login moves to `username` and `password` (each
 * '' when absent), and a password in the path or query becomes PASSWORD_PLACEHOLDER. `url` parses to itself.
 * @returns {{url: string, username: string, password: string} | {error: 'empty'|'tooLong'|'invalidCharacter'
 *     |'invalidScheme'|'invalidHost'|'invalidPort'|'conflictingPasswords'}}
 */
export function parseCameraAddress(input) {
    if (input.length > MAX_ADDRESS_LENGTH) {
        return { error: 'tooLong' };
    }
    const text = input.replace(ZERO_WIDTH_PATTERN, '').trim().replace(QUOTED_PATTERN, '$1').trim();
    if (text === '') {
        return { error: 'empty' };
    }
    if (INVALID_CHARACTER_PATTERN.test(text)) {
        return { error: 'invalidCharacter' };
    }
    const [prefix, scheme] = SCHEME_PATTERN.exec(text) ?? [];
    if (!scheme) {
        return { error: 'invalidScheme' };
    }

    // Pasting into a field that already holds "rtsp://" repeats the scheme.
    const remainder = text.slice(prefix.length);
    if (SCHEME_PATTERN.test(remainder)) {
        return parseCameraAddress(remainder);
    }

    const { error, login, host, port, path } = splitLogin(remainder);
    if (error) {
        return { error };
    }

    const [, loginUsername, loginPassword] = /^([^:]*):?(.*)$/.exec(login);
    const { maskedPath, passwords } = extractPathPasswords(path);
    const [password = '', otherPassword] = new Set(
        [decodePercentEncoding(loginPassword), ...passwords].filter(Boolean),
    );
    if (otherPassword) {
        return { error: 'conflictingPasswords' };
    }

    const url = `${scheme.toLowerCase()}://${host}${port ? `:${port}` : ''}${normalizePath(maskedPath)}`;
    if (url.length > MAX_ADDRESS_LENGTH) {
        return { error: 'tooLong' };
    }
    const username = loginUsername || (USERNAME_PARAMETER_PATTERN.exec(maskedPath)?.[1] ?? '');
    return { url, username: decodePercentEncoding(username), password };
}

/** Returns a string that identifies the scheme, host and port of an address, or null for an invalid address. */
export function getAddressEndpoint(address) {
    const { url } = parseCameraAddress(address);
    return url ? getEndpointKey(url) : null;
}

/** Tells whether two addresses are valid and have the same scheme, host and port. */
export function hasSameEndpoint(urlA, urlB) {
    const endpoint = getAddressEndpoint(urlA);
    return endpoint !== null && endpoint === getAddressEndpoint(urlB);
}
