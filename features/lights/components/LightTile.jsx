import clamp from 'lodash/clamp';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import useSliderGesture from '../../../hooks/useSliderGesture';
import useTile from '../../../hooks/useTile';
import { listRespondingLights, setBrightness } from '../lightActions';
import { getLightLevel, summarizeLights } from '../utils/lightState';
import LightCard from './LightCard';

function createDragHandlers(id) {
    let startLevel = null;
    return {
        onChange(offset) {
            const currentLevel = getLightLevel(summarizeLights(listRespondingLights(id)));
            startLevel ??= currentLevel;
            const level = clamp(startLevel + offset, 0, 100);
            if (level !== currentLevel) {
                setBrightness(id, level);
            }
        },
        onChangeEnd() {
            startLevel = null;
        },
    };
}

/** The gesture reports an offset and holds no live value, so a change of brightness renders only LightCard. */
export default function LightTile({ tile }) {
    const { width, height, sliderAxis } = useTile();
    const [id] = tile.accessoryIds;
    const isVertical = sliderAxis === 'vertical';
    const dragHandlers = useMemo(() => createDragHandlers(id), [id]);
    const gesture = useSliderGesture({
        axis: sliderAxis,
        length: 2 * (isVertical ? height : width),
        value: 0,
        min: -100,
        max: 100,
        ...dragHandlers,
    });

    return (
        <GestureDetector gesture={gesture} touchAction={isVertical ? 'pan-x' : 'pan-y'}>
            <View collapsable={false} style={styles.surface}>
                <LightCard tile={tile} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    surface: { flex: 1 },
});
