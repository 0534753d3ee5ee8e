import { isParameterSet } from './clip';

export const VIDEO_PAYLOAD_TYPE = 96;

const VIDEO_CLOCK_RATE = 90000;
const PCMU_PAYLOAD_TYPE = 0;
const AUDIO_SAMPLE_RATE = 8000;
const MAX_PAYLOAD_BYTES = 1400;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const FU_A_TYPE = 28;

function packetizeNalUnit(nalUnit) {
    if (nalUnit.length <= MAX_PAYLOAD_BYTES) {
        return [nalUnit];
    }
    const payloads = [];
    for (let offset = 1; offset < nalUnit.length; offset += MAX_PAYLOAD_BYTES) {
        const end = offset + MAX_PAYLOAD_BYTES;
        const flags = (offset === 1 ? 0x80 : 0) | (end >= nalUnit.length ? 0x40 : 0);
        const header = Buffer.of((nalUnit[0] & 0xe0) | FU_A_TYPE, flags | (nalUnit[0] & 0x1f));
        payloads.push(Buffer.concat([header, nalUnit.subarray(offset, end)]));
    }
    return payloads;
}

/** Returns a function that wraps one frame's payloads in interleaved RTP packets. */
function createPacketizer(channel, payloadType) {
    let sequenceNumber = 0;
    return (payloads, timestamp) =>
        payloads.flatMap((payload, index) => {
            const header = Buffer.alloc(16);
            header.set([0x24, channel]);
            header.writeUInt16BE(12 + payload.length, 2);
            header.set([0x80, payloadType | (index === payloads.length - 1 ? 0x80 : 0)], 4);
            header.writeUInt16BE(sequenceNumber, 6);
            header.writeUInt32BE(timestamp % 2 ** 32, 8);
            header.writeUInt32BE(payloadType + 1, 12);
            sequenceNumber = (sequenceNumber + 1) & 0xffff;
            return [header, payload];
        });
}

/** Synthesizes a quiet 200 Hz hum in µ-law, where 0xff and 0x7f are zero and lower values are louder. */
function synthesizeAudio(startSample, endSample) {
    return Uint8Array.from({ length: endSample - startSample }, (_value, index) => {
        const level = Math.round(24 * Math.sin((2 * Math.PI * 200 * (startSample + index)) / AUDIO_SAMPLE_RATE));
        return (level < 0 ? 0x7f : 0xff) - Math.abs(level);
    });
}

/**
 * Sends a stream in real time, from the keyframe before the wall clock's position in the loop.
 * @param {{video?: number, audio?: number}} channels The interleaved channel of each track that was set up.
 * @returns {() => void} Stops sending.
 */
export function sendMedia({ socket, stream, channels, settings }) {
    const { clip, framesPerSecond } = stream;
    const packetizeVideo = createPacketizer(channels.video, VIDEO_PAYLOAD_TYPE);
    const packetizeAudio = createPacketizer(channels.audio, PCMU_PAYLOAD_TYPE);
    const loopIndex = Math.floor((Date.now() / 1000) * framesPerSecond) % clip.frames.length;
    const firstIndex = clip.frames.findLastIndex(({ isKeyframe }, index) => isKeyframe && index <= loopIndex);
    const startTime = performance.now();
    let timer;

    function sendFrame(frameCount) {
        const getTimestamp = (clockRate, offset = 0) =>
            Math.round(((frameCount + offset) * clockRate) / framesPerSecond);
        const packets = [];
        if (channels.video !== undefined && !settings.isFrozen) {
            const payloads = clip.frames[(firstIndex + frameCount) % clip.frames.length].nalUnits
                .filter((nalUnit) => settings.parameterSetLocation !== 'sdp' || !isParameterSet(nalUnit))
                .flatMap(packetizeNalUnit);
            packets.push(...packetizeVideo(payloads, getTimestamp(VIDEO_CLOCK_RATE)));
        }
        if (channels.audio !== undefined) {
            const startSample = getTimestamp(AUDIO_SAMPLE_RATE);
            const samples = synthesizeAudio(startSample, getTimestamp(AUDIO_SAMPLE_RATE, 1));
            packets.push(...packetizeAudio([samples], startSample));
        }
        const delayMs = Math.max(0, startTime + getTimestamp(1000, 1) - performance.now());
        timer = setTimeout(sendFrame, delayMs, frameCount + 1);
        if (packets.length > 0 && socket.writableLength < MAX_UNSENT_BYTES) {
            socket.write(Buffer.concat(packets));
        }
    }

    timer = setTimeout(sendFrame, 0, 0);
    return () => clearTimeout(timer);
}
