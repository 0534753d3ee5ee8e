import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import IconButton from '../controls/IconButton';
import ListRow from './ListRow';

/** A ListRow with `valueText` between two buttons. `decrease` and `increase` are the IconButton props of each. */
export default function StepperRow({ title, valueText, minValueWidth = 32, decrease, increase }) {
    return (
        <ListRow
            title={title}
            trailing={
                <View style={styles.stepper}>
                    <IconButton {...decrease} />
                    <AppText isNumeric weight="bold" style={[styles.value, { minWidth: minValueWidth }]}>
                        {valueText}
                    </AppText>
                    <IconButton {...increase} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    value: { textAlign: 'center' },
});
