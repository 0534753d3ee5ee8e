import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import useTheme from '../../hooks/useTheme';
import { playLightHaptic } from '../../utils/haptics';
import ListRow from './ListRow';

const KNOB_TRAVEL = 20;
const KNOB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 140 };

/** A ListRow that is a switch as a whole, so the target is the full row. */
export default function SwitchRow({ isOn, onChange, ...props }) {
    const theme = useTheme();
    const knobStyle = { backgroundColor: theme.knob, transform: [{ translateX: isOn ? KNOB_TRAVEL : 0 }] };

    function toggleValue() {
        playLightHaptic();
        onChange(!isOn);
    }

    return (
        <ListRow
            role="switch"
            isSelected={isOn}
            onPress={toggleValue}
            trailing={
                <View style={[styles.track, { backgroundColor: isOn ? theme.accent : theme.fillStrong }]}>
                    <Animated.View style={[styles.knob, KNOB_TRANSITION, knobStyle]} />
                </View>
            }
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    track: { width: 51, height: 31, borderRadius: 16, padding: 2 },
    knob: { width: 27, height: 27, borderRadius: 14 },
});
