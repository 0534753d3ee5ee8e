import { STALL_TIMEOUT_MS } from '../rtsp/playStream';
import { RtspError } from '../rtsp/RtspError';
import { createWatchdog } from '../rtsp/watchdog';
import { CODEC_NAMES } from './codecNames';

export const MAX_BUFFERED_FRAMES = 300;
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
export const DECODE_TIMEOUT_MS = 8000;

/**
 * Feeds a native decoder, and buffers the frames since the last keyframe so that decoding can resume at once.
 * @param {object} decoder
 * @param {object} callbacks
 * @param {(size: {width: number, height: number}) => void} callbacks.onPicture The picture is moving, or was resized.
 * @param {() => void} callbacks.onStall The picture has stopped although decoding is on.
 * @param {(error: RtspError) => void} callbacks.onError The decoder cannot decode the stream.
 */
export function createVideoPlayback(decoder, { onPicture, onStall, onError }) {
    let bufferedFrames = [];
    let bufferedByteCount = 0;
    let isDecoding = false;
    // null while the decoder waits for a keyframe.
    let configuredSets = null;
    let configuredCodec = null;
    let lastDisplayedCodec = null;
    let hasPicture = false;
    let skipsLeadingFrames = false;

    const decodeWatchdog = createWatchdog(() => reportFailure(`No picture within ${DECODE_TIMEOUT_MS} ms`));
    const stallWatchdog = createWatchdog(() => {
        configuredSets = null;
        onStall();
    });
    const subscription = decoder.addListener('onPicture', ({ width, height }) => {
        // The event can arrive after decoding has stopped.
        if (!configuredCodec) {
            return;
        }
        hasPicture = true;
        lastDisplayedCodec = configuredCodec;
        decodeWatchdog.stop();
        stallWatchdog.restart(STALL_TIMEOUT_MS);
        onPicture({ width, height });
    });

    function reportFailure(message) {
        if (configuredCodec === lastDisplayedCodec) {
            onError(new RtspError('unreachable', message));
        } else {
            onError(new RtspError('unsupported', message, { unsupportedCodec: CODEC_NAMES[configuredCodec] }));
        }
    }

    function configureDecoder({ codec, parameterSets }) {
        configuredSets = parameterSets;
        configuredCodec = codec;
        hasPicture = false;
        if (!decodeWatchdog.isRunning()) {
            decodeWatchdog.restart(DECODE_TIMEOUT_MS);
        }
        try {
            decoder.configure({ codec, parameterSets });
        } catch (error) {
            configuredSets = null;
            reportFailure(error.message);
        }
    }

    function decodeFrame(frame, shouldDisplay) {
        if (frame.isKeyframe) {
            const needsConfiguration = frame.parameterSets !== configuredSets;
            skipsLeadingFrames = needsConfiguration;
            if (needsConfiguration) {
                configureDecoder(frame);
            }
        }
        if (!configuredSets || (frame.isLeading && skipsLeadingFrames)) {
            return;
        }
        if (!decoder.decode(frame.data, frame.isKeyframe, shouldDisplay)) {
            configuredSets = null;
        } else if (hasPicture) {
            stallWatchdog.restart(STALL_TIMEOUT_MS);
        }
    }

    function clearBuffer() {
        bufferedFrames = [];
        bufferedByteCount = 0;
    }

    function bufferFrame(frame) {
        if (frame.isKeyframe) {
            clearBuffer();
        } else if (bufferedFrames.length === 0) {
            return;
        }
        bufferedByteCount += frame.data.length;
        if (bufferedFrames.push(frame) > MAX_BUFFERED_FRAMES || bufferedByteCount > MAX_BUFFERED_BYTES) {
            clearBuffer();
        }
    }

    function stopDecoder() {
        configuredSets = null;
        configuredCodec = null;
        decodeWatchdog.stop();
        stallWatchdog.stop();
    }

    /** Forgets the frames of a connection that has ended. The last picture stays in the decoder. */
    function reset() {
        clearBuffer();
        stopDecoder();
    }

    return {
        pushFrame(frame) {
            bufferFrame(frame);
            if (isDecoding) {
                decodeFrame(frame, true);
            }
        },
        setDecoding(shouldDecode) {
            if (shouldDecode === isDecoding) {
                return;
            }
            isDecoding = shouldDecode;
            if (!isDecoding) {
                stopDecoder();
            } else {
                bufferedFrames.forEach((frame, index, frames) => decodeFrame(frame, index === frames.length - 1));
            }
        },
        reset,
        release() {
            reset();
            subscription.remove();
            decoder.close();
        },
    };
}
