import clamp from 'lodash/clamp';

import { MIN_TARGET_SIZE } from '../../../constants/metrics';

// In this module, `size` is the `{width, height}` in points at which the image is drawn.
const MIN_MARKER_SIZE = 22;
const MIN_INTERACTIVE_SIDE = 230;
const MARKER_SCALE = 0.075;

/** Returns the side of a square with the area of the image, which suits wide and tall images alike. */
export const getMeanSide = ({ width, height }) => Math.sqrt(width * height);

/** Returns the largest size of `aspectRatio` that fits `box` with `margin` on every side. */
export function fitImage(aspectRatio, box, margin) {
    const width = Math.max(1, Math.min(box.width - 2 * margin, (box.height - 2 * margin) * aspectRatio));
    return { width, height: width / aspectRatio };
}

export function canFitPins(size) {
    return getMeanSide(size) >= MIN_INTERACTIVE_SIDE;
}

export function getPinCenters(pins, size) {
    return pins.map(({ xPct, yPct }) => ({ x: (xPct / 100) * size.width, y: (yPct / 100) * size.height }));
}

export function convertToPosition({ x, y }, size) {
    return { xPct: (x / size.width) * 100, yPct: (y / size.height) * 100 };
}

/** Returns the diameter at which pins are drawn. It grows with the image and shrinks to keep the closest pair apart. */
export function getMarkerSize(centers, size) {
    const distances = centers.flatMap((center, index) =>
        centers.slice(index + 1).map((other) => Math.hypot(center.x - other.x, center.y - other.y)),
    );
    const markerSize = distances.reduce((a, b) => Math.min(a, b), getMeanSide(size) * MARKER_SCALE);
    return Math.floor(clamp(markerSize, MIN_MARKER_SIZE, MIN_TARGET_SIZE));
}

/**
 * The targets of close pins overlap. Returns the index of the pin nearest to a touch that the pin `targetIndex`
 * received, at `location` from the top left corner of its target.
 */
export function findTouchedPinIndex(centers, targetIndex, location) {
    'worklet';
    const x = centers[targetIndex].x + location.x - MIN_TARGET_SIZE / 2;
    const y = centers[targetIndex].y + location.y - MIN_TARGET_SIZE / 2;
    const distances = centers.map((center) => Math.hypot(center.x - x, center.y - y));
    return distances.indexOf(Math.min(...distances));
}
