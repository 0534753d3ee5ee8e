import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { XMLParser } from 'fast-xml-parser';
import escapeXml from 'lodash/escape';

import { OnvifError } from './OnvifError';

export const MAX_XML_LENGTH = 4 * 1024 * 1024;

const WSS_PREFIX = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss';
const ENVELOPE_END_PATTERN = /<\/(?:[\w.-]{1,64}:)?Envelope\s{0,8}>/;

const parser = new XMLParser({
    removeNSPrefix: true,
    ignoreAttributes: (name) => name !== 'token',
    attributeNamePrefix: '@',
    // Tokens such as "000" must stay text.
    parseTagValue: false,
    // Also decodes numeric character references.
    htmlEntities: true,
});

/** Wraps XML fragments in a SOAP 1.2 envelope. `namespaces` maps the prefixes to declare to their URIs. */
export function formatEnvelope({ namespaces, header = '', body }) {
    const declarations = Object.entries({ s: 'http://www.w3.org/2003/05/soap-envelope', ...namespaces })
        .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
        .join(' ');
    const content = `${header && `<s:Header>${header}</s:Header>`}<s:Body>${body}</s:Body>`;
    return `<?xml version="1.0" encoding="UTF-8"?><s:Envelope ${declarations}>${content}</s:Envelope>`;
}

/** Formats a WS-Security UsernameToken, which carries a digest of the password. `time` is in ms since the epoch. */
export function formatSecurityHeader({ username, password, nonce, time }) {
    const created = new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
    const digest = base64.encode(sha1(concatBytes(nonce, utf8ToBytes(created + password))));
    return (
        `<wsse:Security xmlns:wsse="${WSS_PREFIX}-wssecurity-secext-1.0.xsd" ` +
        `xmlns:wsu="${WSS_PREFIX}-wssecurity-utility-1.0.xsd"><wsse:UsernameToken>` +
        `<wsse:Username>${escapeXml(username)}</wsse:Username>` +
        `<wsse:Password Type="${WSS_PREFIX}-username-token-profile-1.0#PasswordDigest">${digest}</wsse:Password>` +
        `<wsse:Nonce EncodingType="${WSS_PREFIX}-soap-message-security-1.0#Base64Binary">` +
        `${base64.encode(nonce)}</wsse:Nonce>` +
        `<wsu:Created>${created}</wsu:Created></wsse:UsernameToken></wsse:Security>`
    );
}

/** Lists the elements at a dotted `path` of local names below a parsed element. */
export function findElements(element, path) {
    return path.split('.').reduce((parents, name) => parents.flatMap((parent) => parent?.[name] ?? []), [element]);
}

/** Returns the text of the first element or attribute at `path`, or '' when there is none. */
export function findText(element, path) {
    const [match] = findElements(element, path);
    return typeof match === 'string' ? match : '';
}

function parseXml(xml) {
    try {
        return parser.parse(xml);
    } catch {
        // The parser's own message quotes the input.
        throw new OnvifError('invalidResponse', 'The XML is malformed');
    }
}

/** Parses a SOAP envelope and returns its Body element. Namespace prefixes are removed, as each camera has its own. */
export function parseEnvelope(xml) {
    if (xml.length > MAX_XML_LENGTH) {
        throw new OnvifError('invalidResponse', `The XML exceeds ${MAX_XML_LENGTH} characters`);
    }
    if (/<!DOCTYPE/i.test(xml)) {
        throw new OnvifError('invalidResponse', 'A SOAP envelope must not have a DOCTYPE');
    }
    if (!ENVELOPE_END_PATTERN.test(xml)) {
        throw new OnvifError('invalidResponse', 'The XML is not a complete SOAP envelope');
    }
    const [body] = findElements(parseXml(xml), 'Envelope.Body');
    if (body === undefined) {
        throw new OnvifError('invalidResponse', 'The SOAP envelope has no Body');
    }
    return body;
}
