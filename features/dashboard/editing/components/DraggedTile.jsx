import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CARD_RADIUS } from '../../../../constants/metrics';
import useTheme from '../../../../hooks/useTheme';
import { canAddTile } from '../../../premium/utils/gate';
import TileContent from '../../components/TileContent';
import useUsage from '../../hooks/useUsage';
import { findPlacement } from '../../layout/geometry';
import { clearDrag, useDragStore } from '../dragStore';

const LIFT_SCALE = 0.04;
const DROP_ANIMATION = { duration: 220, easing: Easing.out(Easing.back(1.1)) };

const finishDrop = (isFinished) => {
    'worklet';
    if (isFinished) {
        scheduleOnRN(clearDrag);
    }
};

/** A copy of the dragged tile that follows the finger and, once released, travels to the tile's cell. */
export default function DraggedTile({ drag: { tile, frame, startTouch }, geometry, motion: { pointer, scrollY } }) {
    const theme = useTheme();
    const isBlocked = useDragStore((state) => state.isBlocked);
    const isReleased = useDragStore((state) => state.isReleased);
    const isLocked = !canAddTile(useUsage(geometry.layout), tile);
    const dropProgress = useSharedValue(0);
    const cellFrame = findPlacement(geometry, tile.id) ?? frame;
    const cellX = isReleased ? (cellFrame.left % geometry.viewport.width) - frame.left : 0;
    const cellY = isReleased ? cellFrame.top - frame.top : 0;

    useEffect(() => {
        dropProgress.set(isReleased ? withTiming(1, DROP_ANIMATION, finishDrop) : 0);
    }, [isReleased, dropProgress]);

    const motionStyle = useAnimatedStyle(() => {
        const progress = dropProgress.get();
        const { x, y } = pointer.get();
        return {
            transform: [
                { translateX: (x - startTouch.x) * (1 - progress) + cellX * progress },
                { translateY: (y - startTouch.y) * (1 - progress) + (cellY - scrollY.get()) * progress },
                { scale: 1 + LIFT_SCALE * (1 - progress) },
            ],
        };
    });
    const colors = { backgroundColor: theme.sheet, boxShadow: `0 12px 32px ${theme.backdrop}` };

    return (
        <Animated.View aria-hidden style={[styles.tile, frame, colors, motionStyle]}>
            <TileContent
                tile={tile}
                width={frame.width}
                height={frame.height}
                formFactor={geometry.formFactor}
                isVisible
                isEditing
                isLocked={isLocked}
            />
            {isBlocked && <View style={[styles.blockedOutline, { borderColor: theme.tones.red }]} />}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    tile: { position: 'absolute', borderRadius: CARD_RADIUS, pointerEvents: 'none' },
    blockedOutline: {
        position: 'absolute',
        inset: 0,
        borderRadius: CARD_RADIUS,
        borderWidth: 3,
        borderStyle: 'dashed',
    },
});
