import fc from 'fast-check';

import { hasSameEndpoint, MAX_ADDRESS_LENGTH, parseCameraAddress } from '../../../services/camera/cameraAddress';
import { insertPassword, parseRtspUrl } from '../../../services/rtsp/rtspUrl';

describe('parseCameraAddress', () => {
    test.each([
        ['surrounding whitespace and a BOM', '\ufeff rtsp://cam.local/live \n', 'rtsp://cam.local/live'],
        ['quotes', '“rtsp://cam.local/live”', 'rtsp://cam.local/live'],
        ['the case of the scheme and host only', 'RTSP://Cam.Local/Live', 'rtsp://cam.local/Live'],
        ['spaces in the authority', 'rtsp:// 192.0.2. 5 : 554/live', 'rtsp://192.0.2.5:554/live'],
        ['spaces and accents in the path', 'rtsp://cam/entrée nord', 'rtsp://cam/entr%C3%A9e%20nord'],
        ['zero-padded octets', 'rtsp://192.000.002.010/live', 'rtsp://192.0.2.10/live'],
        ['decimal commas', 'rtsp://192,0,2,5/live', 'rtsp://192.0.2.5/live'],
        ['a repeated scheme', 'rtsp://rtsps://cam/live', 'rtsps://cam/live'],
        ['IPv6', 'rtsp://[2001:DB8:0::1]:8554/live', 'rtsp://[2001:db8::1]:8554/live'],
        ['IPv6 without brackets', 'rtsp://2001:db8::1/live', 'rtsp://[2001:db8::1]/live'],
        ['an IPv6 zone', 'rtsp://[fe80::1%25en0]/live', 'rtsp://[fe80::1%en0]/live'],
        ['a fragment', 'rtsp://cam/live#backchannel=0', 'rtsp://cam/live'],
    ])('normalizes %s', (_name, address, url) => {
        expect(parseCameraAddress(address)).toEqual({ url, username: '', password: '' });
    });

    test.each([
        'rtsp://cam/live@main',
        'rtsp://192.0.2.5:88/live?owner=a@example.org',
        'rtsp://cam:8554/a@b',
        'rtsp://cam',
    ])('finds no login in %s', (url) => {
        expect(parseCameraAddress(url)).toEqual({ url, username: '', password: '' });
    });

    test.each(['se#ret', 'se@ret', 'a@b.c/d', '12/34', 'a?b', 'a:b', 'ab/cd==', 'two words'])(
        'moves the pasted password %s out of the URL',
        (password) => {
            const address = parseCameraAddress(`rtsp://admin:${password}@192.0.2.5/live`);
            expect(address).toEqual({ url: 'rtsp://192.0.2.5/live', username: 'admin', password });
        },
    );

    test('accepts an email address as the user name', () => {
        const address = parseCameraAddress('rtsp://me@example.org:secret@cam/live');
        expect(address).toEqual({ url: 'rtsp://cam/live', username: 'me@example.org', password: 'secret' });
    });

    test('prefers an IP address to a login that resembles a host and port', () => {
        const address = parseCameraAddress('rtsp://front.desk:554/x@192.0.2.5/live');
        expect(address).toEqual({ url: 'rtsp://192.0.2.5/live', username: 'front.desk', password: '554/x' });
    });

    test('replaces the password of a URL in the query with a placeholder', () => {
        expect(parseCameraAddress('rtsp://proxy/live?src=rtsp://admin:secret@192.0.2.5/main')).toMatchObject({
            url: 'rtsp://proxy/live?src=rtsp://admin:{password}@192.0.2.5/main',
            password: 'secret',
        });
    });

    test('decodes a percent-encoded password', () => {
        expect(parseCameraAddress('rtsp://admin:p%40ss@cam/live').password).toBe('p@ss');
    });

    test.each(['100%', '%zz', '50%ff'])('keeps the lone percent sign of %s', (password) => {
        expect(parseCameraAddress(`rtsp://admin:${password}@cam/live`).password).toBe(password);
    });

    test.each([
        '/user=admin&password=SECRET&channel=1&stream=0.sdp',
        '/user=admin_password=SECRET_channel=1_stream=0.sdp?real_stream',
        '/video?usr=admin&pwd=SECRET',
        '/video?user=admin&userPwd=SECRET',
        '/live;username=admin;PASS=SECRET;profile=2',
    ])('replaces the password in %s with a placeholder', (path) => {
        expect(parseCameraAddress(`rtsp://cam:88${path.replace('SECRET', 'top_s@cret')}`)).toEqual({
            url: `rtsp://cam:88${path.replace('SECRET', '{password}')}`,
            username: 'admin',
            password: 'top_s@cret',
        });
    });

    test.each([
        ['?enableSrtp', ''],
        ['?enableSrtp&a=1', '?a=1'],
        ['?a=1&enablesrtp=true', '?a=1'],
    ])('removes enableSrtp from %s and keeps TLS and the port', (query, expectedQuery) => {
        expect(parseCameraAddress(`rtsps://console:7441/token${query}`).url).toBe(
            `rtsps://console:7441/token${expectedQuery}`,
        );
    });

    test.each([
        ['empty', '  '],
        ['tooLong', `rtsp://cam/${'a'.repeat(MAX_ADDRESS_LENGTH)}`],
        ['invalidCharacter', 'rtsp://cam/live\r\nCSeq: 9'],
        ['invalidScheme', 'http://cam/live'],
        ['invalidScheme', '192.0.2.5/live'],
        ['invalidHost', 'rtsp:///live'],
        ['invalidHost', 'rtsp://192.0.2/live'],
        ['invalidHost', 'rtsp://admin:12/3@192.0.2.999/live'],
        ['invalidPort', 'rtsp://cam:65536/live'],
        ['invalidPort', 'rtsp://admin:secret/live'],
        ['conflictingPasswords', 'rtsp://admin:one@cam/live?password=two'],
    ])('reports %s', (error, address) => {
        expect(parseCameraAddress(address)).toEqual({ error });
    });

    test('recovers any percent-encoded login', () => {
        const text = fc.string({ unit: 'grapheme' });
        fc.assert(
            fc.property(text, text, (username, password) => {
                const address = `rtsp://${encodeURIComponent(username)}:${encodeURIComponent(password)}@cam/live`;
                expect(parseCameraAddress(address)).toEqual({ url: 'rtsp://cam/live', username, password });
            }),
        );
    });

    test('recovers any unencoded ASCII password without a percent sign', () => {
        fc.assert(
            fc.property(fc.stringMatching(/^[ -$&-~]{1,20}$/), (password) => {
                const address = parseCameraAddress(`rtsp://admin:${password}@192.0.2.5/live`);
                expect(address).toEqual({ url: 'rtsp://192.0.2.5/live', username: 'admin', password });
            }),
        );
    });

    test('gives an error or a usable URL that parses to itself, for any text', () => {
        const token = fc.oneof(
            fc.constantFrom('cam', '/', '@', ':', '554', '?', '&pwd=', '#', '.'),
            fc.string({ maxLength: 2 }),
        );
        fc.assert(
            fc.property(fc.array(token), (tokens) => {
                const { url, error } = parseCameraAddress(`rtsp://${tokens.join('')}`);
                fc.pre(!error);
                expect(parseRtspUrl(url)).not.toBeNull();
                expect(parseCameraAddress(url)).toMatchObject({ url, password: '' });
            }),
        );
    });
});

test.each([
    ['RTSP://admin@Cam:554/sub', true],
    ['rtsp://other/live', false],
    ['rtsp://cam:8554/live', false],
    ['rtsps://cam:554/live', false],
    ['cam', false],
])('hasSameEndpoint of rtsp://cam/live and %s is %s', (url, expected) => {
    expect(hasSameEndpoint('rtsp://cam/live', url)).toBe(expected);
});

test('insertPassword escapes only what would alter the URL', () => {
    expect(insertPassword('rtsp://cam/a?pwd={password}&b=1', 'p@$& \r\n')).toBe('rtsp://cam/a?pwd=p@$%26%20%0D%0A&b=1');
});
