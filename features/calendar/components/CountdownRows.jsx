import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { COUNTDOWN_ROW_HEIGHT } from '../utils/calendarLayout';
import { formatDayCount } from '../utils/calendarText';

/** The nearest countdowns, as many as fit `height`. */
export default function CountdownRows({ countdowns, width, height }) {
    const fontSize = Math.floor(clamp(width / 12, 11, 15));

    return (
        <View style={[styles.rows, { height }]}>
            {countdowns.slice(0, Math.floor(height / COUNTDOWN_ROW_HEIGHT)).map(({ id, title, dayCount }) => (
                <View key={id} style={styles.row}>
                    <AppText size={fontSize} isSecondary numberOfLines={1} style={styles.title}>
                        {title}
                    </AppText>
                    <AppText size={fontSize} weight="bold">
                        {formatDayCount(dayCount)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { justifyContent: 'space-around' },
    row: { flexDirection: 'row', paddingHorizontal: 2, gap: 6 },
    title: { flex: 1 },
});
