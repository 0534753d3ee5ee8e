import fc from 'fast-check';

import { panPicture, UNZOOMED, zoomPicture } from '../../../features/cameras/utils/zoom';

const VIEW = { width: 1000, height: 800, aspectRatio: 2 };
const CENTER = { x: 500, y: 400 };

test.each([
    [0.2, 1],
    [9, 4],
])('a requested scale of %d is limited to %d', (requestedScale, expectedScale) => {
    expect(zoomPicture(UNZOOMED, requestedScale, CENTER, VIEW).scale).toBe(expectedScale);
});

test('zooming keeps the point under the fingers in place', () => {
    expect(zoomPicture(UNZOOMED, 2, { x: 750, y: 400 }, VIEW).x).toBe(-250);
});

test('a picture that is shorter than the view cannot be panned vertically', () => {
    expect(panPicture({ scale: 1.5, x: 0, y: 0 }, { x: 0, y: 300 }, VIEW).y).toBe(0);
});

test('no series of gestures moves a side of the picture into the view', () => {
    const coordinateArbitrary = fc.integer({ min: -2000, max: 2000 });
    const gestureArbitrary = fc.record({
        x: coordinateArbitrary,
        y: coordinateArbitrary,
        scale: fc.integer({ min: 0, max: 8 }),
    });
    const applyGesture = (transform, gesture) =>
        panPicture(zoomPicture(transform, gesture.scale, gesture, VIEW), gesture, VIEW);
    fc.assert(
        fc.property(fc.array(gestureArbitrary), (gestures) => {
            const { scale, x } = gestures.reduce(applyGesture, UNZOOMED);
            expect((VIEW.width * scale) / 2 - Math.abs(x)).toBeGreaterThanOrEqual(VIEW.width / 2);
        }),
    );
});
