import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { endDrag, handleLongPress } from './dragStore';

const LONG_PRESS_DURATION_MS = 500;

/**
 * Makes the pan `gesture` drive a drag. On the UI thread it writes the finger's viewport position to the shared value
 * `motion.pointer`. It calls `onDragStart(touch)` and, at the end, endDrag.
 */
export function trackDrag(gesture, { pointer, scrollY, viewportTop }, onDragStart) {
    const recordPointer = ({ absoluteX, absoluteY }) => {
        'worklet';
        pointer.set({ x: absoluteX, y: absoluteY - viewportTop });
    };

    return gesture
        .maxPointers(1)
        .onBegin(recordPointer)
        .onStart(() => {
            'worklet';
            scheduleOnRN(onDragStart, { ...pointer.get(), scrollY: scrollY.get() });
        })
        .onUpdate(recordPointer)
        .onEnd((_, isCompleted) => {
            'worklet';
            scheduleOnRN(endDrag, { ...pointer.get(), scrollY: scrollY.get() }, isCompleted);
        });
}

/** Returns the one gesture of the whole grid that enters Edit mode and goes on to drag the pressed tile. */
export function createLongPressGesture(geometry, motion) {
    const pan = Gesture.Pan().activateAfterLongPress(LONG_PRESS_DURATION_MS);
    return trackDrag(pan, motion, (touch) => handleLongPress(geometry, touch));
}
