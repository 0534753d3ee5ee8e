import { once } from 'node:events';
import net from 'node:net';

import ipaddr from 'ipaddr.js';

import { createRtspCamera } from './createRtspCamera';

/**
 * Serves `createRtspCamera(options)` on a loopback address. Port 0 selects a free port.
 * @returns {Promise<object>} The camera's controls, `port` and `close()`.
 */
export async function startRtspCamera({ host = '127.0.0.1', port = 0, ...options }) {
    if (!ipaddr.isValid(host) || ipaddr.parse(host).range() !== 'loopback') {
        throw new Error(`host must be a loopback IP address, got "${host}"`);
    }
    const { acceptConnection, ...controls } = createRtspCamera(options);
    const server = net.createServer({ noDelay: true }, acceptConnection).listen(port, host);
    await once(server, 'listening');

    function close() {
        controls.dropConnections();
        return new Promise((resolve) => server.close(() => resolve()));
    }

    return { ...controls, port: server.address().port, close };
}
