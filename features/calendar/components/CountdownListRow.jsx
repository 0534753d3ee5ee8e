import ListRow from '../../../components/list/ListRow';
import { formatCountdownDate, formatDayCount } from '../utils/calendarText';

export default function CountdownListRow({ countdown, onPress }) {
    return (
        <ListRow
            icon="timer-sand"
            title={countdown.title}
            subtitle={formatCountdownDate(countdown.date)}
            value={formatDayCount(countdown.dayCount)}
            onPress={onPress}
        />
    );
}
