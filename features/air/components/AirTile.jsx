import TileFrame from '../../../components/tile/TileFrame';
import useDevice from '../../../hooks/useDevice';
import useTheme from '../../../hooks/useTheme';
import useTileTitle from '../../../hooks/useTileTitle';
import { formatNumber } from '../../../utils/format';
import ChartTileContent from '../../history/components/ChartTileContent';
import { openHistoryPanel } from '../../history/openHistoryPanel';
import definition from '../definition';
import { describeAir, getAirHeadline, listAirQuantities, listPollutants } from '../utils/airReadings';

export default function AirTile({ tile }) {
    const theme = useTheme();
    const snapshot = useDevice(tile.accessoryIds[0]);
    const { id, device, values } = snapshot;
    const title = useTileTitle(tile);
    const headline = getAirHeadline(values);
    const quantities = listAirQuantities(device);
    const stats = listPollutants(values)
        .filter(({ name }) => name !== headline.pollutantName)
        .map(({ label, value, unit }) => ({ label, text: formatNumber(value), unit }));

    return (
        <TileFrame
            title={title}
            stateText={describeAir(values)}
            snapshots={[snapshot]}
            onPress={() => openHistoryPanel({ id, title, quantities })}
        >
            <ChartTileContent
                snapshot={snapshot}
                quantity={quantities[0]}
                icon={tile.icon || definition.icon}
                color={tile.colour ?? theme.tones[headline.toneName]}
                isActive={!headline.isUnknown}
                value={headline.text}
                title={title}
                stats={stats}
            />
        </TileFrame>
    );
}
