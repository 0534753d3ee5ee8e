import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import Button from '../../../components/controls/Button';
import { setPageIndex } from '../../../stores/pageStore';
import { getText } from '../../../utils/i18n';
import AutoScroller from '../editing/components/AutoScroller';
import PageBar from '../editing/components/PageBar';
import { createLongPressGesture } from '../editing/dragGesture';
import { useDragStore } from '../editing/dragStore';
import { addPage } from '../editing/editActions';
import usePhoneScrolling from '../hooks/usePhoneScrolling';
import useSettledValue from '../hooks/useSettledValue';
import { findPageAt } from '../layout/geometry';
import TileLayer from './TileLayer';

const ADD_PAGE_ROW_HEIGHT = 76;

/** The phone's one scrolling screen. Pages mount when they come within a screen's height of the viewport. */
export default function ScrollingGrid({ geometry, motion }) {
    const { pages, viewport, rowPitch, isEditing } = geometry;
    const { scrollY } = motion;
    const insets = useSafeAreaInsets();
    const scrollRef = useAnimatedRef();
    const [scrollRow, setScrollRow] = useState(0);
    const mountMargin = useSettledValue(viewport.height) ?? 0;
    const drag = useDragStore((state) => (state.isReleased ? null : state.drag));
    const gridHeight = pages.at(-1).bottom;
    const contentHeight = Math.max(viewport.height, gridHeight + (isEditing ? ADD_PAGE_ROW_HEIGHT : 0) + insets.bottom);
    const maxScrollY = contentHeight - viewport.height;
    usePhoneScrolling(scrollRef, geometry, motion);

    function recordScroll(offset) {
        setScrollRow(Math.floor(offset / rowPitch));
        // The sampled point moves down the viewport with the offset, so that short last pages can become current.
        setPageIndex(findPageAt(geometry, (offset / Math.max(1, maxScrollY)) * contentHeight).index);
    }

    const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
        scrollY.set(contentOffset.y);
        scheduleOnRN(recordScroll, contentOffset.y);
    });
    const isNearViewport = (top, bottom, margin) =>
        bottom > scrollRow * rowPitch - margin && top < (scrollRow + 1) * rowPitch + viewport.height + margin;
    const isPageMounted = ({ top, bottom }) => isNearViewport(top, bottom, mountMargin);

    return (
        <Animated.ScrollView ref={scrollRef} scrollEnabled={!drag} scrollEventThrottle={16} onScroll={handleScroll}>
            <GestureDetector gesture={createLongPressGesture(geometry, motion)} touchAction="pan-y">
                <View collapsable={false} style={{ height: contentHeight }}>
                    {isEditing &&
                        pages
                            .filter(isPageMounted)
                            .map((page) => <PageBar key={page.id} page={page} canDelete={pages.length > 1} />)}
                    <TileLayer
                        geometry={geometry}
                        motion={motion}
                        isPageMounted={isPageMounted}
                        isOnScreen={({ top, height }) => isNearViewport(top, top + height, 0)}
                    />
                    {isEditing && (
                        <Button
                            icon="card-plus-outline"
                            label={getText('editMode.addPage')}
                            onPress={() => addPage(pages.length)}
                            style={[styles.addPageButton, { top: gridHeight + 8 }]}
                        />
                    )}
                </View>
            </GestureDetector>
            {drag && (
                <AutoScroller
                    scrollRef={scrollRef}
                    motion={motion}
                    startY={drag.startTouch.y}
                    viewportHeight={viewport.height}
                    maxScrollY={maxScrollY}
                />
            )}
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    addPageButton: { position: 'absolute', alignSelf: 'center' },
});
