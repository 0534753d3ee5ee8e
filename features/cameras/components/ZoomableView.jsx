import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getText } from '../../../utils/i18n';
import { panPicture, UNZOOMED, zoomPicture } from '../utils/zoom';

const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch, pan and double tap for a picture of `aspectRatio` that its children fit inside the view. */
export default function ZoomableView({ label, aspectRatio, children }) {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const view = { ...size, aspectRatio };
    const transform = useSharedValue(UNZOOMED);

    const toggleZoom = (point) => {
        'worklet';
        const isZoomed = transform.get().scale > 1;
        transform.set(withTiming(isZoomed ? UNZOOMED : zoomPicture(UNZOOMED, DOUBLE_TAP_ZOOM, point, view)));
    };

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const current = transform.get();
        transform.set(zoomPicture(current, current.scale * scaleChange, { x: focalX, y: focalY }, view));
    });
    const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
        'worklet';
        transform.set(panPicture(transform.get(), { x: changeX, y: changeY }, view));
    });
    const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(24).onEnd(toggleZoom);

    const animatedStyle = useAnimatedStyle(() => {
        const { scale, x, y } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View
                accessible
                role="img"
                aria-label={label}
                accessibilityActions={[{ name: 'zoom', label: getText('camera.zoom') }]}
                onAccessibilityAction={() => toggleZoom({ x: size.width / 2, y: size.height / 2 })}
                onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
                style={styles.view}
            >
                <Animated.View testID="zoomed-picture" style={[styles.content, animatedStyle]}>
                    {children}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1, overflow: 'hidden' },
    content: { flex: 1 },
});
