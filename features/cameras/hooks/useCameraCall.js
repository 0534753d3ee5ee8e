import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../../constants/time';

import { useServices } from '../../../services/ServicesContext';
import { holdPanelAwake, startIdleTimer } from '../../../stores/displayStore';
import { subscribeToBackground } from '../../../utils/appState';
import { combineStopFunctions } from '../../../utils/combineStopFunctions';
import useCameraFeed from './useCameraFeed';

/** A conversation needs no touch, but a microphone that was left open must still close. */
export const TALKING_TIMEOUT_MS = 5 * MINUTE_MS;

/** Keeps the panel awake, and calls `onAbandoned` on the timeout or on leaving the app. Returns a stop function. */
function watchConversation(onAbandoned) {
    return combineStopFunctions([
        subscribeToBackground(onAbandoned),
        startIdleTimer(TALKING_TIMEOUT_MS, onAbandoned),
        holdPanelAwake(),
    ]);
}

/** Plays `source` with sound while `isShown`, and holds the state of the mute and talk buttons. */
export default function useCameraCall(source, isShown) {
    const { home } = useServices();
    const [audioMode, setAudioMode] = useState('listen');
    const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
    const isSilentDevice = source.device?.hasMicrophone === false && audioMode === 'listen';
    const feed = useCameraFeed(source, {
        demand: isShown ? 'play' : 'idle',
        audioMode: isShown && !isSilentDevice ? audioMode : 'muted',
    });
    const isTalking = audioMode === 'talk';

    // The microphone never reopens by itself after the picture was hidden or lost.
    if (isTalking && (!isShown || feed.status !== 'live')) {
        setAudioMode('listen');
    }

    useEffect(() => {
        if (isTalking) {
            return watchConversation(() => setAudioMode('listen'));
        }
    }, [isTalking]);

    async function startTalking() {
        const isGranted = await home.requestMicrophoneAccess();
        setIsMicrophoneDenied(!isGranted);
        if (isGranted) {
            setAudioMode('talk');
        }
    }

    return {
        feed,
        isMuted: audioMode === 'muted',
        isTalking,
        isMicrophoneDenied,
        hasSound: source.camera ? (feed.audioCodec ?? source.camera.audio) !== 'none' : source.device?.hasMicrophone,
        canTalk: source.device?.hasSpeaker === true,
        toggleMute: () => setAudioMode(audioMode === 'muted' ? 'listen' : 'muted'),
        toggleTalk: () => (isTalking ? setAudioMode('listen') : startTalking()),
    };
}
