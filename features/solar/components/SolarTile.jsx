import TileFrame from '../../../components/tile/TileFrame';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import ChartTileContent from '../../history/components/ChartTileContent';
import { openHistoryPanel } from '../../history/openHistoryPanel';
import { describeSolar, getSolarAppearance, getSolarQuantity } from '../utils/solarValue';

export default function SolarTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const title = useTileTitle(tile);
    const { icon, color, isActive } = getSolarAppearance(snapshot.values, tile.config, useTheme());
    const valueText = describeSolar(snapshot.values, tile.config);
    const quantity = getSolarQuantity(tile.config);

    return (
        <TileFrame
            title={title}
            stateText={valueText}
            snapshots={[snapshot]}
            onPress={() => openHistoryPanel({ id: snapshot.id, title, quantities: [quantity] })}
        >
            <ChartTileContent
                snapshot={snapshot}
                quantity={{ ...quantity, label: undefined }}
                icon={tile.icon || icon}
                color={tile.colour ?? color}
                isActive={isActive}
                value={valueText}
                title={title}
            />
        </TileFrame>
    );
}
