import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import { DAY_PERIOD_RATIO } from '../utils/clockLayout';

/** Draws `time`, a result of splitTime. Each line of digits takes up `size` points of height. */
export default function ClockTime({ time, size, isColumn }) {
    // iOS clips glyphs when the line height is below the font's own, so a negative margin removes the leading.
    const lineStyle = { marginVertical: (size - getLineHeight(size)) / 2 };
    const renderDigits = (digits) => (
        <AppText size={size} weight="bold" isNumeric style={lineStyle}>
            {digits}
        </AppText>
    );
    const renderDayPeriod = (dayPeriod) =>
        dayPeriod ? (
            <AppText size={Math.round(size * DAY_PERIOD_RATIO)} weight="bold" isSecondary>
                {dayPeriod}
            </AppText>
        ) : null;

    return (
        <View style={isColumn ? styles.column : [styles.row, { gap: size * 0.06 }]}>
            {renderDayPeriod(time.prefix)}
            {renderDigits(isColumn ? time.hour.padStart(2, '0') : time.digits)}
            {isColumn && renderDigits(time.minute)}
            {renderDayPeriod(time.suffix)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
    column: { alignItems: 'center' },
});
