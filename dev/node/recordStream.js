import { closeSync, openSync, writeFileSync } from 'node:fs';

import { playStream } from '../../services/rtsp/playStream';
import { formatAdtsFrame, formatAnnexBFrame } from './elementaryStreams';

/**
 * Plays a stream for `seconds` from its first keyframe. Writes the video as Annex B, and the audio as ADTS (AAC) or
 * raw samples (G.711). Each path is optional. Rejects only when a file cannot be written.
 * @returns {Promise<object>} The `status` and codec fields of `describeStream`, with `firstFrameMs` and `audioTrack`.
 */
export async function recordStream(platform, target, { videoPath, audioPath, seconds }) {
    const [videoFile, audioFile] = [videoPath, audioPath].map((path) => path && openSync(path, 'w'));
    const startTime = performance.now();
    const result = { status: 'ok', firstFrameMs: null };
    let keyframeCount = 0;
    let stopStream;
    let timer;

    const recording = new Promise((resolve, reject) => {
        function appendBytes(file, bytes) {
            try {
                writeFileSync(file, bytes);
            } catch (error) {
                reject(error);
            }
        }

        function handleVideoFrame(frame) {
            if (keyframeCount === 0) {
                result.firstFrameMs = Math.round(performance.now() - startTime);
                timer = setTimeout(resolve, seconds * 1000, result);
            }
            if (frame.isKeyframe) {
                keyframeCount += 1;
            }
            const isDecodable = !frame.isLeading || keyframeCount > 1;
            if (videoFile && isDecodable) {
                appendBytes(videoFile, formatAnnexBFrame(frame));
            }
        }

        function handleAudioFrame(frame, track) {
            appendBytes(audioFile, track.codec === 'aac' ? formatAdtsFrame(frame, track) : frame);
        }

        stopStream = playStream(platform, target, {
            onDescription: ({ codecs, audio }) => Object.assign(result, codecs, { audioTrack: audio }),
            onVideoFrame: handleVideoFrame,
            onAudioFrame: audioFile ? handleAudioFrame : undefined,
            onError: ({ status, message, details }) =>
                resolve({ ...result, ...details, status, errorMessage: message }),
        });
    });

    try {
        return await recording;
    } finally {
        clearTimeout(timer);
        stopStream();
        [videoFile, audioFile].filter(Boolean).forEach((file) => closeSync(file));
    }
}
