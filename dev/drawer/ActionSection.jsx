import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/controls/Button';

export default function ActionSection({ title, actions, onRun }) {
    return (
        <View role="group" aria-label={title} style={styles.section}>
            <AppText variant="label" weight="bold" isSecondary>
                {title}
            </AppText>
            <View style={styles.buttons}>
                {actions.map((action) => (
                    <Button key={action.label} isCompact label={action.label} onPress={() => onRun(action)} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 8 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
