import { bytesToHex } from '@noble/hashes/utils.js';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { decodePercentEncoding } from '../../utils/encoding';
import { parseServiceUrl } from './onvifUrls';
import { findElements, findText, formatEnvelope, parseEnvelope } from './soapEnvelope';

export const MULTICAST_ADDRESS = '239.255.255.250';
export const DISCOVERY_PORT = 3702;
/** Profile S cameras match the first type, and some newer ones only the second. */
export const PROBE_TYPES = ['dn:NetworkVideoTransmitter', 'tds:Device'];

const ADDRESSING_NAMESPACE = 'http://schemas.xmlsoap.org/ws/2004/08/addressing';
const DISCOVERY_NAMESPACE = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';
const UUID_BYTE_COUNT = 16;
const MAX_NAME_LENGTH = 60;
const MAX_ENDPOINT_COUNT = 4;

export function formatProbe(type, getRandomBytes) {
    const uuid = bytesToHex(getRandomBytes(UUID_BYTE_COUNT)).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    const header = Object.entries({
        MessageID: `urn:uuid:${uuid}`,
        To: 'urn:schemas-xmlsoap-org:ws:2005:04:discovery',
        Action: `${DISCOVERY_NAMESPACE}/Probe`,
    })
        .map(([name, value]) => `<wsa:${name}>${value}</wsa:${name}>`)
        .join('');
    const namespaces = {
        wsa: ADDRESSING_NAMESPACE,
        d: DISCOVERY_NAMESPACE,
        dn: 'http://www.onvif.org/ver10/network/wsdl',
        tds: 'http://www.onvif.org/ver10/device/wsdl',
    };
    return formatEnvelope({ namespaces, header, body: `<d:Probe><d:Types>${type}</d:Types></d:Probe>` });
}

function readScope(scopes, category) {
    const prefix = `onvif://www.onvif.org/${category}/`;
    const value = scopes.find((scope) => scope.toLowerCase().startsWith(prefix))?.slice(prefix.length) ?? '';
    return decodePercentEncoding(value);
}

/** Joins the name and hardware scopes, since many cameras give only their brand as the name. */
function readName(match) {
    const scopes = findText(match, 'Scopes').split(/\s+/);
    const [name, hardware] = [readScope(scopes, 'name'), readScope(scopes, 'hardware')];
    const fullName = name.toLowerCase().includes(hardware.toLowerCase()) ? name : `${name} ${hardware}`;
    const characters = [...fullName.replace(/[\s\x00-\x1f]+/g, ' ').trim()];
    return characters.slice(0, MAX_NAME_LENGTH).join('');
}

function readMatch(match, senderHost) {
    const endpoints = findText(match, 'XAddrs').split(/\s+/).map(parseServiceUrl).filter(Boolean);
    const reachableEndpoints = sortBy(endpoints, ({ host }) => host !== senderHost).map((endpoint) => ({
        ...endpoint,
        host: senderHost,
    }));
    return {
        deviceId: findText(match, 'EndpointReference.Address'),
        name: readName(match),
        host: senderHost,
        advertisedHosts: endpoints.map(({ host }) => host),
        deviceEndpoints: uniqBy(reachableEndpoints, ({ port, path }) => `${port}${path}`).slice(0, MAX_ENDPOINT_COUNT),
    };
}

/** Printers and PCs answer WS-Discovery too. */
function isOnvifDevice(match) {
    return /NetworkVideoTransmitter/i.test(findText(match, 'Types')) || /onvif:\/\//i.test(findText(match, 'Scopes'));
}

/**
 * Reads the ONVIF devices of a ProbeMatches datagram from `senderHost`. Every endpoint gets that host, and those
 * that already named it come first.
 * @returns {{deviceId: string, name: string, host: string, advertisedHosts: string[], deviceEndpoints: object[]}[]}
 */
export function readProbeMatches(xml, senderHost) {
    return findElements(parseEnvelope(xml), 'ProbeMatches.ProbeMatch')
        .filter(isOnvifDevice)
        .map((match) => readMatch(match, senderHost));
}
