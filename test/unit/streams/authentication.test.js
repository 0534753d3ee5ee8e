import fc from 'fast-check';

import { createAuthorizer, parseChallenges, selectChallenge } from '../../../services/rtsp/authentication';

function createTestAuthorizer(header, username = 'admin') {
    const getRandomBytes = (count) => new Uint8Array(count);
    return createAuthorizer({ challenge: selectChallenge([header]), username, password: 'secret', getRandomBytes });
}

test('quoted values keep their commas and escaped quotes', () => {
    expect(parseChallenges(['DIGEST Realm = "a, \\"b\\"",nonce=abc=='])).toEqual([
        { scheme: 'digest', parameters: { realm: 'a, "b"', nonce: 'abc==' } },
    ]);
});

test('Digest is preferred when one header holds several challenges', () => {
    expect(selectChallenge(['Basic realm="a", Digest realm="b", nonce="n"']).parameters.realm).toBe('b');
});

test('a Digest challenge with an unknown algorithm is skipped', () => {
    const challenge = selectChallenge(['Digest nonce="1", algorithm=SHA3', 'Digest nonce="2", algorithm="sha256"']);
    expect(challenge.parameters.nonce).toBe('2');
});

test('an unknown scheme gives no challenge', () => {
    expect(selectChallenge(['Negotiate'])).toBeNull();
});

test('nc and cnonce are not sent without qop', () => {
    expect(createTestAuthorizer('Digest realm="r", nonce="n"')('DESCRIBE', '/')).not.toMatch(/qop=|nc=|cnonce=/);
});

test('nc counts the requests when qop is offered', () => {
    const buildHeader = createTestAuthorizer('Digest realm="r", nonce="n", qop="auth-int, auth"');
    buildHeader('DESCRIBE', '/');
    expect(buildHeader('SETUP', '/')).toContain('qop=auth, nc=00000002, cnonce="0000000000000000"');
});

test('opaque is returned unchanged', () => {
    expect(createTestAuthorizer('Digest nonce="n", opaque="o1"')('DESCRIBE', '/')).toContain('opaque="o1"');
});

test('a user name cannot end its field or the header', () => {
    const header = createTestAuthorizer('Digest nonce="n"', 'a"\r\nb')('DESCRIBE', '/');
    expect(header).toContain('username="a\\"%0D%0Ab",');
});

test('any quoted printable value is parsed back', () => {
    fc.assert(
        fc.property(fc.string(), (realm) => {
            expect(selectChallenge([`Basic realm=${JSON.stringify(realm)}`]).parameters).toEqual({ realm });
        }),
    );
});
