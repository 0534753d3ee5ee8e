import { StyleSheet, View } from 'react-native';

import TextField from '../../../components/controls/TextField';
import { getText } from '../../../utils/i18n';

/** A null `password` means that the stored one is kept. */
export default function LoginFields({ username, password, passwordError, onChange, onSubmit }) {
    return (
        <View style={styles.fields}>
            <TextField
                label={getText('cameraForm.username')}
                value={username}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={(text) => onChange({ username: text })}
                style={styles.field}
            />
            <TextField
                label={getText('cameraForm.password')}
                value={password ?? ''}
                placeholder={password === null ? getText('cameraForm.unchanged') : undefined}
                error={passwordError}
                secureTextEntry
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={(text) => onChange({ password: text })}
                onSubmitEditing={onSubmit}
                style={styles.field}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 20 },
    field: { flexGrow: 1, flexBasis: 220 },
});
