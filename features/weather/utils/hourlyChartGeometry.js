import chunk from 'lodash/chunk';

import { sumPrecipitation } from './outlook';

/** The curve's height stands for at least this many degrees, so that a steady day looks flat. */
const MIN_TEMPERATURE_SPAN = 4;
const FULL_BAR_PRECIPITATION_MM = 4;

/** Returns an SVG path that rounds the corners of the polyline through `points`. */
function createSmoothPath(points) {
    const segments = points.map((point, index) => {
        const nextPoint = points[index + 1] ?? point;
        return `Q${point.x} ${point.y} ${(point.x + nextPoint.x) / 2} ${(point.y + nextPoint.y) / 2}`;
    });
    return `M${points[0].x} ${points[0].y}${segments.join('')}`;
}

/**
 * Plots `hours` across `width`, with a labelled column every `hoursPerColumn` hours. The curve stays between
 * `curveTop` and `curveBottom`, and precipitation bars stand on `baseline`.
 */
export function getHourlyChartGeometry(hours, { hoursPerColumn, width, curveTop, curveBottom, baseline }) {
    const hourGroups = chunk(hours, hoursPerColumn);
    const hourWidth = width / hourGroups.length / hoursPerColumn;
    const temperatures = hours.map((hour) => hour.temperature);
    const [minimum, maximum] = [Math.min(...temperatures), Math.max(...temperatures)];
    const pointsPerDegree = (curveBottom - curveTop) / Math.max(maximum - minimum, MIN_TEMPERATURE_SPAN);
    const getX = (index) => (index + hoursPerColumn / 2) * hourWidth;
    const getY = (celsius) => (curveTop + curveBottom) / 2 - (celsius - (minimum + maximum) / 2) * pointsPerDegree;

    const hourPoints = hours
        .map((hour, index) => ({ hour, x: getX(index), y: getY(hour.temperature) }))
        .filter((point) => point.x < width);
    const curvePath = createSmoothPath([
        { x: 0, y: hourPoints[0].y },
        ...hourPoints,
        { x: width, y: hourPoints.at(-1).y },
    ]);

    const barWidth = Math.min(hourWidth * 0.66, 16);
    const bars = hourPoints
        .filter(({ hour }) => hour.precipitation > 0)
        .map(({ hour, x }) => {
            const fraction = Math.sqrt(Math.min(hour.precipitation / FULL_BAR_PRECIPITATION_MM, 1));
            const height = Math.max(2, fraction * (baseline - curveBottom));
            return { x: x - barWidth / 2, y: baseline - height, width: barWidth, height };
        });

    return {
        curvePath,
        areaPath: `${curvePath}V${baseline}H0z`,
        bars,
        columns: hourGroups.map((group) => ({
            hour: group[0],
            y: getY(group[0].temperature),
            precipitation: sumPrecipitation(group),
        })),
    };
}
