import TileFrame from '../../../components/tile/TileFrame';
import TileStatus from '../../../components/tile/TileStatus';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import useTileTitle from '../../../hooks/useTileTitle';
import { openTileSheet } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { createLazyComponent } from '../../../utils/lazyComponent';
import { formatDegrees } from '../../../utils/temperature';
import { openProtectedSheet } from '../../pin/protectedSheets';
import definition from '../definition';
import useForecast, { retryForecast } from '../hooks/useForecast';
import { openPlaceSheet } from '../openPlaceSheet';
import { formatUpdateTime, getConditionText } from '../utils/weatherText';
import WeatherOverview from './WeatherOverview';

const WeatherPanel = createLazyComponent(() => import('./WeatherPanel'));

const choosePlace = () => openProtectedSheet('settings', openPlaceSheet);

function getStatusProps(status) {
    switch (status) {
        case 'noPlace':
            return {
                message: getText('weather.noPlace'),
                actionLabel: getText('weather.setPlace'),
                onPress: choosePlace,
            };
        case 'unavailable':
            return {
                icon: 'cloud-off-outline',
                message: getText('weather.unavailable'),
                actionLabel: getText('common.retry'),
                onPress: retryForecast,
            };
        default:
            return { message: getText('common.loading') };
    }
}

export default function WeatherTile({ tile }) {
    const { status, outlook, isOutdated } = useForecast();
    const unit = useTemperatureUnit();
    const title = useTileTitle(tile);

    if (status !== 'ready') {
        return <TileStatus title={title} icon={tile.icon || definition.icon} {...getStatusProps(status)} />;
    }

    const { temperature, condition } = outlook.current;
    const stateText = [formatDegrees(temperature, unit), getConditionText(condition), formatUpdateTime(outlook)].join(
        ', ',
    );
    return (
        <TileFrame
            title={title}
            stateText={stateText}
            tint={tile.colour}
            onPress={() => openTileSheet(WeatherPanel, { title })}
        >
            <WeatherOverview outlook={outlook} unit={unit} title={tile.title} isOutdated={isOutdated} />
        </TileFrame>
    );
}
