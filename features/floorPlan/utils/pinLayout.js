import clamp from 'lodash/clamp';
import round from 'lodash/round';

// Positions and distances in this module are percentages of the image.
export const MIN_PIN_DISTANCE = 5;
/** This many pins exclude at most 79% of the image, so a free position always exists. */
export const MAX_PIN_COUNT = 100;
const SEARCH_STEP = 0.5;
const NUDGE_STEP = 2;
const CENTER = { xPct: 50, yPct: 50 };

const getSquaredDistance = (a, b) => (a.xPct - b.xPct) ** 2 + (a.yPct - b.yPct) ** 2;
const isFree = (position, pins) => pins.every((pin) => getSquaredDistance(pin, position) >= MIN_PIN_DISTANCE ** 2);

function clampPosition({ xPct, yPct }) {
    return { xPct: round(clamp(xPct, 0, 100), 1), yPct: round(clamp(yPct, 0, 100), 1) };
}

/** Returns the position on the image that is nearest to `position` and at least MIN_PIN_DISTANCE from all `pins`. */
export function findFreePosition(position, pins) {
    const target = clampPosition(position);
    if (isFree(target, pins)) {
        return target;
    }
    let nearest = { position: target, squaredDistance: Infinity };
    for (let xPct = 0; xPct <= 100; xPct += SEARCH_STEP) {
        for (let yPct = 0; yPct <= 100; yPct += SEARCH_STEP) {
            const candidate = { xPct, yPct };
            const squaredDistance = getSquaredDistance(candidate, target);
            if (squaredDistance < nearest.squaredDistance && isFree(candidate, pins)) {
                nearest = { position: candidate, squaredDistance };
            }
        }
    }
    return nearest.position;
}

function updatePin(pins, index, patch) {
    return pins.map((pin, pinIndex) => (pinIndex === index ? { ...pin, ...patch } : pin));
}

export function addPin(pins, accessoryId) {
    return pins.length < MAX_PIN_COUNT ? [...pins, { accessoryId, ...findFreePosition(CENTER, pins) }] : pins;
}

export function removePin(pins, index) {
    return pins.filter((_, pinIndex) => pinIndex !== index);
}

export function relinkPin(pins, index, accessoryId) {
    return updatePin(pins, index, { accessoryId });
}

export function movePin(pins, index, position) {
    return updatePin(pins, index, findFreePosition(position, removePin(pins, index)));
}

/** Moves a pin one step along the unit vector `direction`, or further if it has to pass other pins. */
export function nudgePin(pins, index, direction) {
    const { xPct, yPct } = pins[index];
    const otherPins = removePin(pins, index);
    for (let distance = NUDGE_STEP; distance <= 100; distance += NUDGE_STEP) {
        const position = clampPosition({ xPct: xPct + direction.x * distance, yPct: yPct + direction.y * distance });
        if (isFree(position, otherPins)) {
            return updatePin(pins, index, position);
        }
    }
    return pins;
}
