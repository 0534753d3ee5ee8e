import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import useIsTileEditing from './useIsTileEditing';

const ACTIVATION_DISTANCE = 8;

/**
 * Returns a pan gesture that changes `value` by the distance dragged along `axis` ('horizontal' or 'vertical', where
 * up increases). A drag of `length` points covers `min` to `max`. The gesture fails when the finger moves along the
 * other axis first, so a page swipe or a scroll never changes the value. It is off in a tile in Edit mode.
 */
export default function useSliderGesture({
    axis,
    length,
    value,
    min = 0,
    max = 100,
    step = 1,
    isDisabled = false,
    onChange,
    onChangeEnd,
}) {
    const isTileEditing = useIsTileEditing();
    const startValue = useSharedValue(0);
    const latestValue = useSharedValue(0);
    const isHorizontal = axis === 'horizontal';
    const offsetRange = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE];
    const pan = isHorizontal
        ? Gesture.Pan().activeOffsetX(offsetRange).failOffsetY(offsetRange)
        : Gesture.Pan().activeOffsetY(offsetRange).failOffsetX(offsetRange);

    return pan
        .enabled(!isDisabled && !isTileEditing && length > 0)
        .onStart(() => {
            'worklet';
            startValue.set(value ?? min);
            latestValue.set(value ?? min);
        })
        .onUpdate((event) => {
            'worklet';
            const distance = isHorizontal ? event.translationX : -event.translationY;
            const offset = startValue.get() - min + (distance / length) * (max - min);
            const nextValue = Math.min(max, Math.max(min, min + Math.round(offset / step) * step));
            if (nextValue !== latestValue.get()) {
                latestValue.set(nextValue);
                scheduleOnRN(onChange, nextValue);
            }
        })
        .onEnd(() => {
            'worklet';
            if (onChangeEnd) {
                scheduleOnRN(onChangeEnd, latestValue.get());
            }
        });
}
