import ipaddr from 'ipaddr.js';

import { createReorderBuffer } from './reorderBuffer';
import { RtspError } from './RtspError';

const MAX_BIND_ATTEMPTS = 8;
const EMPTY_RTP_PACKET = Uint8Array.of(0x80, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0);

/** Receives tracks on UDP port pairs. Has the `offerTrack`, `sendReport` and `close` of the interleaved transport. */
export function createUdpTransport({ native, host, onError }) {
    const sockets = new Set();
    const reportTargets = [];
    let isClosed = false;

    async function bindSocket(port) {
        if (isClosed) {
            throw new RtspError('unreachable', 'The UDP transport was closed');
        }
        const socket = new native.UdpSocket();
        sockets.add(socket);
        return { socket, port: await socket.bind(port) };
    }

    /** RTP needs an even port, and RTCP the next one. Sockets of failed attempts are closed with the transport. */
    async function bindPortPair(attemptCount = 1) {
        const first = await bindSocket(0);
        const isEven = first.port % 2 === 0;
        try {
            const second = await bindSocket(isEven ? first.port + 1 : first.port - 1);
            return isEven ? [first, second] : [second, first];
        } catch (error) {
            if (attemptCount === MAX_BIND_ATTEMPTS) {
                throw error;
            }
            return bindPortPair(attemptCount + 1);
        }
    }

    /** Accepts datagrams from the camera only. For a host name, whose address is unknown here, the first sender. */
    async function receivePackets(socket, announcedSource, readPacket) {
        const addPacket = createReorderBuffer((packet) => readPacket(packet, 0, packet.length));
        let source = ipaddr.IPv4.isValid(host) ? host : null;
        while (!isClosed) {
            const datagrams = await socket.receive();
            if (!datagrams) {
                return;
            }
            for (const datagram of datagrams) {
                source ??= datagram.host;
                if (!isClosed && (datagram.host === source || datagram.host === announcedSource)) {
                    addPacket(datagram.data);
                }
            }
        }
    }

    async function offerTrack(readPacket) {
        const [rtp, rtcp] = await bindPortPair();

        function acceptAnswer(answer) {
            if (isClosed) {
                return false;
            }
            receivePackets(rtp.socket, /source=([\d.]+)/i.exec(answer)?.[1], readPacket).catch(onError);
            const [, rtpPort, rtcpPort] = /server_port=([1-9]\d*)(?:-([1-9]\d*))?/i.exec(answer) ?? [];
            if (rtpPort) {
                // An outgoing packet opens a stateful firewall between this device and a camera network.
                rtp.socket.send(EMPTY_RTP_PACKET, host, Number(rtpPort)).catch(onError);
                reportTargets.push({ socket: rtcp.socket, port: rtcpPort ? Number(rtcpPort) : Number(rtpPort) + 1 });
            }
            return true;
        }

        return { header: `RTP/AVP;unicast;client_port=${rtp.port}-${rtcp.port}`, acceptAnswer };
    }

    function close() {
        isClosed = true;
        sockets.forEach((socket) => socket.close());
    }

    return {
        offerTrack,
        sendReport: (report) =>
            reportTargets.forEach(({ socket, port }) => socket.send(report, host, port).catch(onError)),
        close,
    };
}
