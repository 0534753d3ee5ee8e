import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import attempt from 'lodash/attempt';

import { getHeaderValue } from '../../../services/rtsp/messageHead';
import {
    createMessageReader,
    formatInterleavedPacket,
    MAX_BODY_BYTES,
    MAX_HEAD_BYTES,
} from '../../../services/rtsp/messageReader';

const OK_RESPONSE = 'RTSP/1.0 200 OK\r\nCSeq: 1\r\n\r\n';
const PACKET = formatInterleavedPacket(2, Uint8Array.of(0x80, 0x24, 0x0a));
const PACKET_EVENT = { channel: 2, bytes: [0x80, 0x24, 0x0a] };

function readChunks(...chunks) {
    const events = [];
    const readChunk = createMessageReader({
        onMessage: (message) => events.push(message),
        onPacket: (channel, bytes, start, end) => events.push({ channel, bytes: [...bytes.subarray(start, end)] }),
    });
    chunks.forEach((chunk) => readChunk(typeof chunk === 'string' ? utf8ToBytes(chunk) : chunk));
    return events;
}

test('messages and packets are read wherever the chunks are split', () => {
    const response = utf8ToBytes('RTSP/1.0 200 OK\r\nContent-Length: 5\r\n\r\n$é\n\n');
    const bytes = concatBytes(response, PACKET, utf8ToBytes(OK_RESPONSE), PACKET);
    fc.assert(
        fc.property(fc.array(fc.nat(bytes.length), { maxLength: 40 }), (splits) => {
            const offsets = [0, ...splits].sort((a, b) => a - b);
            const events = readChunks(...offsets.map((offset, index) => bytes.slice(offset, offsets[index + 1])));
            expect(events).toMatchObject([{ body: '$é\n\n' }, PACKET_EVENT, { body: '' }, PACKET_EVENT]);
        }),
    );
});

test.each([
    ['bare line feeds', 'RTSP/1.0 200 OK\nSession: a b\n\n'],
    ['no reason phrase', 'RTSP/1.0 200\r\nSession: a b\r\n\r\n'],
    ['a leading blank line', '\r\nRTSP/1.0 200 OK\r\nSession: a b\r\n\r\n'],
    ['unusual case and spacing', 'RTSP/1.0  200 OK\r\nSESSION :a b  \r\n\r\n'],
    ['a folded header', 'RTSP/1.0 200 OK\r\nSession: a\r\n\tb\r\n\r\n'],
    ['a line without a colon', 'RTSP/1.0 200 OK\r\nbuild 7\r\nSession: a b\r\n\r\n'],
])('a response with %s is read', (_name, text) => {
    const [message] = readChunks(text);
    expect([message.statusCode, getHeaderValue(message, 'session')]).toEqual([200, 'a b']);
});

test('an SDP body without Content-Length is read', () => {
    expect(readChunks(`${OK_RESPONSE}v=0\r\n`)).toMatchObject([{ body: 'v=0\r\n' }]);
});

test('stray bytes between packets are skipped', () => {
    expect(readChunks(OK_RESPONSE, '\0\r\n$tray bytes', PACKET).slice(1)).toEqual([PACKET_EVENT]);
});

test.each([
    ['not RTSP', 'HTTP/1.1 400 Bad Request\r\n'],
    ['not RTSP', OK_RESPONSE + 'x'.repeat(200_000)],
    ['head exceeds', `RTSP/1.0 200 OK\r\nServer: ${'x'.repeat(MAX_HEAD_BYTES)}`],
    ['body exceeds', `RTSP/1.0 200 OK\r\nContent-Length: ${MAX_BODY_BYTES + 1}\r\n\r\n`],
    ['not a non-negative integer', 'RTSP/1.0 200 OK\r\nContent-Length: -5\r\n\r\n'],
])('invalid input throws "%s"', (message, text) => {
    expect(() => readChunks(text)).toThrow(message);
});

test('random input throws nothing but an RtspError', () => {
    const token = fc.constantFrom('RTSP/1.0 200', '\r\n', '\n\n', 'Content-Length: ', '3', '$', OK_RESPONSE);
    fc.assert(
        fc.property(fc.array(fc.oneof(token, fc.uint8Array())), (chunks) => {
            expect([undefined, 'RtspError']).toContain(attempt(readChunks, ...chunks).name);
        }),
    );
});
