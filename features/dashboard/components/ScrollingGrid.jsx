import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import TileLayer from './TileLayer';

export default function ScrollingGrid({ geometry }) {
    const { pages, viewport, rowPitch } = geometry;
    const [scrollRow, setScrollRow] = useState(0);
    const isInRange = (top, bottom, margin) =>
        bottom > scrollRow * rowPitch - margin && top < (scrollRow + 1) * rowPitch + viewport.height + margin;

    return (
        <ScrollView
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => setScrollRow(Math.floor(nativeEvent.contentOffset.y / rowPitch))}
        >
            <View style={{ height: pages.at(-1).bottom }}>
                <TileLayer
                    geometry={geometry}
                    isPageMounted={(index) => isInRange(pages[index].top, pages[index].bottom, viewport.height)}
                    isOnScreen={({ top, height }) => isInRange(top, top + height, 0)}
                />
            </View>
        </ScrollView>
    );
}
