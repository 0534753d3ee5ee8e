import { readFault, readProfiles, readSystemTime } from '../../../services/onvif/onvifResponses';
import { parseEnvelope } from '../../../services/onvif/soapEnvelope';
import { readProbeMatches } from '../../../services/onvif/wsDiscovery';
import {
    buildEnvelope,
    buildFault,
    buildProbeMatch,
    buildProfilesResponse,
    buildTimeResponse,
} from '../../fixtures/onvif/responses';

const HOST = '192.0.2.10';

const readMatches = (options) =>
    readProbeMatches(buildProbeMatch({ urls: [`http://${HOST}/onvif`], ...options }), HOST);

test('reads a time whose fields have no leading zeros', () => {
    const time = Date.UTC(2001, 0, 2, 0, 4, 5);

    expect(readSystemTime(parseEnvelope(buildTimeResponse(time)))).toBe(time);
});

test.each([1, 2])('keeps the numeric token of a single Media%i profile as text', (version) => {
    const profiles = [{ token: '000', encoding: 'H265' }];

    expect(readProfiles(parseEnvelope(buildProfilesResponse(version, profiles)))).toEqual(profiles);
});

test.each([
    ['NotAuthorized', buildFault('ter:NotAuthorized'), true],
    ['FailedAuthentication', buildFault('wsse:FailedAuthentication'), true],
    ['a SOAP 1.1 refusal', buildEnvelope('<Fault><faultstring>Sender not Authorized</faultstring></Fault>'), true],
    ['ActionNotSupported', buildFault('ter:ActionNotSupported'), false],
])('classifies %s', (_description, xml, isLoginRefused) => {
    expect(readFault(parseEnvelope(xml))).toEqual({ isLoginRefused });
});

test.each([
    [['name/Acme', 'hardware/C-1'], 'Acme C-1'],
    [['name/Acme%20C-1', 'hardware/c-1'], 'Acme C-1'],
    [['name/Entr%C3%A9e'], 'Entrée'],
    [['name/100%'], '100%'],
    [['hardware/C-1'], 'C-1'],
    [[`name/${'x'.repeat(500)}`], 'x'.repeat(60)],
    [[], ''],
])('names a camera from its scopes (case %#)', (scopes, name) => {
    expect(readMatches({ scopes })).toMatchObject([{ name }]);
});

test("orders the sender's own address first", () => {
    const urls = ['http://[fe80::1]:81/onvif', 'http://169.254.7.7:8080/onvif', `http://${HOST}:8080/onvif`];

    expect(readMatches({ urls })[0].deviceEndpoints).toMatchObject([
        { host: HOST, port: 8080 },
        { host: HOST, port: 81 },
    ]);
});

test('ignores a device that is not ONVIF', () => {
    expect(readMatches({ types: 'wsdp:Device wprt:PrintDeviceType', scopes: [] })).toEqual([]);
});
