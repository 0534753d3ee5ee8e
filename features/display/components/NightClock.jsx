import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import useMinuteClock from '../../../hooks/useMinuteClock';
import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { applyAlpha } from '../../../utils/color';
import { formatFullDay, formatTime } from '../../../utils/format';
import { getClockOffset, isNightTime } from '../utils/nightHours';

// Fractions of the window's size.
const TIME_SIZE = 0.13;
const MAX_SHIFT = 0.1;

/** During night hours, a faint clock on black that moves each minute against burn-in. */
export default function NightClock() {
    const theme = useTheme();
    const now = useMinuteClock();
    const { width, height } = useWindowDimensions();
    const nightHours = useConfigStore((config) => config.settings.nightHours);

    if (!isNightTime(nightHours, now)) {
        return null;
    }
    const { x, y } = getClockOffset(now);
    const transform = [{ translateX: x * width * MAX_SHIFT }, { translateY: y * height * MAX_SHIFT }];
    const color = applyAlpha(theme.tones.amber, 0.85);
    const timeSize = Math.round(width * TIME_SIZE);

    return (
        <View style={[styles.background, { backgroundColor: theme.mediaBackground }]}>
            <StatusBar hidden />
            <View style={[styles.clock, { transform }]}>
                <AppText isNumeric allowFontScaling={false} size={timeSize} color={color}>
                    {formatTime(now)}
                </AppText>
                <AppText allowFontScaling={false} size={Math.max(16, timeSize / 5)} color={color}>
                    {formatFullDay(now)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    background: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    clock: { alignItems: 'center' },
});
