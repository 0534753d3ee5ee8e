import { LinearGradient } from 'expo-linear-gradient';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import useSliderGesture from '../../hooks/useSliderGesture';
import useTheme from '../../hooks/useTheme';
import { getSliderAccessibilityProps } from '../../utils/sliderAccessibility';
import AppText from '../AppText';

const TRACK_HEIGHT = 52;
const KNOB_INSET = 7;

/**
 * A horizontal slider for a sheet, below its `label` and `valueText`. It is dragged, or tapped at a position.
 * The track fills with `color`, or shows the colours of `gradient`. `onChangeEnd` receives the final value.
 */
export default function Slider({
    label,
    value,
    valueText,
    min = 0,
    max = 100,
    step = 1,
    color,
    gradient,
    isDisabled = false,
    onChange,
    onChangeEnd,
}) {
    const theme = useTheme();
    const [trackWidth, setTrackWidth] = useState(0);
    const length = Math.max(0, trackWidth - TRACK_HEIGHT);
    const range = { value, min, max, step, isDisabled };
    const fraction = clamp(((value ?? min) - min) / (max - min), 0, 1);

    function commitValue(nextValue) {
        onChange(nextValue);
        onChangeEnd?.(nextValue);
    }

    const pan = useSliderGesture({ ...range, axis: 'horizontal', length, onChange, onChangeEnd });
    const tap = Gesture.Tap()
        .enabled(!isDisabled)
        .maxDistance(8)
        .runOnJS(true)
        .onEnd(({ x }) => {
            const offset = ((x - TRACK_HEIGHT / 2) / length) * (max - min);
            commitValue(clamp(min + Math.round(offset / step) * step, min, max));
        });

    return (
        <View style={styles.slider}>
            <View aria-hidden style={styles.labels}>
                <AppText variant="label" weight="bold" isSecondary style={styles.label}>
                    {label}
                </AppText>
                <AppText variant="heading" isNumeric>
                    {valueText}
                </AppText>
            </View>
            <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
                <View
                    {...getSliderAccessibilityProps({ ...range, label, valueText, onChange: commitValue })}
                    onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
                    style={[styles.track, { backgroundColor: theme.fill }, isDisabled && styles.disabled]}
                >
                    {gradient && (
                        <LinearGradient colors={gradient} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
                    )}
                    <View
                        style={[
                            styles.fill,
                            { width: TRACK_HEIGHT + fraction * length },
                            !gradient && { backgroundColor: color ?? theme.accent },
                        ]}
                    >
                        <View
                            style={[
                                styles.knob,
                                { backgroundColor: theme.knob, boxShadow: `0 1px 3px ${theme.backdrop}` },
                            ]}
                        />
                    </View>
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { gap: 8 },
    labels: { flexDirection: 'row', alignItems: 'baseline', gap: 12, paddingHorizontal: 16 },
    label: { flex: 1 },
    track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
    disabled: { opacity: 0.4 },
    fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, padding: KNOB_INSET, alignItems: 'flex-end' },
    knob: { flex: 1, width: TRACK_HEIGHT - 2 * KNOB_INSET, borderRadius: TRACK_HEIGHT / 2 },
});
