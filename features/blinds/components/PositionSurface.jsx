import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import useSliderGesture from '../../../hooks/useSliderGesture';

/** Moves the blind of `control` (see useBlind) with a drag along `axis`. A drag of `length` points is its full travel. */
export default function PositionSurface({ control, axis, length, style, children }) {
    const { blind, isUnreachable, previewAxis, moveAxis } = control;
    const axisName = blind.position ? 'position' : 'tilt';
    const gesture = useSliderGesture({
        axis,
        length,
        value: blind[axisName]?.percent,
        isDisabled: !blind[axisName]?.isWritable || isUnreachable,
        onChange: (percent) => previewAxis(axisName, percent),
        onChangeEnd: (percent) => moveAxis(axisName, percent),
    });

    return (
        <GestureDetector gesture={gesture} touchAction={axis === 'vertical' ? 'pan-x' : 'pan-y'}>
            <View collapsable={false} style={style}>
                {children}
            </View>
        </GestureDetector>
    );
}
