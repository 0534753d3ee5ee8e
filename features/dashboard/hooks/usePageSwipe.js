import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { showPage } from '../../../stores/pageStore';

const ACTIVATION_DISTANCE = 14;
const OVERSCROLL_FACTOR = 0.3;
const FLING_PROJECTION_SECONDS = 0.2;
const PAGE_CHANGE_FRACTION = 0.2;
const SNAP_ANIMATION = { duration: 300, easing: Easing.out(Easing.cubic) };

/** Returns the gesture that changes page, and the canvas's horizontal `scrollOffset` as a shared value. */
export default function usePageSwipe({ pageIndex, pageCount, pageWidth, gestureRef }) {
    const pageOffset = pageIndex * pageWidth;
    const scrollOffset = useSharedValue(pageOffset);
    const startOffset = useSharedValue(0);

    useEffect(() => {
        scrollOffset.set(withTiming(pageOffset, SNAP_ANIMATION));
    }, [pageOffset, scrollOffset]);

    const swipeGesture = Gesture.Pan()
        .withRef(gestureRef)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
            'worklet';
            startOffset.set(scrollOffset.get());
        })
        .onUpdate(({ translationX }) => {
            'worklet';
            const offset = startOffset.get() - translationX;
            const boundedOffset = clamp(offset, 0, (pageCount - 1) * pageWidth);
            scrollOffset.set(boundedOffset + (offset - boundedOffset) * OVERSCROLL_FACTOR);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            'worklet';
            const distance = translationX + velocityX * FLING_PROJECTION_SECONDS;
            const step = isCompleted && Math.abs(distance) > pageWidth * PAGE_CHANGE_FRACTION ? Math.sign(distance) : 0;
            const nextIndex = clamp(pageIndex - step, 0, pageCount - 1);
            scrollOffset.set(withTiming(nextIndex * pageWidth, SNAP_ANIMATION));
            scheduleOnRN(showPage, nextIndex);
        });

    return { swipeGesture, scrollOffset };
}
