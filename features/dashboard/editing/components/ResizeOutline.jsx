import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CARD_RADIUS, MIN_TARGET_SIZE } from '../../../../constants/metrics';
import useTheme from '../../../../hooks/useTheme';
import { useDragStore } from '../dragStore';

/** The outline whose corner follows the finger, while the tile itself snaps from size to size. */
export default function ResizeOutline({ drag: { frame, startTouch }, motion: { pointer, scrollY } }) {
    const theme = useTheme();
    const isBlocked = useDragStore((state) => state.isBlocked);
    const border = {
        borderColor: isBlocked ? theme.tones.red : theme.accentText,
        borderStyle: isBlocked ? 'dashed' : 'solid',
    };
    const sizeStyle = useAnimatedStyle(() => {
        const scrollDistance = scrollY.get() - startTouch.scrollY;
        return {
            top: frame.top - scrollDistance,
            width: Math.max(MIN_TARGET_SIZE, frame.width + pointer.get().x - startTouch.x),
            height: Math.max(MIN_TARGET_SIZE, frame.height + pointer.get().y - startTouch.y + scrollDistance),
        };
    });

    return <Animated.View style={[styles.outline, { left: frame.left }, border, sizeStyle]} />;
}

const styles = StyleSheet.create({
    outline: { position: 'absolute', borderRadius: CARD_RADIUS, borderWidth: 2, pointerEvents: 'none' },
});
