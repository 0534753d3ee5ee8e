import AppText from '../../../components/AppText';
import TileSections from '../../../components/tile/TileSections';
import useTile from '../../../hooks/useTile';
import { getWeatherLayout } from '../utils/weatherLayout';
import { formatUpdateTime } from '../utils/weatherText';
import CurrentWeather, { ROW_MIN_WIDTH } from './CurrentWeather';
import DayColumns from './DayColumns';
import DayRows from './DayRows';
import HourlyChart from './HourlyChart';
import WeatherDetails from './WeatherDetails';

const PROVIDER_NAME = 'MET Norway';

/** The contents of a weather tile: the sections that getWeatherLayout selects for its size. */
export default function WeatherOverview({ outlook, unit, title, isOutdated }) {
    const { contentWidth, contentHeight } = useTile();
    const frames = getWeatherLayout(contentWidth, contentHeight);
    const updateText = formatUpdateTime(outlook);
    const isWide = frames.current.width >= ROW_MIN_WIDTH;
    const isUpdateInCaption = isWide ? !frames.footer && (isOutdated || !title) : isOutdated;
    const narrowFooterText = isUpdateInCaption ? PROVIDER_NAME : updateText;

    const renderers = {
        current: (size) => (
            <CurrentWeather
                outlook={outlook}
                unit={unit}
                caption={isUpdateInCaption ? updateText : title}
                isCaptionRequired={isUpdateInCaption}
                {...size}
            />
        ),
        details: (size) => <WeatherDetails outlook={outlook} width={size.width} />,
        hours: (size) => <HourlyChart hours={outlook.upcomingHours} unit={unit} maxHoursPerColumn={2} {...size} />,
        dayColumns: (size) => <DayColumns days={outlook.days} unit={unit} {...size} />,
        dayRows: (size) => <DayRows days={outlook.days} unit={unit} {...size} />,
        footer: () => (
            <AppText size={11} isSecondary numberOfLines={1}>
                {isWide ? `${updateText} · ${PROVIDER_NAME}` : narrowFooterText}
            </AppText>
        ),
    };

    return <TileSections frames={frames} renderers={renderers} />;
}
