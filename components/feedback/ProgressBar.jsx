import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import useTheme from '../../hooks/useTheme';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction }) {
    const theme = useTheme();
    const percent = Math.round(clamp(fraction, 0, 1) * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, { backgroundColor: theme.fill }]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
