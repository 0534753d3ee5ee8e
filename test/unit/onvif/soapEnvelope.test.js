import fc from 'fast-check';

import { OnvifError } from '../../../services/onvif/OnvifError';
import * as readers from '../../../services/onvif/onvifResponses';
import {
    findText,
    formatEnvelope,
    formatSecurityHeader,
    MAX_XML_LENGTH,
    parseEnvelope,
} from '../../../services/onvif/soapEnvelope';
import { readProbeMatches } from '../../../services/onvif/wsDiscovery';
import {
    buildEnvelope,
    buildProbeMatch,
    buildProfilesResponse,
    buildServicesResponse,
    buildTimeResponse,
} from '../../fixtures/onvif/responses';

const RESPONSES = [
    buildProbeMatch({ urls: ['http://192.0.2.10/onvif'] }),
    buildTimeResponse(0),
    buildServicesResponse({ 1: 'http://192.0.2.10/media' }),
    buildProfilesResponse(1, [{ token: 'main', encoding: 'H264' }]),
];

test('reads an envelope with a byte order mark and trailing NUL bytes', () => {
    expect(findText(parseEnvelope(`\ufeff${buildEnvelope('<Name>Yard</Name>')}\r\n\0\0`), 'Name')).toBe('Yard');
});

test.each(['a=1&amp;b=2', 'a=1&#38;b=2', 'a=1&#x26;b=2', 'a=1&b=2', '<![CDATA[a=1&b=2]]>', '\n a=1&amp;b=2\n'])(
    'decodes the text %j',
    (text) => {
        expect(findText(parseEnvelope(buildEnvelope(`<Uri type="x">${text}</Uri>`)), 'Uri')).toBe('a=1&b=2');
    },
);

test.each([
    ['an HTML page', '<html><body>Not found</body></html>', 'not a complete SOAP envelope'],
    ['an envelope without a Body', '<Envelope></Envelope>', 'has no Body'],
    ['oversized XML', buildEnvelope('x'.repeat(MAX_XML_LENGTH)), `exceeds ${MAX_XML_LENGTH}`],
    ['entity declarations', `<!DOCTYPE a [<!ENTITY b "c">]>${buildEnvelope('&b;')}`, 'DOCTYPE'],
    ['deep nesting', buildEnvelope('<a>'.repeat(100_000) + '</a>'.repeat(100_000)), 'malformed'],
])('rejects %s', (_description, xml, message) => {
    expect(() => parseEnvelope(xml)).toThrow(message);
});

test('rejects a response that is cut at any offset', () => {
    fc.assert(
        fc.property(fc.constantFrom(...RESPONSES), fc.nat(), (xml, offset) => {
            expect(() => parseEnvelope(xml.slice(0, offset % xml.length))).toThrow(OnvifError);
        }),
    );
});

test('a corrupted response is either read or rejected with an OnvifError', () => {
    const insertion = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('<', '<a/>', '</a>', '<!--', '<__proto__>'),
    );
    fc.assert(
        fc.property(fc.constantFrom(...RESPONSES), fc.nat(600), fc.nat(40), insertion, (xml, offset, length, text) => {
            const corruptedXml = xml.slice(0, offset) + text + xml.slice(offset + length);
            try {
                Object.values(readers).forEach((readBody) => readBody(parseEnvelope(corruptedXml)));
                return Array.isArray(readProbeMatches(corruptedXml, '192.0.2.10'));
            } catch (error) {
                return error instanceof OnvifError;
            }
        }),
        { numRuns: 300 },
    );
});

describe('formatSecurityHeader', () => {
    const readToken = (login, name) => {
        const body = formatSecurityHeader({
            username: 'a',
            password: 'b',
            nonce: new Uint8Array(16),
            time: 0,
            ...login,
        });
        return findText(parseEnvelope(formatEnvelope({ body })), `Security.UsernameToken.${name}`);
    };

    test('keeps any user name as text', () => {
        const markup = fc.constantFrom('</wsse:Username>', '&amp;', '<!--', ']]>', '"\'', 'é😀');
        fc.assert(
            fc.property(fc.string(), markup, (text, fragment) => {
                const username = `x${text}${fragment}`;

                expect(readToken({ username }, 'Username')).toBe(username);
            }),
        );
    });

    test('formats the timestamp in whole seconds of UTC', () => {
        expect(readToken({ time: Date.UTC(2026, 2, 4, 5, 6, 7, 890) }, 'Created')).toBe('2026-03-04T05:06:07Z');
    });
});
