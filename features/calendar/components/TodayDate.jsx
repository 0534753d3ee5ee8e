import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatDate, formatNumber } from '../../../utils/format';

/** The weekday and the day of the month, stacked in a tall box and side by side in a wide one. */
export default function TodayDate({ todayTime, colors, width, height }) {
    const isStacked = width < 1.5 * height;
    const numberSize = Math.floor(isStacked ? Math.min(height * 0.56, width * 0.74) : height * 0.86);

    return (
        <View style={isStacked ? styles.stack : styles.row}>
            <AppText
                size={Math.round(numberSize * (isStacked ? 0.36 : 0.66))}
                weight="bold"
                color={colors.text}
                numberOfLines={1}
            >
                {formatDate(todayTime, { weekday: 'short' })}
            </AppText>
            <AppText size={numberSize} weight="bold" isNumeric>
                {formatNumber(new Date(todayTime).getDate())}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'baseline', paddingLeft: 2, gap: 6 },
});
