import { createHash } from 'node:crypto';

const REALM = 'Sconce camera';
const HASH_NAMES = { MD5: 'md5', 'SHA-256': 'sha256' };

export function listChallenges({ authSchemes, offersQop }, nonce) {
    return authSchemes.map((scheme) =>
        scheme === 'Basic'
            ? `Basic realm="${REALM}"`
            : `Digest realm="${REALM}", nonce="${nonce}", algorithm=${scheme}${offersQop ? ', qop="auth"' : ''}`,
    );
}

/** Verifies a request's Authorization header. Shares no code with the client, so that each checks the other. */
export function isAuthorized({ method, url, headers }, { username, password }, { authSchemes, offersQop }, nonce) {
    const { authorization = '' } = headers;
    if (authorization.startsWith('Basic ')) {
        const expectedHeader = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
        return authSchemes.includes('Basic') && authorization === expectedHeader;
    }
    const getField = (name) => new RegExp(`[ ,]${name}="?([^",]*)`).exec(authorization)?.[1];
    const algorithm = getField('algorithm') ?? 'MD5';
    if (!authSchemes.includes(algorithm) || !HASH_NAMES[algorithm]) {
        return false;
    }
    const hashFields = (...fields) => createHash(HASH_NAMES[algorithm]).update(fields.join(':')).digest('hex');
    const qopFields = offersQop ? [getField('nc'), getField('cnonce'), 'auth'] : [];
    const loginHash = hashFields(username, REALM, password);
    return getField('response') === hashFields(loginHash, nonce, ...qopFields, hashFields(method, url));
}
