import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useTheme from '../../../hooks/useTheme';
import { useConfigStore } from '../../../stores/configStore';
import { openOverlay } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { createLazyComponent } from '../../../utils/lazyComponent';
import useCalendars from '../hooks/useCalendars';
import useToday from '../hooks/useToday';
import { openCalendarPicker } from '../openCalendarPicker';
import { listCountdowns } from '../utils/countdowns';
import CountdownListRow from './CountdownListRow';

const CountdownSheet = createLazyComponent(() => import('./CountdownSheet'));

export default function CalendarSettings() {
    const theme = useTheme();
    const { status, selectedCalendar } = useCalendars();
    const countdowns = useConfigStore((config) => config.countdowns);
    const todayTime = useToday();

    return (
        <>
            <ListSection>
                <ListRow
                    icon="calendar-month"
                    title={getText('calendar.picker.title')}
                    subtitle={selectedCalendar?.title ?? getText(`calendar.status.${status}`)}
                    onPress={openCalendarPicker}
                />
            </ListSection>
            <ListSection title={getText('calendar.countdowns.title')} footer={getText('calendar.countdowns.footer')}>
                {listCountdowns(countdowns, todayTime).map((countdown) => (
                    <CountdownListRow
                        key={countdown.id}
                        countdown={countdown}
                        onPress={() => openOverlay(CountdownSheet, { countdown })}
                    />
                ))}
                <ListRow
                    icon="plus"
                    iconColor={theme.accent}
                    title={getText('calendar.countdowns.add')}
                    onPress={() => openOverlay(CountdownSheet)}
                />
            </ListSection>
        </>
    );
}
