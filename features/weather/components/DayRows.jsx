import { View } from 'react-native';

import DayRow from './DayRow';

const MIN_ROW_HEIGHT = 22;
const MAX_ROW_HEIGHT = 96;

/** The days one below the other, as many as fit `height`. */
export default function DayRows({ days, unit, width, height }) {
    const visibleDays = days.slice(0, Math.floor(height / MIN_ROW_HEIGHT));
    const rowHeight = Math.min(height / visibleDays.length, MAX_ROW_HEIGHT);

    return (
        <View>
            {visibleDays.map((day) => (
                <DayRow key={day.startTime} day={day} days={visibleDays} unit={unit} width={width} height={rowHeight} />
            ))}
        </View>
    );
}
