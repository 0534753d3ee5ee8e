import { formatPrecipitation, formatWindSpeed } from '../../../features/weather/utils/weatherText';
import { setRegion } from '../../../utils/format';
import { formatDegrees } from '../../../utils/temperature';

test.each([
    ['en-US', '0.1 in', '22 mph'],
    ['en-GB', '2.5 mm', '22 mph'],
    ['de-DE', '2,5 mm', '36 km/h'],
])('units and numbers follow the region %s', (languageTag, precipitation, windSpeed) => {
    setRegion({ languageTag });
    expect([formatPrecipitation(2.54), formatWindSpeed(10)]).toEqual([precipitation, windSpeed]);
});

test.each([
    [-0.4, 'C', '0°'],
    [-12.6, 'C', '-13°'],
    [20, 'F', '68°'],
])('formats %d °C in %s as %s', (celsius, unit, expected) => {
    expect(formatDegrees(celsius, unit)).toBe(expected);
});
