import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatNumber } from '../../../utils/format';

export default function DayNumber({ day, isFilled, colors, diameter }) {
    const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };

    return (
        <View style={[styles.circle, shape, isFilled && { backgroundColor: colors.solid }]}>
            <AppText
                size={Math.round(diameter * 0.54)}
                weight="bold"
                isNumeric
                isSecondary={day.isPast}
                color={isFilled ? colors.onSolid : undefined}
                allowFontScaling={false}
            >
                {formatNumber(new Date(day.startTime).getDate())}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
});
