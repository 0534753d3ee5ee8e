import { assertBytes, createNativeError } from './nativeErrors';
import { openRelayChannel } from './openRelayChannel';

/** TcpSocket and UdpSocket over the relay. `state` holds `isLocalNetworkDenied` and the set `openSockets`. */
export function createSocketClasses(state) {
    function assertLocalNetworkAllowed(errorCode) {
        if (!state.isLocalNetworkDenied) {
            return;
        }
        throw createNativeError(errorCode, 'Local network access is denied');
    }

    class RelayedSocket {
        channel = null;
        isClosed = false;

        async callRelay(method, ...args) {
            if (this.isClosed) {
                throw createNativeError('ERR_CLOSED', 'The socket is closed');
            }
            this.channel ??= openRelayChannel(this.protocol);
            state.openSockets.add(this);
            return this.channel.call(method, ...args);
        }

        /** Resolves to null once the socket is closed, as the end of its data. */
        async readFromRelay(method) {
            try {
                return await this.callRelay(method);
            } catch (error) {
                if (this.isClosed) {
                    return null;
                }
                throw error;
            }
        }

        close() {
            this.isClosed = true;
            this.channel?.close();
            state.openSockets.delete(this);
        }
    }

    class TcpSocket extends RelayedSocket {
        protocol = 'tcp';

        async connect(options) {
            assertLocalNetworkAllowed('ERR_LOCAL_NETWORK_DENIED');
            try {
                return await this.callRelay('connect', options);
            } catch (error) {
                this.close();
                throw error;
            }
        }

        read() {
            return this.readFromRelay('read');
        }

        async write(bytes) {
            assertBytes(bytes, 'bytes');
            await this.callRelay('write', bytes);
        }
    }

    class UdpSocket extends RelayedSocket {
        protocol = 'udp';

        bind(port) {
            return this.callRelay('bind', port);
        }

        async send(bytes, host, port) {
            assertBytes(bytes, 'bytes');
            // A BSD socket reports the denial only as "No route to host".
            assertLocalNetworkAllowed('ERR_CONNECTION_FAILED');
            await this.callRelay('send', bytes, host, port);
        }

        receive() {
            return this.readFromRelay('receive');
        }
    }

    return { TcpSocket, UdpSocket };
}
