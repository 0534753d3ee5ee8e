import StepperRow from '../../../components/list/StepperRow';
import { formatTime } from '../../../utils/format';
import { MINUTES_PER_DAY } from '../utils/nightHours';

const STEP_MINUTES = 30;

export default function TimeStepperRow({ title, earlierLabel, laterLabel, minuteOfDay, onChange }) {
    const addMinutes = (minutes) => onChange((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
    // A fixed date, because today may be one on which daylight saving time skips an hour.
    const time = new Date(2001, 0, 1, 0, minuteOfDay);

    return (
        <StepperRow
            title={title}
            valueText={formatTime(time)}
            minValueWidth={92}
            decrease={{ icon: 'minus', label: earlierLabel, onPress: () => addMinutes(-STEP_MINUTES) }}
            increase={{ icon: 'plus', label: laterLabel, onPress: () => addMinutes(STEP_MINUTES) }}
        />
    );
}
