import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePageStore } from '../../../stores/pageStore';
import { createLongPressGesture } from '../editing/dragGesture';
import useEdgePaging from '../editing/hooks/useEdgePaging';
import usePageSwipe from '../hooks/usePageSwipe';
import useSettledValue from '../hooks/useSettledValue';
import PageDots from './PageDots';
import TileLayer from './TileLayer';

/** The tablet's swipeable pages. The neighbours of the current page mount once it has come to rest. */
export default function PagedGrid({ geometry, motion }) {
    const { pages, viewport } = geometry;
    const pageCount = pages.length;
    const pageIndex = usePageStore((state) => Math.min(state.pageIndex, pageCount - 1));
    // The tiles follow at low priority, so that rendering them blocks neither the slide nor the next touch.
    const shownIndex = useDeferredValue(pageIndex);
    const settledIndex = useSettledValue(pageIndex);
    const { swipeGesture, scrollOffset } = usePageSwipe({
        pageIndex,
        pageCount,
        pageWidth: viewport.width,
        gestureRef: motion.swipeGestureRef,
    });
    const canvasStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));
    useEdgePaging(motion, viewport.width);

    return (
        <>
            <GestureDetector gesture={Gesture.Race(createLongPressGesture(geometry, motion), swipeGesture)}>
                <View style={[styles.viewport, { height: viewport.height }]}>
                    <Animated.View style={[styles.canvas, { width: pageCount * viewport.width }, canvasStyle]}>
                        <TileLayer
                            geometry={geometry}
                            motion={motion}
                            isPageMounted={({ index }) =>
                                index === shownIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1)
                            }
                            isOnScreen={(placement) => placement.pageIndex === shownIndex}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
            {pageCount > 1 && <PageDots pageIndex={pageIndex} pageCount={pageCount} />}
        </>
    );
}

const styles = StyleSheet.create({
    viewport: { overflow: 'hidden' },
    canvas: { flex: 1 },
});
