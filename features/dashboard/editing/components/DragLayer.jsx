import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { updateDrag } from '../dragStore';
import DraggedTile from './DraggedTile';
import ResizeOutline from './ResizeOutline';

const SAMPLE_DISTANCE = 8;

/** Draws what follows the finger during `drag`, and updates the preview each SAMPLE_DISTANCE points. */
export default function DragLayer({ drag, geometry, motion }) {
    const { pointer, scrollY } = motion;

    useAnimatedReaction(
        () => {
            const { x, y } = pointer.get();
            return `${Math.round(x / SAMPLE_DISTANCE)},${Math.round((y + scrollY.get()) / SAMPLE_DISTANCE)}`;
        },
        (sample, previousSample) => {
            if (sample !== previousSample) {
                scheduleOnRN(updateDrag, { ...pointer.get(), scrollY: scrollY.get() });
            }
        },
    );

    return (
        <View style={[styles.layer, { top: motion.viewportTop }]}>
            {drag.mode === 'move' ? (
                <DraggedTile key={drag.tile.id} drag={drag} geometry={geometry} motion={motion} />
            ) : (
                <ResizeOutline drag={drag} motion={motion} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
