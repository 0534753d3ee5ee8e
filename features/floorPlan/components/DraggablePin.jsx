import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findTouchedPinIndex } from '../utils/planGeometry';
import PinButton, { getTargetStyle } from './PinButton';

const ACTIVATION_DISTANCE = 5;

/**
 * A PinButton that can be dragged. All pins share `drag`, a shared value of `{index, x, y}` or null, because a drag
 * that starts on this pin's target moves a neighbour when that is nearer to the finger.
 */
export default function DraggablePin({ drag, centers, index, onDrop, ...buttonProps }) {
    const dragOrigin = useSharedValue(null);
    const center = centers[index];

    const pan = Gesture.Pan()
        .minDistance(ACTIVATION_DISTANCE)
        .maxPointers(1)
        .onBegin((event) => {
            'worklet';
            const touchedIndex = findTouchedPinIndex(centers, index, event);
            const { x, y } = centers[touchedIndex];
            dragOrigin.set({ index: touchedIndex, offsetX: x - event.absoluteX, offsetY: y - event.absoluteY });
        })
        .onUpdate((event) => {
            'worklet';
            const { index: draggedIndex, offsetX, offsetY } = dragOrigin.get();
            drag.set({ index: draggedIndex, x: event.absoluteX + offsetX, y: event.absoluteY + offsetY });
        })
        .onEnd((_, isCompleted) => {
            'worklet';
            if (isCompleted && drag.get()) {
                scheduleOnRN(onDrop, drag.get());
            } else {
                drag.set(null);
            }
        });

    const dragStyle = useAnimatedStyle(() => {
        const isDragged = drag.get()?.index === index;
        const { x, y } = isDragged ? drag.get() : center;
        return {
            zIndex: isDragged ? 1 : 0,
            transform: [{ translateX: x - center.x }, { translateY: y - center.y }, { scale: isDragged ? 1.25 : 1 }],
        };
    });

    return (
        <GestureDetector gesture={pan}>
            <Animated.View style={[getTargetStyle(center), dragStyle]}>
                <PinButton centers={centers} index={index} {...buttonProps} />
            </Animated.View>
        </GestureDetector>
    );
}
