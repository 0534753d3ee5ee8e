import { decodeMessage, encodeMessage, SOCKET_PATHS, TOKEN_PATH } from '../../relay/relayProtocol';
import { createNativeError } from './nativeErrors';

/** The token is fetched for each socket, so that an open page survives a restart of the server. */
async function fetchSocketUrl(protocol) {
    // A POST, because browsers omit the Origin header from a same-origin GET.
    const response = await fetch(TOKEN_PATH, { method: 'POST' });
    if (!response.ok) {
        throw new Error(`${TOKEN_PATH} returned status ${response.status}`);
    }
    return `ws://${window.location.host}${SOCKET_PATHS[protocol]}?token=${await response.text()}`;
}

/** Opens one socket of the relay; `protocol` is 'tcp' or 'udp'. `call(method, ...args)` runs a method of it. */
export function openRelayChannel(protocol) {
    const pendingCalls = new Map();
    let nextCallId = 0;
    let webSocket = null;
    let closeError = null;

    function close(error) {
        closeError ??= error;
        webSocket?.close();
        pendingCalls.forEach(({ reject }) => reject(closeError));
        pendingCalls.clear();
    }

    function settleCall({ data }) {
        const { id, result, error } = decodeMessage(new Uint8Array(data));
        const { resolve, reject } = pendingCalls.get(id);
        pendingCalls.delete(id);
        if (error) {
            reject(createNativeError(error.code, error.message));
        } else {
            resolve(result);
        }
    }

    function connect(url) {
        if (closeError) {
            return;
        }
        webSocket = new WebSocket(url);
        webSocket.binaryType = 'arraybuffer';
        webSocket.onopen = () => pendingCalls.forEach(({ message }) => webSocket.send(message));
        webSocket.onmessage = settleCall;
        webSocket.onclose = () => close(createNativeError('ERR_CONNECTION_FAILED', 'The relay closed the connection'));
    }

    fetchSocketUrl(protocol).then(connect, (error) =>
        close(createNativeError('ERR_CONNECTION_FAILED', `The relay is unavailable: ${error.message}`)),
    );

    return {
        call(method, ...args) {
            if (closeError) {
                return Promise.reject(closeError);
            }
            const id = nextCallId++;
            const message = encodeMessage({ id, method, args });
            if (webSocket?.readyState === WebSocket.OPEN) {
                webSocket.send(message);
            }
            return new Promise((resolve, reject) => pendingCalls.set(id, { message, resolve, reject }));
        },
        close: () => close(createNativeError('ERR_CLOSED', 'The socket is closed')),
    };
}
