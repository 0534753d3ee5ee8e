import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseClip } from '../../../dev/rtspCamera/clip';
import { startRtspCamera } from '../../../dev/rtspCamera/startRtspCamera';
import { CLIPS_DIRECTORY } from '../../../dev/server/paths';

// Each frame carries "<stream name@send time>" in an SEI message, which passes through the app to the decoder.
const UNSENT_STAMP = '@0000000000000>';
const START_CODE = Buffer.of(0, 0, 0, 1);
const SEI_NAL_TYPE = 6;
const USER_DATA_PAYLOAD_TYPE = 5;
const USER_DATA_UUID = 'sconce-soak-test';
const TRAILING_BITS = 0x80;

function createStampedClip(streamName) {
    const payload = Buffer.from(`${USER_DATA_UUID}<${streamName}${UNSENT_STAMP}`);
    const seiUnit = Buffer.of(SEI_NAL_TYPE, USER_DATA_PAYLOAD_TYPE, payload.length, ...payload, TRAILING_BITS);
    const { frames } = parseClip(readFileSync(path.join(CLIPS_DIRECTORY, 'drive.h264')));
    const nalUnits = frames.flatMap((frame) => [seiUnit, ...frame.nalUnits]);
    return Buffer.concat(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

function stampFramesOnPlay({ method }, socket) {
    if (method !== 'PLAY') {
        return;
    }
    const writeData = socket.write.bind(socket);
    socket.write = (data) => {
        const stampOffset = data.indexOf(UNSENT_STAMP);
        if (stampOffset !== -1) {
            data.write(`@${Date.now()}`, stampOffset);
        }
        return writeData(data);
    };
}

/** Starts an RTSP camera with a path for each of `streamNames`, which writes the send time into each frame. */
export function startStampingCamera(streamNames) {
    const streams = streamNames.map((name) => ({ path: name, clipBytes: createStampedClip(name) }));
    return startRtspCamera({ streams, interceptRequest: stampFramesOnPlay });
}

/** Runs in the page. Calls `window.onVideoDelay(streamName, delayMs)` after each stamped frame is drawn. */
export function installVideoDelayProbe() {
    const textDecoder = new TextDecoder('latin1');
    window.VideoDecoder = class extends window.VideoDecoder {
        constructor({ output, error }) {
            const stamps = new Map();
            function handlePicture(picture) {
                const stamp = stamps.get(picture.timestamp);
                stamps.delete(picture.timestamp);
                output(picture);
                if (stamp) {
                    window.onVideoDelay?.(stamp.streamName, Date.now() - Number(stamp.sendTime));
                }
            }
            super({ output: handlePicture, error });
            this.stamps = stamps;
        }

        decode(chunk) {
            if (window.onVideoDelay) {
                const bytes = new Uint8Array(chunk.byteLength);
                chunk.copyTo(bytes);
                const match = textDecoder.decode(bytes).match(/<(?<streamName>\w+)@(?<sendTime>\d{13})>/);
                this.stamps.set(chunk.timestamp, match.groups);
            }
            super.decode(chunk);
        }
    };
}

/** Resolves to `{minMs, medianMs}` by stream name: the time from camera to canvas of each stream's next frames. */
export function measureVideoDelays(page, streamNames, frameCount) {
    return page.evaluate(
        async (options) => {
            const delays = new Map(options.streamNames.map((name) => [name, []]));
            await new Promise((resolve) => {
                window.onVideoDelay = (streamName, delayMs) => {
                    delays.get(streamName).push(delayMs);
                    if ([...delays.values()].every(({ length }) => length >= options.frameCount)) {
                        resolve();
                    }
                };
            });
            window.onVideoDelay = null;
            const summaries = Array.from(delays, ([name, values]) => {
                values.sort((first, second) => first - second);
                return [name, { minMs: values[0], medianMs: values[Math.floor(values.length / 2)] }];
            });
            return Object.fromEntries(summaries);
        },
        { streamNames, frameCount },
    );
}
