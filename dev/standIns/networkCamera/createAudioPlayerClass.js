import { buildLowComplexityConfig } from '../../../services/rtsp/codecs/aacFormat';
import { assertBytes } from './nativeErrors';

const CODEC_STRINGS = { pcmu: 'ulaw', pcma: 'alaw', aac: 'mp4a.40.2' };
// The same limits as the Swift player.
const MIN_SAMPLE_RATE = 7350;
const MAX_SAMPLE_RATE = 96_000;
const JITTER_BUFFER_SECONDS = 0.08;
const MAX_QUEUED_SECONDS = 0.5;

function createAudioBuffer(audioData) {
    const { numberOfChannels, numberOfFrames, sampleRate } = audioData;
    const buffer = new AudioBuffer({ numberOfChannels, length: numberOfFrames, sampleRate });
    for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex += 1) {
        audioData.copyTo(buffer.getChannelData(planeIndex), { planeIndex, format: 'f32-planar' });
    }
    return buffer;
}

/** AudioPlayer on WebCodecs and Web Audio. `state` holds the set `openAudioPlayers` and `playedAudioFrameCount`. */
export function createAudioPlayerClass(state) {
    return class WebCodecsAudioPlayer {
        context = new AudioContext();
        config = null;
        webDecoder = null;
        nextStartTime = 0;

        constructor() {
            state.openAudioPlayers.add(this);
        }

        configure({ codec, sampleRate, channelCount }) {
            this.assertNotReleased();
            if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE || ![1, 2].includes(channelCount)) {
                throw new Error(`Unsupported audio format: ${codec}, ${sampleRate} Hz, ${channelCount} channels`);
            }
            this.config = { codec: CODEC_STRINGS[codec], sampleRate, numberOfChannels: channelCount };
            if (codec === 'aac') {
                this.config.description = buildLowComplexityConfig(sampleRate, channelCount);
            }
            this.closeWebDecoder();
        }

        play(frame) {
            this.assertNotReleased();
            assertBytes(frame, 'frame');
            if (this.webDecoder?.state !== 'configured') {
                this.openWebDecoder();
            }
            this.webDecoder.decode(new EncodedAudioChunk({ type: 'key', timestamp: 0, data: frame }));
        }

        release() {
            if (!state.openAudioPlayers.delete(this)) {
                return;
            }
            this.closeWebDecoder();
            this.context.close();
        }

        assertNotReleased() {
            if (!state.openAudioPlayers.has(this)) {
                throw new Error('The AudioPlayer was used after release()');
            }
        }

        openWebDecoder() {
            this.webDecoder = new AudioDecoder({
                output: (audioData) => {
                    this.scheduleBuffer(createAudioBuffer(audioData));
                    audioData.close();
                },
                error: (error) => console.warn(`WebCodecs stopped decoding audio: ${error.message}`),
            });
            this.webDecoder.configure(this.config);
        }

        closeWebDecoder() {
            if (this.webDecoder?.state === 'configured') {
                this.webDecoder.close();
            }
        }

        scheduleBuffer(buffer) {
            const { currentTime } = this.context;
            if (this.nextStartTime - currentTime > MAX_QUEUED_SECONDS) {
                return;
            }
            if (this.nextStartTime <= currentTime) {
                this.nextStartTime = currentTime + JITTER_BUFFER_SECONDS;
            }
            const source = new AudioBufferSourceNode(this.context, { buffer });
            source.connect(this.context.destination);
            source.start(this.nextStartTime);
            this.nextStartTime += buffer.duration;
            state.playedAudioFrameCount += 1;
        }
    };
}
