import fc from 'fast-check';

import { MAX_TILE_HEIGHT, MAX_TILE_WIDTH } from '../../constants/grid';
import { getTileMetrics } from '../../utils/tileMetrics';

const GRID_GAP = 12;
const TOLERANCE = 0.01;

/** The content box of a tile of any size, with cells from those of an iPad mini to those of a large iPhone. */
export const contentBoxArbitrary = fc
    .record({
        columnCount: fc.integer({ min: 1, max: MAX_TILE_WIDTH }),
        rowCount: fc.integer({ min: 1, max: MAX_TILE_HEIGHT }),
        cellWidth: fc.integer({ min: 112, max: 200 }),
        cellHeight: fc.integer({ min: 94, max: 148 }),
    })
    .map(({ columnCount, rowCount, cellWidth, cellHeight }) => {
        const metrics = getTileMetrics(
            columnCount * (cellWidth + GRID_GAP) - GRID_GAP,
            rowCount * (cellHeight + GRID_GAP) - GRID_GAP,
        );
        return { width: metrics.contentWidth, height: metrics.contentHeight };
    });

const isBefore = (first, second) =>
    first.left + first.width <= second.left + TOLERANCE || first.top + first.height <= second.top + TOLERANCE;

/** Returns the names of the `frames` that are empty, reach outside `box` or overlap another frame. */
export function listMisplacedFrames(frames, box) {
    return Object.keys(frames).filter((name) => {
        const frame = frames[name];
        const isInside =
            Math.min(frame.left, frame.top) >= 0 &&
            Math.min(frame.width, frame.height) > 0 &&
            frame.left + frame.width <= box.width + TOLERANCE &&
            frame.top + frame.height <= box.height + TOLERANCE;
        const isClear = Object.values(frames).every(
            (other) => other === frame || isBefore(frame, other) || isBefore(other, frame),
        );
        return !isInside || !isClear;
    });
}
