import { StyleSheet, View } from 'react-native';

import { pressPin } from '../pressPin';
import { getMarkerSize, getPinCenters } from '../utils/planGeometry';
import PinButton, { getTargetStyle } from './PinButton';
import PinFailure from './PinFailure';
import PlanImage from './PlanImage';

/** A floor plan at `size` whose pins control their devices. */
export default function LivePlan({ floorPlan, size }) {
    const { pins } = floorPlan;
    const centers = getPinCenters(pins, size);
    const markerSize = getMarkerSize(centers, size);

    return (
        <View style={styles.plan}>
            <PlanImage floorPlan={floorPlan} size={size} />
            {pins.map((pin, index) => (
                <PinButton
                    key={index}
                    accessoryId={pin.accessoryId}
                    centers={centers}
                    index={index}
                    markerSize={markerSize}
                    style={getTargetStyle(centers[index])}
                    onPress={(pressedIndex) => pressPin(pins[pressedIndex])}
                />
            ))}
            <PinFailure pins={pins} />
        </View>
    );
}

const styles = StyleSheet.create({
    plan: { pointerEvents: 'box-none' },
});
