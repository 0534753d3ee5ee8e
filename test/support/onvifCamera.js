import { createHash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import unescapeXml from 'lodash/unescape';

import * as responses from '../fixtures/onvif/responses';

const MAX_CLOCK_DIFFERENCE_MS = 60_000;
const DIGEST_REALM = 'onvif';
const DIGEST_NONCE = 'a1b2c3';

const DEFAULT_SETTINGS = {
    username: 'admin',
    password: 'secret',
    /** 'wsSecurity' or 'httpDigest'. */
    authentication: 'wsSecurity',
    clockOffsetMs: 0,
    buildTimeResponse: responses.buildTimeResponse,
    /** The origin that the camera reports for its services. */
    serviceOrigin: 'http://192.0.2.10',
    hasGetServices: true,
    /** Maps each media service version to its `{token, encoding, uri}` profiles. */
    profilesByVersion: { 1: [{ token: 'main', encoding: 'H264', uri: 'rtsp://192.0.2.10/onvif-main' }] },
};

const findText = (xml, name) => unescapeXml(new RegExp(`:${name}(?: [^>]*)?>([^<]*)<`).exec(xml)?.[1]);
const hashMd5 = (...fields) => createHash('md5').update(fields.join(':')).digest('hex');

function isTokenValid(xml, { username, password, clockOffsetMs }) {
    const created = findText(xml, 'Created');
    const digest = createHash('sha1')
        .update(findText(xml, 'Nonce'), 'base64')
        .update(created + password);
    return (
        findText(xml, 'Username') === username &&
        findText(xml, 'Password') === digest.digest('base64') &&
        Math.abs(Date.now() + clockOffsetMs - Date.parse(created)) < MAX_CLOCK_DIFFERENCE_MS
    );
}

function isDigestValid({ url, headers }, { username, password }) {
    const getField = (name) => new RegExp(`\\b${name}="?(\\w+)`).exec(headers.authorization)?.[1];
    const [loginHash, requestHash] = [hashMd5(username, DIGEST_REALM, password), hashMd5('POST', url)];
    const expected = hashMd5(loginHash, DIGEST_NONCE, getField('nc'), getField('cnonce'), 'auth', requestHash);
    return getField('response') === expected;
}

function buildOperationResponse(operation, path, xml, { profilesByVersion, serviceOrigin, hasGetServices }) {
    const getServiceUrl = (version) => `${serviceOrigin}/media${version}`;
    const version = Number(/^\/media(\d)$/.exec(path)?.[1]);
    const profiles = profilesByVersion[version];
    const profile = profiles?.find(({ token }) => token === findText(xml, 'ProfileToken'));

    if (operation === 'GetServices' && hasGetServices) {
        const entries = Object.keys(profilesByVersion).map((key) => [key, getServiceUrl(key)]);
        return responses.buildServicesResponse(Object.fromEntries(entries));
    }
    if (operation === 'GetCapabilities') {
        return responses.buildCapabilitiesResponse(getServiceUrl(1));
    }
    if (operation === 'GetProfiles' && profiles) {
        return responses.buildProfilesResponse(version, profiles);
    }
    if (operation === 'GetStreamUri' && profile) {
        return responses.buildStreamUriResponse(version, profile.uri);
    }
    return null;
}

/** Starts an ONVIF device and media service on loopback. `options` overrides keys of DEFAULT_SETTINGS. */
export async function startOnvifCamera(options) {
    const settings = { ...DEFAULT_SETTINGS, ...options };
    const requests = [];

    const server = http.createServer(async (request, response) => {
        const xml = await text(request);
        const operation = /:Body><\w+:(\w+)/.exec(xml)[1];
        requests.push({ operation, hasLogin: xml.includes('UsernameToken') || 'authorization' in request.headers });

        if (operation === 'GetSystemDateAndTime') {
            response.end(settings.buildTimeResponse(Date.now() + settings.clockOffsetMs));
        } else if (settings.authentication === 'httpDigest' && !isDigestValid(request, settings)) {
            const challenge = `Digest realm="${DIGEST_REALM}", nonce="${DIGEST_NONCE}", qop="auth"`;
            response.writeHead(401, { 'WWW-Authenticate': challenge }).end();
        } else if (settings.authentication === 'wsSecurity' && !isTokenValid(xml, settings)) {
            response.writeHead(400).end(responses.buildFault('ter:NotAuthorized'));
        } else {
            const body = buildOperationResponse(operation, request.url, xml, settings);
            response.writeHead(body ? 200 : 500).end(body ?? responses.buildFault('ter:ActionNotSupported'));
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        port: server.address().port,
        listRequests: () => [...requests],
        close: () => once(server.close(), 'close'),
    };
}
