import { createAudioDepacketizer } from './codecs/audioDepacketizer';
import { createVideoDepacketizer } from './codecs/videoDepacketizer';
import { createRtpReader } from './rtpReader';
import { CONNECT_TIMEOUT_MS } from './rtspClient';
import { convertToRtspError, RtspError } from './RtspError';
import { createRtspSession } from './rtspSession';
import { createWatchdog } from './watchdog';

/** Leaves time to remove "Live" within 5 s. */
export const STALL_TIMEOUT_MS = 4000;
/** Cameras with a "smart" codec send a keyframe only every 10 to 20 s. */
const KEYFRAME_TIMEOUT_MS = 30_000;

/**
 * Plays a stream until it fails or is stopped. It does not reconnect.
 * @param {object} platform See `createRtspClient`, as for `target`.
 * @param {object} callbacks None is called after the stream has ended.
 * @param {(description: object) => void} callbacks.onDescription Receives the result of the session's `describe`.
 * @param {(frame: object) => void} callbacks.onVideoFrame See `createFrameAssembler`.
 * @param {(frame: Uint8Array, track: object) => void} [callbacks.onAudioFrame] Without it, audio is not requested.
 * @param {(error: RtspError) => void} callbacks.onError Ends the stream.
 * @returns {() => void} Stops the stream.
 */
export function playStream(platform, target, { onDescription, onVideoFrame, onAudioFrame, onError }) {
    const session = createRtspSession(platform, target, failPlayback);
    const packetWatchdog = createWatchdog(() =>
        failPlayback(new RtspError('unreachable', 'Timed out waiting for video')),
    );
    const frameWatchdog = createWatchdog(() =>
        failPlayback(new RtspError('unreachable', 'Timed out waiting for a keyframe')),
    );
    let isStopped = false;

    function stopPlayback() {
        if (isStopped) {
            return;
        }
        isStopped = true;
        packetWatchdog.stop();
        frameWatchdog.stop();
        session.close();
    }

    function failPlayback(error) {
        if (isStopped) {
            return;
        }
        stopPlayback();
        onError(convertToRtspError(error));
    }

    function handleVideoFrame(frame) {
        if (isStopped) {
            return;
        }
        packetWatchdog.restart(STALL_TIMEOUT_MS);
        frameWatchdog.restart(KEYFRAME_TIMEOUT_MS);
        onVideoFrame(frame);
    }

    function createVideoReader(track) {
        const depacketizer = createVideoDepacketizer(track, handleVideoFrame);
        let lastTimestamp = null;
        // A new timestamp proves that the camera is sending, also while frames are dropped until a keyframe.
        function readPayload(bytes, start, end, timestamp, hasMarker) {
            if (timestamp !== lastTimestamp && !isStopped) {
                packetWatchdog.restart(STALL_TIMEOUT_MS);
            }
            lastTimestamp = timestamp;
            depacketizer.readPayload(bytes, start, end, timestamp, hasMarker);
        }
        return createRtpReader(track.payloadType, { ...depacketizer, readPayload });
    }

    function createAudioReader(track) {
        const depacketizer = createAudioDepacketizer(track, (frame) => !isStopped && onAudioFrame(frame, track));
        return createRtpReader(track.payloadType, depacketizer);
    }

    async function startPlayback() {
        const description = await session.describe();
        if (isStopped) {
            return;
        }
        onDescription(description);
        await session.play({
            readVideoPacket: createVideoReader(description.video),
            readAudioPacket: onAudioFrame && description.audio && createAudioReader(description.audio),
        });
    }

    packetWatchdog.restart(CONNECT_TIMEOUT_MS);
    frameWatchdog.restart(KEYFRAME_TIMEOUT_MS);
    startPlayback().catch(failPlayback);
    return stopPlayback;
}
