import { StyleSheet, View } from 'react-native';

import DayBadge from './DayBadge';

export default function DayStrip({ days, colors, width, height }) {
    return (
        <View style={styles.strip}>
            {days.map((day) => (
                <DayBadge
                    key={day.startTime}
                    day={day}
                    isFilled={day.isToday}
                    colors={colors}
                    width={width / days.length}
                    height={height}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row' },
});
