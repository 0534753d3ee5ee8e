import { clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';

const EDGE_HEIGHT = 90;
const MAX_POINTS_PER_MS = 0.9;
const MAX_FRAME_DURATION_MS = 50;
const MIN_DRAG_DISTANCE = 12;

/** While mounted, scrolls `scrollRef` on the UI thread when the finger has moved from `startY` towards an edge. */
export default function AutoScroller({ scrollRef, motion: { pointer, scrollY }, startY, viewportHeight, maxScrollY }) {
    useFrameCallback(({ timeSincePreviousFrame }) => {
        const { y } = pointer.get();
        const depth = Math.max(0, y - viewportHeight + EDGE_HEIGHT) - Math.max(0, EDGE_HEIGHT - y);
        if ((y - startY) * Math.sign(depth) > MIN_DRAG_DISTANCE) {
            const speed = clamp(depth / EDGE_HEIGHT, -1, 1) * MAX_POINTS_PER_MS;
            const distance = speed * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
            scrollTo(scrollRef, 0, clamp(scrollY.get() + distance, 0, maxScrollY), false);
        }
    });

    return null;
}
