import dayjs from 'dayjs';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/controls/IconButton';
import Touchable from '../../../components/controls/Touchable';
import ListSection from '../../../components/list/ListSection';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { formatDate, formatNumber, getRegion } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import { formatCountdownDate } from '../utils/calendarText';
import { DATE_FORMAT } from '../utils/countdowns';
import { getWeekStart, WEEK_DAY_COUNT } from '../utils/schedule';

const WEEK_ROW_COUNT = 6;

/** A month grid that chooses a day from `minDate` on. Dates are 'YYYY-MM-DD' strings. */
export default function DatePicker({ date, minDate, onChange }) {
    const theme = useTheme();
    const [month, setMonth] = useState(() => dayjs(date < minDate ? minDate : date).startOf('month'));
    const firstDay = getWeekStart(month, getRegion().firstWeekday);
    const days = times(WEEK_ROW_COUNT * WEEK_DAY_COUNT, (offset) => firstDay.add(offset, 'day'));
    const weeks = chunk(days, WEEK_DAY_COUNT);

    function renderStepButton(name, icon, monthCount) {
        const targetMonth = month.add(monthCount, 'month');
        return (
            <IconButton
                icon={icon}
                label={getText(`calendar.datePicker.${name}`)}
                backgroundColor="transparent"
                color={theme.accentText}
                isDisabled={targetMonth.isBefore(minDate, 'month')}
                onPress={() => setMonth(targetMonth)}
            />
        );
    }

    function renderDay(day) {
        const dayDate = day.format(DATE_FORMAT);
        if (!day.isSame(month, 'month')) {
            return <View key={dayDate} style={styles.cell} />;
        }
        const isSelected = dayDate === date;
        return (
            <Touchable
                key={dayDate}
                role="radio"
                label={formatCountdownDate(dayDate)}
                aria-checked={isSelected}
                isDisabled={dayDate < minDate}
                onPress={() => onChange(dayDate)}
                style={styles.cell}
            >
                <View
                    style={[
                        styles.circle,
                        dayDate === minDate && { backgroundColor: theme.fill },
                        isSelected && { backgroundColor: theme.accent },
                    ]}
                >
                    <AppText
                        size={17}
                        weight={isSelected ? 'bold' : 'medium'}
                        color={isSelected ? theme.onAccent : theme.text}
                    >
                        {formatNumber(day.date())}
                    </AppText>
                </View>
            </Touchable>
        );
    }

    return (
        <ListSection title={getText('calendar.datePicker.title')}>
            <View style={styles.header}>
                {renderStepButton('previousYear', 'chevron-double-left', -12)}
                {renderStepButton('previousMonth', 'chevron-left', -1)}
                <AppText variant="heading" role="status" style={styles.centeredText}>
                    {formatDate(month.valueOf(), { month: 'long', year: 'numeric' })}
                </AppText>
                {renderStepButton('nextMonth', 'chevron-right', 1)}
                {renderStepButton('nextYear', 'chevron-double-right', 12)}
            </View>
            <View aria-hidden style={styles.week}>
                {weeks[0].map((day) => (
                    <AppText
                        key={day.day()}
                        variant="caption"
                        isSecondary
                        numberOfLines={1}
                        style={styles.centeredText}
                    >
                        {formatDate(day.valueOf(), { weekday: 'short' })}
                    </AppText>
                ))}
            </View>
            <View role="radiogroup" aria-label={getText('calendar.datePicker.title')}>
                {weeks.map((week) => (
                    <View key={week[0].valueOf()} style={styles.week}>
                        {week.map(renderDay)}
                    </View>
                ))}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    header: { padding: 6, flexDirection: 'row', alignItems: 'center' },
    centeredText: { flex: 1, textAlign: 'center' },
    week: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: 4 },
    cell: { flex: 1, alignItems: 'center' },
    circle: {
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
        borderRadius: MIN_TARGET_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
