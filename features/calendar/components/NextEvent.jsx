import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatDate } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { fitFontSize } from '../../../utils/textFit';
import { formatEventStart, getEventTitle } from '../utils/calendarText';

/** The headline above the day columns: the next `event`, and the tile's `title` where the owner gave one. */
export default function NextEvent({ event, title, todayTime, colors, width, height }) {
    const headline = event ? getEventTitle(event) : getText('calendar.noUpcoming');
    const caption = event
        ? getText('calendar.nextAt', { time: formatEventStart(event, todayTime) })
        : formatDate(todayTime, { month: 'long', year: 'numeric' });
    const headlineSize = Math.max(fitFontSize(headline, width, height * 0.54), Math.round(height * 0.38));

    return (
        <View style={styles.headline}>
            <AppText size={headlineSize} weight="bold" numberOfLines={1}>
                {headline}
            </AppText>
            <AppText
                size={fitFontSize(caption, width, height * 0.3)}
                weight="bold"
                color={colors.text}
                numberOfLines={1}
            >
                {[caption, title].filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    headline: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
});
