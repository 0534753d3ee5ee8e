import { StyleSheet } from 'react-native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import AppText from '../AppText';
import RadioGroup from './RadioGroup';

/** A RadioGroup of text segments in one bar. */
export default function SegmentedControl({ style, ...props }) {
    const theme = useTheme();
    const renderOption = ({ label }, isSelected) => (
        <AppText variant="label" weight="bold" color={isSelected ? theme.onAccent : theme.text} style={styles.label}>
            {label}
        </AppText>
    );

    return (
        <RadioGroup
            {...props}
            renderOption={renderOption}
            getOptionStyle={(isSelected) => [styles.segment, isSelected && { backgroundColor: theme.accent }]}
            style={[styles.group, { backgroundColor: theme.fill }, style]}
        />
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
