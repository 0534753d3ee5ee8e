import { EventEmitter } from 'node:events';

import { createRtspCamera } from '../../../../dev/rtspCamera/createRtspCamera';
import { H264_UNITS, joinAnnexB } from './rtpPackets';

export const CAMERA_URL = 'rtsp://127.0.0.1:8554/live';
export const FRAME_INTERVAL_MS = 100;

export function buildClip(keyframeInterval, parameterSets = H264_UNITS.parameterSets) {
    return joinAnnexB([...parameterSets, H264_UNITS.keyframe, ...Array(keyframeInterval - 1).fill(H264_UNITS.delta)]);
}

function createAsyncQueue() {
    const items = [];
    const resolvers = [];
    return {
        putItem: (item) => (resolvers.length > 0 ? resolvers.shift()(item) : items.push(item)),
        takeItem: () => new Promise((resolve) => (items.length > 0 ? resolve(items.shift()) : resolvers.push(resolve))),
    };
}

/**
 * Connects the native socket classes to the development camera without a network, so that tests can use fake timers.
 * Tests change `network.connectError` and `network.certificateFingerprint`.
 */
export function createInMemoryCamera({ stream, ...settings } = {}) {
    const streams = [{ path: '/live', clipBytes: buildClip(10), framesPerSecond: 1000 / FRAME_INTERVAL_MS, ...stream }];
    const camera = createRtspCamera({ streams, ...settings });
    const network = { connections: [], writes: [], udpSockets: [], connectError: null, certificateFingerprint: 'aa' };

    class TcpSocket {
        queue = createAsyncQueue();
        isOpen = true;
        cameraSocket = Object.assign(new EventEmitter(), {
            writableLength: 0,
            write: (data) => this.isOpen && this.queue.putItem(new Uint8Array(Buffer.from(data))),
            destroy: () => this.close(),
        });

        async connect(options) {
            network.connections.push(options);
            if (network.connectError) {
                throw Object.assign(new Error('Cannot connect'), { code: network.connectError });
            }
            camera.acceptConnection(this.cameraSocket);
            return { certificateFingerprint: options.useTls ? network.certificateFingerprint : null };
        }

        read() {
            return this.queue.takeItem();
        }

        async write(bytes) {
            network.writes.push(bytes);
            if (this.isOpen) {
                this.cameraSocket.emit('data', bytes);
            }
        }

        close() {
            this.isOpen = false;
            this.queue.putItem(null);
            this.cameraSocket.emit('close');
        }
    }

    class UdpSocket {
        queue = createAsyncQueue();
        isOpen = true;
        send = jest.fn().mockResolvedValue();

        async bind(port) {
            this.port = port || 50_001 + network.udpSockets.length;
            network.udpSockets.push(this);
            return this.port;
        }

        receive() {
            return this.queue.takeItem();
        }

        close() {
            this.isOpen = false;
            this.queue.putItem(null);
        }
    }

    const platform = { native: { TcpSocket, UdpSocket }, getRandomBytes: (count) => new Uint8Array(count).fill(7) };
    const listRequests = (method) => camera.listRequests().filter((request) => request.method === method);
    const countLogins = () => listRequests('DESCRIBE').filter(({ headers }) => headers.authorization).length;
    return { camera, network, platform, listRequests, countLogins };
}
