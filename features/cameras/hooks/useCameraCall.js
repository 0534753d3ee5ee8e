import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { subscribeToBackground } from '../../../utils/appState';
import useCameraFeed from './useCameraFeed';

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
            return subscribeToBackground(() => setAudioMode('listen'));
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
