import { StyleSheet, View } from 'react-native';

import TileFrame from '../../../components/tile/TileFrame';
import TileMessage from '../../../components/tile/TileMessage';
import useIsTileVisible from '../../../hooks/useIsTileVisible';
import useTile from '../../../hooks/useTile';
import { getText } from '../../../utils/i18n';
import { useIsRecording } from '../../timelapse/timelapseStore';
import useCameraFeed from '../hooks/useCameraFeed';
import useCameraSource from '../hooks/useCameraSource';
import useIsLayerShown from '../hooks/useIsLayerShown';
import { useLiveCamerasStore } from '../liveCamerasStore';
import { showCamera } from '../navigation';
import { describeFeedProblem } from '../utils/feedProblems';
import { choosePictureFit } from '../utils/pictureFit';
import CameraPicture from './CameraPicture';
import FeedBadge from './FeedBadge';
import MediaBadge from './MediaBadge';

export default function CameraTile({ tile }) {
    const { width, height, scale } = useTile();
    const isVisible = useIsTileVisible();
    const id = tile.config.cameraId ?? tile.accessoryIds[0];
    const source = useCameraSource(id);
    const isShown = useIsLayerShown('sheet') && isVisible;
    const shownDemand = useLiveCamerasStore((state) => (state.isLive ? 'play' : 'snapshot'));
    const feed = useCameraFeed(source, { demand: isShown ? shownDemand : 'idle' });
    const isRecording = useIsRecording(id);
    const problem = describeFeedProblem(feed);
    const title = tile.title || source.name;
    const frameProps = { title, snapshots: source.snapshots, onPress: () => showCamera(id) };
    const contentFit = choosePictureFit(feed.pictureSize, { width, height });
    const badgeSize = Math.round(11 * Math.sqrt(Math.max(1, scale)));

    if (problem) {
        return (
            <TileFrame {...frameProps} stateText={problem.title}>
                <TileMessage icon={problem.icon} title={title} message={problem.title} isError />
            </TileFrame>
        );
    }
    return (
        <TileFrame
            {...frameProps}
            stateText={getText(`camera.${feed.status}`)}
            isPadded={false}
            underlay={<CameraPicture source={source} feed={feed} contentFit={contentFit} />}
        >
            <View style={[styles.badges, { padding: badgeSize * 0.8 }]}>
                <View style={styles.row}>
                    <FeedBadge feed={feed} size={badgeSize} />
                    {isRecording && <MediaBadge icon="timelapse" text={getText('timelapse.title')} size={badgeSize} />}
                </View>
                <MediaBadge text={title} icon={tile.icon || null} dotColor={tile.colour} size={badgeSize + 1} />
            </View>
        </TileFrame>
    );
}

const styles = StyleSheet.create({
    badges: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between' },
    row: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: 4 },
});
