import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import MediaBadge from './MediaBadge';
import SnapshotAgeBadge from './SnapshotAgeBadge';

/** Says how current the picture is. Only a picture that is moving reads "Live". */
export default function FeedBadge({ feed, size }) {
    const theme = useTheme();
    switch (feed.status) {
        case 'live':
            return <MediaBadge dotColor={theme.tones.red} text={getText('camera.live')} size={size} />;
        case 'snapshot':
            return <SnapshotAgeBadge snapshotTime={feed.snapshotTime} size={size} />;
        case 'connecting':
        case 'stalled':
        case 'paused':
            return <MediaBadge text={getText(`camera.${feed.status}`)} size={size} />;
        default:
            return null;
    }
}
