/** Carries tracks inside the RTSP connection. The client's `onPacket` must call `routePacket`. */
export function createInterleavedTransport(sendPacket) {
    const readersByChannel = new Map();

    /**
     * Resolves to the Transport header of a SETUP request, and a function that takes the header of the response and
     * tells whether the camera agreed. From then on, `readPacket` receives the track's RTP packets.
     */
    async function offerTrack(readPacket) {
        const offeredChannel = Math.max(-2, ...readersByChannel.keys()) + 2;

        function acceptAnswer(answer) {
            const answeredChannel = /interleaved\s*=\s*(\d+)/i.exec(answer)?.[1];
            if (!answeredChannel && !/\/TCP/i.test(answer) && /_port\s*=/i.test(answer)) {
                return false;
            }
            const channel = Number(answeredChannel ?? offeredChannel);
            // Some cameras repeat the first track's channel in every answer.
            readersByChannel.set(readersByChannel.has(channel) ? offeredChannel : channel, readPacket);
            return true;
        }

        return { header: `RTP/AVP/TCP;unicast;interleaved=${offeredChannel}-${offeredChannel + 1}`, acceptAnswer };
    }

    return {
        offerTrack,
        routePacket: (channel, bytes, start, end) => readersByChannel.get(channel)?.(bytes, start, end),
        sendReport: (report) => readersByChannel.forEach((_reader, channel) => sendPacket(channel + 1, report)),
        close: () => readersByChannel.clear(),
    };
}
