import fc from 'fast-check';

import { detectMotion } from '../../../services/platform/frameMotion';

const PIXEL_COUNT = 32 * 24;
const HALLWAY = Uint8Array.from({ length: PIXEL_COUNT }, (_, index) => 70 + (index % 32) * 2);

test('a figure that covers a twentieth of the frame is motion', () => {
    expect(detectMotion(HALLWAY, HALLWAY.slice().fill(30, 0, PIXEL_COUNT / 20))).toBe(true);
});

test('a blinking indicator light is not motion', () => {
    expect(detectMotion(HALLWAY, HALLWAY.slice().fill(255, 0, 4))).toBe(false);
});

test('a change of exposure is not motion', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 190 }), (gainPercent) => {
            const frame = HALLWAY.map((luma) => (luma * gainPercent) / 100);
            expect(detectMotion(HALLWAY, frame)).toBe(false);
        }),
    );
});

test('sensor noise in a dark room is not motion', () => {
    const darkFrame = fc.uint8Array({ max: 12, minLength: PIXEL_COUNT, maxLength: PIXEL_COUNT });
    fc.assert(
        fc.property(darkFrame, darkFrame, (previousFrame, frame) => {
            expect(detectMotion(previousFrame, frame)).toBe(false);
        }),
    );
});
