import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePageStore } from '../../../stores/pageStore';
import usePageSwipe from '../hooks/usePageSwipe';
import useSettledValue from '../hooks/useSettledValue';
import PageDots from './PageDots';
import TileLayer from './TileLayer';

/** The tablet's swipeable pages. The neighbours of the current page mount once it has come to rest. */
export default function PagedGrid({ geometry }) {
    const { pages, viewport } = geometry;
    const pageIndex = usePageStore((state) => Math.min(state.pageIndex, pages.length - 1));
    const settledIndex = useSettledValue(pageIndex);
    const { swipeGesture, scrollOffset } = usePageSwipe({
        pageIndex,
        pageCount: pages.length,
        pageWidth: viewport.width,
    });
    const canvasStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));
    const isPageMounted = (index) =>
        index === pageIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1);

    return (
        <>
            <GestureDetector gesture={swipeGesture}>
                <View style={[styles.viewport, viewport]}>
                    <Animated.View style={[styles.canvas, { width: pages.length * viewport.width }, canvasStyle]}>
                        <TileLayer
                            geometry={geometry}
                            isPageMounted={isPageMounted}
                            isOnScreen={(placement) => placement.pageIndex === pageIndex}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
            {pages.length > 1 && <PageDots pageIndex={pageIndex} pageCount={pages.length} />}
        </>
    );
}

const styles = StyleSheet.create({
    viewport: { overflow: 'hidden' },
    canvas: { flex: 1 },
});
