import TileFrame from '../../../components/tile/TileFrame';
import TileMessage from '../../../components/tile/TileMessage';
import useTileTitle from '../../../hooks/useTileTitle';
import { getText } from '../../../utils/i18n';

export default function ErrorTile({ tile, onRetry }) {
    const title = useTileTitle(tile);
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
