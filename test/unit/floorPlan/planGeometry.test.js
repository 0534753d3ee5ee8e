import fc from 'fast-check';

import {
    convertToPosition,
    findTouchedPinIndex,
    fitImage,
    getMarkerSize,
    getPinCenters,
} from '../../../features/floorPlan/utils/planGeometry';

const sideArbitrary = fc.integer({ min: 80, max: 1400 });
const boxArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });

test('an image of any shape fits its box and touches the margin on one axis', () => {
    fc.assert(
        fc.property(boxArbitrary, boxArbitrary, (image, box) => {
            const { width, height } = fitImage(image.width / image.height, box, 10);
            expect(Math.min(box.width - width, box.height - height)).toBeCloseTo(20);
        }),
    );
});

test('a pin keeps its position at any size', () => {
    fc.assert(
        fc.property(boxArbitrary, fc.nat(100), fc.nat(100), (size, xPct, yPct) => {
            const [center] = getPinCenters([{ xPct, yPct }], size);
            expect(convertToPosition(center, size)).toEqual({ xPct: expect.closeTo(xPct), yPct: expect.closeTo(yPct) });
        }),
    );
});

test.each([
    [4, 0],
    [14, 1],
])('a touch %d points into a target that overlaps its neighbour goes to pin %d', (x, expected) => {
    const centers = [
        { x: 100, y: 100 },
        { x: 120, y: 100 },
    ];
    expect(findTouchedPinIndex(centers, 1, { x, y: 22 })).toBe(expected);
});

test('markers shrink to keep the closest pair apart', () => {
    expect(
        getMarkerSize(
            [
                { x: 0, y: 0 },
                { x: 0, y: 30 },
            ],
            { width: 900, height: 600 },
        ),
    ).toBe(30);
});
