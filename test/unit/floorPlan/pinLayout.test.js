import fc from 'fast-check';
import times from 'lodash/times';

import {
    addPin,
    findFreePosition,
    MAX_PIN_COUNT,
    MIN_PIN_DISTANCE,
    movePin,
    nudgePin,
    relinkPin,
    removePin,
} from '../../../features/floorPlan/utils/pinLayout';

const RIGHT = { x: 1, y: 0 };
const createPin = (xPct, yPct) => ({ accessoryId: `${xPct},${yPct}`, xPct, yPct });
const getDistance = (a, b) => Math.hypot(a.xPct - b.xPct, a.yPct - b.yPct);

const coordinateArbitrary = fc
    .oneof(fc.integer({ min: -3000, max: 13_000 }), fc.integer({ min: 4500, max: 5500 }))
    .map((value) => value / 100);
const editsArbitrary = fc.array(
    fc.record({
        type: fc.constantFrom('add', 'add', 'move', 'move', 'nudge', 'relink', 'remove'),
        selector: fc.nat(),
        accessoryId: fc.uuid(),
        position: fc.record({ xPct: coordinateArbitrary, yPct: coordinateArbitrary }),
        direction: fc.constantFrom(RIGHT, { x: -1, y: 0 }, { x: 0, y: 1 }, { x: 0, y: -1 }),
    }),
    { maxLength: 30, size: 'max' },
);

/** Applies random edits to an empty plan, and calls `checkStep({type, index, before, after})` after each. */
function assertAfterEachEdit(checkStep) {
    fc.assert(
        fc.property(editsArbitrary, (edits) => {
            edits.reduce((before, { selector, accessoryId, position, direction, ...edit }) => {
                const type = before.length === 0 ? 'add' : edit.type;
                const index = type === 'add' ? before.length : selector % before.length;
                const after = {
                    add: () => addPin(before, accessoryId),
                    move: () => movePin(before, index, position),
                    nudge: () => nudgePin(before, index, direction),
                    relink: () => relinkPin(before, index, accessoryId),
                    remove: () => removePin(before, index),
                }[type]();
                checkStep({ type, index, before, after });
                return after;
            }, []);
        }),
        { numRuns: 40 },
    );
}

function listOverlappingPins(pins) {
    return pins.filter((pin, index) =>
        pins.slice(0, index).some((other) => getDistance(pin, other) < MIN_PIN_DISTANCE - 1e-9),
    );
}

test('no sequence of edits makes pins overlap', () => {
    assertAfterEachEdit(({ after }) => expect(listOverlappingPins(after)).toEqual([]));
});

test('no sequence of edits moves a pin off the image', () => {
    assertAfterEachEdit(({ after }) => {
        expect(after.flatMap(({ xPct, yPct }) => [xPct, yPct]).every((value) => value >= 0 && value <= 100)).toBe(true);
    });
});

test('no edit moves or loses a pin other than its own', () => {
    assertAfterEachEdit(({ type, index, before, after }) => {
        const otherPins = before.filter((_, pinIndex) => pinIndex !== index);
        expect(after).toEqual(expect.arrayContaining(otherPins));
        expect(after).toHaveLength(otherPins.length + (type === 'remove' ? 0 : 1));
    });
});

test.each([
    ['on a free position stays there', [55, 50], [55, 50]],
    ['beside another moves to the nearest free position', [50, 52], [50, 55]],
    ['off the image moves to its edge', [130, -8], [100, 0]],
])('a pin dropped %s', (_, [xPct, yPct], expected) => {
    expect(Object.values(findFreePosition({ xPct, yPct }, [createPin(50, 50)]))).toEqual(expected);
});

test('a pin does not collide with its own previous position', () => {
    expect(movePin([createPin(50, 50)], 0, { xPct: 51, yPct: 50 })[0].xPct).toBe(51);
});

test('a nudge passes a pin that is in the way', () => {
    expect(nudgePin([createPin(45, 50), createPin(50, 50)], 0, RIGHT)[0]).toMatchObject({ xPct: 55, yPct: 50 });
});

test('a plan takes MAX_PIN_COUNT pins without overlap, and no more', () => {
    const pins = times(MAX_PIN_COUNT + 1, String).reduce(addPin, []);
    expect([pins.length, listOverlappingPins(pins)]).toEqual([MAX_PIN_COUNT, []]);
});
