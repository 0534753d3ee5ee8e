import TileFrame from '../../../components/tile/TileFrame';
import TileMessage from '../../../components/tile/TileMessage';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { getText } from '../../../utils/i18n';
import { requirePremiumForKind } from '../../premium/requirePremium';

/** Replaces the view of a tile that the free tier does not cover, so that it subscribes to nothing. */
export default function LockedTile({ tile }) {
    const theme = useTheme();
    const title = useTileTitle(tile);
    const message = getText('status.premiumRequired');

    return (
        <TileFrame
            title={title}
            stateText={message}
            tint={theme.textSecondary}
            onPress={() => requirePremiumForKind(tile.kind)}
        >
            <TileMessage icon="crown-outline" title={title} message={message} />
        </TileFrame>
    );
}
