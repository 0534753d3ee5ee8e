import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import { getText } from '../../../utils/i18n';
import { getEventColors } from '../utils/calendarColors';
import { formatEventSpan, getEventTitle } from '../utils/calendarText';

export default function EventRow({ event, day, isNext, colors }) {
    const eventColors = getEventColors(colors, { isNext, isPast: day.isPast });
    const time = formatEventSpan(event, day);

    return (
        <View accessible style={[styles.row, { backgroundColor: eventColors.background }]}>
            <AppText variant="heading" color={eventColors.title} numberOfLines={4}>
                {getEventTitle(event)}
            </AppText>
            <AppText variant="label" color={eventColors.detail} numberOfLines={3}>
                {[isNext ? getText('calendar.nextAt', { time }) : time, event.location].filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 16, paddingVertical: 11, borderRadius: CONTROL_RADIUS, gap: 2 },
});
