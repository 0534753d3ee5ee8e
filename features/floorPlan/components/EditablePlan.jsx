import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import usePressLocation from '../hooks/usePressLocation';
import { convertToPosition, getMarkerSize, getPinCenters } from '../utils/planGeometry';
import DraggablePin from './DraggablePin';
import PlanImage from './PlanImage';

/** A pin moves by a drag, or by a tap on the image while it is selected. Both call `onMove(index, position)`. */
export default function EditablePlan({ floorPlan, size, selectedIndex, onSelect, onMove }) {
    const { pins } = floorPlan;
    const drag = useSharedValue(null);
    const centers = getPinCenters(pins, size);
    const markerSize = getMarkerSize(centers, size);
    const dropPin = ({ index, ...point }) => onMove(index, convertToPosition(point, size));
    const pressProps = usePressLocation((location) => {
        if (location && selectedIndex !== null) {
            dropPin({ index: selectedIndex, ...location });
        }
    });

    // A dropped pin stays under the finger until its new position has rendered.
    useEffect(() => {
        drag.set(null);
    }, [drag, pins]);

    return (
        <View role="radiogroup" aria-label={floorPlan.name}>
            <PlanImage floorPlan={floorPlan} size={size} />
            <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} {...pressProps} />
            {pins.map((pin, index) => (
                <DraggablePin
                    key={index}
                    accessoryId={pin.accessoryId}
                    drag={drag}
                    centers={centers}
                    index={index}
                    markerSize={markerSize}
                    isSelected={index === selectedIndex}
                    onPress={onSelect}
                    onDrop={dropPin}
                />
            ))}
        </View>
    );
}
