import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha512_256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

const CNONCE_BYTE_COUNT = 8;
const HASH_FUNCTIONS = new Map([
    ['MD5', md5],
    ['SHA256', sha256],
    ['SHA512256', sha512_256],
]);
// Matches a parameter (name=token or name="quoted string"), or a scheme name when no "=" follows.
const TOKEN_PATTERN = /([\w-]+)(?:[ \t]{0,8}=[ \t]{0,8}(?:"((?:[^"\\]|\\.)*)"?|([^\s,]*)))?/g;

/** Parses WWW-Authenticate values, each of which may hold several challenges, into `{scheme, parameters}` objects. */
export function parseChallenges(headerValues) {
    const challenges = [];
    for (const headerValue of headerValues) {
        for (const [, name, quotedValue, tokenValue] of headerValue.matchAll(TOKEN_PATTERN)) {
            const value = quotedValue?.replace(/\\(.)/g, '$1') ?? tokenValue;
            if (value === undefined) {
                challenges.push({ scheme: name.toLowerCase(), parameters: {} });
            } else if (challenges.length > 0) {
                challenges.at(-1).parameters[name.toLowerCase()] = value;
            }
        }
    }
    return challenges;
}

function findHashFunction(algorithm) {
    return HASH_FUNCTIONS.get((algorithm || 'MD5').toUpperCase().replace(/-SESS$|-/g, ''));
}

function isSupportedDigest({ scheme, parameters }) {
    return scheme === 'digest' && parameters.nonce !== undefined && Boolean(findHashFunction(parameters.algorithm));
}

/** Returns the first supported Digest challenge of the WWW-Authenticate values, else the Basic one, else null. */
export function selectChallenge(headerValues) {
    const challenges = parseChallenges(headerValues);
    return challenges.find(isSupportedDigest) ?? challenges.find(({ scheme }) => scheme === 'basic') ?? null;
}

function quoteValue(text) {
    return `"${text.replace(/["\\]/g, '\\$&').replace(/[\x00-\x1f\x7f]/g, encodeURIComponent)}"`;
}

function createDigestAuthorizer({ challenge, username, password, getRandomBytes }) {
    const { realm = '', nonce, opaque, algorithm = '', qop: qopList = '' } = challenge.parameters;
    const hashFunction = findHashFunction(algorithm);
    const hashFields = (...fields) => bytesToHex(hashFunction(utf8ToBytes(fields.join(':'))));
    const offeredQops = qopList.toLowerCase().split(/[\s,]+/);
    const qop = ['auth', 'auth-int'].find((name) => offeredQops.includes(name));
    const cnonce = bytesToHex(getRandomBytes(CNONCE_BYTE_COUNT));
    const loginHash = hashFields(username, realm, password);
    const secretHash = /-sess$/i.test(algorithm) ? hashFields(loginHash, nonce, cnonce) : loginHash;
    let requestCount = 0;

    return (method, uri, body = '') => {
        requestCount += 1;
        const nonceCount = requestCount.toString(16).padStart(8, '0');
        const requestHash = qop === 'auth-int' ? hashFields(method, uri, hashFields(body)) : hashFields(method, uri);
        const response = qop
            ? hashFields(secretHash, nonce, nonceCount, cnonce, qop, requestHash)
            : hashFields(secretHash, nonce, requestHash);
        const fields = Object.entries({ username, realm, nonce, uri, response, opaque })
            .filter(([, value]) => value !== undefined)
            .map(([name, value]) => `${name}=${quoteValue(value)}`);
        if (algorithm) {
            fields.push(`algorithm=${algorithm}`);
        }
        if (qop) {
            fields.push(`qop=${qop}`, `nc=${nonceCount}`, `cnonce="${cnonce}"`);
        }
        return `Digest ${fields.join(', ')}`;
    };
}

/**
 * Answers a challenge from `selectChallenge`, for RTSP or HTTP (RFC 7616, RFC 7617).
 * @returns {(method: string, uri: string, body?: string) => string} Builds one request's Authorization value.
 */
export function createAuthorizer({ challenge, username, password, getRandomBytes }) {
    if (challenge.scheme === 'digest') {
        return createDigestAuthorizer({ challenge, username, password, getRandomBytes });
    }
    return () => `Basic ${base64.encode(utf8ToBytes(`${username}:${password}`))}`;
}
