import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import EmptyState from '../../../components/feedback/EmptyState';
import Notice from '../../../components/feedback/Notice';
import ListSection from '../../../components/list/ListSection';
import DeferredSheetContent from '../../../components/overlay/DeferredSheetContent';
import Sheet from '../../../components/overlay/Sheet';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useSheetContentWidth from '../../../hooks/useSheetContentWidth';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import useForecast, { retryForecast } from '../hooks/useForecast';
import { describeDay, formatDayName, formatUpdateTime } from '../utils/weatherText';
import CurrentWeather from './CurrentWeather';
import DayRow from './DayRow';
import HourlyChart from './HourlyChart';
import WeatherDetails from './WeatherDetails';

const MAX_SHEET_WIDTH = 860;
const CARD_PADDING = 16;
const COLUMN_GAP = 20;
const TWO_COLUMN_MIN_WIDTH = 700;
const MIN_CHART_WIDTH = 720;
const CHART_HEIGHT = 190;

/** The current weather, the six days, and the hours of the selected day. */
export default function WeatherPanel({ title, onClose }) {
    const theme = useTheme();
    const { outlook, isOutdated } = useForecast();
    const unit = useTemperatureUnit();
    const [selectedStartTime, setSelectedStartTime] = useState(null);
    const contentWidth = useSheetContentWidth(MAX_SHEET_WIDTH);

    if (!outlook) {
        return (
            <Sheet title={title} onClose={onClose}>
                <EmptyState icon="cloud-off-outline" title={getText('weather.unavailable')} />
            </Sheet>
        );
    }

    const { days, upcomingHours } = outlook;
    const selectedDay = days.find((day) => day.startTime === selectedStartTime) ?? days[0];
    const hasTwoColumns = contentWidth >= TWO_COLUMN_MIN_WIDTH;
    const columnWidth = hasTwoColumns ? (contentWidth - COLUMN_GAP) / 2 : contentWidth;

    return (
        <Sheet title={title} subtitle={formatUpdateTime(outlook)} maxWidth={MAX_SHEET_WIDTH} onClose={onClose}>
            {isOutdated && (
                <Notice
                    severity="warning"
                    message={getText('weather.outdated')}
                    actionLabel={getText('common.retry')}
                    onAction={retryForecast}
                />
            )}
            <View style={[styles.summary, hasTwoColumns && styles.columns]}>
                <View style={[styles.current, { width: columnWidth }]}>
                    <CurrentWeather
                        outlook={outlook}
                        unit={unit}
                        width={columnWidth}
                        height={hasTwoColumns ? 150 : 76}
                    />
                    <WeatherDetails outlook={outlook} width={columnWidth} />
                </View>
                <View role="radiogroup" aria-label={getText('weather.days')} style={{ width: columnWidth }}>
                    <ListSection>
                        {days.map((day) => (
                            <Touchable
                                key={day.startTime}
                                role="radio"
                                label={describeDay(day, unit)}
                                aria-checked={day === selectedDay}
                                onPress={() => setSelectedStartTime(day.startTime)}
                                style={[styles.day, day === selectedDay && { backgroundColor: theme.fill }]}
                            >
                                <DayRow
                                    day={day}
                                    days={days}
                                    unit={unit}
                                    width={columnWidth - 2 * CARD_PADDING}
                                    height={MIN_TARGET_SIZE}
                                    maxFontSize={17}
                                />
                            </Touchable>
                        ))}
                    </ListSection>
                </View>
            </View>
            <ListSection
                title={selectedDay.isToday ? getText('weather.upcomingHours') : formatDayName(selectedDay, 'long')}
                footer={getText('weather.credit')}
            >
                <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.chart}>
                    <View style={{ height: CHART_HEIGHT }}>
                        <DeferredSheetContent>
                            <HourlyChart
                                hours={selectedDay.isToday ? upcomingHours : selectedDay.hours}
                                unit={unit}
                                maxHoursPerColumn={3}
                                width={Math.max(contentWidth - 2 * (CARD_PADDING + 1), MIN_CHART_WIDTH)}
                                height={CHART_HEIGHT}
                            />
                        </DeferredSheetContent>
                    </View>
                </ScrollView>
            </ListSection>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    summary: { gap: COLUMN_GAP },
    columns: { flexDirection: 'row' },
    current: { justifyContent: 'space-evenly', gap: 8 },
    day: { paddingHorizontal: CARD_PADDING },
    chart: { paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING, paddingBottom: 8 },
});
