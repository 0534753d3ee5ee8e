import fc from 'fast-check';

import { OnvifError } from '../../../services/onvif/OnvifError';
import { MAX_RESPONSE_BYTES, readHttpResponse } from '../../../services/onvif/readHttpResponse';

const SIZED_RESPONSE = 'HTTP/1.1 200 OK\r\nContent-Length: 7\r\n\r\nEntrée';
const CHUNKED_RESPONSE = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: Chunked\r\n\r\n3;a=b\r\nEnt\r\n4\r\nrée\r\n0\r\n';

const encodeText = (text) => new TextEncoder().encode(text);

function createSocket(bytes, readSize = bytes.length) {
    let offset = 0;
    return { read: async () => (offset < bytes.length ? bytes.slice(offset, (offset += readSize)) : null) };
}

function createEndlessSocket(firstText) {
    const chunks = [encodeText(firstText)];
    return { read: async () => chunks.pop() ?? encodeText('x'.repeat(65_536)) };
}

test.each([
    ['a Content-Length', SIZED_RESPONSE],
    ['chunks', CHUNKED_RESPONSE],
    ['no length and bare line feeds', 'HTTP/1.0 200 OK\nServer: camera\n\nEntrée'],
    ['an interim response before it', `HTTP/1.1 100 Continue\r\n\r\n${SIZED_RESPONSE}`],
])('reads a response with %s at every read size', async (_description, text) => {
    for (let readSize = 1; readSize <= text.length; readSize += 1) {
        const response = await readHttpResponse(createSocket(encodeText(text), readSize));

        expect(response).toMatchObject({ statusCode: 200, body: 'Entrée' });
    }
});

test.each([SIZED_RESPONSE, CHUNKED_RESPONSE])('rejects response %# when it is cut at any offset', async (text) => {
    const bytes = encodeText(text);
    for (let length = 0; length < bytes.length; length += 1) {
        await expect(readHttpResponse(createSocket(bytes.subarray(0, length)))).rejects.toThrow('truncated');
    }
});

test.each([
    ['an endless head', 'HTTP/1.1 200 OK\r\n', 'head exceeds'],
    ['an endless body', 'HTTP/1.1 200 OK\r\n\r\n', `exceeds ${MAX_RESPONSE_BYTES}`],
    ['an oversized length', 'HTTP/1.1 200 OK\r\nContent-Length: 99999999999\r\n\r\n', `exceeds ${MAX_RESPONSE_BYTES}`],
    ['a negative length', 'HTTP/1.1 200 OK\r\nContent-Length: -1\r\n\r\n', 'length is invalid'],
    ['another protocol', 'SSH-2.0-server\r\n\r\n', 'status line is invalid'],
])('rejects %s', async (_description, text, message) => {
    await expect(readHttpResponse(createEndlessSocket(text))).rejects.toThrow(message);
});

test('rejects random bytes', () =>
    fc.assert(
        fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (bytes) => {
            await expect(readHttpResponse(createSocket(bytes))).rejects.toThrow(OnvifError);
        }),
    ));
