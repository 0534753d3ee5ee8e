import { CODEC_NAMES } from './codecNames';

/**
 * Plays audio frames. The native player exists only while the sound is on.
 * @param {object} native
 * @param {(codecName: string) => void} onUnsupported The player failed; it is tried again when the sound is next turned on.
 */
export function createAudioPlayback(native, onUnsupported) {
    let player = null;
    let isAudible = false;
    let hasFailed = false;

    function reset() {
        player?.release();
        player = null;
        hasFailed = false;
    }

    function pushFrame(frame, { codec, sampleRate, channelCount }) {
        if (!isAudible || hasFailed) {
            return;
        }
        try {
            if (!player) {
                player = new native.AudioPlayer();
                player.configure({ codec, sampleRate, channelCount });
            }
            player.play(frame);
        } catch {
            hasFailed = true;
            onUnsupported(codec === 'aac' ? CODEC_NAMES.aac : CODEC_NAMES.g711);
        }
    }

    function setAudible(shouldPlay) {
        isAudible = shouldPlay;
        if (!isAudible) {
            reset();
        }
    }

    return { pushFrame, setAudible, reset };
}
