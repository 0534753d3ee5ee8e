import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Notice from '../../../components/feedback/Notice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { updateSettings } from '../../../stores/configStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { refetchCalendarQueries } from '../calendarQueries';
import useCalendars from '../hooks/useCalendars';
import { createCalendarSettings } from '../utils/findCalendar';

export default function CalendarPickerSheet({ onClose }) {
    const { calendar: calendarService, systemSettings } = useServices();
    const { status, calendars, selectedCalendar } = useCalendars();
    const calendarsBySource = groupBy(sortBy(calendars, 'title'), 'sourceName');
    const recoveryAction = {
        notRequested: {
            labelKey: 'calendar.allowAccess',
            run: () => calendarService.requestAccess().then(refetchCalendarQueries),
        },
        denied: { labelKey: 'common.openSettings', run: () => systemSettings.openAppSettings() },
        failed: { labelKey: 'common.retry', run: refetchCalendarQueries },
    }[status];
    const hasNoCalendars = !recoveryAction && status !== 'loading' && calendars.length === 0;

    function selectCalendar(calendar) {
        updateSettings(createCalendarSettings(calendar));
        onClose();
    }

    return (
        <Sheet
            title={getText('calendar.picker.title')}
            subtitle={getText('calendar.picker.subtitle')}
            onClose={onClose}
        >
            {recoveryAction && (
                <EmptyState
                    icon="calendar-lock"
                    title={getText(`calendar.status.${status}`)}
                    message={getText(`calendar.picker.${status}`)}
                >
                    <Button
                        variant="primary"
                        label={getText(recoveryAction.labelKey)}
                        onPress={() => recoveryAction.run().catch(reportError)}
                    />
                </EmptyState>
            )}
            {status === 'notFound' && <Notice severity="warning" message={getText('calendar.picker.notFound')} />}
            {hasNoCalendars && <Notice message={getText('calendar.picker.empty')} />}
            {Object.entries(calendarsBySource).map(([sourceName, sourceCalendars]) => (
                <ListSection key={sourceName} title={sourceName}>
                    {sourceCalendars.map((calendar) => (
                        <ListRow
                            key={calendar.id}
                            icon="calendar-blank"
                            iconColor={calendar.color}
                            title={calendar.title}
                            isSelected={calendar === selectedCalendar}
                            onPress={() => selectCalendar(calendar)}
                        />
                    ))}
                </ListSection>
            ))}
        </Sheet>
    );
}
