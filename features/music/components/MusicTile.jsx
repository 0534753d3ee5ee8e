import { StyleSheet } from 'react-native';

import TileFrame from '../../../components/tile/TileFrame';
import TileSections from '../../../components/tile/TileSections';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { openTileSheet } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { createLazyComponent } from '../../../utils/lazyComponent';
import usePlayer from '../hooks/usePlayer';
import { getMusicLayout } from '../utils/musicLayout';
import Artwork from './Artwork';
import MusicStatusTile from './MusicStatusTile';
import PlayerControls from './PlayerControls';
import RecentShelf from './RecentShelf';
import TrackInfo from './TrackInfo';

const MusicPanel = createLazyComponent(() => import('./MusicPanel'));

function getPlaybackText({ track, isPlaying }) {
    if (isPlaying) {
        return getText('music.playing');
    }
    return getText(track ? 'music.paused' : 'music.idle');
}

export default function MusicTile({ tile }) {
    const theme = useTheme();
    const { contentWidth, contentHeight } = useTile();
    const player = usePlayer();
    const { status, track } = player;
    const title = useTileTitle(tile);

    if (status !== 'ready') {
        return <MusicStatusTile title={title} status={status} />;
    }

    const playbackText = getPlaybackText(player);
    const caption = [track && playbackText, tile.title].filter(Boolean).join(' · ');
    const captionColor = theme.getReadableColor(tile.colour ?? theme.accent);
    const renderers = {
        artwork: ({ width, height }) => (
            <Artwork
                artworkId={track?.artworkId}
                icon={tile.icon}
                size={Math.min(width, height)}
                style={styles.artwork}
            />
        ),
        track: (size) => <TrackInfo player={player} caption={caption} captionColor={captionColor} {...size} />,
        controls: (size) => <PlayerControls player={player} color={tile.colour} {...size} />,
        shelf: (size) => <RecentShelf player={player} {...size} />,
    };

    return (
        <TileFrame
            title={title}
            stateText={[playbackText, track?.title, track?.subtitle].filter(Boolean).join(', ')}
            hasControls
            onPress={() => openTileSheet(MusicPanel, { title })}
        >
            <TileSections frames={getMusicLayout(contentWidth, contentHeight)} renderers={renderers} />
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    artwork: { marginVertical: 'auto' },
});
