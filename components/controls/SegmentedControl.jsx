import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from './Touchable';

/** Chooses one of `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({ label, options, value, onChange, isDisabled, style }) {
    const theme = useTheme();

    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: theme.fill }, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        isDisabled={isDisabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && { backgroundColor: theme.accent }]}
                    >
                        <AppText
                            variant="label"
                            weight="bold"
                            color={isSelected ? theme.onAccent : theme.text}
                            style={styles.label}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', padding: 3, borderRadius: CONTROL_RADIUS + 3 },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: MIN_TARGET_SIZE,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: 8,
        borderRadius: CONTROL_RADIUS,
        justifyContent: 'center',
    },
    label: { textAlign: 'center' },
});
