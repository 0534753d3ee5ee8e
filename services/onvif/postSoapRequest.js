import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import pTimeout from 'p-timeout';

import { formatMessageHead } from '../rtsp/messageHead';
import { withSocket } from '../withSocket';
import { OnvifError } from './OnvifError';
import { readHttpResponse } from './readHttpResponse';

/**
 * POSTs a SOAP envelope to `endpoint` and resolves to the HTTP response. It uses a raw socket because `fetch` is
 * subject to App Transport Security and refuses a camera's self-signed certificate.
 */
export async function postSoapRequest(native, { endpoint, action, envelope, authorization, timeoutMs, signal }) {
    const { host, port, useTls, path } = endpoint;
    const body = utf8ToBytes(envelope);
    const head = formatMessageHead(`POST ${path} HTTP/1.1`, {
        Host: `${host}:${port}`,
        'Content-Type': `application/soap+xml; charset=utf-8; action="${action}"`,
        'Content-Length': body.length,
        Authorization: authorization,
        Connection: 'close',
    });

    async function exchangeMessages(socket) {
        await socket.connect({ host, port, useTls, timeoutMs });
        await socket.write(concatBytes(utf8ToBytes(head), body));
        return readHttpResponse(socket);
    }

    try {
        return await withSocket(new native.TcpSocket(), signal, (socket) =>
            pTimeout(exchangeMessages(socket), { milliseconds: timeoutMs }),
        );
    } catch (error) {
        if (error instanceof OnvifError) {
            throw error;
        }
        throw new OnvifError('unreachable', `The HTTP request failed with ${error.code ?? error.name}`);
    }
}
