import TileStatus from '../../../components/tile/TileStatus';
import useTile from '../../../hooks/useTile';
import { getText } from '../../../utils/i18n';
import { openProtectedSheet } from '../../pin/protectedSheets';
import { refetchCalendarQueries } from '../calendarQueries';
import { openCalendarPicker } from '../openCalendarPicker';
import { COUNTDOWN_ROW_HEIGHT } from '../utils/calendarLayout';
import CountdownRows from './CountdownRows';

/** The height that the message needs in a tile whose scale is 1. */
const MESSAGE_HEIGHT = 100;

const chooseCalendar = () => openProtectedSheet('settings', openCalendarPicker);

const STATUS_OPTIONS = {
    loading: { icon: 'calendar-month' },
    failed: { icon: 'calendar-alert', actionKey: 'common.retry', onPress: refetchCalendarQueries },
    notRequested: { icon: 'calendar-lock', actionKey: 'calendar.allowAccess', onPress: chooseCalendar },
    denied: { icon: 'calendar-lock', actionKey: 'calendar.allowAccess', onPress: chooseCalendar },
    notChosen: { icon: 'calendar-month', actionKey: 'calendar.choose', onPress: chooseCalendar },
    notFound: { icon: 'calendar-remove', actionKey: 'calendar.choose', onPress: chooseCalendar },
};

/** Says why there are no events. Countdowns need no calendar, so they stay where there is room. */
export default function CalendarStatusTile({ title, status, countdowns }) {
    const { scale, contentWidth, contentHeight } = useTile();
    const { icon, actionKey, onPress } = STATUS_OPTIONS[status];
    const countdownsHeight = Math.min(contentHeight - MESSAGE_HEIGHT * scale, countdowns.length * COUNTDOWN_ROW_HEIGHT);

    return (
        <TileStatus
            icon={icon}
            title={title}
            message={getText(`calendar.status.${status}`)}
            actionLabel={actionKey && getText(actionKey)}
            onPress={onPress}
        >
            {countdownsHeight >= COUNTDOWN_ROW_HEIGHT && (
                <CountdownRows countdowns={countdowns} width={contentWidth} height={countdownsHeight} />
            )}
        </TileStatus>
    );
}
