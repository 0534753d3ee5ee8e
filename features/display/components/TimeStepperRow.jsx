import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/controls/IconButton';
import ListRow from '../../../components/list/ListRow';
import { formatTime } from '../../../utils/format';
import { MINUTES_PER_DAY } from '../utils/nightHours';

const STEP_MINUTES = 30;

export default function TimeStepperRow({ title, earlierLabel, laterLabel, minuteOfDay, onChange }) {
    const addMinutes = (minutes) => onChange((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
    // A fixed date, because today may be one on which daylight saving time skips an hour.
    const time = new Date(2001, 0, 1, 0, minuteOfDay);

    return (
        <ListRow
            title={title}
            trailing={
                <View style={styles.stepper}>
                    <IconButton icon="minus" label={earlierLabel} onPress={() => addMinutes(-STEP_MINUTES)} />
                    <AppText isNumeric weight="bold" style={styles.time}>
                        {formatTime(time)}
                    </AppText>
                    <IconButton icon="plus" label={laterLabel} onPress={() => addMinutes(STEP_MINUTES)} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    time: { minWidth: 92, textAlign: 'center' },
});
