import TileFrame from '../../../components/tile/TileFrame';
import TileMessage from '../../../components/tile/TileMessage';
import { getText } from '../../../utils/i18n';
import useDefaultTitle from '../hooks/useDefaultTitle';

export default function ErrorTile({ tile, onRetry }) {
    const defaultTitle = useDefaultTitle(tile);
    const title = tile.title || defaultTitle;
    const message = getText('dashboard.tileError');

    return (
        <TileFrame title={title} stateText={message} onPress={onRetry}>
            <TileMessage
                icon="alert-circle-outline"
                title={title}
                message={message}
                actionLabel={getText('common.retry')}
                isError
            />
        </TileFrame>
    );
}
