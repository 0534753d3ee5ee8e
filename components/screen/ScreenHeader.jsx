import { StyleSheet, View } from 'react-native';

import { getText } from '../../utils/i18n';
import { navigateBack } from '../../utils/navigation';
import AppText from '../AppText';
import IconButton from '../controls/IconButton';

export default function ScreenHeader({ title, action, onBack = navigateBack }) {
    return (
        <View style={styles.header}>
            <IconButton icon="chevron-left" label={getText('common.back')} onPress={() => onBack()} />
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
            </AppText>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: 16, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
});
