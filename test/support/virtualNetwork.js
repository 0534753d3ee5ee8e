import path from 'node:path';

import { nodePlatform, TcpSocket } from '../../dev/node/nodeSockets';
import { startRtspCamera } from '../../dev/rtspCamera/startRtspCamera';
import { CLIPS_DIRECTORY } from '../../dev/server/paths';
import { createNativeError } from '../../dev/standIns/networkCamera/nativeErrors';
import { MULTICAST_ADDRESS } from '../../services/onvif/wsDiscovery';
import { startOnvifCamera } from './onvifCamera';

/**
 * The subnet 192.0.2.0/24, simulated for discovery. A TCP connection to it goes to a loopback server of the test or
 * fails without any traffic, and UDP stays in memory.
 */
export function createVirtualNetwork() {
    const servers = [];
    const probeResponses = [];
    const network = { isDenied: false, allowsMulticast: true, openSockets: new Set(), dialedHosts: new Set() };

    class VirtualTcpSocket extends TcpSocket {
        async connect({ host, port, ...options }) {
            network.openSockets.add(this);
            network.dialedHosts.add(host);
            if (network.isDenied) {
                throw createNativeError('ERR_LOCAL_NETWORK_DENIED', 'Access is denied');
            }
            const route = servers.find((entry) => entry.host === host && entry.port === port);
            if (route) {
                return super.connect({ ...options, host: '127.0.0.1', port: route.server.port });
            }
            const hostExists = [...servers, ...probeResponses].some((entry) => entry.host === host);
            throw createNativeError(hostExists ? 'ERR_CONNECTION_FAILED' : 'ERR_TIMEOUT', 'No connection');
        }

        close() {
            network.openSockets.delete(this);
            super.close();
        }
    }

    class VirtualUdpSocket {
        datagrams = [];

        async bind() {
            network.openSockets.add(this);
            return 50_000;
        }

        async send(bytes, destination) {
            const isMulticast = destination === MULTICAST_ADDRESS;
            if (network.isDenied || (isMulticast && !network.allowsMulticast)) {
                throw createNativeError('ERR_CONNECTION_FAILED', 'No route to host');
            }
            this.datagrams.push(...probeResponses.filter(({ host }) => isMulticast || host === destination));
            this.resumeReceive?.();
        }

        async receive() {
            while (network.openSockets.has(this)) {
                if (this.datagrams.length > 0) {
                    return this.datagrams.splice(0);
                }
                await new Promise((resolve) => (this.resumeReceive = resolve));
            }
            return null;
        }

        close() {
            network.openSockets.delete(this);
            this.resumeReceive?.();
        }
    }

    /** Routes `host` and `port` to `server`, which has a loopback `port` and `close()`. */
    function addServer(host, port, server) {
        servers.push({ host, port, server });
        return server;
    }

    async function addRtspCamera(host, { port = 554, paths, username, password, ...settings }) {
        const clipPath = path.join(CLIPS_DIRECTORY, 'porch.h264');
        const streams = paths.map((streamPath) => ({ path: streamPath, clipPath, username, password }));
        return addServer(host, port, await startRtspCamera({ streams, ...settings }));
    }

    const native = {
        TcpSocket: VirtualTcpSocket,
        UdpSocket: VirtualUdpSocket,
        listSubnets: () => [{ address: '192.0.2.2', prefixLength: 24 }],
        checkLocalNetworkAccess: async () => (network.isDenied ? 'denied' : 'granted'),
    };

    return Object.assign(network, {
        platform: { ...nodePlatform, native },
        addServer,
        addRtspCamera,
        addOnvifCamera: async (host, { port = 80, ...options } = {}) =>
            addServer(host, port, await startOnvifCamera(options)),
        addProbeResponse: (host, xml) => probeResponses.push({ host, port: 3702, data: new TextEncoder().encode(xml) }),
        close: () => Promise.all(servers.map(({ server }) => server.close())),
    });
}
