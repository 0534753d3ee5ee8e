import CanvasVideoView from './CanvasVideoView';
import { createAudioPlayerClass } from './createAudioPlayerClass';
import { createSocketClasses } from './createSocketClasses';
import { createVideoDecoderClass } from './createVideoDecoderClass';

/** The browser's replacement for the Swift half of modules/network-camera. */
export function createNetworkCameraStandIn({ query, files }) {
    const state = {
        isLocalNetworkDenied: query.get('localNetwork') === 'denied',
        openSockets: new Set(),
        openDecoders: new Set(),
        openAudioPlayers: new Set(),
        decodedFrameCount: 0,
        displayedFrameCount: 0,
        playedAudioFrameCount: 0,
    };

    const closeSockets = () => state.openSockets.forEach((socket) => socket.close());

    function setLocalNetworkDenied(isDenied) {
        state.isLocalNetworkDenied = isDenied;
        if (isDenied) {
            closeSockets();
        }
    }

    return {
        ...createSocketClasses(state),
        VideoDecoder: createVideoDecoderClass(state, files),
        VideoView: CanvasVideoView,
        AudioPlayer: createAudioPlayerClass(state),
        async encodeVideo(options) {
            const { encodeMp4 } = await import('./encodeMp4');
            await encodeMp4(options, files);
        },
        listSubnets: () => [],
        checkLocalNetworkAccess: async () => (state.isLocalNetworkDenied ? 'denied' : 'granted'),
        controls: {
            getOpenSocketCount: () => state.openSockets.size,
            getOpenDecoderCount: () => state.openDecoders.size,
            getOpenAudioPlayerCount: () => state.openAudioPlayers.size,
            getDecodedFrameCount: () => state.decodedFrameCount,
            getDisplayedFrameCount: () => state.displayedFrameCount,
            getPlayedAudioFrameCount: () => state.playedAudioFrameCount,
            setLocalNetworkDenied,
            closeSockets,
        },
        debugActions: [
            { label: 'Drop camera connections', run: closeSockets },
            { label: 'Deny local network', run: () => setLocalNetworkDenied(true) },
            { label: 'Allow local network', run: () => setLocalNetworkDenied(false) },
        ],
    };
}
