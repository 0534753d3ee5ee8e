import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import { getText } from '../../../utils/i18n';
import { disarmAlarm } from '../../alarm/alarmCommands';

export default function DisarmButton({ snapshot }) {
    return (
        <View style={styles.container}>
            <Button
                variant="primary"
                icon="shield-off"
                label={getText('alerts.disarm')}
                isBusy={snapshot.status === 'slow'}
                isDisabled={snapshot.status === 'unreachable'}
                onPress={() => disarmAlarm(snapshot.id)}
                style={styles.button}
            />
            {snapshot.error && <AppText role="alert">{getText(`status.${snapshot.error}`)}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: 8 },
    button: { minWidth: 260 },
});
