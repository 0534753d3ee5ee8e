import { StyleSheet } from 'react-native';

import TextField from '../../components/controls/TextField';
import ListRow from '../../components/list/ListRow';
import SwitchRow from '../../components/list/SwitchRow';
import { CHARACTERISTIC_TYPES } from '../../services/home/characteristicTypes';

export default function ValueRow({ name, characteristic: { min, max, validValues }, value, onChange }) {
    if (CHARACTERISTIC_TYPES[name].format === 'boolean') {
        return <SwitchRow title={name} isOn={value === true} onChange={onChange} />;
    }
    return (
        <ListRow
            title={name}
            subtitle={validValues?.join(', ') ?? `${min} to ${max}`}
            trailing={
                <TextField
                    key={value}
                    label={name}
                    isLabelHidden
                    defaultValue={String(value ?? '')}
                    onSubmitEditing={({ nativeEvent }) => onChange(nativeEvent.text.replace(',', '.'))}
                    style={styles.field}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    field: { width: 110 },
});
