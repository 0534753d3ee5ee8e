import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { formatPercent } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { formatPrecipitation, formatWindSpeed } from '../utils/weatherText';

const ICONS_MIN_WIDTH = 420;

/** The current wind and humidity, and today's precipitation. An unknown value is left out. */
export default function WeatherDetails({ outlook: { current, days }, width }) {
    const theme = useTheme();
    const details = [
        { name: 'wind', icon: 'weather-windy', value: current.windSpeed, formatValue: formatWindSpeed },
        { name: 'humidity', icon: 'water-percent', value: current.humidity, formatValue: formatPercent },
        {
            name: 'precipitation',
            icon: 'umbrella-outline',
            value: days[0].precipitation,
            formatValue: formatPrecipitation,
        },
    ].filter(({ value }) => value !== null);

    return (
        <View style={styles.details}>
            {details.map(({ name, icon, value, formatValue }) => (
                <View key={name} accessible style={[styles.detail, { backgroundColor: theme.fill }]}>
                    {width >= ICONS_MIN_WIDTH && <Icon name={icon} color={theme.textSecondary} />}
                    <View style={styles.texts}>
                        <AppText variant="heading" isNumeric numberOfLines={1}>
                            {formatValue(value)}
                        </AppText>
                        <AppText size={12} isSecondary numberOfLines={1}>
                            {getText(`weather.details.${name}`)}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    details: { flexDirection: 'row', gap: 8 },
    detail: {
        flex: 1,
        paddingHorizontal: 10,
        paddingVertical: 7,
        borderRadius: CONTROL_RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    texts: { flex: 1 },
});
