import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../constants/metrics';
import { getText } from '../utils/i18n';
import { navigateBack } from '../utils/navigation';
import AppText from './AppText';
import Background from './Background';
import IconButton from './IconButton';

/** A pushed screen with a back button. Its children scroll in a centred column unless `hasOwnLayout` is set. */
export default function Screen({ title, action, hasOwnLayout = false, onBack = navigateBack, children }) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Background />
            <View style={styles.header}>
                <IconButton icon="chevron-left" label={getText('common.back')} onPress={() => onBack()} />
                <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                {action}
            </View>
            {hasOwnLayout ? (
                children
            ) : (
                <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
                    <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { paddingHorizontal: 16, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
    content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: 16, gap: 24 },
});
