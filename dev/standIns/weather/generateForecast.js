import range from 'lodash/range';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { HOUR_MS } from '../../../constants/time';

const HOURLY_ENTRY_COUNT = 55;
const FORECAST_HOUR_COUNT = 9 * 24;
/** A week of weather that repeats, with one symbol for each six hours. */
const SYMBOL_CYCLE = [
    ['clearsky', 'clearsky', 'fair', 'fair'],
    ['fair', 'fair', 'partlycloudy', 'lightrainshowers'],
    ['cloudy', 'rain', 'heavyrain', 'lightrain'],
    ['fog', 'cloudy', 'cloudy', 'partlycloudy'],
    ['partlycloudy', 'partlycloudy', 'partlycloudy', 'fair'],
    ['clearsky', 'clearsky', 'clearsky', 'clearsky'],
    ['fair', 'partlycloudy', 'rainshowersandthunder', 'cloudy'],
].flat();
const PEAK_PRECIPITATION_MM = {
    lightrainshowers: 0.9,
    lightrain: 0.4,
    rain: 1.2,
    heavyrain: 3,
    rainshowersandthunder: 2,
};

function createClimate({ latitude, longitude }) {
    const getSolarHour = (epochHour) => (epochHour + longitude / 15) % 24;
    const getSymbol = (epochHour) => SYMBOL_CYCLE[Math.floor(epochHour / 6) % SYMBOL_CYCLE.length];
    return {
        getTemperature(epochHour) {
            const dailyChange = 4.5 * Math.cos(((getSolarHour(epochHour) - 15) / 24) * 2 * Math.PI);
            const weeklyChange = 3.5 * Math.cos((epochHour / (7 * 24)) * 2 * Math.PI);
            return round(28 - Math.abs(latitude) * 0.28 + dailyChange + weeklyChange, 1);
        },
        getPrecipitation(epochHour) {
            const peak = PEAK_PRECIPITATION_MM[getSymbol(epochHour)] ?? 0;
            return round(peak * Math.sin((((epochHour % 6) + 0.5) / 6) * Math.PI), 1);
        },
        getSymbolCode(epochHour) {
            const symbol = getSymbol(epochHour);
            const variant = Math.abs(getSolarHour(epochHour) - 12.5) < 6.5 ? 'day' : 'night';
            return /clearsky|fair|partlycloudy|showers/.test(symbol) ? `${symbol}_${variant}` : symbol;
        },
    };
}

function createEntry(climate, epochHour, isHourly) {
    const periodHours = range(epochHour, epochHour + 6);
    const temperatures = periodHours.map(climate.getTemperature);
    const precipitation = climate.getPrecipitation(epochHour);
    const nextHour = {
        summary: { symbol_code: climate.getSymbolCode(epochHour) },
        details: { precipitation_amount: precipitation },
    };
    return {
        time: new Date(epochHour * HOUR_MS).toISOString().replace('.000', ''),
        data: {
            instant: {
                details: {
                    air_temperature: temperatures[0],
                    relative_humidity: round(precipitation > 0 ? 88 : 60 + 12 * Math.sin(epochHour / 5), 1),
                    wind_speed: round(3.5 + 2 * Math.sin(epochHour / 9), 1),
                },
            },
            ...(isHourly && { next_1_hours: nextHour }),
            next_6_hours: {
                summary: { symbol_code: climate.getSymbolCode(epochHour + 3) },
                details: {
                    air_temperature_max: Math.max(...temperatures),
                    air_temperature_min: Math.min(...temperatures),
                    precipitation_amount: round(sumBy(periodHours, climate.getPrecipitation), 1),
                },
            },
        },
    };
}

/** Returns a Locationforecast 2.0 body that starts in the hour of `time`. An hour's values never change. */
export function generateForecast(coordinates, time) {
    const climate = createClimate(coordinates);
    const firstHour = Math.floor(time / HOUR_MS);
    const firstSixHourlyHour = Math.ceil((firstHour + HOURLY_ENTRY_COUNT) / 6) * 6;
    const timeseries = [
        ...range(firstHour, firstSixHourlyHour).map((hour) => createEntry(climate, hour, true)),
        ...range(firstSixHourlyHour, firstHour + FORECAST_HOUR_COUNT, 6).map((hour) =>
            createEntry(climate, hour, false),
        ),
    ];
    return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [coordinates.longitude, coordinates.latitude, 0] },
        properties: { meta: { updated_at: timeseries[0].time }, timeseries },
    };
}
