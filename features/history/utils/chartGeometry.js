import { INTERVAL_MS } from './series';

const AXIS_MULTIPLIERS = [1, 1.2, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10];

/** Returns the lowest round number that is at least `value`. */
export function getAxisMax(value) {
    if (value <= 0) {
        return 1;
    }
    const magnitude = 10 ** Math.floor(Math.log10(value));
    return (AXIS_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= value) ?? 10) * magnitude;
}

function splitAtGaps(points) {
    const segments = [[]];
    for (const point of points) {
        if (point) {
            segments.at(-1).push(point);
        } else {
            segments.push([]);
        }
    }
    return segments.filter((segment) => segment.length > 0);
}

/**
 * Returns the SVG paths that plot `values` from 0 to `max` in the box `{left, right, top, bottom}`, and the point of
 * the last value. A null value breaks both paths. A lone value is a line of no length, which a round cap makes a dot.
 */
export function plotValues(values, max, { left, right, top, bottom }) {
    const points = values.map((value, index) =>
        value === null
            ? null
            : {
                  x: (left + (index / (values.length - 1)) * (right - left)).toFixed(1),
                  y: (bottom - (Math.max(0, value) / max) * (bottom - top)).toFixed(1),
              },
    );
    const segments = splitAtGaps(points);
    const traceSegment = (segment) => segment.map(({ x, y }) => `L${x} ${y}`).join('');
    return {
        linePath: segments.map((segment) => `M${segment[0].x} ${segment[0].y}${traceSegment(segment)}`).join(''),
        areaPath: segments.map((segment) => `M${segment[0].x} ${bottom}${traceSegment(segment)}V${bottom}Z`).join(''),
        lastPoint: points.at(-1),
    };
}

/** Returns `{timeMs, fraction}` for each local time in `series` whose hour is a multiple of `hourStep`. */
export function listTimeTicks({ lastIndex, values }, hourStep) {
    return values
        .map((_, offset) => ({
            timeMs: (lastIndex - values.length + 1 + offset) * INTERVAL_MS,
            fraction: offset / (values.length - 1),
        }))
        .filter(({ timeMs }) => {
            const date = new Date(timeMs);
            return date.getMinutes() === 0 && date.getHours() % hourStep === 0;
        });
}
