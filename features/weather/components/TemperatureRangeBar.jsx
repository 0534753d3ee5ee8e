import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import useTheme from '../../../hooks/useTheme';
import { getTemperatureColor } from '../utils/temperatureColor';

const LEFT_EDGE = { x: 0, y: 0.5 };
const RIGHT_EDGE = { x: 1, y: 0.5 };

/** Marks the range of `day` on a track that spans the lowest to the highest temperature of `days`. */
export default function TemperatureRangeBar({ day, days, height }) {
    const theme = useTheme();
    const minimum = Math.min(...days.map(({ low }) => low));
    const span = Math.max(...days.map(({ high }) => high)) - minimum || 1;
    const toPercent = (degrees) => `${(degrees / span) * 100}%`;
    const shape = { height, borderRadius: height / 2 };

    return (
        <View style={[styles.track, shape, { backgroundColor: theme.fill }]}>
            <LinearGradient
                colors={[getTemperatureColor(day.low, theme), getTemperatureColor(day.high, theme)]}
                start={LEFT_EDGE}
                end={RIGHT_EDGE}
                style={[
                    shape,
                    { left: toPercent(day.low - minimum), width: toPercent(day.high - day.low), minWidth: height },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flex: 1 },
});
