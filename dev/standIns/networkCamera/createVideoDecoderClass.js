import mitt from 'mitt';
import { assertBytes } from './nativeErrors';
import { convertToAnnexB, getCodecString } from './videoBitstream';

// The same limits as the Swift decoder. Frames that are not displayed arrive in a burst when a stream resumes.
const MAX_QUEUED_DISPLAYED_FRAMES = 30;
const MAX_QUEUED_FRAMES = 600;
const JPEG_QUALITY = 0.8;

async function encodeJpeg(picture, maxDimension) {
    const scale = Math.min(1, maxDimension / Math.max(picture.displayWidth, picture.displayHeight));
    const [width, height] = [picture.displayWidth, picture.displayHeight].map((length) => Math.round(length * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(picture, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
}

/** VideoDecoder on WebCodecs. `state` holds the set `openDecoders` and the frame counts. */
export function createVideoDecoderClass(state, files) {
    return class WebCodecsVideoDecoder {
        emitter = mitt();
        renderers = new Set();
        webDecoder = null;
        format = null;
        picture = null;
        reportedSize = null;
        nextTimestamp = 0;
        displayedTimestamps = new Set();

        constructor() {
            state.openDecoders.add(this);
        }

        addListener(eventName, listener) {
            this.emitter.on(eventName, listener);
            return { remove: () => this.emitter.off(eventName, listener) };
        }

        configure({ codec, parameterSets }) {
            this.assertOpen();
            parameterSets.forEach((unit, index) => assertBytes(unit, `parameterSets[${index}]`));
            this.format = { codecString: getCodecString(codec, parameterSets), parameterSets };
            this.reportedSize = null;
            this.closeWebDecoder();
        }

        decode(frame, isKeyframe, shouldDisplay) {
            this.assertOpen();
            assertBytes(frame, 'frame');
            if (this.webDecoder?.state !== 'configured') {
                if (!this.format || !isKeyframe) {
                    return false;
                }
                this.openWebDecoder();
            }
            const queuedCount = this.webDecoder.decodeQueueSize;
            const queuedDisplayedCount = Math.min(queuedCount, this.displayedTimestamps.size);
            if (queuedCount >= MAX_QUEUED_FRAMES || queuedDisplayedCount >= MAX_QUEUED_DISPLAYED_FRAMES) {
                return false;
            }

            const timestamp = this.nextTimestamp++;
            if (shouldDisplay) {
                this.displayedTimestamps.add(timestamp);
            }
            const data = convertToAnnexB(frame, isKeyframe ? this.format.parameterSets : []);
            try {
                this.webDecoder.decode(new EncodedVideoChunk({ type: isKeyframe ? 'key' : 'delta', timestamp, data }));
                return true;
            } catch (error) {
                console.warn(`WebCodecs rejected a video frame: ${error.message}`);
                this.closeWebDecoder();
                return false;
            }
        }

        async saveFrame(path, maxDimension) {
            this.assertOpen();
            if (!this.picture) {
                return false;
            }
            await files.writeBytes(path, await encodeJpeg(this.picture, maxDimension));
            return true;
        }

        close() {
            this.closeWebDecoder();
            this.picture?.close();
            this.picture = null;
            state.openDecoders.delete(this);
        }

        /** For the view: calls `render` with the latest VideoFrame, now and for each new one. Returns a detach function. */
        attachRenderer(render) {
            this.renderers.add(render);
            if (this.picture) {
                render(this.picture);
            }
            return () => this.renderers.delete(render);
        }

        assertOpen() {
            if (!state.openDecoders.has(this)) {
                throw new Error('The VideoDecoder was used after close()');
            }
        }

        openWebDecoder() {
            this.displayedTimestamps.clear();
            this.webDecoder = new VideoDecoder({
                output: (picture) => this.handlePicture(picture),
                error: (error) => console.warn(`WebCodecs stopped decoding video: ${error.message}`),
            });
            this.webDecoder.configure({ codec: this.format.codecString, optimizeForLatency: true });
        }

        closeWebDecoder() {
            if (this.webDecoder?.state === 'configured') {
                this.webDecoder.close();
            }
        }

        handlePicture(picture) {
            this.picture?.close();
            this.picture = picture;
            state.decodedFrameCount += 1;
            if (!this.displayedTimestamps.delete(picture.timestamp)) {
                return;
            }

            this.renderers.forEach((render) => render(picture));
            if (this.renderers.size > 0) {
                state.displayedFrameCount += 1;
            }
            const { displayWidth: width, displayHeight: height } = picture;
            if (this.reportedSize?.width === width && this.reportedSize?.height === height) {
                return;
            }
            this.reportedSize = { width, height };
            this.emitter.emit('onPicture', { width, height });
        }
    };
}
