import { createHash, randomBytes } from 'node:crypto';
import dgram from 'node:dgram';
import net from 'node:net';
import tls from 'node:tls';

import { assertBytes, createNativeError } from '../standIns/networkCamera/nativeErrors';

const MAX_QUEUED_DATAGRAMS = 2048;
const UDP_RECEIVE_BUFFER_BYTES = 2 * 1024 * 1024;

const createClosedError = () => createNativeError('ERR_CLOSED', 'The socket is closed');
const convertToBytes = (buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** The network camera module's TcpSocket on Node's `net` and `tls`. */
export class TcpSocket {
    #socket = null;
    #chunks = [];
    #error = null;
    #isClosed = false;
    #resumeRead = null;

    connect({ host, port, useTls, timeoutMs }) {
        if (this.#isClosed) {
            return Promise.reject(createClosedError());
        }
        return new Promise((resolve, reject) => {
            // The caller decides on trust from the fingerprint before it writes.
            const socket = useTls
                ? tls.connect({ host, port, rejectUnauthorized: false, servername: net.isIP(host) ? undefined : host })
                : net.connect({ host, port });
            let errorCode = 'ERR_CONNECTION_FAILED';
            const timer = setTimeout(() => {
                errorCode = 'ERR_TIMEOUT';
                socket.destroy(new Error(`No connection within ${timeoutMs} ms`));
            }, timeoutMs);

            this.#socket = socket.setNoDelay(true);
            if (useTls) {
                socket.once('connect', () => (errorCode = 'ERR_TLS'));
            }
            socket.once(useTls ? 'secureConnect' : 'connect', () => {
                clearTimeout(timer);
                errorCode = 'ERR_CONNECTION_FAILED';
                const certificate = useTls ? socket.getPeerCertificate().raw : null;
                resolve({
                    certificateFingerprint: certificate && createHash('sha256').update(certificate).digest('hex'),
                });
            });
            socket.on('data', (chunk) => {
                if (this.#chunks.push(chunk) > 1) {
                    socket.pause();
                }
                this.#resumeRead?.();
            });
            socket.on('error', (error) => (this.#error = createNativeError(errorCode, error.message || error.code)));
            socket.once('close', () => {
                clearTimeout(timer);
                this.#isClosed = true;
                reject(this.#error ?? createClosedError());
                this.#resumeRead?.();
            });
        });
    }

    async read() {
        if (this.#chunks.length === 0 && !this.#isClosed) {
            this.#socket.resume();
            await new Promise((resolve) => (this.#resumeRead = resolve));
        }
        if (this.#chunks.length > 0) {
            return convertToBytes(this.#chunks.shift());
        }
        if (this.#error) {
            throw this.#error;
        }
        return null;
    }

    write(bytes) {
        return new Promise((resolve, reject) => {
            assertBytes(bytes, 'bytes');
            this.#socket.write(bytes, (error) => (error ? reject(createClosedError()) : resolve()));
        });
    }

    close() {
        this.#isClosed = true;
        this.#socket?.destroy();
    }
}

/** The network camera module's UdpSocket on Node's `dgram`, for IPv4. */
export class UdpSocket {
    #socket = dgram.createSocket({ type: 'udp4', recvBufferSize: UDP_RECEIVE_BUFFER_BYTES });
    #datagrams = [];
    #isClosed = false;
    #resumeReceive = null;

    /** `address` is an addition to the native contract, with which tests stay on loopback. */
    bind(port, address = '0.0.0.0') {
        this.#socket.on('message', (data, sender) => {
            if (this.#datagrams.length === MAX_QUEUED_DATAGRAMS) {
                return;
            }
            this.#datagrams.push({ data: convertToBytes(data), host: sender.address, port: sender.port });
            this.#resumeReceive?.();
        });
        return new Promise((resolve, reject) => {
            this.#socket.on('error', (error) => reject(createNativeError('ERR_CONNECTION_FAILED', error.message)));
            this.#socket.once('close', () => reject(createClosedError()));
            this.#socket.bind(port, address, () => resolve(this.#socket.address().port));
        });
    }

    send(bytes, host, port) {
        if (this.#isClosed) {
            return Promise.reject(createClosedError());
        }
        return new Promise((resolve, reject) => {
            assertBytes(bytes, 'bytes');
            this.#socket.send(bytes, port, host, (error) =>
                error ? reject(createNativeError('ERR_CONNECTION_FAILED', error.message)) : resolve(),
            );
        });
    }

    async receive() {
        if (this.#datagrams.length === 0 && !this.#isClosed) {
            await new Promise((resolve) => (this.#resumeReceive = resolve));
        }
        return this.#isClosed ? null : this.#datagrams.splice(0);
    }

    close() {
        if (this.#isClosed) {
            return;
        }
        this.#isClosed = true;
        this.#socket.close();
        this.#resumeReceive?.();
    }
}

/** The `platform` argument of the RTSP client, for Node. */
export const nodePlatform = {
    native: { TcpSocket, UdpSocket },
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
};
